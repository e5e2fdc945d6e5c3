import { readFileSync } from 'node:fs'

import { MINUTE } from '@pli/domain/time'
import {
  happen,
  inApp,
  isIos,
  newId,
  openApp,
  phone,
  pocket,
  startCompany,
  startWithNoScreen,
  storedValues,
  takeFaults,
  takeOut,
  wait
} from '@rig'
import { render } from '@testing-library/react-native'
import { File, Paths, UploadType } from 'expo-file-system'
import { Modal } from 'react-native'

import { sendTaskEvent } from '../native/taskManager'

// The rig must refuse what a phone or the API would.

const AS_MEMBER = { authorization: 'Bearer token' }
let server

beforeEach(async () => {
  server = startCompany()
  phone.isOnScreen = true
  await happen(startWithNoScreen)
})

test('an upload with no field name breaks the API, though the server would take it', async () => {
  const file = new File(Paths.cache, 'pole')
  file.write('bytes')
  const options = { headers: AS_MEMBER, uploadType: UploadType.MULTIPART }

  await expect(happen(() => file.upload(`https://server.test/photos?id=${newId()}`, options))).rejects.toThrow(
    'one part, named "file", and has "pole"'
  )
})

test.each([
  ['https://server.test/nowhere', {}, 'no such route'],
  ['https://server.test/me', {}, 'no bearer token'],
  ['https://server.test/reverse?lat=50', { headers: AS_MEMBER }, 'no parameter lon'],
  [
    'https://server.test/auth/otp/request',
    { body: '{}', headers: { 'content-type': 'application/json' }, method: 'POST' },
    'email'
  ],
  ['https://other.test/', {}, 'a host that is not its server']
])('a request to %s fails the test', async (url, options, reason) => {
  await expect(happen(() => fetch(url, options).catch(() => undefined))).rejects.toThrow(reason)
})

test('a second Modal freezes iOS', () => {
  render(
    <Modal>
      <Modal />
    </Modal>
  )

  expect(takeFaults()).toHaveLength(isIos ? 1 : 0)
})

test('timers stop in a pocket, fire late on return, and die with the process', async () => {
  const [late, lost] = [jest.fn(), jest.fn()]
  await openApp(server)
  setTimeout(() => late(), 1000)
  await pocket()
  await wait(5000)
  expect(late).not.toHaveBeenCalled()
  await takeOut()
  expect(late).toHaveBeenCalledTimes(1)

  setTimeout(() => lost(), 1000)
  await openApp(server)
  await wait(5000)
  expect(lost).not.toHaveBeenCalled()
})

test("a task that never ends keeps Android's timers for ten minutes only", async () => {
  const [early, late] = [jest.fn(), jest.fn()]
  inApp('expo-task-manager').defineTask('endless', () => new Promise(() => undefined))
  await pocket()
  await happen(() => void sendTaskEvent('endless', { data: null, error: null }))
  setTimeout(() => early(), 9 * MINUTE)
  setTimeout(() => late(), 11 * MINUTE)
  await wait(12 * MINUTE)

  expect([early.mock.calls.length, late.mock.calls.length]).toEqual([1, isIos ? 1 : 0])
})

test('a store that was only cleared still has old values in its file', () => {
  const storage = inApp('react-native-mmkv').createMMKV({ id: 'notes' })
  storage.set('note', 'private')
  storage.clearAll()

  expect(storedValues('notes').size).toBe(0)
  expect(readFileSync(storedValues('notes').path, 'utf8')).toContain('private')
})

test('Android refuses a header that is not ASCII', async () => {
  const headers = { authorization: 'Bearer é' }
  const refusal = await happen(() => fetch('https://server.test/health', { headers }).then(() => '', String))

  expect(refusal.includes('Unexpected value')).toBe(!isIos)
})

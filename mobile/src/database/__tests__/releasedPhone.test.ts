import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import {
  folders,
  happen,
  inApp,
  isIos,
  kill,
  launch,
  openApp,
  phone,
  regainSignal,
  restoreOnto,
  startCompany,
  startProcess,
  storedValues,
  updateApp,
  wait,
  workspace
} from '@rig'
import { callServer } from '@rig/server/callServer'
import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

// A phone as release bba65e4 left it, and that release's server folder, both opened by today's code.

const FIXTURE = join(__dirname, '../../../../tests/upgrade/fixture')
const { companyId, madeAt, poleIds } = require(`${FIXTURE}/facts.json`)
const released = require(`${FIXTURE}/${Platform.OS}.json`)
const PHOTO = readFileSync(join(FIXTURE, 'photo.jpg'))
const releasedStore = part => released.stores.find(store => store.id.endsWith(part))
let env, server

function write(path, bytes) {
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, bytes)
}

// The release kept the server's answers beside the drafts.
const ADDRESS_KEY = 'answer.v1:/reverse?lat=1&lon=1'
releasedStore('.local').values[ADDRESS_KEY] = '{"address":"Mill Lane"}'

async function fillPhone() {
  const { cache, documents } = folders()
  startProcess()
  phone.process.isLeaving = true
  for (const { id, path, values } of released.stores) {
    const storage = inApp('react-native-mmkv').createMMKV({ id, path: path?.replace(/^cache/, cache) })
    for (const [key, value] of Object.entries(values)) storage.set(key, value)
  }
  await happen(() => inApp('@modules/session/tokenVault').writeToken(released.keychain['session-token']))
  for (const uri of released.files) write(uri.replace('file://documents', documents), PHOTO)
  Object.assign(phone, structuredClone(released.system))
  await kill()
}

beforeEach(async () => {
  jest.setSystemTime(madeAt)
  env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'pli-upgrade-')) }
  cpSync(join(FIXTURE, 'server'), env.DATA_DIR, { recursive: true })
  server = startCompany(env)
  await fillPhone()
  await updateApp()
})
afterEach(() => rmSync(env.DATA_DIR, { recursive: true }))

function expectDelivered() {
  const { photos, repairs } = callServer(env, 'read', companyId)
  for (const note of ['Sent', 'Queued']) {
    const found = repairs.filter(repair => repair.note === `${note} on ${Platform.OS}`)
    expect(found).toHaveLength(1)
    expect(photos.find(photo => photo.id === found[0].photoIds[0]).isUploaded).toBe(true)
  }
}

test('it opens whole with no signal, and then delivers its work, the upload that had failed included', async () => {
  phone.link.hasSignal = false
  await launch(`/inspect/pole/${poleIds[2]}`)
  expect(screen.getByLabelText('Crossarm note')).toHaveDisplayValue(`Draft on ${Platform.OS}`)
  expect(screen.getByRole('button', { name: /^Crossarm photo 1/ })).toBeOnTheScreen()
  expect(workspace().deviceId).toBe(releasedStore('.outbox').values.device)

  await launch('/location')
  const pings = Object.entries(releasedStore('tracking').values).find(([key]) => key === 'pings')[1]
  expect(screen.getByText(new RegExp(`^${JSON.parse(pings).value.length} pings`))).toBeOnTheScreen()
  expect(phone.task).toMatchObject({ isRunning: true, name: released.system.task.name })

  await launch('/sync-status')
  expect(screen.getByText('1 change could not be sent. 1 change and 2 files pending.')).toBeOnTheScreen()
  await regainSignal()
  expectDelivered()
  expect(screen.getByText('1 change could not be sent.')).toBeOnTheScreen()
  expect(screen.getByText(/Your role does not allow this/)).toBeOnTheScreen()
  expect(workspace().records.get('members', workspace().owner.userId).outdatedDevices).toEqual([])
})

test('a phone restored from its backup is a new device with no cache, and on iOS has the unsent work', async () => {
  const download = join('downloads', releasedStore('.outbox').id.replace('.outbox', ''), 'photos/old')
  write(join(folders().documents, download), PHOTO)
  phone.link.hasSignal = false
  await launch()
  const { cache, deviceId, owner } = workspace()
  expect(cache.get(ADDRESS_KEY)).toEqual({ address: 'Mill Lane' })
  await restoreOnto('new')

  expect(existsSync(join(folders().documents, download))).toBe(false)
  expect(storedValues(releasedStore('.records').id).size).toBe(0)
  expect(storedValues(releasedStore('.local').id).has(ADDRESS_KEY)).toBe(false)

  await openApp(server, { as: { id: owner.userId } })
  await wait()
  expect(workspace().deviceId).not.toBe(deviceId)
  if (isIos) expectDelivered()
  else expect(workspace().outbox.all()).toEqual([])
})

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { filesIn, isAndroid, openApp, phone, press, rate, seedLine, startCompany, wait, workspace } from '@rig'
import { writeToCache } from '@rig/disk'
import { screen } from '@testing-library/react-native'

const LOST = 'The app was closed before a photo could be added. Add it again.'
let server

beforeEach(async () => {
  server = startCompany()
  await openApp(server, { as: 'inspector', url: `/inspect/pole/${seedLine(server).poleIds[0]}` })
  await rate('Crossarm', 'Major')
})

function thumbnails(item = 'Crossarm') {
  return screen.queryAllByRole('button', { name: new RegExp(`^${item} photo \\d`) })
}

async function reopen() {
  await openApp(server)
  await wait()
}

it('reopens on the form with the photo that Android’s camera wrote after the kill, or else says that it is lost', async () => {
  phone.camera.killsApp = true
  await press('Take photo: Crossarm')
  await reopen()

  expect(thumbnails()).toHaveLength(isAndroid ? 1 : 0)
  expect(screen.queryAllByText(LOST)).toHaveLength(isAndroid ? 0 : 1)
  expect(filesIn('cache', 'ImagePicker')).toEqual([])
})

it('adopts neither an empty file nor an older photo when the user took none', async () => {
  writeToCache('ImagePicker/older.jpg', readFileSync(join(__dirname, '../../../../../assets/images/favicon.png')))
  await wait(5000)
  Object.assign(phone.camera, { killsApp: true, next: [] })
  await press('Take photo: Crossarm')
  await reopen()

  expect(thumbnails()).toHaveLength(0)
  expect(screen.getByText(LOST)).toBeOnTheScreen()
})

it('keeps a photo whose file was stored, when the kill comes before the draft has it', async () => {
  const { local } = workspace()
  const { set } = local
  local.set = (key, value) => (key.startsWith('evidence-draft/') ? new Promise(() => undefined) : set(key, value))
  await press('Take photo: Crossarm')
  expect(thumbnails()).toHaveLength(0)
  await reopen()

  expect(thumbnails()).toHaveLength(1)
  expect(filesIn('documents', 'attachments')).toHaveLength(1)
})

it('recovers the photos of two items that were being added at once', async () => {
  await rate('Hardware', 'Major')
  phone.camera.conversionsBeforeKill = 0
  await press('Take photo: Crossarm')
  await press('Take photo: Hardware')
  await reopen()

  expect([thumbnails('Crossarm').length, thumbnails('Hardware').length]).toEqual([1, 1])
})

it('does not try a photo a third time if it kills the app, and says so', async () => {
  Object.assign(phone.camera, { conversionsBeforeKill: 1, next: [{}, {}] })
  await press('Choose photos: Crossarm')
  phone.camera.conversionsBeforeKill = 0
  await reopen()
  await reopen()

  expect(thumbnails()).toHaveLength(1)
  expect(screen.getByText(LOST)).toBeOnTheScreen()
})

it('opens the library without asking, and takes a file of no known type without touching the original', async () => {
  phone.camera.next = [{ hasNoType: true, name: 'IMG_0002.HEIC' }, {}]
  await press('Choose photos: Crossarm')

  expect(phone.prompts).toEqual([])
  expect(thumbnails()).toHaveLength(2)
})

import { moveOn } from '@pli/domain/repairs/moves'
import { fireEvent, screen } from '@testing-library/react-native'
import { openSettings } from 'expo-linking'
import { Platform } from 'react-native'

import { camera, disk, resetCamera } from '../../../../../jest/camera'
import { phone, receive } from '../../../../../jest/location/phone'
import { happen, openApp, press, syncNow, typeInto, wait } from '../../../../../jest/openApp'
import { rate } from '../../../../../jest/rate'
import { startRepairServer } from '../../../../../jest/repairs'

jest.mock('expo-file-system', () => require('../../../../../jest/camera').fileSystem)
jest.mock('expo-image-manipulator', () => require('../../../../../jest/camera').manipulator)
jest.mock('expo-image-picker', () => require('../../../../../jest/camera').picker)
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }))

const HERE = { lat: 50.0001, lon: 11.0001 }
/** Only Android hands over what was taken while the app was dead. */
const RECOVERED = Platform.OS === 'android' ? 1 : 0

beforeEach(resetCamera)

async function openFinding() {
  const server = startRepairServer()
  phone.permission = 'whenInUse'
  await openApp(server, { as: 'inspector', url: `/inspect/pole/${server.records.all('poles')[0].id}` })
  await happen(() => receive(HERE))
  await rate('Crossarm', 'Major')

  return server
}

function thumbnails(label = 'Crossarm') {
  return screen.queryAllByRole('button', { name: new RegExp(`^${label} photo \\d+`) })
}

/** Gives the finding's photos as the server has them. */
async function save(server) {
  await press('Rest are OK')
  await press('Save and close')
  await syncNow()

  return server.records.where('findings', 'item', 'crossarm')[0].photoIds.map(id => server.records.get('photos', id))
}

it('keeps a camera photo among the documents as a smaller JPEG, tagged with here and now', async () => {
  const server = await openFinding()
  const before = Date.now()
  await press('Take photo: Crossarm')
  const [photo] = await save(server)

  expect(photo).toMatchObject(HERE)
  expect(photo.takenAt).toBeGreaterThanOrEqual(before)
  expect([...disk]).toEqual([
    [expect.stringMatching(`^file://documents/.*/${photo.id}$`), { format: 'jpeg', height: 1920, width: 2560 }]
  ])
  expect(server.records.all('repairs')).toMatchObject([{ photoIds: [photo.id] }])
})

it('gives a library photo its own time and position, or none', async () => {
  const server = await openFinding()
  const time = { DateTimeOriginal: '2024:03:09 14:05:00', OffsetTimeOriginal: '-03:00' }
  const southWest = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' }
  camera.next = [
    // As iOS gives them, then Android, then Android with the position stripped.
    { ...time, ...southWest, GPSLatitude: 33.45, GPSLongitude: 70.66 },
    { ...time, ...southWest, GPSLatitude: -33.45, GPSLongitude: -70.66 },
    { ...time, GPSLatitude: 0, GPSLongitude: 0 },
    {}
  ]
  await press('Choose photos: Crossarm')

  const takenAt = Date.UTC(2024, 2, 9, 17, 5)
  expect(await save(server)).toMatchObject([
    { lat: -33.45, lon: -70.66, takenAt },
    { lat: -33.45, lon: -70.66, takenAt },
    { lat: null, lon: null, takenAt },
    { lat: null, lon: null, takenAt: null }
  ])
})

it('takes 10 photos for a finding and no more, until one is removed', async () => {
  const server = await openFinding()
  await press('Take photo: Crossarm')
  camera.next = Array.from({ length: 11 }, () => ({}))
  await press('Choose photos: Crossarm')

  expect(thumbnails()).toHaveLength(10)
  expect(screen.getByText('The limit is 10 photos. Left out: 2 photos.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Take photo|Choose photos)/ })).toBeNull()

  await press(/^Crossarm photo 3/)
  await press('Remove photo')
  await press('Remove')
  expect(thumbnails()).toHaveLength(9)
  camera.next = [{}]
  await press('Take photo: Crossarm')
  expect(await save(server)).toHaveLength(10)
  expect([...disk.keys()].filter(uri => uri.startsWith('file://documents'))).toHaveLength(10)
})

it('adds nothing when the user backs out, and names an unreadable file but keeps the others', async () => {
  await openFinding()
  camera.next = []
  await press('Take photo: Crossarm')
  expect(thumbnails()).toHaveLength(0)

  camera.next = [{ isBroken: true }, {}]
  await press('Choose photos: Crossarm')
  expect(screen.getByText('broken.heic cannot be read as a photo.')).toBeOnTheScreen()
  expect(thumbnails()).toHaveLength(1)
})

it('falls back to the library when the camera is denied, and does not tag that photo as taken here', async () => {
  const server = await openFinding()
  camera.allows.camera = false
  await press('Take photo: Crossarm')

  expect(camera.opened).toEqual(['library'])
  expect(screen.getByText('The camera is not allowed, so photos come from your library.')).toBeOnTheScreen()
  expect(await save(server)).toMatchObject([{ lat: null, takenAt: null }])
})

it('leads to Settings when both are denied, and still saves', async () => {
  const server = await openFinding()
  camera.allows = { camera: false, library: false }
  await press('Take photo: Crossarm')

  expect(camera.opened).toEqual([])
  expect(screen.getByText(/^To add a photo, open Settings/)).toBeOnTheScreen()
  await press('Open Settings')
  expect(openSettings).toHaveBeenCalledTimes(1)
  expect(await save(server)).toEqual([])
})

it.each([0, 1])('carries on after a kill while photo %i of a pick was being converted', async index => {
  const server = await openFinding()
  camera.next = [10, 20, 30].map(GPSLatitude => ({ GPSLatitude, GPSLongitude: 5 }))
  camera.killsAppAt = index
  await press('Choose photos: Crossarm')
  expect(thumbnails()).toHaveLength(0)
  await openApp(server, { as: 'inspector' })
  await wait()

  const photos = await save(server)
  expect(photos.map(photo => photo.lat)).toEqual([10, 20, 30])
  expect([...disk.keys()]).toEqual(photos.map(({ id }) => expect.stringContaining(id)))
})

describe('after a kill behind the camera', () => {
  async function killBehind(button, server, as) {
    camera.killsApp = true
    await press(button)
    await openApp(server, { as })
    await wait()
  }

  it('returns to the inspection, once, with the photo that Android held', async () => {
    const server = await openFinding()
    await typeInto('Crossarm note', 'Split')
    await killBehind('Take photo: Crossarm', server, 'inspector')

    expect(screen.getByLabelText('Crossarm note')).toHaveDisplayValue('Split')
    expect(thumbnails()).toHaveLength(RECOVERED)

    await openApp(server, { as: 'inspector', url: '/inspect' })
    expect(screen.queryByLabelText('Crossarm note')).toBeNull()
    fireEvent.press(screen.getByText('Draft'))
    await wait()
    expect(await save(server)).toMatchObject(Array(RECOVERED).fill(HERE))
  })

  it.each(['Take photo', 'Take photo: Repaired'])('returns to the done form, from "%s"', async button => {
    const server = startRepairServer()
    const id = server.assign(server.report('1'))
    server.run(server.members.lineman, 'startRepair', moveOn(server.get(id)))
    await openApp(server, { as: 'lineman', url: `/repair/${id}/done` })
    await typeInto('What was done', 'Backfilled')
    await press(button)
    await killBehind(button, server, 'lineman')

    expect(thumbnails('Repaired')).toHaveLength(1 + RECOVERED)
    await press('Mark done')
    await syncNow()
    expect(server.get(id)).toMatchObject({ doneNote: 'Backfilled', status: 'done' })
    expect(server.get(id).donePhotoIds).toHaveLength(1 + RECOVERED)
  })
})

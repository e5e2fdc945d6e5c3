import { basename } from 'node:path'

import { moveOn } from '@pli/domain/repairs/moves'
import {
  filesIn,
  isAndroid,
  openApp,
  phone,
  press,
  rate,
  receive,
  startRepairCompany,
  syncNow,
  typeInto,
  wait
} from '@rig'
import { fireEvent, screen } from '@testing-library/react-native'

const HERE = { lat: 50.0001, lon: 11.0001 }
/** Only Android's camera leaves what was taken while the app was dead. */
const RECOVERED = isAndroid ? 1 : 0

const keptFiles = () => filesIn('documents', 'attachments')
const leftovers = () => [...filesIn('cache', 'ImagePicker'), ...filesIn('cache', 'ImageManipulator')]

async function openFinding() {
  const server = startRepairCompany()
  phone.permission = 'whenInUse'
  await openApp(server, { as: 'inspector', url: `/inspect/pole/${server.records.all('poles')[0].id}` })
  await receive(HERE)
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
  phone.camera.next = [{ height: 3024, width: 4032 }]
  await press('Take photo: Crossarm')
  const [photo] = await save(server)

  expect(photo).toMatchObject(HERE)
  expect(photo.takenAt).toBeGreaterThanOrEqual(before)
  expect([...keptFiles(), ...leftovers()].map(path => basename(path))).toEqual([photo.id])
  expect(await outsideJest.require('sharp')(keptFiles()[0]).metadata()).toMatchObject({
    format: 'jpeg',
    height: 1920,
    width: 2560
  })
  expect(server.records.all('repairs')).toMatchObject([{ photoIds: [photo.id] }])
})

it('gives a library photo its own time and position, or none', async () => {
  const server = await openFinding()
  const time = { DateTimeOriginal: '2024:03:09 14:05:00', OffsetTimeOriginal: '-03:00' }
  const southWest = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' }
  phone.camera.next = [
    // As iOS gives them, then Android, then Android with the position stripped.
    { ...time, ...southWest, GPSLatitude: 33.45, GPSLongitude: 70.66 },
    { ...time, ...southWest, GPSLatitude: -33.45, GPSLongitude: -70.66 },
    { ...time, GPSLatitude: 0, GPSLongitude: 0 },
    {}
  ].map(tags => ({ tags }))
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
  phone.camera.next = Array.from({ length: 11 }, () => ({}))
  await press('Choose photos: Crossarm')

  expect(thumbnails()).toHaveLength(10)
  // An iPhone's picker stops at the limit by itself.
  expect(screen.queryAllByText('The limit is 10 photos. Left out: 2 photos.')).toHaveLength(isAndroid ? 1 : 0)
  expect(screen.queryByRole('button', { name: /^(Take photo|Choose photos)/ })).toBeNull()

  await press(/^Crossarm photo 3/)
  await press('Remove photo')
  await press('Remove')
  expect(thumbnails()).toHaveLength(9)
  phone.camera.next = [{}]
  await press('Take photo: Crossarm')
  expect(await save(server)).toHaveLength(10)
  expect(keptFiles()).toHaveLength(10)
})

it('adds nothing when the user backs out, and names an unreadable file but keeps the others', async () => {
  await openFinding()
  phone.camera.next = []
  await press('Take photo: Crossarm')
  expect(thumbnails()).toHaveLength(0)

  phone.camera.next = [{ bytes: Buffer.from('not a picture'), name: 'broken.heic' }, {}]
  await press('Choose photos: Crossarm')
  expect(screen.getByText('broken.heic cannot be read as a photo.')).toBeOnTheScreen()
  expect(thumbnails()).toHaveLength(1)
})

it('falls back to the library when the camera is denied, and does not tag that photo as taken here', async () => {
  const server = await openFinding()
  phone.answers.camera = false
  await press('Take photo: Crossarm')

  expect(phone.camera.opened).toEqual(['library'])
  expect(screen.getByText('The camera is not allowed, so photos come from your library.')).toBeOnTheScreen()
  expect(await save(server)).toMatchObject([{ lat: null, takenAt: null }])
})

it('asks for no permission to pick from the library', async () => {
  const server = await openFinding()
  phone.answers.library = false
  await press('Choose photos: Crossarm')

  expect(phone.prompts).toEqual([])
  expect(await save(server)).toHaveLength(1)
})

it('leads to Settings when the camera is denied and nothing is picked, and still saves', async () => {
  const server = await openFinding()
  phone.answers.camera = false
  phone.camera.next = []
  await press('Take photo: Crossarm')
  await press(/Settings/)

  expect(phone.prompts).toEqual(['camera', 'settings'])
  expect(await save(server)).toEqual([])
})

it.each([0, 1])('carries on after a kill while photo %i of a pick was being converted', async index => {
  const server = await openFinding()
  phone.camera.next = [10, 20, 30].map(GPSLatitude => ({ tags: { GPSLatitude, GPSLongitude: 5 } }))
  phone.camera.conversionsBeforeKill = index
  await press('Choose photos: Crossarm')
  expect(thumbnails()).toHaveLength(0)
  await openApp(server, { as: 'inspector' })
  await wait()

  const photos = await save(server)
  expect(photos.map(photo => photo.lat)).toEqual([10, 20, 30])
  expect(new Set([...keptFiles(), ...leftovers()].map(path => basename(path)))).toEqual(
    new Set(photos.map(({ id }) => id))
  )
})

describe('after a kill behind the camera', () => {
  async function killBehind(button, server, as) {
    phone.camera.killsApp = true
    await press(button)
    await openApp(server, { as })
    await wait()
  }

  it("returns to the inspection, once, with the photo that Android's camera wrote", async () => {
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
    const server = startRepairCompany()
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

import { HOUR } from '@pli/domain/time'
import { moveOn } from '@pli/domain/repairs/moves'
import {
  filesIn,
  openApp,
  phone,
  press,
  rate,
  seedLine,
  startCompany,
  startRepairCompany,
  syncNow,
  typeInto,
  wait,
  workspace
} from '@rig'
import { sleep } from '@rig/clock'
import { network } from '@rig/network/link'
import { screen } from '@testing-library/react-native'

const drafts = () => ['evidence-draft/', 'repairDraft:'].flatMap(prefix => workspace().local.keys(prefix))

/** Each photo then takes a second, as on a phone. */
async function choosePhotos(label, photos = [{}, {}, {}]) {
  const { local } = workspace()
  const { set } = local
  local.set = (key, value) => (value?.kept ? sleep(1000).then(() => set(key, value)) : set(key, value))
  phone.camera.next = photos
  await press(`Choose photos: ${label}`)
}

async function openInspection() {
  const server = startCompany()
  await openApp(server, { as: 'inspector', url: `/inspect/pole/${seedLine(server).poleIds[0]}` })
  await rate('Crossarm', 'Major')
  await press('Rest are OK')

  return server
}

async function finishWith(button) {
  await press(button)
  await wait(10_000)
  await syncNow()
}

test('an inspection that is saved while its photos are being added has them, and leaves no draft', async () => {
  const server = await openInspection()
  await choosePhotos('Crossarm')
  await finishWith('Save and next')

  expect(server.records.all('repairs')[0].photoIds).toHaveLength(3)
  expect(drafts()).toEqual([])
})

test('so has a hazard', async () => {
  const server = startCompany()
  await openApp(server, { as: 'inspector', url: `/hazard/new?assetType=line&assetIds=${seedLine(server).lineId}` })
  await press('Washout', 'radio')
  await rate('Severity', 'Minor')
  await choosePhotos('Hazard')
  await finishWith('Save hazard')

  expect(server.records.all('hazards')[0].photoIds).toHaveLength(3)
  expect(drafts()).toEqual([])
})

test('so has a finished job', async () => {
  const server = startRepairCompany()
  const id = server.assign(server.report('1'))
  server.run(server.members.lineman, 'startRepair', moveOn(server.get(id)))
  await openApp(server, { as: 'lineman', url: `/repair/${id}/done` })
  await typeInto('What was done', 'Replaced')
  await choosePhotos('Repaired')
  await finishWith('Mark done')

  expect(server.get(id).donePhotoIds).toHaveLength(3)
  expect(drafts()).toEqual([])
})

test('a draft that is discarded meanwhile stays discarded', async () => {
  await openInspection()
  await choosePhotos('Crossarm')
  await press('Discard draft')
  while (!screen.queryByText('Discard this draft?')) await wait(200)
  await finishWith('Discard')

  expect([drafts(), filesIn('documents', 'attachments')]).toEqual([[], []])
})

test('the save stops if one of the photos cannot be read', async () => {
  const server = await openInspection()
  await choosePhotos('Crossarm', [{}, { bytes: Buffer.from('text'), name: 'bad.jpg' }])
  await finishWith('Save and next')

  expect(screen.getByText(/bad.jpg cannot be read/)).toBeOnTheScreen()
  expect(server.records.all('inspections')).toEqual([])
})

test('a camera photo’s time is corrected for the phone’s clock, and a library photo keeps its own', async () => {
  const server = await openInspection()
  const { prepare } = network.server
  network.server.prepare = () => {
    const serverClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * HOUR)
    prepare()
    serverClock.mockRestore()
  }
  await press('Take photo: Crossarm')
  await choosePhotos('Crossarm', [{ tags: { DateTimeOriginal: '2020:01:02 03:04:05', OffsetTimeOriginal: '+00:00' } }])
  await wait(10_000)
  await press('Save and next')
  await syncNow()

  const [{ completedAt }] = server.records.all('inspections')
  const [camera, library] = server.records.all('repairs')[0].photoIds.map(id => server.records.get('photos', id))
  expect(completedAt).toBeGreaterThan(Date.now() + 4 * HOUR)
  expect(Math.abs(completedAt - camera.takenAt)).toBeLessThan(HOUR)
  expect(library.takenAt).toBe(Date.UTC(2020, 0, 2, 3, 4, 5))
})

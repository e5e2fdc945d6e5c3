import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { moveOn } from '@pli/domain/repairs/moves'
import {
  happen,
  inApp,
  loseSignal,
  newId,
  openApp,
  phone,
  press,
  regainSignal,
  seedDocument,
  seedHazard,
  seedLine,
  startCompany,
  startRepairCompany,
  syncNow,
  wait,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

const AS_LINEMAN = { as: 'lineman', url: '/repairs' }
const folder = mkdtempSync(join(tmpdir(), 'pli-ready-'))
afterAll(() => rmSync(folder, { force: true, recursive: true }))

async function expectLine(words) {
  await wait()
  expect(screen.getByTestId('readiness')).toHaveTextContent(words)
}

async function openWithMap() {
  const coordinates = [
    [10.99, 49.99],
    [11.01, 50.01]
  ]
  const road = { geometry: { coordinates, type: 'LineString' }, properties: {}, type: 'Feature' }
  writeFileSync(join(folder, 'roads.json'), JSON.stringify({ features: [road], type: 'FeatureCollection' }))
  const server = startCompany({ ROADS_FILE: join(folder, 'roads.json') })
  const repair = seedHazard(server, 'pole', seedLine(server).poleIds[0], 'major')
  server.run(server.members.tlc, 'assignRepairs', { assigneeId: server.members.lineman.id, moves: [moveOn(repair)] })
  await openApp(server, AS_LINEMAN)

  return server
}

test("one button fetches a crew mate's photo and the line's document, and the line notices when they go", async () => {
  const server = startRepairCompany()
  const [me, mate] = ['A', 'B'].map(name => server.addMember('lineman', { crew: 'North', name }))
  const [photoId, lateId] = [newId(), newId()]
  const photos = [photoId, lateId].map(id => ({ id, place: null, takenAt: null }))
  server.assign(server.report('1', { photos }), mate)
  server.assign(server.report('2', { photos: [{ ...photos[0], id: newId() }] }), server.members.contractor)
  const create = { background: 'red', channels: 3, height: 8, width: 8 }
  const jpeg = await outsideJest.require('sharp')({ create }).jpeg().toBuffer()
  server.upload(server.members.inspector, 'photos', photoId, jpeg)
  seedDocument(server, server.lineId)
  await openApp(server, { ...AS_LINEMAN, as: me })
  await expectLine(/^Not ready for no signal1 photo, 1 document/)

  await press('Fetch ~1 MB')
  await expectLine(/^Not ready for no signal1 file not yet uploaded$/)

  server.upload(server.members.inspector, 'photos', lateId, jpeg)
  await syncNow()
  await wait()
  await press(/^Fetch/)
  await expectLine(/^Ready for no signal1 job, no road map on the server/)

  await happen(() => inApp('@modules/attachments/downloads/downloadFolder').removeDownloads(workspace().name))
  await syncNow()
  await expectLine(/^Not ready for no signal2 photos, 1 document/)
  await press(/^Fetch/)
  await expectLine(/^Ready/)
})

test("the map around a job is kept under the map's own addresses, until the member is removed", async () => {
  const server = await openWithMap()
  await expectLine(/^Not ready for no signalmap/)
  await press(/^Fetch/)
  await expectLine(/^Ready for no signal1 job(?!,)/)
  const { version } = server.call(server.members.lineman, 'GET', '/tiles').tileSet
  expect([...phone.map.packs.values()][0].tiles).toContain(`https://server.test/tiles/14/8692/5556?v=${version}`)

  await loseSignal()
  await openApp(server, { url: '/repairs' })
  await expectLine(/^Ready/)

  server.call(server.members.tlc, 'DELETE', `/members/${server.members.lineman.id}`)
  await regainSignal()
  expect(phone.map.packs.size).toBe(0)
})

test('a map that failed to come, or has gone, does not count', async () => {
  const server = await openWithMap()
  const mend = server.proxy('GET /tiles/{z}/{x}/{y}', () => ({ status: 502 }))
  await wait()
  await press(/^Fetch/)
  await expectLine(/^Not ready/)
  expect(screen.getByText('Some of it could not be fetched. Try again.')).toBeOnTheScreen()
  expect(phone.map.packs.size).toBe(0)

  mend()
  await press(/^Fetch/)
  await expectLine(/^Ready/)
  phone.map.packs.clear()
  await syncNow()
  await expectLine(/^Not ready/)
})

test('a job needs the photos of the duplicates that were merged into it', async () => {
  const server = startRepairCompany()
  const photo = { id: newId(), place: null, takenAt: null }
  const [duplicateOfId, duplicateId] = [server.assign(server.report('1')), server.report('1', { photos: [photo] })]
  const merge = { duplicateOfId, note: '', reason: 'duplicate', repairIds: [duplicateId] }
  server.run(server.members.tlc, 'withdrawRepairs', merge)
  await openApp(server, AS_LINEMAN)

  await expectLine(/^Not ready for no signal1 file not yet uploaded$/)
})

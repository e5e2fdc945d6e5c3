import { childId } from '@pli/domain/ids'
import { DAY } from '@pli/domain/time'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { newId } from '../../database/newId'
import { mediaKey } from '../../media/mediaKey'
import {
  command,
  download,
  newDocument,
  newInspection,
  newLine,
  newPoles,
  outcomesOf,
  pdfOf,
  pictureOf,
  takeCopy,
  upload
} from '../../sync/__tests__/field'
import { startTestServer } from '../../testing/startTestServer'
import { purgeDeleted } from '../purgeDeleted'

let server
let now = Date.now()
beforeAll(async () => {
  server = await startTestServer({ now: () => now })
})
afterAll(() => server.close())

test('after 30 days deleted assets and documents go, history stays, and a device that missed it takes a copy', async () => {
  const tlc = await server.createCompany()
  const inspector = await server.join(tlc)
  const [line, kept, photoId] = [newLine(), newLine('Kept'), newId()]
  const [poles, document] = [newPoles(line.id, 3), newDocument(line.id)]
  const substation = command('createSubstation', { name: 'East', place: { lat: 1, lon: 1 } })
  await tlc.sync([line, kept, poles, document, substation])
  await upload(tlc, 'documents', document.id, pdfOf())
  await inspector.sync([newInspection({ poleId: childId(poles.id, 1), photoIds: [photoId] })])
  await upload(inspector, 'photos', photoId, await pictureOf().jpeg().toBuffer())
  await tlc.sync([
    command('deleteLine', { lineId: line.id }),
    command('deleteSubstation', { substationId: substation.id })
  ])

  now += 30 * DAY - 1
  await purgeDeleted(server.services)
  const before = await takeCopy(tlc)
  expect(before.poles).toHaveLength(3)
  now += 1
  await Promise.all([purgeDeleted(server.services), purgeDeleted(server.services)])

  expect((await tlc.sync()).copy).toBeUndefined()
  const late = await inspector.sync([newInspection({ poleId: childId(poles.id, 0) })])
  expect(outcomesOf(late)).toEqual(['applied'])
  expect(late.copy.map(page => page.kind)).toEqual([
    'companies',
    'members',
    'lines',
    'repairs',
    'photos',
    'inspections',
    'findings'
  ])
  const after = await takeCopy(tlc)
  expect(after.lines).toMatchObject([{ name: 'Kept' }])
  expect(after.repairs).toContainEqual({
    ...before.repairs[0],
    assetName: '2',
    lineName: 'North',
    assetLon: 11.5482809
  })
  expect((await download(tlc, `/photos/${photoId}`)).status).toBe(200)
  expect(await server.services.media.read(mediaKey(tlc.companyId, 'documents', document.id))).toBeUndefined()

  await tlc.sync([line])
  expect((await takeCopy(tlc)).lines).toHaveLength(1)
})

test('the server purges by itself', async () => {
  const [tlc, line] = [await server.createCompany(), newLine()]
  await tlc.sync([line, command('deleteLine', { lineId: line.id })])
  now += 31 * DAY
  await server.restart()

  await expect.poll(async () => Object.keys(await takeCopy(tlc)), { timeout: 30_000 }).toEqual(['companies', 'members'])
})

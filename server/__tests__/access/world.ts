import { childId, hazardIdOf } from '@pli/domain/ids'
import { expect } from 'vitest'

import { newId } from '../../database/newId'
import {
  command,
  newDocument,
  newInspection,
  newLine,
  newPoles,
  outcomesOf,
  pdfOf,
  pictureOf,
  upload
} from '../../sync/__tests__/field'

export const assetOf = lineId => ({
  assetId: lineId,
  assetLat: null,
  assetLon: null,
  assetName: 'A line',
  assetType: 'line',
  lineId,
  lineName: 'A line'
})

export async function apply(user, commands) {
  expect(outcomesOf(await user.sync(commands))).toEqual(commands.map(() => 'applied'))
}

/** Three repairs of one person: assigned, in progress and done. Each is given as a move on it. */
async function giveRepairs({ tlc, inspector }, worker, secret) {
  const found = [1, 2, 3].map(() => newInspection({ note: secret }))
  await apply(inspector, found)
  const assignment = command('assignRepairs', {
    assigneeId: worker.id,
    moves: found.map(({ repairId }) => ({ repairId, turnId: null }))
  })
  await apply(tlc, [assignment])
  const [assigned, started, done] = found.map(({ repairId }) => ({ repairId, turnId: assignment.id }))
  const work = command('completeRepair', { ...done, note: secret, photos: [] })
  await apply(worker, [command('startRepair', started), command('startRepair', done), work])

  return { assigned, done, started, workId: work.id }
}

/** A company with every role and every kind of record. Its names and notes are all `secret`, so that a leak shows. */
export async function createWorld(server) {
  const secret = `Secret ${newId()}`
  const tlc = await server.createCompany(secret)
  const people = { tlc }
  for (const role of ['inspector', 'contractor', 'lineman']) people[role] = await server.join(tlc, role, secret)
  const [colleague, removed] = [await server.join(tlc, 'tlc', secret), await server.join(tlc, 'tlc')]
  await tlc.call('DELETE', `/members/${removed.id}`)

  const [line, photoId] = [newLine(secret), newId()]
  const [poles, document] = [newPoles(line.id, 2), newDocument(line.id, secret)]
  const substation = command('createSubstation', { name: secret, place: { lat: 49, lon: 11 } })
  const photos = [{ id: photoId, place: null, takenAt: null }]
  const hazard = command('reportHazard', {
    assets: [assetOf(line.id)],
    description: secret,
    photos,
    severity: 'minor',
    type: 'other'
  })
  await apply(tlc, [line, poles, document, substation])
  await apply(people.inspector, [hazard])
  await upload(tlc, 'documents', document.id, pdfOf())
  await upload(people.inspector, 'photos', photoId, await pictureOf(40, 30).jpeg().toBuffer())
  const repairs = {
    contractor: await giveRepairs(people, people.contractor, secret),
    lineman: await giveRepairs(people, people.lineman, secret)
  }

  return {
    ...people,
    colleague,
    documentId: document.id,
    hazardId: hazardIdOf(hazard.id, 0),
    lineId: line.id,
    photoId,
    poleIds: [childId(poles.id, 0), childId(poles.id, 1)],
    removed,
    /** Their own, for those who take repairs. */
    repairsOf: role => repairs[role] ?? repairs.lineman,
    secret,
    server,
    substationId: substation.id
  }
}

import assert from 'node:assert/strict'
import { buffer } from 'node:stream/consumers'
import { isDeepStrictEqual } from 'node:util'

import { ID_ALPHABET } from '@pli/domain/ids'
import { fromTable, KINDS } from '@pli/domain/sync/tables'

import { mediaKey } from '../../server/media/mediaKey'
import { readCopyPage } from '../../server/sync/readTables'
import { bytesOf } from './device'
import { DAY, list } from './model'

/** The spec's life cycle, written apart from the rules that it checks: for each move, where from and where to. */
const MOVES = {
  assigned: [['open', 'assigned', 'in_progress'], () => 'assigned'],
  brought_back: [['open', 'assigned', 'in_progress', 'done'], (event, status) => (event.assigneeId ? status : 'open')],
  done: [['in_progress'], () => 'done'],
  reopened: [['assigned', 'in_progress'], () => 'open'],
  sent_back: [['done'], event => (event.assigneeId ? 'assigned' : 'open')],
  started: [['assigned'], () => 'in_progress'],
  verified: [['done'], () => 'verified'],
  work_accepted: [['open', 'assigned', 'in_progress'], () => 'done']
}

/** Notices are checked by `promises.ts`. */
const MODELLED = KINDS.filter(kind => kind !== 'notices')

/** A purge tells nothing to a device that has the deletion already, so deleted records are left out. */
const comparable = records => records.filter(record => !record.deletedAt).sort((a, b) => a.id.localeCompare(b.id))

export async function readServer({ database }, companyId) {
  const truth = {}
  for (const kind of KINDS) {
    truth[kind] = fromTable(kind, JSON.parse(await readCopyPage(database, companyId, { buckets: ID_ALPHABET, kind })))
  }
  const applied = await database.selectFrom('appliedCommands').selectAll().where('companyId', '=', companyId).execute()

  return { ...truth, applied: new Map(applied.map(command => [command.id, command.counter])) }
}

export function checkAgreement(device, truth) {
  for (const kind of KINDS) {
    assert.deepEqual(
      comparable(device.workspace.records.all(kind)),
      comparable(truth[kind]),
      `${device.name} differs in ${kind}`
    )
  }
}

/** Holds for every record that the server sends, at the moment that it does. */
export function checkRecords(model, kind, records) {
  for (const record of MODELLED.includes(kind) ? records : []) {
    const expected = model.records[kind].get(record.id)
    assert.ok(expected, `The server has ${kind} ${record.id}, and should not`)
    for (const [field, value] of Object.entries(expected)) {
      if (record[field] === value || isDeepStrictEqual(record[field], value)) continue
      assert.fail(`${field} of ${kind} ${record.id} is ${JSON.stringify(record[field])}, not ${JSON.stringify(value)}`)
    }
  }
}

/** A command does not overtake one that its phone saved earlier, and that is unsent or that a restore has lost. */
export function checkOrder(model, actions, action) {
  for (const { deviceId, id, isSaved, outcomes, type } of actions.values()) {
    if (id === action.id) return
    const isDue = isSaved && !outcomes.has('refused') && !model.applied.has(id)
    if (isDue && deviceId === action.deviceId) assert.fail(`${action.type} ${action.id} overtook ${type} ${id}`)
  }
}

export function checkModel(model, truth) {
  for (const kind of MODELLED) {
    checkRecords(model, kind, truth[kind])
    assert.equal(truth[kind].length, model.records[kind].size, `The server lacks some ${kind}`)
  }
  for (const [lineId, order] of model.orders) {
    const poles = comparable(truth.poles).filter(pole => pole.lineId === lineId)
    const actual = poles.sort((a, b) => (a.position < b.position ? -1 : 1)).map(pole => pole.id)
    const expected = order?.filter(id => actual.includes(id)) ?? actual
    assert.deepEqual(actual, expected, `The poles of line ${lineId} are out of order`)
  }
}

/** Each saved action is applied with all its files, or else parked with its reason. */
export function checkDelivery(device, truth) {
  for (const { files, id, type } of device.saved) {
    const isApplied = truth.applied.has(id)
    assert.ok(isApplied || device.workspace.outbox.get(id)?.refusal?.message, `${device.name} lost ${type} ${id}`)
    for (const file of isApplied ? files : []) {
      const record = comparable(truth[file.kind]).find(each => each.id === file.id)
      const isMarkedLost = device.wasShortOfSpace && record?.fileFailure === 'lost'
      assert.ok(!record || record.isUploaded || isMarkedLost, `${device.name} never uploaded ${file.id}`)
    }
  }
}

export async function checkStoredFiles({ media }, companyId, truth) {
  for (const kind of ['photos', 'documents']) {
    for (const { id } of truth[kind].filter(record => record.isUploaded)) {
      const file = await media.read(mediaKey(companyId, kind, id))
      assert.ok(file && bytesOf(kind, id).equals(await buffer(file.content)), `The server lacks the bytes of ${id}`)
    }
  }
}

/** Records that are written once still carry the counter value of their command, so it did not run again. */
export function checkAppliedOnce(truth) {
  // A resent assignment writes these under the id of a change of membership, and not under its own.
  const events = truth.events.filter(event => !(event.type === 'reopened' && event.isStale))
  for (const { id, version } of [...truth.inspections, ...events]) {
    assert.equal(version, truth.applied.get(id.split('_').at(-1)), `${id} was written again`)
  }
  assert.equal(
    new Set(truth.repairs.map(repair => repair.number)).size,
    truth.repairs.length,
    'A repair number repeats'
  )
}

export function checkLifeCycles(truth) {
  const events = truth.events.filter(event => !event.isStale && MOVES[event.type]).sort((a, b) => a.version - b.version)
  for (const repair of truth.repairs) {
    let [status, assigneeId, crewIds] = ['open', null, null]
    for (const event of events.filter(each => each.repairId === repair.id)) {
      const [from, to] = MOVES[event.type]
      assert.ok(from.includes(status), `${repair.id} was ${event.type} while ${status}`)
      if (event.type === 'started' && crewIds) assigneeId = event.actorId
      if (['started', 'done'].includes(event.type))
        assert.equal(event.actorId, assigneeId, `${repair.id} moved by another`)
      status = to(event, status)
      crewIds = event.crewIds
      assigneeId = status === 'open' ? null : (event.assigneeId ?? assigneeId)
    }
    assert.deepEqual([repair.status, repair.assigneeId], [status, assigneeId], `${repair.id} belies its timeline`)
  }
}

/** Holds at every moment: what an inspector saved is on their screen, and whole. */
export function checkOwnEvidence(device) {
  if (device.isDamaged) return
  const { records } = device.workspace
  for (const { id, input, type } of device.saved) {
    const found = type === 'submitInspection' ? records.where('findings', 'inspectionId', id).length : undefined
    assert.equal(found, input.findings?.length, `${device.name} does not show inspection ${id}`)
    const hazards =
      type === 'reportHazard' ? records.all('hazards').filter(each => each.id.startsWith(id)).length : undefined
    assert.equal(hazards, input.assets?.length, `${device.name} does not show hazard ${id} whole`)
  }
}

/**
 * Holds at every moment: a file stays on its phone until the server has held it for a day. The promise is 7 days by
 * the phone's clock, which may jump by 6 here. A deleted document need not be kept, and a phone that is short of
 * space may let go of what it has delivered.
 */
export function checkKeptFiles(device, { everUploaded, model, now }) {
  for (const { id, kind } of device.saved.flatMap(action => action.files)) {
    const isDeleted = kind === 'documents' && model.applied.has(id) && model.records[kind].get(id)?.deletedAt !== null
    const mayMakeRoom = device.wasShortOfSpace && (everUploaded.has(id) || kind === 'documents')
    const isSafe = mayMakeRoom || now() - model.uploadedAt.get(id) >= DAY
    assert.ok(device.disk.files.has(id) || isSafe || isDeleted, `${device.name} dropped file ${id} too early`)
  }
}

/** Holds at every moment: while the app runs, and the server is not restored, no record goes back to an older form. */
export function checkNothingGoesBack(device) {
  const { confirmed } = device.workspace
  const versions = (device.run.versions ??= new Map())
  if (!versions.has(confirmed.epoch())) versions.set(confirmed.epoch(), new Map())
  const shown = versions.get(confirmed.epoch())
  for (const kind of KINDS) {
    for (const { id, version } of confirmed.all(kind)) {
      if (version < shown.get(id)) assert.fail(`${device.name} went back to an older form of ${kind} ${id}`)
      shown.set(id, version)
    }
  }
}

/** Holds after a good sync: the phone has the live records and no others, or knows that it needs a fresh copy. */
export function checkUpToDate({ name, workspace: { confirmed } }, model) {
  for (const kind of MODELLED) {
    const held = new Set(confirmed.all(kind).flatMap(record => (record.deletedAt ? [] : record.id)))
    const expected = new Set(list(model, kind, record => !record.deletedAt).map(record => record.id))
    if (!confirmed.needsCopy()) assert.deepEqual(held, expected, `${name} has the wrong ${kind} after a good sync`)
  }
}

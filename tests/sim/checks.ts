import assert from 'node:assert/strict'

import { ID_ALPHABET } from '@pli/domain/ids'
import { fromTable, KINDS } from '@pli/domain/sync/tables'

import { readCopyPage } from '../../server/sync/readTables'

/** The spec's life cycle, written apart from the rules that it checks: for each move, where from and where to. */
const MOVES = {
  assigned: [['open', 'assigned', 'in_progress'], () => 'assigned'],
  done: [['in_progress'], () => 'done'],
  reopened: [['assigned', 'in_progress'], () => 'open'],
  sent_back: [['done'], event => (event.assigneeId ? 'assigned' : 'open')],
  started: [['assigned'], () => 'in_progress'],
  verified: [['done'], () => 'verified']
}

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

export function checkDelivery(device, truth) {
  for (const { id, type } of device.saved) {
    const refusal = device.workspace.outbox.get(id)?.refusal
    assert.ok(truth.applied.has(id) || refusal?.message, `${device.name} lost ${type} ${id}`)
    assert.ok(!refusal || !['internal', 'invalid'].includes(refusal.code), `${type} was refused as ${refusal?.code}`)
  }
  for (const { id, isUploaded, deletedAt } of [...truth.photos, ...truth.documents]) {
    assert.ok(isUploaded || deletedAt || !device.fileIds.has(id), `${device.name} never uploaded ${id}`)
  }
}

/** Records that are written once still carry the counter value of their command, so it did not run again. */
export function checkAppliedOnce(truth) {
  for (const { id, version } of [...truth.inspections, ...truth.events]) {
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
    let [status, assigneeId] = ['open', null]
    for (const event of events.filter(each => each.repairId === repair.id)) {
      const [from, to] = MOVES[event.type]
      assert.ok(from.includes(status), `${repair.id} was ${event.type} while ${status}`)
      if (['started', 'done'].includes(event.type))
        assert.equal(event.actorId, assigneeId, `${repair.id} moved by another`)
      status = to(event)
      assigneeId = status === 'open' ? null : event.type === 'assigned' ? event.assigneeId : assigneeId
    }
    assert.deepEqual([repair.status, repair.assigneeId], [status, assigneeId], `${repair.id} belies its timeline`)
  }
}

export function checkBulkHazards(hazards, devices) {
  for (const { id, input } of devices.flatMap(device => device.saved).filter(each => each.type === 'reportHazard')) {
    const count = hazards.filter(hazard => hazard.id.startsWith(id)).length
    assert.ok(
      count === 0 || count === input.assets.length,
      `Hazard ${id} is on ${count} of ${input.assets.length} lines`
    )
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

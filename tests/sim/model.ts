import assert from 'node:assert/strict'

// What each record should hold, worked out from what people did and when. The model and `subjects/` restate the rules
// of docs/architecture.md, and must never import one. From the server they take only the order in which work arrived.

export const DAY = 24 * 60 * 60 * 1000

class Refused extends Error {}

export function refuseUnless(condition, code) {
  if (!condition) throw new Refused(code)
}

/** Text as it should be stored. */
export const clean = text => text.replaceAll('\0', '').toWellFormed().trim()

/** Plain data, so that a backup is a clone. A record lists only the fields that the model has a view on. */
export function createModel() {
  const kinds = ['companies', 'documents', 'events', 'findings', 'hazards', 'inspections']
  kinds.push('lines', 'members', 'photos', 'poles', 'repairs', 'substations')

  return {
    /** The counter value of each applied command. */
    applied: new Map(),
    /** The notices that their readers have dismissed. */
    dismissed: new Set(),
    /** The act that last set each field, by `id.field`. */
    lastEdits: new Map(),
    /** Each repair as the server last sent it. */
    lastSent: new Map(),
    /** The time of the last write in the backup that was last restored. */
    lostSince: null,
    /** Each line's pole ids in order, or null once the model cannot tell. */
    orders: new Map(),
    /** The commands that changed nothing, or that lost a part of their change. */
    overtaken: new Set(),
    records: Object.fromEntries(kinds.map(kind => [kind, new Map()])),
    /** For each member, the roles that they have left, and when. */
    roleChanges: new Map(),
    /** When the server first held each file. */
    uploadedAt: new Map(),
    /** When the company's counter first reached each value, oldest first. */
    writes: []
  }
}

export const put = (model, kind, record) => model.records[kind].set(record.id, record)
export const list = (model, kind, test) => [...model.records[kind].values()].filter(test)

export function find(model, kind, id) {
  refuseUnless(model.records[kind].has(id), 'missing_record')

  return model.records[kind].get(id)
}

export function findLive(model, kind, id) {
  refuseUnless(find(model, kind, id).deletedAt === null, 'deleted')

  return find(model, kind, id)
}

export function remove(model, kind, id, act) {
  const record = model.records[kind].get(id)
  if (record) record.deletedAt ??= act.at
}

/** Whether this act takes the field: the later edit does, and so does one whose author knew of the other. */
export function claim(model, record, field, act) {
  const last = model.lastEdits.get(`${record.id}.${field}`)
  const knewOfIt = last && (last.counter <= act.seen || last.deviceId === act.deviceId)
  if (last && !knewOfIt && act.at < last.at) {
    model.overtaken.add(act.id)

    return false
  }
  model.lastEdits.set(`${record.id}.${field}`, { ...act, at: Math.max(act.at, last?.at ?? 0) })

  return true
}

export function edit(model, record, changes, act) {
  for (const [field, value] of Object.entries(changes)) {
    if (claim(model, record, field, act)) record[field] = typeof value === 'string' ? clean(value) : value
  }
}

export function purge(model, now) {
  for (const records of Object.values(model.records)) {
    for (const { deletedAt, id } of records.values()) if (deletedAt && now - deletedAt >= 30 * DAY) records.delete(id)
  }
}

export function noteFileFailure(model, kind, id, fileFailure) {
  if (!find(model, kind, id).isUploaded) find(model, kind, id).fileFailure = fileFailure
}

export function noteUpload(model, kind, id, now) {
  Object.assign(find(model, kind, id), { fileFailure: null, isUploaded: true })
  if (!model.uploadedAt.has(id)) model.uploadedAt.set(id, now)
}

/** Nobody acts before they joined, before what their phone had received, or before the step that they build on. */
function earliestTime(model, type, input, { seen, userId }) {
  const times = [model.records.members.get(userId).joinedAt]
  if (seen > 0) times.push(model.writes.find(write => write.counter >= seen).at)
  for (const { repairId, turnId } of input.moves ?? [input]) {
    const [repair, turn] = [model.records.repairs.get(repairId), model.records.events.get(`${repairId}_${turnId}`)]
    if (repair) times.push(repair.createdAt, turn?.at ?? 0)
    if (!turn || repair.turnId !== turnId) continue
    if (['verifyRepair', 'sendBackRepair'].includes(type)) times.push(repair.doneAt ?? 0)
    const isStart = event => event.id.startsWith(`${repairId}_`) && event.type === 'started'
    const starts = list(model, 'events', event => isStart(event) && event.version > turn.version)
    if (type === 'completeRepair' && starts.length > 0) times.push(Math.min(...starts.map(start => start.at)))
  }

  return Math.max(...times)
}

/** The time that the last restore lost, for 30 days after it. */
export function lostSpan({ lostSince: from, writes }, now) {
  const to = writes.find(write => write.at > from)?.at ?? now

  return from !== null && now - to < 30 * DAY ? { from, to } : undefined
}

/** The roles that a member left after this resent act, within the time that the restore lost. */
export function lostRoles(model, id, { at, lost }) {
  const { removedAt, role } = model.records.members.get(id)
  const left = [...(model.roleChanges.get(id) ?? []), ...(removedAt ? [{ role, until: removedAt }] : [])]
  const later = left
    .map((each, index) => ({ ...each, index, next: left[index + 1]?.role ?? (removedAt ? null : role) }))
    .filter(each => at < each.until)

  return lost && later[0]?.until >= lost.from ? later.filter(each => each.until <= lost.to) : []
}

/** The code with which the command should be refused, or else `applied`. A refusal may leave the model half changed. */
function outcomeOf(model, { apply, isEvidence, roles }, input, act) {
  const { role } = model.records.members.get(act.userId)
  // A phone that had seen a role end cannot have acted before that, so the time alone decides.
  const roleThen = model.roleChanges.get(act.userId)?.find(change => act.at < change.until)?.role
  try {
    refuseUnless(roles.includes(role) || (isEvidence && roles.includes(roleThen)), 'forbidden')
    apply(model, input, { ...act, role })

    return 'applied'
  } catch (error) {
    if (error instanceof Refused) return error.message
    throw error
  }
}

/** Changes whenever a command has any effect. Winning a field counts, even with the value that it had. */
function stateOf(model) {
  const live = Object.keys(model.records).map(kind => list(model, kind, record => !record.deletedAt))

  return JSON.stringify([live, [...model.lastEdits.values()].map(act => act.id)])
}

/** Follows one command's arrival at the server, whose result must be the one that the model expects. */
export function noteResult(model, { command, input, type }, act, result) {
  const actual = result.reason?.code ?? result.outcome
  if (model.applied.has(act.id)) {
    return assert.equal(result.counter, model.applied.get(act.id), `A repeat of ${type} ${act.id} got another result`)
  }
  act.at = Math.max(act.at, earliestTime(model, type, input, act))
  const before = stateOf(model)
  const expected = outcomeOf(actual === 'applied' ? model : structuredClone(model), command, input, act)
  assert.equal(actual, expected, `${type} ${act.id} should be ${expected}, and was ${actual}`)
  if (actual !== 'applied') return undefined
  if (!command.isQuiet && stateOf(model) === before) model.overtaken.add(act.id)

  return model.applied.set(act.id, result.counter)
}

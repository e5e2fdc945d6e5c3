import { claim, DAY, find, list, put, refuseUnless } from '../model'

// What the commands on a repair share. See `repairs.ts`, `fieldWork.ts` and `programme.ts`.

export const CREW = ['contractor', 'lineman']
const NO_WORK = { doneAt: null, doneBy: null, doneCrew: null, doneNote: null, donePhotoIds: [] }
const LATE = ['late_photos', 'late_work', 'work_on_withdrawn']
export const NOT_WITHDRAWN = { duplicateOfId: null, withdrawnAt: null, withdrawnReason: null }

export const isCrew = member => CREW.includes(member.role) && !member.removedAt
export const isClosed = repair => repair.status === 'verified' || !!repair.withdrawnAt
export const isInField = repair => ['assigned', 'in_progress'].includes(repair.status) && !repair.withdrawnAt
export const isUnfinished = repair => repair.status !== 'done' && !isClosed(repair)
export const isDone = repair => repair.status === 'done' && !repair.withdrawnAt
export const isLate = flag => LATE.includes(flag.cause)
export const company = model => list(model, 'companies', () => true)[0]

export const moveOn = ({ id, turnId }) => ({ repairId: id, turnId })

export function setFlags(repair, flags) {
  Object.assign(repair, { flags: flags.length > 0 ? flags : null, hasLateEvidence: flags.some(isLate) })
}

export function raiseFlag(repair, cause, act) {
  setFlags(repair, [...(repair.flags ?? []), { at: act.at, by: act.userId, cause, id: act.id, version: act.counter }])
}

export function dropFlags(repair, test) {
  setFlags(
    repair,
    (repair.flags ?? []).filter(flag => !test(flag))
  )
}

export function setHolds(repair, holds) {
  const ordered = holds.toSorted((a, b) => Number(b.reason === 'outage') - Number(a.reason === 'outage'))
  Object.assign(repair, { holdReason: ordered[0]?.reason ?? null, holds: ordered.length > 0 ? ordered : null })
}

/** A major or critical finding or hazard opens a repair. */
export function openRepair(model, source, act) {
  const days = company(model)[`${source.severity}Days`]
  if (!days) return
  const asset = ['lines', 'poles', 'substations'].map(kind => model.records[kind].get(source.assetId)).find(Boolean)
  const repair = {
    ...source,
    ...NO_WORK,
    ...NOT_WITHDRAWN,
    assetDeletedAt: asset?.deletedAt ?? null,
    assigneeId: null,
    createdAt: act.at,
    crew: null,
    dueAt: act.at + days * DAY,
    firstDueAt: act.at + days * DAY,
    firstSeverity: source.severity,
    flags: null,
    hasLateEvidence: false,
    holdReason: null,
    holds: null,
    id: `${source.sourceId}r`,
    instructions: null,
    isCrewJob: false,
    receivedAt: null,
    reporterId: act.userId,
    seenAt: null,
    status: 'open',
    turnAt: act.at,
    turnId: null,
    verifiedBy: null
  }
  if (repair.assetDeletedAt) raiseFlag(repair, 'asset_deleted', act)
  put(model, 'repairs', repair)
}

export function flagDeletedAsset(model, field, id, act) {
  for (const repair of list(model, 'repairs', each => each[field] === id && each.status !== 'verified')) {
    if (!repair.assetDeletedAt && !isClosed(repair)) raiseFlag(repair, 'asset_deleted', act)
    repair.assetDeletedAt ??= act.at
  }
}

/** Adds a timeline entry. If the move counts it also makes the changes; if not, the entry is stale. */
export function move(model, repair, act, { changes = {}, counts = true, ...entry }) {
  const [id, repairId] = [`${repair.id}_${act.id}`, repair.id]
  const who = { actorId: act.userId, at: act.at, version: act.counter }
  put(model, 'events', { ...entry, ...who, id, isStale: !counts, repairId })
  if (counts) Object.assign(repair, changes)
  else model.overtaken.add(act.id)
}

/** An assignment or a fresh attempt, or with no assignee a return to the pool. */
export const newTurn = (repair, assignee, act) => ({
  ...NO_WORK,
  assigneeId: assignee?.id ?? null,
  crew: assignee?.crew ?? null,
  isCrewJob: false,
  receivedAt: null,
  seenAt: null,
  status: assignee ? 'assigned' : 'open',
  turnAt: Math.max(repair.turnAt, act.at),
  turnId: act.id
})

/** Whom the entry that begins a turn gives it to. */
export function givenTo(model, { assigneeId, crew, isCrewJob }) {
  const mates = list(model, 'members', member => member.crew === crew).map(member => member.id)

  return { assigneeId, crew, crewIds: isCrewJob ? mates.sort((a, b) => (a < b ? -1 : 1)) : null }
}

export const isJobOf = (repair, member) =>
  repair.assigneeId === member.id || (repair.status === 'assigned' && repair.isCrewJob && repair.crew === member.crew)

/** The repair, and whether the move's author saw its current turn. With `by`, that turn must have been theirs. */
export function findMove(model, { repairId, turnId }, by?) {
  const repair = find(model, 'repairs', repairId)
  const turn = turnId && find(model, 'events', `${repairId}_${turnId}`)
  const isCurrent = repair.turnId === turnId
  const member = by && find(model, 'members', by.userId)
  if (!member || (isCurrent && isJobOf(repair, member))) return [repair, isCurrent]
  const wasInCrew = turn?.crewIds && (turn.crewIds.includes(member.id) || turn.crew === member.crew)
  refuseUnless(turn?.assigneeId === member.id || wasInCrew, 'not_assignee')

  return [repair, isCurrent && repair.status === 'assigned' && repair.isCrewJob]
}

export function noteStep(model, repair, step, act) {
  model.lastEdits.set(`${repair.id}.${step}`, act)
}

/** After a restore nobody knows what a phone had seen, and the times decide. */
export function knewOf(model, repair, step, act) {
  const last = model.lastEdits.get(`${repair.id}.${step}`)
  if (!last || last.deviceId === act.deviceId) return true

  return act.seen === 0 ? last.at <= act.at : last.counter <= act.seen
}

/** The hazards behind a repair and behind all that was merged into it. */
export function setHazards(model, repair, status) {
  const hazard = model.records.hazards.get(repair.sourceId)
  if (hazard) hazard.status = status
  for (const each of list(model, 'repairs', other => other.duplicateOfId === repair.id)) setHazards(model, each, status)
}

export function requireSaneDate(dueAt, act) {
  refuseUnless(dueAt >= act.at - 365 * DAY && dueAt <= act.at + 3651 * DAY, 'invalid')
}

export function moveDueDate(model, repairId, dueAt, act) {
  const repair = find(model, 'repairs', repairId)
  const counts = isUnfinished(repair) && claim(model, repair, 'dueAt', act)
  move(model, repair, act, { changes: { dueAt }, counts, dueAt, type: 'due_changed' })
}

/** A coordinator gave a member another role, or removed them. Either can take their repairs away. */
export function changeMember(model, memberId, changes, act) {
  const member = find(model, 'members', memberId)
  if (changes.role && changes.role !== member.role) {
    model.roleChanges.set(memberId, [...(model.roleChanges.get(memberId) ?? []), { role: member.role, until: act.at }])
  }
  if (isCrew(Object.assign(member, changes))) return
  if (changes.role) member.crew = null
  for (const repair of list(model, 'repairs', each => each.assigneeId === memberId && isInField(each))) {
    move(model, repair, act, { changes: newTurn(repair, null, act), type: 'reopened' })
  }
}

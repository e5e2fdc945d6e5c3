import { HOLD_REASONS } from '@pli/domain/repairs/records'

import { claim, clean, DAY, edit, find, list, put, refuseUnless } from '../model'
import { putPhotos } from './attachments'

const CREW = ['contractor', 'lineman']
const NO_WORK = { doneAt: null, doneNote: null, donePhotoIds: [] }

const isCrew = member => CREW.includes(member.role) && !member.removedAt
const isInField = repair => ['assigned', 'in_progress'].includes(repair.status)
const isUnfinished = repair => repair.status === 'open' || isInField(repair)
const isDone = repair => repair.status === 'done'
const company = model => list(model, 'companies', () => true)[0]

const moveOn = ({ id, turnId }) => ({ repairId: id, turnId })
const myMove = (user, ...statuses) =>
  moveOn(user.one('repairs', each => each.assigneeId === user.id && statuses.includes(each.status)))

/** A major or critical finding or hazard opens a repair. */
export function openRepair(model, source, act) {
  const days = company(model)[`${source.severity}Days`]
  if (!days) return
  put(model, 'repairs', {
    ...source,
    ...NO_WORK,
    assigneeId: null,
    createdAt: act.at,
    dueAt: act.at + days * DAY,
    hasLateEvidence: false,
    holdReason: null,
    id: `${source.sourceId}r`,
    reporterId: act.userId,
    status: 'open',
    turnAt: act.at,
    turnId: null,
    verifiedBy: null
  })
}

/** Adds a timeline entry. If the move counts it also makes the changes; if not, the entry is stale. */
function move(model, repair, act, { changes = {}, counts = true, ...entry }) {
  const id = `${repair.id}_${act.id}`
  put(model, 'events', { ...entry, actorId: act.userId, at: act.at, id, isStale: !counts, version: act.counter })
  if (counts) Object.assign(repair, changes)
}

/** An assignment or a fresh attempt, or with no assignee a return to the pool. */
const newTurn = (repair, assigneeId, act) => ({
  ...NO_WORK,
  assigneeId,
  status: assigneeId ? 'assigned' : 'open',
  turnAt: Math.max(repair.turnAt, act.at),
  turnId: act.id
})

/** The repair, and whether the move's author saw its current turn. With `by`, that turn must have been theirs. */
function findMove(model, { repairId, turnId }, by?) {
  const repair = find(model, 'repairs', repairId)
  const turn = turnId && find(model, 'events', `${repairId}_${turnId}`)
  if (by) refuseUnless(turn?.assigneeId === by.userId, 'not_assignee')

  return [repair, repair.turnId === turnId]
}

/** A coordinator gave a member another role, or removed them. Either can take their repairs away. */
export function changeMember(model, memberId, changes, act) {
  const member = find(model, 'members', memberId)
  if (changes.role && changes.role !== member.role) {
    model.roleChanges.set(memberId, [...(model.roleChanges.get(memberId) ?? []), { role: member.role, until: act.at }])
  }
  if (isCrew(Object.assign(member, changes))) return
  for (const repair of list(model, 'repairs', each => each.assigneeId === memberId && isInField(each))) {
    move(model, repair, act, { changes: newTurn(repair, null, act), type: 'reopened' })
  }
}

/** Notes and photos from the field are kept whatever became of the repair, and flag it when they come late. */
function addWork(model, repair, act, { changes = {}, counts, photos, ...entry }) {
  refuseUnless(!counts || repair.status !== 'assigned', 'illegal_move')
  const photoIds = putPhotos(model, photos, act)
  const donePhotoIds = [...repair.donePhotoIds, ...photoIds]
  move(model, repair, act, { ...entry, changes: { ...changes, donePhotoIds }, counts, photoIds })
  repair.hasLateEvidence ||= !counts
}

/** Verifying and sending back judge the attempt that their author saw, and only once. */
function findAttempt(model, input) {
  const [repair, isCurrent] = findMove(model, input)
  const counts = isCurrent && repair.status !== 'verified'
  refuseUnless(!counts || isDone(repair), 'illegal_move')

  return [repair, counts]
}

export const repairs = {
  addRepairPhotos: {
    apply(model, input, act) {
      const [repair, counts] = findMove(model, input, act)
      addWork(model, repair, act, { counts, photos: input.photos, type: 'photos_added' })
    },
    choose: user => ({ ...myMove(user, 'in_progress', 'done'), photos: [user.photo()] }),
    isEvidence: true,
    roles: CREW
  },

  assignRepairs: {
    apply(model, { assigneeId, moves }, act) {
      refuseUnless(isCrew(find(model, 'members', assigneeId)), 'not_assignable')
      for (const each of moves) {
        const [repair, isCurrent] = findMove(model, each)
        const isChange = repair.assigneeId !== assigneeId
        if (isCurrent && !isChange) continue
        const counts = isChange && isUnfinished(repair) && (isCurrent || act.at >= repair.turnAt)
        move(model, repair, act, { assigneeId, changes: newTurn(repair, assigneeId, act), counts, type: 'assigned' })
      }
    },
    choose: user => ({
      assigneeId: user.any('members', isCrew).id,
      moves: user.few('repairs', isUnfinished).map(moveOn)
    }),
    isContested: true,
    roles: ['tlc'],
    weight: 12
  },

  commentOnRepair: {
    apply: (model, { note, repairId }, act) =>
      move(model, find(model, 'repairs', repairId), act, { note: clean(note), type: 'commented' }),
    choose: user => ({ note: user.text(), repairId: user.one('repairs').id }),
    isEvidence: true,
    roles: ['tlc', ...CREW]
  },

  completeRepair: {
    apply(model, input, act) {
      const [repair, isCurrent] = findMove(model, input, act)
      const [counts, note] = [isCurrent && isInField(repair), clean(input.note)]
      const changes = { doneAt: act.at, doneNote: note, holdReason: null, status: 'done' }
      addWork(model, repair, act, { changes, counts, note, photos: input.photos, type: 'done' })
    },
    choose: user => ({ ...myMove(user, 'in_progress'), note: user.text(), photos: user.photos() }),
    isEvidence: true,
    roles: CREW,
    weight: 5
  },

  holdRepair: {
    apply(model, { holdReason, ...input }, act) {
      const isCoordinator = act.role === 'tlc'
      const [repair, isCurrent] = findMove(model, input, isCoordinator ? undefined : act)
      const counts = (isCurrent || isCoordinator) && isUnfinished(repair) && claim(model, repair, 'holdReason', act)
      move(model, repair, act, { changes: { holdReason }, counts, type: holdReason ? 'held' : 'resumed' })
    },
    choose: user => ({
      ...(user.role === 'tlc' ? moveOn(user.one('repairs', isUnfinished)) : myMove(user, 'assigned', 'in_progress')),
      holdReason: user.pick([...HOLD_REASONS, null]),
      note: ''
    }),
    isContested: true,
    roles: ['tlc', ...CREW]
  },

  reviewLateEvidence: {
    apply(model, { repairId }, act) {
      const repair = find(model, 'repairs', repairId)
      const isUnseenWork = event =>
        event.id.startsWith(`${repairId}_`) && event.isStale && event.photoIds && event.version > act.seen
      const hasLateEvidence = list(model, 'events', isUnseenWork).length > 0
      move(model, repair, act, { changes: { hasLateEvidence }, type: 'late_evidence_reviewed' })
    },
    choose: user => ({ repairId: user.one('repairs', each => each.hasLateEvidence).id }),
    roles: ['tlc'],
    weight: 12
  },

  sendBackRepair: {
    apply(model, input, act) {
      const [repair, counts] = findAttempt(model, input)
      const assigneeId = counts && isCrew(find(model, 'members', repair.assigneeId)) ? repair.assigneeId : null
      const changes = { ...newTurn(repair, assigneeId, act), sentBackReason: clean(input.reason) }
      move(model, repair, act, { assigneeId, changes, counts, type: 'sent_back' })
    },
    choose: user => ({ ...moveOn(user.one('repairs', isDone)), reason: user.text() }),
    isContested: true,
    roles: ['tlc'],
    weight: 12
  },

  setDueDate: {
    apply(model, { dueAt, repairId }, act) {
      const repair = find(model, 'repairs', repairId)
      const counts = repair.status !== 'verified' && claim(model, repair, 'dueAt', act)
      move(model, repair, act, { changes: { dueAt }, counts, type: 'due_changed' })
    },
    choose: user => ({ dueAt: user.now() + DAY, reason: user.text(), repairId: user.one('repairs').id }),
    isContested: true,
    roles: ['tlc']
  },

  setDueDays: {
    apply: (model, changes, act) => edit(model, company(model), changes, act),
    choose: user => user.someOf({ criticalDays: user.integer(1, 9), majorDays: user.integer(10, 60) }),
    isContested: true,
    roles: ['tlc']
  },

  startRepair: {
    apply(model, input, act) {
      const [repair, isCurrent] = findMove(model, input, act)
      const counts = isCurrent && repair.status === 'assigned'
      move(model, repair, act, { changes: { holdReason: null, status: 'in_progress' }, counts, type: 'started' })
    },
    choose: user => myMove(user, 'assigned'),
    isEvidence: true,
    roles: CREW,
    weight: 4
  },

  verifyRepair: {
    apply(model, input, act) {
      const [repair, counts] = findAttempt(model, input)
      move(model, repair, act, { changes: { status: 'verified', verifiedBy: act.userId }, counts, type: 'verified' })
      const hazard = model.records.hazards.get(repair.sourceId)
      if (counts && hazard) hazard.status = 'resolved'
    },
    choose: user => moveOn(user.one('repairs', isDone)),
    isContested: true,
    roles: ['tlc'],
    weight: 12
  }
}

import { clean, DAY, edit, find, list, lostRoles, put, refuseUnless } from '../model'
import {
  company,
  CREW,
  dropFlags,
  findMove,
  givenTo,
  isClosed,
  isCrew,
  isDone,
  isLate,
  isUnfinished,
  knewOf,
  move,
  moveDueDate,
  moveOn,
  newTurn,
  requireSaneDate,
  setHazards
} from './repairMoves'

const roles = ['tlc']

const isUnawares = (model, repair, act) => repair.status === 'in_progress' && !knewOf(model, repair, 'progress', act)

/** Verifying and sending back judge the attempt that their author saw, with all its photos, and only once. */
function findAttempt(model, input, act) {
  const [repair, isCurrent] = findMove(model, input)
  const isUndecided = isCurrent && !isClosed(repair)
  refuseUnless(!isUndecided || isDone(repair), 'illegal_move')

  return [repair, isUndecided && knewOf(model, repair, 'progress', act)]
}

function review(model, repairId, act, type, isSettled) {
  const repair = find(model, 'repairs', repairId)
  move(model, repair, act, { counts: !!repair.flags?.some(isSettled), type })
  dropFlags(repair, isSettled)
}

/** Its own photos, after those that its author added since they last finished. */
function photosOfWork(model, done) {
  const isOwn = event => event.repairId === done.repairId && event.actorId === done.actorId && event !== done
  const earlier = list(model, 'events', event => isOwn(event) && event.at <= done.at).sort((a, b) => a.at - b.at)
  const attempt = earlier.slice(earlier.findLastIndex(event => event.type === 'done') + 1)

  return [...attempt.filter(event => event.type === 'photos_added'), done].flatMap(event => event.photoIds)
}

export const repairs = {
  acceptLateWork: {
    apply(model, { workId, ...input }, act) {
      const [repair, isCurrent] = findMove(model, input)
      const work = find(model, 'events', `${repair.id}_${workId}`)
      const isWaiting = !!repair.flags?.some(flag => flag.id === workId && isLate(flag))
      const counts = isCurrent && isWaiting && isUnfinished(repair) && !isUnawares(model, repair, act)
      const changes = {
        ...newTurn(repair, { crew: work.crew, id: work.actorId }, act),
        doneAt: work.at,
        doneBy: work.actorId,
        doneCrew: work.crew,
        doneNote: work.note,
        donePhotoIds: photosOfWork(model, work),
        status: 'done'
      }
      move(model, repair, act, { assigneeId: work.actorId, changes, counts, type: 'work_accepted' })
      if (counts) dropFlags(repair, flag => flag.id === workId)
    },
    choose(user) {
      const lateWorkOf = repair => repair.flags?.find(flag => flag.cause === 'late_work')
      const repair = user.one('repairs', lateWorkOf)

      return { ...moveOn(repair), flagIds: [], workId: lateWorkOf(repair).id }
    },
    isContested: true,
    roles,
    weight: 20
  },

  assignRepairs: {
    apply(model, { assigneeId, crew, instructions: given, moves }, act) {
      const assignee = find(model, 'members', assigneeId)
      const left = lostRoles(model, assigneeId, act)
      const release = CREW.includes(left[0]?.role) && left.find(each => !CREW.includes(each.next))
      for (const { repairId } of release ? moves : []) {
        const id = `${repairId}_${assigneeId.slice(0, -4)}${release.index.toString(36).padStart(4, '0')}`
        const reopened = { at: release.until, id, isStale: true, repairId, type: 'reopened', version: act.counter }
        if (!model.records.events.has(id)) put(model, 'events', reopened)
      }
      if (isCrew(assignee) ? crew && crew !== assignee.crew && act.at < act.lost?.to : release) {
        const lapsed = givenTo(model, { assigneeId, crew: crew ?? assignee.crew, isCrewJob: !!crew })
        for (const each of moves)
          move(model, findMove(model, each)[0], act, { ...lapsed, counts: false, type: 'assigned' })

        return
      }
      refuseUnless(isCrew(assignee) && (!crew || crew === assignee.crew), 'not_assignable')
      const entry = givenTo(model, { assigneeId, crew: assignee.crew, isCrewJob: !!crew })
      for (const each of moves) {
        const [repair, isCurrent] = findMove(model, each)
        const instructions = given === undefined ? repair.instructions : clean(given)
        if (repair.assigneeId === assigneeId && (repair.status === 'in_progress' || repair.isCrewJob === !!crew)) {
          const counts = isCurrent && isUnfinished(repair) && instructions !== repair.instructions
          move(model, repair, act, {
            ...entry,
            changes: { instructions },
            counts,
            type: counts ? 'instructed' : 'assigned'
          })
          continue
        }
        const isInTime = isCurrent || act.at >= repair.turnAt
        const counts = isInTime && isUnfinished(repair) && !isUnawares(model, repair, act)
        const changes = { ...newTurn(repair, assignee, act), instructions, isCrewJob: !!crew }
        move(model, repair, act, { ...entry, changes, counts, type: 'assigned' })
      }
    },
    choose(user) {
      const { crew, id } = user.any('members', isCrew)
      const extra = user.pick([{}, { instructions: user.text() }, crew ? { crew } : {}])

      return { ...extra, assigneeId: id, moves: user.few('repairs', isUnfinished).map(moveOn) }
    },
    isContested: true,
    roles,
    weight: 20
  },

  commentOnRepair: {
    apply: (model, { note, repairId }, act) =>
      move(model, find(model, 'repairs', repairId), act, { note: clean(note), type: 'commented' }),
    choose: user => ({ note: user.text(), repairId: user.one('repairs').id }),
    isEvidence: true,
    roles: ['tlc', ...CREW]
  },

  reviewFlags: {
    apply: (model, { flagIds, repairId }, act) =>
      review(model, repairId, act, 'reviewed', flag => flagIds.includes(flag.id)),
    choose(user) {
      const { flags, id } = user.one('repairs', each => each.flags)

      return { flagIds: [user.pick(flags).id], repairId: id }
    },
    isContested: true,
    roles,
    weight: 2
  },

  reviewLateEvidence: {
    apply: (model, { repairId }, act) =>
      review(model, repairId, act, 'late_evidence_reviewed', flag => isLate(flag) && flag.version <= act.seen),
    choose: user => ({ repairId: user.one('repairs', each => each.hasLateEvidence).id }),
    roles,
    weight: 8
  },

  sendBackRepair: {
    apply(model, input, act) {
      const [repair, counts] = findAttempt(model, input, act)
      const worker = counts && find(model, 'members', repair.assigneeId)
      const changes = {
        ...newTurn(repair, worker && isCrew(worker) ? worker : null, act),
        sentBackReason: clean(input.reason)
      }
      move(model, repair, act, { assigneeId: changes.assigneeId, changes, counts, type: 'sent_back' })
    },
    choose: user => ({ ...moveOn(user.one('repairs', isDone)), reason: user.text() }),
    isContested: true,
    roles,
    weight: 12
  },

  setDueDate: {
    apply(model, { dueAt, repairId }, act) {
      requireSaneDate(dueAt, act)
      moveDueDate(model, repairId, dueAt, act)
    },
    choose: user => ({ dueAt: user.now() + DAY, reason: user.text(), repairId: user.one('repairs').id }),
    isContested: true,
    roles
  },

  setDueDays: {
    apply: (model, changes, act) => edit(model, company(model), changes, act),
    choose: user => user.someOf({ criticalDays: user.integer(1, 9), majorDays: user.integer(10, 60) }),
    isContested: true,
    roles
  },

  verifyRepair: {
    apply(model, input, act) {
      const [repair, counts] = findAttempt(model, input, act)
      move(model, repair, act, { changes: { status: 'verified', verifiedBy: act.userId }, counts, type: 'verified' })
      if (!counts) return
      setHazards(model, repair, 'resolved')
      dropFlags(repair, flag => flag.cause === 'asset_deleted')
    },
    choose: user => moveOn(user.one('repairs', isDone)),
    isContested: true,
    roles,
    weight: 12
  }
}

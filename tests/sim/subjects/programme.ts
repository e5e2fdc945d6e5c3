import { HOLD_REASONS } from '@pli/domain/repairs/records'

import { claim, clean, DAY, find, list, refuseUnless } from '../model'
import { myMove } from './fieldWork'
import {
  CREW,
  dropFlags,
  findMove,
  givenTo,
  isClosed,
  isCrew,
  isInField,
  isJobOf,
  isUnfinished,
  knewOf,
  move,
  moveDueDate,
  moveOn,
  newTurn,
  NOT_WITHDRAWN,
  noteStep,
  requireSaneDate,
  setHazards,
  setHolds
} from './repairMoves'

// Holding, withdrawing, merging, regrading and dating repairs.

const roles = ['tlc']
const idsOf = repairs => repairs.map(repair => repair.id)
const isUnclosed = repair => !isClosed(repair)

function placeHold(model, repair, { note, reason }, act, isAllowed = true) {
  const counts = isAllowed && isUnfinished(repair)
  move(model, repair, act, { counts, holdReason: reason, type: 'held' })
  const hold = { at: act.at, by: act.userId, id: act.id, note: clean(note), reason, version: act.counter }
  if (counts) setHolds(repair, [...(repair.holds ?? []), hold])
}

function endHolds(model, repair, ended, act) {
  refuseUnless(act.role === 'tlc' || ended.every(hold => hold.reason !== 'outage'), 'forbidden')
  move(model, repair, act, { counts: ended.length > 0, type: 'resumed' })
  setHolds(
    repair,
    (repair.holds ?? []).filter(hold => !ended.includes(hold))
  )
}

function merge(standing, duplicate, act) {
  if (isUnfinished(standing)) standing.dueAt = Math.min(standing.dueAt, duplicate.dueAt)
  if (duplicate.severity === 'critical') standing.severity = 'critical'
  const own = standing.holds ?? []
  const added = (duplicate.holds ?? []).filter(hold => !own.some(each => each.id === hold.id))
  setHolds(standing, [...own, ...added.map(hold => ({ ...hold, version: act.counter }))])
}

/** What a coordinator last chose, or else what it began with, and then what the duplicates merged since have brought. */
function valuesWithout(model, standing, field, first) {
  const isDecision = event => ['due_changed', 'regraded'].includes(event.type) && !event.isStale && event[field]
  const decision = list(model, 'events', event => event.repairId === standing.id && isDecision(event)).at(-1)
  const others = list(model, 'repairs', each => each.duplicateOfId === standing.id)

  return [
    decision?.[field] ?? first,
    ...others.filter(each => each.withdrawnAt >= (decision?.at ?? 0)).map(each => each[field])
  ]
}

export const programme = {
  bringBackRepair: {
    apply(model, { repairId }, act) {
      const repair = find(model, 'repairs', repairId)
      const standing = model.records.repairs.get(repair.duplicateOfId)
      if (!repair.withdrawnAt || !knewOf(model, repair, 'withdrawal', act)) {
        return move(model, repair, act, { counts: false, type: 'brought_back' })
      }
      Object.assign(repair, NOT_WITHDRAWN)
      if (isInField(repair) && !isCrew(find(model, 'members', repair.assigneeId))) {
        Object.assign(repair, newTurn(repair, null, act))
      } else if (repair.status === 'assigned') {
        const { assigneeId: id, crew, isCrewJob } = repair
        Object.assign(repair, newTurn(repair, { crew, id }, act), { isCrewJob })
      }
      move(model, repair, act, { ...givenTo(model, repair), type: 'brought_back' })
      setHazards(model, repair, 'open')
      if (!standing || isClosed(standing)) return undefined
      const dueAt = Math.min(...valuesWithout(model, standing, 'dueAt', standing.firstDueAt))
      const isCritical = valuesWithout(model, standing, 'severity', standing.firstSeverity).includes('critical')
      const changes = { ...(isUnfinished(standing) && { dueAt }), severity: isCritical ? 'critical' : 'major' }

      return move(model, standing, act, { changes, type: 'unmerged' })
    },
    choose: user => ({ repairId: user.one('repairs', each => each.withdrawnAt).id }),
    isContested: true,
    roles,
    weight: 6
  },

  holdRepair: {
    apply(model, { holdReason: reason, note, ...input }, act) {
      const isCoordinator = act.role === 'tlc'
      const [repair, isCurrent] = findMove(model, input, isCoordinator ? undefined : act)
      const isAllowed = isCurrent || isCoordinator
      if (reason) return placeHold(model, repair, { note, reason }, act, isAllowed)
      const isKnown = hold => hold.version <= act.seen || (hold.by === act.userId && hold.at <= act.at)
      const known = isAllowed ? (repair.holds ?? []).filter(isKnown) : []

      return endHolds(
        model,
        repair,
        known.filter(hold => hold.reason === known[0].reason),
        act
      )
    },
    choose: user => ({
      ...(user.role === 'tlc' ? moveOn(user.one('repairs', isUnfinished)) : myMove(user, 'assigned', 'in_progress')),
      holdReason: user.pick([...HOLD_REASONS, null, null, null]),
      note: ''
    }),
    isContested: true,
    roles: ['tlc', ...CREW],
    weight: 2
  },

  holdRepairs: {
    apply(model, { repairIds, ...hold }, act) {
      for (const id of repairIds) placeHold(model, find(model, 'repairs', id), hold, act)
    },
    choose: user => ({
      note: user.text(),
      reason: user.pick(HOLD_REASONS),
      repairIds: idsOf(user.few('repairs', isUnfinished))
    }),
    isContested: true,
    roles,
    weight: 3
  },

  regradeRepair: {
    apply(model, { dueAt, repairId, severity }, act) {
      const repair = find(model, 'repairs', repairId)
      if (dueAt) requireSaneDate(dueAt, act)
      const counts = isUnclosed(repair) && repair.severity !== severity && claim(model, repair, 'severity', act)
      const movesDate = counts && dueAt && isUnfinished(repair) && claim(model, repair, 'dueAt', act)
      if (dueAt && !movesDate) model.overtaken.add(act.id)
      const changes = { ...(movesDate && { dueAt }), severity }
      move(model, repair, act, { ...changes, changes, counts, type: 'regraded' })
    },
    choose(user) {
      const { id, severity } = user.one('repairs', isUnclosed)
      const dueAt = user.pick([null, user.now() + 2 * DAY])

      return { dueAt, reason: user.text(), repairId: id, severity: severity === 'major' ? 'critical' : 'major' }
    },
    isContested: true,
    roles
  },

  releaseHolds: {
    apply(model, { reason, releases }, act) {
      for (const { holdIds, repairId } of releases) {
        const repair = find(model, 'repairs', repairId)
        const mayEnd = act.role === 'tlc' || isJobOf(repair, find(model, 'members', act.userId))
        const isListed = hold => mayEnd && hold.reason === reason && holdIds.includes(hold.id)
        endHolds(model, repair, (repair.holds ?? []).filter(isListed), act)
      }
    },
    choose(user) {
      const held = user.few('repairs', each => each.holds && (user.role === 'tlc' || each.assigneeId === user.id))
      const releases = held.map(({ holds, id }) => ({ holdIds: idsOf(holds), repairId: id }))

      return { reason: held[0].holdReason, releases }
    },
    isContested: true,
    roles: ['tlc', ...CREW],
    weight: 3
  },

  setDueDates: {
    apply(model, { dueAt, repairIds }, act) {
      requireSaneDate(dueAt, act)
      for (const id of repairIds) moveDueDate(model, id, dueAt, act)
    },
    choose: user => ({ dueAt: user.now() + 9 * DAY, reason: user.text(), repairIds: idsOf(user.few('repairs')) }),
    isContested: true,
    roles
  },

  withdrawRepairs: {
    apply(model, { duplicateOfId, reason, repairIds }, act) {
      const standing = duplicateOfId && find(model, 'repairs', duplicateOfId)
      for (const repair of repairIds.map(id => find(model, 'repairs', id))) {
        const counts = isUnclosed(repair) && !(standing && isClosed(standing)) && knewOf(model, repair, 'progress', act)
        const changes = { duplicateOfId, withdrawnAt: act.at, withdrawnReason: reason }
        move(model, repair, act, { changes, counts, type: 'withdrawn' })
        if (!counts) continue
        noteStep(model, repair, 'withdrawal', act)
        dropFlags(repair, flag => flag.cause === 'asset_deleted')
        if (standing) {
          merge(standing, repair, act)
          move(model, standing, act, { type: 'merged' })
        } else setHazards(model, repair, 'resolved')
      }
    },
    choose(user) {
      const repairIds = idsOf(user.few('repairs', isUnclosed))
      const reason = user.pick(['asset_retired', 'duplicate', 'duplicate', 'no_defect'])
      const isOther = repair => isUnclosed(repair) && !repairIds.includes(repair.id)

      return {
        duplicateOfId: reason === 'duplicate' ? user.any('repairs', isOther).id : null,
        note: '',
        reason,
        repairIds
      }
    },
    isContested: true,
    roles,
    weight: 2
  }
}

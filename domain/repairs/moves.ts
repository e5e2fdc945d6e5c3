import * as z from 'zod'

import { Refusal } from '../api/errors'
import { eventIdOf } from '../ids'
import { idSchema, rootIdSchema } from '../schemas'
import { findRecord, type Context } from '../sync/rules'
import type { Repair, RepairEvent } from './records'

// A move is a step in a repair's life, such as starting or verifying it. Each assignment and each sending back begins
// a new turn, and a move names the turn that its author saw. If the repair has gone on to a later turn by the time the
// move arrives, the move is stale: it is recorded on the timeline, and changes nothing.

export const moveSchema = z.object({ repairId: idSchema, turnId: rootIdSchema.nullable() })
export type Move = z.output<typeof moveSchema>

type Entry = Pick<RepairEvent, 'type'> & Partial<RepairEvent>

export function moveOn(repair: Repair): Move {
  return { repairId: repair.id, turnId: repair.turnId }
}

/** The timeline entry that began the turn which a move names. */
function findTurn(context: Context, { repairId, turnId }: Move): RepairEvent | undefined {
  if (turnId === null) return undefined
  const turn = context.records.get('events', eventIdOf(repairId, turnId))
  if (!turn) throw new Refusal('missing_record', { recordId: repairId })

  return turn
}

/** Finds the repair, and whether the move's author saw its current turn. */
export function findMove(context: Context, move: Move): { isCurrent: boolean; repair: Repair } {
  const repair = findRecord(context, 'repairs', move.repairId)
  const isCurrent = repair.turnId === move.turnId
  // A turn that is on no timeline comes from a command that is still to arrive, so the move is early and not stale.
  if (!isCurrent && !context.isReplay) findTurn(context, move)

  return { isCurrent, repair }
}

/** As `findMove`, for the person who was assigned in the turn that the move names. */
export function findOwnMove(context: Context, move: Move): ReturnType<typeof findMove> {
  const found = findMove(context, move)
  if (context.isReplay) return found
  const assigneeId = (found.isCurrent ? found.repair : findTurn(context, move))?.assigneeId
  context.check(assigneeId === context.actor.id, 'not_assignee', { recordId: move.repairId })

  return found
}

export function refuseMove(repair: Repair): never {
  throw new Refusal('illegal_move', { recordId: repair.id })
}

export function putEntry(context: Context, repair: Repair, entry: Entry): void {
  context.put('events', {
    actorId: context.actor.id,
    assigneeId: null,
    at: context.at,
    cause: null,
    crew: null,
    dueAt: null,
    holdReason: null,
    id: eventIdOf(repair.id, context.commandId),
    isStale: false,
    note: '',
    otherRepairId: null,
    photoIds: [],
    repairId: repair.id,
    severity: null,
    withdrawnReason: null,
    ...entry
  })
}

/** Writes the repair as changed, with the timeline entry that says so. */
export function putMove(context: Context, changed: Repair, entry: Entry): void {
  context.put('repairs', { ...changed, updatedAt: Math.max(changed.updatedAt, context.at) })
  putEntry(context, changed, entry)
}

/** A move that came too late changes nothing, but stays on the timeline. */
export function putStaleMove(context: Context, repair: Repair, entry: Entry): void {
  putEntry(context, repair, { ...entry, isStale: true })
}

/** As `putStaleMove`, and flags the repair, because the entry holds a note or photos from the field. */
export function putLateEvidence(context: Context, repair: Repair, entry: Entry): void {
  putMove(context, { ...repair, hasLateEvidence: true }, { ...entry, isStale: true })
}

/** The repair at the start of a new assignment or attempt, which needs fresh evidence. */
export function withNewTurn(context: Context, repair: Repair): Repair {
  const turnAt = Math.max(repair.turnAt, context.at)

  return {
    ...repair,
    doneAt: null,
    doneNote: null,
    donePhotoIds: [],
    status: 'assigned',
    turnAt,
    turnId: context.commandId
  }
}

export function withoutAssignee(context: Context, repair: Repair): Repair {
  return {
    ...withNewTurn(context, repair),
    assignedAt: null,
    assignedBy: null,
    assigneeId: null,
    openedAt: context.at,
    status: 'open'
  }
}

import * as z from 'zod'

import { Refusal } from '../api/errors'
import { LIMITS } from '../api/limits'
import { eventIdOf } from '../ids'
import { areDistinct, idSchema, listSchema, rootIdSchema } from '../schemas'
import { findRecord, hasSeenStamp, withStamp, type Context } from '../sync/rules'
import type { Repair, RepairEvent } from './records'
import { isInField, isJobOf } from './status'

/** A repair, and the assignment or attempt that the author saw. */
export const moveSchema = z.object({ repairId: idSchema, turnId: rootIdSchema.nullable() })
export type Move = z.output<typeof moveSchema>

export type Entry = Pick<RepairEvent, 'type'> & Partial<RepairEvent>

/** The repairs of a command that takes many. */
export function repairsSchema<T extends z.ZodType<{ repairId: string }>>(item: T) {
  return listSchema(item, LIMITS.repairsPerCommand, 'repairs')
    .min(1, 'Choose at least one repair.')
    .refine(items => areDistinct(items.map(each => each.repairId)), 'Name each repair once.')
}

export const repairIdsSchema = listSchema(idSchema, LIMITS.repairsPerCommand, 'repairs')
  .min(1, 'Choose at least one repair.')
  .refine(areDistinct, 'Name each repair once.')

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

function wasGivenTurn(context: Context, move: Move): boolean {
  const { crew, id } = context.actor
  const turn = findTurn(context, move)

  return turn?.assigneeId === id || (!!turn?.crewIds && (turn.crewIds.includes(id) || turn.crew === crew))
}

/** As `findMove`, for someone who was given that turn. A crew's turn ends for the others once one of them starts. */
export function findOwnMove(context: Context, move: Move): ReturnType<typeof findMove> {
  const { isCurrent, repair } = findMove(context, move)
  if (isCurrent && isJobOf(repair, context.actor)) return { isCurrent, repair }
  if (!context.isReplay) context.check(wasGivenTurn(context, move), 'not_assignee', { recordId: repair.id })

  return { isCurrent: isCurrent && repair.status === 'assigned' && !!repair.isCrewJob, repair }
}

export function refuseMove(repair: Repair): never {
  throw new Refusal('illegal_move', { recordId: repair.id })
}

/** Notes that the crew has got further, so that nobody takes or judges the work without having seen that. */
export function withProgress(context: Context, repair: Repair): Repair {
  return withStamp(context, repair, 'progress')
}

export function hasSeenProgress(context: Context, repair: Repair): boolean {
  return hasSeenStamp(context, repair, 'progress')
}

/** Tells the assignee what someone else did to a job that they may be driving to. */
export function tellAssignee(context: Context, repair: Repair, cause: 'held' | 'taken' | 'withdrawn'): void {
  if (isInField(repair) && repair.assigneeId !== context.actor.id) {
    context.tell(cause, { id: repair.id }, repair.assigneeId!)
  }
}

export function putEntry(context: Context, repair: Repair, entry: Entry): void {
  context.put('events', {
    actorId: context.actor.id,
    assigneeId: null,
    at: context.at,
    cause: null,
    crew: null,
    crewIds: null,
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

/** A move that came too late changes nothing. It stays on the timeline, and its author is told. */
export function putStaleMove(context: Context, repair: Repair, entry: Entry): void {
  putEntry(context, repair, { ...entry, isStale: true })
  context.tell('overtaken', { id: repair.id })
}

/** The repair at the start of a new assignment or attempt, which needs fresh evidence. Its holds stay. */
export function withNewTurn(context: Context, repair: Repair): Repair {
  return {
    ...repair,
    doneAt: null,
    doneBy: null,
    doneCrew: null,
    doneNote: null,
    donePhotoIds: [],
    isCrewJob: false,
    receivedAt: null,
    seenAt: null,
    status: 'assigned',
    turnAt: Math.max(repair.turnAt, context.at),
    turnId: context.commandId
  }
}

export function withoutAssignee(context: Context, repair: Repair): Repair {
  return {
    ...withNewTurn(context, repair),
    assignedAt: null,
    assignedBy: null,
    assigneeId: null,
    crew: null,
    openedAt: context.at,
    status: 'open'
  }
}

/** What the entry that begins a turn records of whom it is given to. */
export function turnEntry(
  context: Context,
  { assigneeId, crew, isCrewJob }: Pick<Repair, 'assigneeId' | 'crew' | 'isCrewJob'>
): Partial<RepairEvent> {
  const members = isCrewJob && crew ? context.records.where('members', 'crew', crew) : null

  return { assigneeId, crew, crewIds: members && members.map(member => member.id).sort() }
}

import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { can } from '../../members/rights'
import { idSchema, listSchema, noteSchema, rootIdSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findRecord, type Context } from '../../sync/rules'
import { holdsOf, withHolds } from '../holds'
import {
  findMove,
  findOwnMove,
  moveSchema,
  putMove,
  putStaleMove,
  repairIdsSchema,
  repairsSchema,
  tellAssignee
} from '../moves'
import { HOLD_REASONS, type Hold, type HoldReason, type Repair } from '../records'
import { isJobOf, isUnfinished } from '../status'

// A hold can be a matter of safety, so the later writer does not win here. A new hold joins those that stand, and a
// hold ends only by a command that is made to end it, from someone who had seen it.

const holdReasonSchema = z.enum(HOLD_REASONS, 'Choose a reason.')

function isCoordinator(context: Context): boolean {
  return can(context.actor.role, 'coordinateRepairs')
}

function placeHold(context: Context, repair: Repair, reason: HoldReason, note: string): void {
  const entry = { holdReason: reason, note, type: 'held' } as const
  if (!isUnfinished(repair)) return putStaleMove(context, repair, entry)
  const hold = { at: context.at, by: context.actor.id, id: context.commandId, note, reason, version: context.version }
  putMove(context, withHolds(context, repair, [...holdsOf(repair), hold]), entry)
  tellAssignee(context, repair, 'held')
}

function endHolds(context: Context, repair: Repair, ended: readonly Hold[], note = ''): void {
  const holdReason = ended[0]?.reason ?? null
  const entry = { holdReason, note, type: 'resumed' } as const
  if (!holdReason) return putStaleMove(context, repair, entry)
  const message = 'Only a coordinator ends a hold for an outage.'
  context.check(holdReason !== 'outage' || isCoordinator(context), 'forbidden', { message, recordId: repair.id })
  const standing = holdsOf(repair).filter(hold => !ended.includes(hold))
  putMove(context, withHolds(context, repair, standing), entry)
  if (standing.some(hold => hold.reason === holdReason)) context.tell('under_hold', { id: repair.id })
}

/** What an app that shows only `holdReason` had on its screen. */
function shownHolds(context: Context, repair: Repair): Hold[] {
  const isOwn = (hold: Hold) => hold.by === context.actor.id && hold.at! <= context.at
  const seen = holdsOf(repair).filter(hold => hold.version <= context.seen || isOwn(hold))

  return seen.filter(hold => hold.reason === seen[0]!.reason)
}

/** A null reason ends the hold that the author's device had received. `releaseHolds` names it instead. */
export const holdRepair = defineCommand({
  right: 'holdRepairs',
  run(context, { holdReason, note, ...move }) {
    const { isCurrent, repair } = isCoordinator(context) ? findMove(context, move) : findOwnMove(context, move)
    if (!isCurrent && !isCoordinator(context)) {
      return putStaleMove(context, repair, { holdReason, note, type: holdReason ? 'held' : 'resumed' })
    }
    if (holdReason) placeHold(context, repair, holdReason, note)
    else endHolds(context, repair, shownHolds(context, repair), note)
  },
  schema: moveSchema.extend({ holdReason: holdReasonSchema.nullable(), note: noteSchema })
})

export const holdRepairs = defineCommand({
  right: 'coordinateRepairs',
  run(context, { note, reason, repairIds }) {
    for (const repairId of repairIds) placeHold(context, findRecord(context, 'repairs', repairId), reason, note)
  },
  schema: since(2, z.object({ note: noteSchema, reason: holdReasonSchema, repairIds: repairIdsSchema }))
})

/** Ends the listed holds of one reason, and no others. */
export const releaseHolds = defineCommand({
  right: 'holdRepairs',
  run(context, { reason, releases }) {
    for (const { holdIds, repairId } of releases) {
      const repair = findRecord(context, 'repairs', repairId)
      const mayEnd = isCoordinator(context) || isJobOf(repair, context.actor)
      const listed = holdsOf(repair).filter(hold => hold.reason === reason && holdIds.includes(hold.id))
      endHolds(context, repair, mayEnd ? listed : [])
    }
  },
  schema: since(
    2,
    z.object({
      reason: holdReasonSchema,
      releases: repairsSchema(
        z.object({ holdIds: listSchema(rootIdSchema, LIMITS.repairsPerCommand, 'holds'), repairId: idSchema })
      )
    })
  )
})

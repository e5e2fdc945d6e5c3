import { reasonSchema } from '../../schemas'
import { defineCommand, type Context } from '../../sync/rules'
import { withoutFlags } from '../attention'
import { putHazardsOf } from '../duplicates'
import {
  findMove,
  hasSeenProgress,
  moveSchema,
  putMove,
  putStaleMove,
  refuseMove,
  turnEntry,
  withNewTurn,
  withoutAssignee,
  type Move
} from '../moves'
import type { Repair } from '../records'
import { isClosed, takesRepairs } from '../status'

/** A verdict counts only on the attempt that its author saw, with all of its photos. */
function findAttempt(context: Context, move: Move): { counts: boolean; repair: Repair } {
  const { isCurrent, repair } = findMove(context, move)
  const isUndecided = isCurrent && !isClosed(repair)
  if (isUndecided && repair.status !== 'done') refuseMove(repair)

  return { counts: isUndecided && hasSeenProgress(context, repair), repair }
}

export const verifyRepair = defineCommand({
  right: 'coordinateRepairs',
  run(context, move) {
    const { counts, repair } = findAttempt(context, move)
    if (!counts) return putStaleMove(context, repair, { type: 'verified' })
    const settled = withoutFlags(repair, flag => flag.cause === 'asset_deleted')
    putMove(
      context,
      { ...settled, status: 'verified', verifiedAt: context.at, verifiedBy: context.actor.id },
      { type: 'verified' }
    )
    putHazardsOf(context, repair, 'resolved')
  },
  schema: moveSchema
})

export const sendBackRepair = defineCommand({
  right: 'coordinateRepairs',
  run(context, { reason, ...move }) {
    const { counts, repair } = findAttempt(context, move)
    const entry = { note: reason, type: 'sent_back' } as const
    if (!counts) return putStaleMove(context, repair, entry)
    // Whoever did the work may have left since.
    const worker = context.records.get('members', repair.assigneeId!)
    const returned = takesRepairs(worker)
      ? { ...withNewTurn(context, repair), crew: worker!.crew }
      : withoutAssignee(context, repair)
    putMove(context, { ...returned, sentBackReason: reason }, { ...entry, ...turnEntry(context, returned) })
  },
  schema: moveSchema.extend({ reason: reasonSchema })
})

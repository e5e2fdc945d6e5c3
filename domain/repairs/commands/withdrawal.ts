import * as z from 'zod'

import { idSchema, noteSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findRecord, hasSeenStamp, withStamp, type Context } from '../../sync/rules'
import { withoutFlags } from '../attention'
import { putHazardsOf, withDuplicate, withoutDuplicate } from '../duplicates'
import { holdsOf } from '../holds'
import {
  hasSeenProgress,
  putMove,
  putStaleMove,
  repairIdsSchema,
  tellAssignee,
  turnEntry,
  withNewTurn,
  withoutAssignee,
  type Entry
} from '../moves'
import { WITHDRAWAL_REASONS, type Repair } from '../records'
import { isClosed, isInField, isWithdrawn, takesRepairs } from '../status'

/** What a merge, or undoing one, changed on the repair that stands. */
function changesOf(before: Repair, after: Repair): Partial<Entry> {
  return {
    dueAt: after.dueAt === before.dueAt ? null : after.dueAt,
    severity: after.severity === before.severity ? null : after.severity
  }
}

function putMerged(context: Context, standing: Repair, duplicates: readonly Repair[]): void {
  const merged = duplicates.reduce((repair, duplicate) => withDuplicate(context, repair, duplicate), standing)
  const otherRepairId = duplicates.length === 1 ? duplicates[0]!.id : null
  putMove(context, merged, { ...changesOf(standing, merged), otherRepairId, type: 'merged' })
  if (holdsOf(merged).length > holdsOf(standing).length) tellAssignee(context, standing, 'held')
}

/** With `duplicateOfId` this is a merge. It comes too late if the repair that should stand was closed meanwhile. */
export const withdrawRepairs = defineCommand({
  right: 'coordinateRepairs',
  run(context, { duplicateOfId, note, reason, repairIds }) {
    const standing = duplicateOfId === null ? null : findRecord(context, 'repairs', duplicateOfId)
    const entry = { note, otherRepairId: duplicateOfId, type: 'withdrawn', withdrawnReason: reason } as const
    const withdrawn: Repair[] = []
    for (const repairId of repairIds) {
      const repair = findRecord(context, 'repairs', repairId)
      if (isClosed(repair) || (standing && isClosed(standing)) || !hasSeenProgress(context, repair)) {
        putStaleMove(context, repair, entry)
        continue
      }
      const changed = {
        ...withoutFlags(repair, flag => flag.cause === 'asset_deleted'),
        duplicateOfId,
        withdrawnAt: context.at,
        withdrawnBy: context.actor.id,
        withdrawnNote: note || null,
        withdrawnReason: reason
      }
      putMove(context, withStamp(context, changed, 'withdrawnAt'), entry)
      tellAssignee(context, repair, 'withdrawn')
      if (!standing) putHazardsOf(context, repair, 'resolved')
      withdrawn.push(repair)
    }
    if (standing && withdrawn.length > 0) putMerged(context, standing, withdrawn)
  },
  schema: since(
    2,
    z
      .object({
        duplicateOfId: idSchema.nullable(),
        note: noteSchema,
        reason: z.enum(WITHDRAWAL_REASONS, 'Choose a reason.'),
        repairIds: repairIdsSchema
      })
      .refine(
        ({ duplicateOfId, reason }) => (reason === 'duplicate') === (duplicateOfId !== null),
        'A duplicate, and only a duplicate, names the repair that stands.'
      )
      .refine(
        ({ duplicateOfId, repairIds }) => !repairIds.includes(duplicateOfId ?? ''),
        'A repair cannot be a duplicate of itself.'
      )
  )
})

/** A job that was not started is sent out afresh, since its crew was told to drop it. */
function backInQueue(context: Context, repair: Repair): Repair {
  if (repair.status === 'open') return { ...repair, openedAt: context.at }
  if (!isInField(repair)) return repair
  if (!takesRepairs(context.records.get('members', repair.assigneeId!))) return withoutAssignee(context, repair)

  return repair.status === 'assigned' ? { ...withNewTurn(context, repair), isCrewJob: repair.isCrewJob } : repair
}

export const bringBackRepair = defineCommand({
  right: 'coordinateRepairs',
  run(context, { repairId }) {
    const repair = findRecord(context, 'repairs', repairId)
    const entry = { otherRepairId: repair.duplicateOfId, type: 'brought_back' } as const
    if (!isWithdrawn(repair) || !hasSeenStamp(context, repair, 'withdrawnAt')) {
      return putStaleMove(context, repair, entry)
    }
    const back = backInQueue(context, {
      ...repair,
      duplicateOfId: null,
      withdrawnAt: null,
      withdrawnBy: null,
      withdrawnNote: null,
      withdrawnReason: null
    })
    putMove(context, back, { ...entry, ...turnEntry(context, back) })
    putHazardsOf(context, repair, 'open')

    const standing = repair.duplicateOfId && context.records.get('repairs', repair.duplicateOfId)
    if (!standing || isClosed(standing)) return
    const unmerged = withoutDuplicate(context, standing, repair)
    putMove(context, unmerged, { ...changesOf(standing, unmerged), otherRepairId: repairId, type: 'unmerged' })
  },
  schema: since(2, z.object({ repairId: idSchema }))
})

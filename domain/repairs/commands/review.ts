import * as z from 'zod'

import { idSchema, reasonSchema } from '../../schemas'
import { defineCommand, findRecord } from '../../sync/rules'
import { findMove, moveSchema, putMove, putStaleMove, refuseMove, withNewTurn, withoutAssignee } from '../moves'
import { takesRepairs } from '../status'

export const verifyRepair = defineCommand({
  right: 'coordinateRepairs',
  run(context, move) {
    const { isCurrent, repair } = findMove(context, move)
    if (!isCurrent || repair.status === 'verified') return putStaleMove(context, repair, { type: 'verified' })
    if (repair.status !== 'done') refuseMove(repair)
    putMove(
      context,
      { ...repair, status: 'verified', verifiedAt: context.at, verifiedBy: context.actor.id },
      { type: 'verified' }
    )
    const hazard = repair.sourceType === 'hazard' && context.records.get('hazards', repair.sourceId)
    if (hazard) context.put('hazards', { ...hazard, status: 'resolved' })
  },
  schema: moveSchema
})

export const sendBackRepair = defineCommand({
  right: 'coordinateRepairs',
  run(context, { reason, ...move }) {
    const { isCurrent, repair } = findMove(context, move)
    const entry = { note: reason, type: 'sent_back' } as const
    if (!isCurrent || repair.status === 'verified') return putStaleMove(context, repair, entry)
    if (repair.status !== 'done') refuseMove(repair)
    // Whoever did the work may have left since.
    const canRedo = takesRepairs(context.records.get('members', repair.assigneeId!))
    const returned = canRedo ? withNewTurn(context, repair) : withoutAssignee(context, repair)
    putMove(context, { ...returned, sentBackReason: reason }, { ...entry, assigneeId: returned.assigneeId })
  },
  schema: moveSchema.extend({ reason: reasonSchema })
})

/** Clears the flag, unless more arrived that the coordinator had not seen. */
export const reviewLateEvidence = defineCommand({
  right: 'coordinateRepairs',
  run(context, { repairId }) {
    const repair = findRecord(context, 'repairs', repairId)
    const hasLateEvidence = context.records
      .where('events', 'repairId', repairId)
      .some(event => event.isStale && event.version > context.seen && ['done', 'photos_added'].includes(event.type))
    putMove(context, { ...repair, hasLateEvidence }, { type: 'late_evidence_reviewed' })
  },
  schema: z.object({ repairId: idSchema })
})

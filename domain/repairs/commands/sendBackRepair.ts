import { reasonSchema } from '../../schemas'
import { defineCommand } from '../../sync/rules'
import { findMove, moveSchema, putMove, putStaleMove, refuseMove, withNewTurn, withoutAssignee } from '../moves'
import { takesRepairs } from '../status'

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

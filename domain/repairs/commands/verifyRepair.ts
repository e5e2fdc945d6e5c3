import { defineCommand } from '../../sync/rules'
import { findMove, moveSchema, putMove, putStaleMove, refuseMove } from '../moves'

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

import { defineCommand } from '../../sync/rules'
import { findOwnMove, moveSchema, putMove, putStaleMove } from '../moves'

export const startRepair = defineCommand({
  isEvidence: true,
  right: 'workOnRepairs',
  run(context, move) {
    const { isCurrent, repair } = findOwnMove(context, move)
    if (!isCurrent || repair.status !== 'assigned') return putStaleMove(context, repair, { type: 'started' })
    putMove(context, { ...repair, holdReason: null, status: 'in_progress' }, { type: 'started' })
  },
  schema: moveSchema
})

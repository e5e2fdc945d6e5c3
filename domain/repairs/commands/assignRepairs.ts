import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { areDistinct, idSchema, listSchema } from '../../schemas'
import { defineCommand, findRecord, type Context } from '../../sync/rules'
import { findMove, moveSchema, putMove, putStaleMove, withNewTurn, type Move } from '../moves'
import { isUnfinished, takesRepairs } from '../status'

function assign(context: Context, move: Move, assigneeId: string): void {
  const { isCurrent, repair } = findMove(context, move)
  const entry = { assigneeId, type: 'assigned' } as const
  const isTheirs = repair.assigneeId === assigneeId
  if (isCurrent && isTheirs) return
  // Of two coordinators who did not see each other's choice the later wins, but finished work is never taken back.
  const wins = isUnfinished(repair) && !isTheirs && (isCurrent || context.at >= repair.turnAt)
  if (!wins) return putStaleMove(context, repair, entry)
  putMove(
    context,
    { ...withNewTurn(context, repair), assignedAt: context.at, assignedBy: context.actor.id, assigneeId },
    entry
  )
}

export const assignRepairs = defineCommand({
  right: 'coordinateRepairs',
  run(context, { assigneeId, moves }) {
    const assignee = findRecord(context, 'members', assigneeId)
    context.check(takesRepairs(assignee), 'not_assignable', { recordId: moves[0]!.repairId })
    for (const move of moves) assign(context, move, assigneeId)
  },
  schema: z.object({
    assigneeId: idSchema,
    moves: listSchema(moveSchema, LIMITS.repairsPerCommand, 'repairs')
      .min(1, 'Choose at least one repair.')
      .refine(moves => areDistinct(moves.map(move => move.repairId)), 'Name each repair once.')
  })
})

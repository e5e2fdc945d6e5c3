import * as z from 'zod'

import { can } from '../../members/rights'
import { noteSchema } from '../../schemas'
import { defineCommand, winsField, withEdits } from '../../sync/rules'
import { findMove, findOwnMove, moveSchema, putMove, putStaleMove } from '../moves'
import { HOLD_REASONS } from '../records'
import { isUnfinished } from '../status'

/** A null reason ends the hold. */
export const holdRepair = defineCommand({
  right: 'holdRepairs',
  run(context, { holdReason, note, ...move }) {
    const isCoordinator = can(context.actor.role, 'coordinateRepairs')
    const { isCurrent, repair } = isCoordinator ? findMove(context, move) : findOwnMove(context, move)
    const entry = { holdReason, note, type: holdReason ? 'held' : 'resumed' } as const
    const wins = (isCurrent || isCoordinator) && isUnfinished(repair) && winsField(context, repair, 'holdReason')
    if (!wins) return putStaleMove(context, repair, entry)
    putMove(context, withEdits(context, repair, { holdReason }), entry)
  },
  schema: moveSchema.extend({ holdReason: z.enum(HOLD_REASONS, 'Choose a reason.').nullable(), note: noteSchema })
})

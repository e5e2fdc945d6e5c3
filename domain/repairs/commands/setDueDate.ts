import * as z from 'zod'

import { idSchema, reasonSchema, timeSchema } from '../../schemas'
import { defineCommand, findRecord, winsField, withEdits } from '../../sync/rules'
import { putMove, putStaleMove } from '../moves'

export const setDueDate = defineCommand({
  right: 'coordinateRepairs',
  run(context, { dueAt, reason, repairId }) {
    const repair = findRecord(context, 'repairs', repairId)
    const entry = { dueAt, note: reason, type: 'due_changed' } as const
    if (repair.status === 'verified' || !winsField(context, repair, 'dueAt'))
      return putStaleMove(context, repair, entry)
    putMove(context, withEdits(context, repair, { dueAt }), entry)
  },
  schema: z.object({ dueAt: timeSchema, reason: reasonSchema, repairId: idSchema })
})

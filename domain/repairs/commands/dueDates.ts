import * as z from 'zod'

import { dueDaysSchema, idSchema, reasonSchema, timeSchema } from '../../schemas'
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

/** Applies to repairs found from now on: an existing due date changes only with a reason on its timeline. */
export const setDueDays = defineCommand({
  right: 'manageCompany',
  run(context, changes) {
    context.put('companies', withEdits(context, findRecord(context, 'companies', context.companyId), changes))
  },
  schema: z.object({ criticalDays: dueDaysSchema, majorDays: dueDaysSchema }).partial()
})

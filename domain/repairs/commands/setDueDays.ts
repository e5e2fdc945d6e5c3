import * as z from 'zod'

import { dueDaysSchema } from '../../schemas'
import { defineCommand, findRecord, withEdits } from '../../sync/rules'

/** Applies to repairs found from now on: an existing due date changes only with a reason on its timeline. */
export const setDueDays = defineCommand({
  right: 'manageCompany',
  run(context, changes) {
    context.put('companies', withEdits(context, findRecord(context, 'companies', context.companyId), changes))
  },
  schema: z.object({ criticalDays: dueDaysSchema, majorDays: dueDaysSchema }).partial()
})

import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { dueDaysSchema, idSchema, reasonSchema, timeSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findRecord, winsField, withEdits, type Context } from '../../sync/rules'
import { DAY } from '../../time'
import { putMove, putStaleMove, repairIdsSchema } from '../moves'
import { isUnfinished } from '../status'

export const DUE_DATE_RANGE = 'Choose a date from today to 10 years ahead.'

/** The form asks for today or later. The rule allows the past year, since a device's clock can be far out. */
export function checkDueDate(context: Context, dueAt: number): void {
  const days = (dueAt - context.at) / DAY
  context.check(days >= -365 && days <= LIMITS.dueDays + 1, 'invalid', { message: DUE_DATE_RANGE })
}

/** Once the work is done the date stands, or late work could be made to look on time. */
function moveDueDate(context: Context, repairId: string, dueAt: number, reason: string): void {
  const repair = findRecord(context, 'repairs', repairId)
  const entry = { dueAt, note: reason, type: 'due_changed' } as const
  if (!isUnfinished(repair) || !winsField(context, repair, 'dueAt')) return putStaleMove(context, repair, entry)
  putMove(context, withEdits(context, repair, { dueAt }), entry)
}

export const setDueDate = defineCommand({
  right: 'coordinateRepairs',
  run(context, { dueAt, reason, repairId }) {
    checkDueDate(context, dueAt)
    moveDueDate(context, repairId, dueAt, reason)
  },
  schema: z.object({ dueAt: timeSchema, reason: reasonSchema, repairId: idSchema })
})

export const setDueDates = defineCommand({
  right: 'coordinateRepairs',
  run(context, { dueAt, reason, repairIds }) {
    checkDueDate(context, dueAt)
    for (const repairId of repairIds) moveDueDate(context, repairId, dueAt, reason)
  },
  schema: since(2, z.object({ dueAt: timeSchema, reason: reasonSchema, repairIds: repairIdsSchema }))
})

/** Applies to repairs found from now on: an existing due date changes only with a reason on its timeline. */
export const setDueDays = defineCommand({
  right: 'manageCompany',
  run(context, changes) {
    context.put('companies', withEdits(context, findRecord(context, 'companies', context.companyId), changes))
  },
  schema: z.object({ criticalDays: dueDaysSchema, majorDays: dueDaysSchema }).partial()
})

import * as z from 'zod'

import { idSchema, reasonSchema, timeSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findRecord, winsField, withEdits } from '../../sync/rules'
import { putMove, putStaleMove } from '../moves'
import { isClosed, isUnfinished } from '../status'
import { checkDueDate } from './dueDates'

/** Changes the repair, never its finding. A due date comes with it only if the coordinator chose to move that too. */
export const regradeRepair = defineCommand({
  right: 'coordinateRepairs',
  run(context, { dueAt, reason, repairId, severity }) {
    const repair = findRecord(context, 'repairs', repairId)
    const entry = { note: reason, severity, type: 'regraded' } as const
    if (dueAt !== null) checkDueDate(context, dueAt)
    if (isClosed(repair) || repair.severity === severity || !winsField(context, repair, 'severity')) {
      return putStaleMove(context, repair, entry)
    }
    const movesDate = dueAt !== null && isUnfinished(repair) && winsField(context, repair, 'dueAt')
    if (dueAt !== null && !movesDate) context.tell('overtaken', { field: 'dueAt', id: repairId })
    const changes = movesDate ? { dueAt, severity } : { severity }
    putMove(context, withEdits(context, repair, changes), { ...entry, ...changes })
  },
  schema: since(
    2,
    z.object({
      dueAt: timeSchema.nullable(),
      reason: reasonSchema,
      repairId: idSchema,
      severity: z.enum(['major', 'critical'])
    })
  )
})

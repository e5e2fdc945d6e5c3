import * as z from 'zod'

import { idSchema } from '../../schemas'
import { defineCommand, findRecord } from '../../sync/rules'
import { putMove } from '../moves'

/** Clears the flag, unless more arrived that the coordinator had not seen. */
export const reviewLateEvidence = defineCommand({
  right: 'coordinateRepairs',
  run(context, { repairId }) {
    const repair = findRecord(context, 'repairs', repairId)
    const hasLateEvidence = context.records
      .where('events', 'repairId', repairId)
      .some(event => event.isStale && event.version > context.seen && ['done', 'photos_added'].includes(event.type))
    putMove(context, { ...repair, hasLateEvidence }, { type: 'late_evidence_reviewed' })
  },
  schema: z.object({ repairId: idSchema })
})

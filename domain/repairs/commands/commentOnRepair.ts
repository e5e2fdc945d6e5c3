import * as z from 'zod'

import { idSchema, noteSchema } from '../../schemas'
import { defineCommand, findRecord } from '../../sync/rules'
import { putEntry } from '../moves'

export const commentOnRepair = defineCommand({
  isEvidence: true,
  right: 'commentOnRepairs',
  run(context, { note, repairId }) {
    putEntry(context, findRecord(context, 'repairs', repairId), { note, type: 'commented' })
  },
  schema: z.object({ note: noteSchema.min(1, 'Write a comment.'), repairId: idSchema })
})

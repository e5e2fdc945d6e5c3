import * as z from 'zod'

import { putEntry } from '../repairs/moves'
import { defineCommand, findRecord } from '../rules'
import { idSchema, noteSchema } from '../schemas'

export const commentOnRepair = defineCommand({
  isEvidence: true,
  right: 'commentOnRepairs',
  run(context, { note, repairId }) {
    putEntry(context, findRecord(context, 'repairs', repairId), { note, type: 'commented' })
  },
  schema: z.object({ note: noteSchema.min(1, 'Write a comment.'), repairId: idSchema })
})

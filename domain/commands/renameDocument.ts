import * as z from 'zod'

import { defineCommand, findLive, withEdits } from '../rules'
import { idSchema, nameSchema } from '../schemas'

export const renameDocument = defineCommand({
  right: 'editAssets',
  run(context, { documentId, title }) {
    context.put('documents', withEdits(context, findLive(context, 'documents', documentId), { title }))
  },
  schema: z.object({ documentId: idSchema, title: nameSchema })
})

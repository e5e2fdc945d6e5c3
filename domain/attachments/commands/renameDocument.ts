import * as z from 'zod'

import { idSchema, nameSchema } from '../../schemas'
import { defineCommand, findLive, withEdits } from '../../sync/rules'

export const renameDocument = defineCommand({
  right: 'editAssets',
  run(context, { documentId, title }) {
    context.put('documents', withEdits(context, findLive(context, 'documents', documentId), { title }))
  },
  schema: z.object({ documentId: idSchema, title: nameSchema })
})

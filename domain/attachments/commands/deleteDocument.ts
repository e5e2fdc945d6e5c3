import * as z from 'zod'

import { idSchema } from '../../schemas'
import { defineCommand, softDelete } from '../../sync/rules'

export const deleteDocument = defineCommand({
  right: 'editAssets',
  run: (context, { documentId }) => softDelete(context, 'documents', documentId),
  schema: z.object({ documentId: idSchema })
})

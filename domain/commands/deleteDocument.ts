import * as z from 'zod'

import { defineCommand, softDelete } from '../rules'
import { idSchema } from '../schemas'

export const deleteDocument = defineCommand({
  right: 'editAssets',
  run: (context, { documentId }) => softDelete(context, 'documents', documentId),
  schema: z.object({ documentId: idSchema })
})

import * as z from 'zod'

import { idSchema } from '../../schemas'
import { defineCommand, softDelete } from '../../sync/rules'

export const deleteSubstation = defineCommand({
  right: 'editAssets',
  run: (context, { substationId }) => softDelete(context, 'substations', substationId),
  schema: z.object({ substationId: idSchema })
})

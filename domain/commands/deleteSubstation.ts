import * as z from 'zod'

import { defineCommand, softDelete } from '../rules'
import { idSchema } from '../schemas'

export const deleteSubstation = defineCommand({
  right: 'editAssets',
  run: (context, { substationId }) => softDelete(context, 'substations', substationId),
  schema: z.object({ substationId: idSchema })
})

import * as z from 'zod'

import { defineCommand, softDelete } from '../rules'
import { idSchema } from '../schemas'

export const deletePole = defineCommand({
  right: 'editAssets',
  run: (context, { poleId }) => softDelete(context, 'poles', poleId),
  schema: z.object({ poleId: idSchema })
})

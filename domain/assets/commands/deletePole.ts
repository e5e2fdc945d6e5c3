import * as z from 'zod'

import { idSchema } from '../../schemas'
import { defineCommand, softDelete } from '../../sync/rules'

export const deletePole = defineCommand({
  right: 'editAssets',
  run: (context, { poleId }) => softDelete(context, 'poles', poleId),
  schema: z.object({ poleId: idSchema })
})

import * as z from 'zod'

import { idSchema } from '../../schemas'
import { defineCommand, softDelete } from '../../sync/rules'

/** The line's poles and documents go with it. Its inspections, hazards and repairs stay. */
export const deleteLine = defineCommand({
  right: 'editAssets',
  run(context, { lineId }) {
    softDelete(context, 'lines', lineId)
    for (const kind of ['poles', 'documents'] as const) {
      for (const { id } of context.records.where(kind, 'lineId', lineId)) softDelete(context, kind, id)
    }
  },
  schema: z.object({ lineId: idSchema })
})

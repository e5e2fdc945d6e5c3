import * as z from 'zod'

import { idSchema } from '../../schemas'
import { defineCommand, findLive, withEdits } from '../../sync/rules'
import { checkLineLinks, lineSchema } from './createLine'

export const editLine = defineCommand({
  right: 'editAssets',
  run(context, { changes, lineId }) {
    const before = findLive(context, 'lines', lineId)
    checkLineLinks(context, changes)
    const line = withEdits(context, before, changes)
    context.put('lines', { ...line, updatedAt: Math.max(line.updatedAt, context.at) })
    if (line.name === before.name) return
    for (const repair of context.records.where('repairs', 'lineId', lineId)) {
      const assetName = repair.assetType === 'line' ? line.name : repair.assetName
      context.put('repairs', { ...repair, assetName, lineName: line.name })
    }
  },
  schema: z.object({ changes: lineSchema.partial(), lineId: idSchema })
})

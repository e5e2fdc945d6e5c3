import * as z from 'zod'

import { idSchema, noteSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findLive, withEdits } from '../../sync/rules'
import { ASSET_TYPES } from '../records'

export const setAccessNote = defineCommand({
  right: 'editAssets',
  run(context, { assetId, assetType, note }) {
    const kind = `${assetType}s` as const
    context.put(kind, withEdits(context, findLive(context, kind, assetId), { accessNote: note || null }))
  },
  schema: since(2, z.object({ assetId: idSchema, assetType: z.enum(ASSET_TYPES), note: noteSchema }))
})

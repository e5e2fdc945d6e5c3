import * as z from 'zod'

import { followAsset } from '../../repairs/followAsset'
import { idSchema } from '../../schemas'
import { defineCommand, findLive, withEdits } from '../../sync/rules'
import { substationSchema } from './createSubstation'

export const editSubstation = defineCommand({
  right: 'editAssets',
  run(context, { changes: { place, ...changes }, substationId }) {
    const site = withEdits(context, findLive(context, 'substations', substationId), { ...changes, ...place })
    context.put('substations', site)
    followAsset(context, site.id, { assetLat: site.lat, assetLon: site.lon, assetName: site.name })
  },
  schema: z.object({ changes: substationSchema.partial(), substationId: idSchema })
})

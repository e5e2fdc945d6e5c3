import * as z from 'zod'

import { placeSchema } from '../../location/schemas'
import { idSchema, nameSchema } from '../../schemas'
import { defineCommand, findLive, softDelete, withEdits } from '../../sync/rules'
import { updateRepairsOf } from '../assetRef'
import { addressSchema } from '../schemas'

const substationSchema = z.object({ address: addressSchema.optional(), name: nameSchema, place: placeSchema })

/** The substation's id is the command's. */
export const createSubstation = defineCommand({
  right: 'editAssets',
  run(context, { address, name, place }) {
    context.put('substations', { ...place, address: address || null, deletedAt: null, id: context.commandId, name })
  },
  schema: substationSchema
})

export const editSubstation = defineCommand({
  right: 'editAssets',
  run(context, { changes: { place, ...changes }, substationId }) {
    const site = withEdits(context, findLive(context, 'substations', substationId), { ...changes, ...place })
    context.put('substations', site)
    updateRepairsOf(context, site.id, { assetLat: site.lat, assetLon: site.lon, assetName: site.name })
  },
  schema: z.object({ changes: substationSchema.partial(), substationId: idSchema })
})

export const deleteSubstation = defineCommand({
  right: 'editAssets',
  run: (context, { substationId }) => softDelete(context, 'substations', substationId),
  schema: z.object({ substationId: idSchema })
})

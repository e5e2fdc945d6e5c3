import * as z from 'zod'

import { placeSchema } from '../../location/schemas'
import { flagDeletedAsset } from '../../repairs/attention'
import { idSchema, nameSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findLive, softDelete, withEdits } from '../../sync/rules'
import { updateRepairsOf } from '../assetRef'
import { addressSchema, utilityIdSchema } from '../schemas'
import { checkNameIsFree, ifNameIsFreeSchema } from './lines'

const substationSchema = z.object({
  address: addressSchema.optional(),
  name: nameSchema,
  place: placeSchema,
  utilityId: since(2, utilityIdSchema).optional()
})

/** The substation's id is the command's. */
export const createSubstation = defineCommand({
  right: 'editAssets',
  run(context, { address, ifNameIsFree, name, place, utilityId = null }) {
    if (ifNameIsFree) checkNameIsFree(context, 'substations', name)
    context.put('substations', {
      ...place,
      address: address || null,
      deletedAt: null,
      id: context.commandId,
      name,
      utilityId
    })
  },
  schema: substationSchema.extend({ ifNameIsFree: ifNameIsFreeSchema })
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
  run(context, { substationId }) {
    softDelete(context, 'substations', substationId)
    flagDeletedAsset(context, 'assetId', substationId)
  },
  schema: z.object({ substationId: idSchema })
})

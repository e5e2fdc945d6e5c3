import * as z from 'zod'

import { placeSchema } from '../../location/schemas'
import { nameSchema } from '../../schemas'
import { defineCommand } from '../../sync/rules'
import { addressSchema } from '../schemas'

export const substationSchema = z.object({ address: addressSchema.optional(), name: nameSchema, place: placeSchema })

/** The substation's id is the command's. */
export const createSubstation = defineCommand({
  right: 'editAssets',
  run(context, { address, name, place }) {
    context.put('substations', { ...place, address: address || null, deletedAt: null, id: context.commandId, name })
  },
  schema: substationSchema
})

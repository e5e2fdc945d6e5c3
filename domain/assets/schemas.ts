import * as z from 'zod'

import { LIMITS } from '../api/limits'
import { latitudeSchema, longitudeSchema } from '../location/schemas'
import { idSchema, nameSchema, rangeSchema, textSchema } from '../schemas'
import { ASSET_TYPES } from './records'

export const addressSchema = textSchema(LIMITS.nameLength).nullable()
export const poleNumberSchema = textSchema(LIMITS.poleNumberLength).min(1, 'Enter a pole number.')
export const utilityIdSchema = textSchema(LIMITS.utilityIdLength).min(1, 'Enter an asset ID.')
export const voltageSchema = rangeSchema(1, 1200, 'Voltage is a number between 1 and 1,200 kV.')

export const assetRefSchema = z.object({
  assetId: idSchema,
  assetLat: latitudeSchema.nullable(),
  assetLon: longitudeSchema.nullable(),
  assetName: nameSchema,
  assetType: z.enum(ASSET_TYPES),
  lineId: idSchema.nullable(),
  lineName: nameSchema.nullable()
})

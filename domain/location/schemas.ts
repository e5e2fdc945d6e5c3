import * as z from 'zod'

import { rangeSchema, timeSchema } from '../schemas'
import { isNullIsland } from './geo'

export const latitudeSchema = rangeSchema(-90, 90, 'Latitude is a number between -90 and 90.')
export const longitudeSchema = rangeSchema(-180, 180, 'Longitude is a number between -180 and 180.')

export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema })

/** Where an asset stands. */
export const placeSchema = coordinatesSchema.refine(
  point => !isNullIsland(point),
  '0, 0 is what devices report when they have no position. Enter the real one.'
)

/** Where evidence was made. A 0,0 is read as no position and not refused, so that the evidence is kept. */
export const fixSchema = coordinatesSchema.extend({ accuracyM: z.number().min(0).nullable(), at: timeSchema })

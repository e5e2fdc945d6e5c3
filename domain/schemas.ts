import * as z from 'zod'

import { isNullIsland } from './geo'
import { ID_LENGTH } from './ids'
import { LIMITS } from './limits'
import { ASSET_TYPES } from './records'
import { storableText } from './text'

// The rules of each input, declared once for forms, commands and routes. The messages are shown to users.

const LAST_MOMENT = Date.UTC(9999, 11, 31)

export function textSchema(limit: number) {
  return z.string().overwrite(storableText).max(limit, `Keep this to ${limit} characters.`)
}

export function listSchema<T extends z.ZodType>(item: T, limit: number, things: string) {
  return z.array(item).max(limit, `The limit is ${limit} ${things} at a time.`)
}

function rangeSchema(least: number, most: number, message: string) {
  return z.number(message).min(least, message).max(most, message)
}

/** An id as `makeId` gives it: of a command, photo, user, company or device. */
export const rootIdSchema = z.string().regex(new RegExp(`^[0-9a-z]{${ID_LENGTH}}$`), 'This is not an id.')
export const idSchema = z.string().regex(/^[0-9a-z][0-9a-z_-]{0,63}$/, 'This is not an id.')
export const timeSchema = z.int().min(0).max(LAST_MOMENT)
export const nameSchema = textSchema(LIMITS.nameLength).min(1, 'Enter a name.')
export const noteSchema = textSchema(LIMITS.noteLength)
export const reasonSchema = noteSchema.min(1, 'Give a reason.')
export const addressSchema = textSchema(LIMITS.nameLength).nullable()
export const poleNumberSchema = textSchema(LIMITS.poleNumberLength).min(1, 'Enter a pole number.')
export const latitudeSchema = rangeSchema(-90, 90, 'Latitude is a number between -90 and 90.')
export const longitudeSchema = rangeSchema(-180, 180, 'Longitude is a number between -180 and 180.')
export const voltageSchema = rangeSchema(1, 1200, 'Voltage is a number between 1 and 1,200 kV.')
export const dueDaysSchema = rangeSchema(1, LIMITS.dueDays, `Enter 1 to ${LIMITS.dueDays} days.`).int(
  'Enter whole days.'
)

const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema })

/** Where an asset stands. */
export const placeSchema = coordinatesSchema.refine(
  point => !isNullIsland(point),
  '0, 0 is what devices report when they have no position. Enter the real one.'
)

/** Where evidence was made. A 0,0 is read as no position and not refused, so that the evidence is kept. */
export const fixSchema = coordinatesSchema.extend({ accuracyM: z.number().min(0).nullable(), at: timeSchema })

export const photoSchema = z.object({
  id: rootIdSchema,
  place: coordinatesSchema.nullable(),
  takenAt: timeSchema.nullable()
})
export const photosSchema = listSchema(photoSchema, LIMITS.photosPerFinding, 'photos')
export type PhotoInput = z.output<typeof photoSchema>

export const assetRefSchema = z.object({
  assetId: idSchema,
  assetLat: latitudeSchema.nullable(),
  assetLon: longitudeSchema.nullable(),
  assetName: nameSchema,
  assetType: z.enum(ASSET_TYPES),
  lineId: idSchema.nullable(),
  lineName: nameSchema.nullable()
})

export function areDistinct(values: readonly string[]): boolean {
  return new Set(values).size === values.length
}

import * as z from 'zod'

import { LIMITS } from '../api/limits'
import { realPlace } from '../location/geo'
import { coordinatesSchema } from '../location/schemas'
import { listSchema, rootIdSchema, timeSchema } from '../schemas'
import { since } from '../sync/inputVersions'
import type { Context } from '../sync/rules'

export const photoSchema = z.object({
  id: rootIdSchema,
  /** The time was read from the device's clock, not from the file. */
  isDeviceTime: since(2, z.boolean()).optional(),
  place: coordinatesSchema.nullable(),
  takenAt: timeSchema.nullable()
})
export const photosSchema = listSchema(photoSchema, LIMITS.photosPerFinding, 'photos')
export type PhotoInput = z.output<typeof photoSchema>

/** A time that the device's clock gave before the command was made, as the server's clock would have given it. */
export function correctedTime({ actor, at, clockOffset }: Context, time: number): number {
  return Math.min(at, Math.max(actor.joinedAt ?? 0, time + clockOffset))
}

/** Records the photos, whose files follow. An id in use keeps its record. */
export function putPhotos(context: Context, photos: readonly PhotoInput[]): void {
  for (const photo of new Map(photos.map(each => [each.id, each])).values()) {
    if (context.records.get('photos', photo.id)) continue
    const place = realPlace(photo.place)
    context.put('photos', {
      id: photo.id,
      isUploaded: false,
      lat: place?.lat ?? null,
      lon: place?.lon ?? null,
      takenAt: photo.isDeviceTime && photo.takenAt !== null ? correctedTime(context, photo.takenAt) : photo.takenAt,
      uploadedBy: context.actor.id
    })
  }
}

export function idsOf(photos: readonly PhotoInput[]): string[] {
  return photos.map(photo => photo.id)
}

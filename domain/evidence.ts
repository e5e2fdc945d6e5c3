import * as z from 'zod'

import { assetRefOf } from './assets'
import { HAZARD_TYPES } from './checklists'
import { isNullIsland, type Point } from './geo'
import { needsRepair, SEVERITIES } from './ratings'
import type { AssetRef, Hazard } from './records'
import { openRepair } from './repairs/openRepair'
import type { Context } from './rules'
import { noteSchema, photosSchema, type PhotoInput } from './schemas'

export const hazardSchema = z.object({
  description: noteSchema,
  photos: photosSchema,
  severity: z.enum(SEVERITIES, 'Choose a severity.'),
  type: z.enum(HAZARD_TYPES, 'Choose a type of hazard.')
})
export type HazardInput = z.output<typeof hazardSchema>

/** Evidence is never refused for its asset's absence: then the phone's description of the asset stands. */
export function currentAsset(context: Context, described: AssetRef): AssetRef {
  return assetRefOf(context.records, described.assetType, described.assetId) ?? described
}

export function realPlace<T extends Point>(place: T | null): T | null {
  return place && !isNullIsland(place) ? place : null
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
      takenAt: photo.takenAt,
      uploadedBy: context.actor.id
    })
  }
}

export function idsOf(photos: readonly PhotoInput[]): string[] {
  return photos.map(photo => photo.id)
}

export function putHazard(
  context: Context,
  asset: AssetRef,
  input: HazardInput,
  links: Pick<Hazard, 'bulkGroupId' | 'id' | 'inspectionId'>
): void {
  const { description, severity, type } = input
  const photoIds = idsOf(input.photos)
  context.put('hazards', {
    ...asset,
    ...links,
    createdAt: context.at,
    createdBy: context.actor.id,
    description,
    photoIds,
    severity,
    status: 'open',
    type
  })
  if (!needsRepair(severity)) return
  openRepair(context, asset, {
    bulkGroupId: links.bulkGroupId,
    item: type,
    note: description,
    photoIds,
    severity,
    sourceId: links.id,
    sourceType: 'hazard'
  })
}

import * as z from 'zod'

import type { AssetRef } from '../assets/records'
import { idsOf, photosSchema } from '../attachments/photos'
import type { Point } from '../location/geo'
import { openRepair } from '../repairs/openRepair'
import { noteSchema } from '../schemas'
import type { Context } from '../sync/rules'
import { HAZARD_TYPES } from './checklists'
import { needsRepair, SEVERITIES } from './ratings'
import type { Hazard } from './records'

export const hazardSchema = z.object({
  description: noteSchema,
  photos: photosSchema,
  severity: z.enum(SEVERITIES, 'Choose a severity.'),
  type: z.enum(HAZARD_TYPES, 'Choose a type of hazard.')
})
export type HazardInput = z.output<typeof hazardSchema>

export function putHazard(
  context: Context,
  asset: AssetRef,
  input: HazardInput,
  links: Pick<Hazard, 'bulkGroupId' | 'id' | 'inspectionId'>,
  position: Point | null = null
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
    resolvedAt: null,
    resolvedBy: null,
    severity,
    status: 'open',
    type
  })
  if (!needsRepair(severity)) return
  const source = {
    bulkGroupId: links.bulkGroupId,
    item: type,
    note: description,
    photoIds,
    severity,
    sourceId: links.id
  }
  openRepair(context, asset, { ...source, sourceType: 'hazard' }, position)
}

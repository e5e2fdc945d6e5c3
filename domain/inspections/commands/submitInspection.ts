import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { currentAsset } from '../../assets/assetRef'
import { assetRefSchema } from '../../assets/schemas'
import { correctedTime, idsOf, photosSchema, putPhotos } from '../../attachments/photos'
import { childId, hazardIdOf } from '../../ids'
import { realPlace } from '../../location/geo'
import { fixSchema } from '../../location/schemas'
import { openRepair } from '../../repairs/openRepair'
import { listSchema, noteSchema, timeSchema } from '../../schemas'
import { defineCommand } from '../../sync/rules'
import { CHECKLISTS } from '../checklists'
import { hazardSchema, putHazard } from '../hazards'
import { needsRepair, RATINGS, worstOf } from '../ratings'

const findingSchema = z.object({
  item: z.enum(Object.values(CHECKLISTS).flat()),
  note: noteSchema,
  photos: photosSchema,
  rating: z.enum(RATINGS)
})

const schema = z
  .object({
    asset: assetRefSchema,
    findings: listSchema(findingSchema, Object.values(CHECKLISTS).flat().length, 'findings'),
    hazards: listSchema(hazardSchema, LIMITS.hazardsPerInspection, 'hazards'),
    position: fixSchema.nullable(),
    startedAt: timeSchema
  })
  .refine(({ asset, findings }) => {
    const checklist = CHECKLISTS[asset.assetType]

    return findings.length === checklist.length && checklist.every(item => findings.some(each => each.item === item))
  }, 'Rate every item of the checklist.')

/** The inspection's id is the command's, and each finding's is `childId(commandId, index)`. */
export const submitInspection = defineCommand({
  isEvidence: true,
  right: 'inspect',
  run(context, { asset: described, findings, hazards, position, startedAt }) {
    const { at, commandId: inspectionId } = context
    const asset = currentAsset(context, described)
    const fix = realPlace(position)
    const ratings = findings.map(finding => finding.rating)

    context.put('inspections', {
      accuracyM: fix?.accuracyM ?? null,
      ...asset,
      completedAt: at,
      hasMinorFinding: ratings.includes('minor'),
      id: inspectionId,
      inspectorId: context.actor.id,
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      positionAt: fix && correctedTime(context, fix.at),
      startedAt: correctedTime(context, startedAt),
      worst: worstOf([...ratings, ...hazards.map(hazard => hazard.severity)])
    })
    putPhotos(
      context,
      [...findings, ...hazards].flatMap(each => each.photos)
    )
    findings.forEach(({ item, note, photos, rating }, index) => {
      const [id, photoIds] = [childId(inspectionId, index), idsOf(photos)]
      context.put('findings', { id, inspectionId, item, note, photoIds, rating })
      if (!needsRepair(rating)) return
      const source = { bulkGroupId: null, item, note, photoIds, severity: rating, sourceId: id }
      openRepair(context, asset, { ...source, sourceType: 'finding' }, fix)
    })
    hazards.forEach((hazard, index) => {
      putHazard(context, asset, hazard, { bulkGroupId: null, id: hazardIdOf(inspectionId, index), inspectionId }, fix)
    })
  },
  schema
})

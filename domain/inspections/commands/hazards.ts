import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { currentAsset } from '../../assets/assetRef'
import { assetRefSchema } from '../../assets/schemas'
import { putPhotos } from '../../attachments/photos'
import { hazardIdOf } from '../../ids'
import { areDistinct, idSchema, listSchema } from '../../schemas'
import { defineCommand, findRecord } from '../../sync/rules'
import { hazardSchema, putHazard } from '../hazards'
import { needsRepair } from '../ratings'

/** One hazard on one asset, or on each of several lines. Being one command, they are saved together or not at all. */
export const reportHazard = defineCommand({
  isEvidence: true,
  right: 'inspect',
  run(context, { assets, ...hazard }) {
    const bulkGroupId = assets.length > 1 ? context.commandId : null
    putPhotos(context, hazard.photos)
    assets.forEach((asset, index) => {
      const links = { bulkGroupId, id: hazardIdOf(context.commandId, index), inspectionId: null }
      putHazard(context, currentAsset(context, asset), hazard, links)
    })
  },
  schema: hazardSchema.extend({
    assets: listSchema(assetRefSchema, LIMITS.linesPerHazard, 'lines')
      .min(1, 'Choose at least one line.')
      .refine(assets => areDistinct(assets.map(asset => asset.assetId)), 'Name each line once.')
      .refine(
        assets => assets.length === 1 || assets.every(asset => asset.assetType === 'line'),
        'Only lines can share a hazard.'
      )
  })
})

export const resolveHazard = defineCommand({
  right: 'resolveHazards',
  run(context, { hazardId }) {
    const hazard = findRecord(context, 'hazards', hazardId)
    const message = 'This hazard is resolved when its repair is verified.'
    context.check(!needsRepair(hazard.severity), 'illegal_move', { message, recordId: hazardId })
    if (hazard.status === 'resolved') return context.tell('overtaken', { id: hazardId })
    context.put('hazards', { ...hazard, resolvedAt: context.at, resolvedBy: context.actor.id, status: 'resolved' })
  },
  schema: z.object({ hazardId: idSchema })
})

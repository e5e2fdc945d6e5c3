import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { followAsset } from '../../repairs/followAsset'
import { areDistinct, idSchema, listSchema } from '../../schemas'
import { defineCommand, findLive, withEdits } from '../../sync/rules'
import { checkUniqueNumbers, livePoles } from '../poleRules'
import { poleSchema } from './addPoles'

/** Takes several poles, so that swapping two numbers never passes through a duplicate. */
export const editPoles = defineCommand({
  right: 'editAssets',
  run(context, { edits }) {
    const poles = edits.map(({ changes: { place, ...changes }, poleId }) =>
      withEdits(context, findLive(context, 'poles', poleId), { ...changes, ...place })
    )
    const renumbered = poles.filter((_, index) => edits[index]!.changes.number !== undefined)
    const renumberedIds = new Set(renumbered.map(pole => pole.id))
    for (const lineId of new Set(renumbered.map(pole => pole.lineId))) {
      const others = livePoles(context, lineId).filter(pole => !renumberedIds.has(pole.id))
      checkUniqueNumbers(
        context,
        others,
        renumbered.filter(pole => pole.lineId === lineId)
      )
    }
    for (const pole of poles) {
      context.put('poles', pole)
      followAsset(context, pole.id, { assetLat: pole.lat, assetLon: pole.lon, assetName: pole.number })
    }
  },
  schema: z.object({
    edits: listSchema(z.object({ changes: poleSchema.partial(), poleId: idSchema }), LIMITS.polesPerCommand, 'poles')
      .min(1)
      .refine(edits => areDistinct(edits.map(edit => edit.poleId)), 'Name each pole once.')
  })
})

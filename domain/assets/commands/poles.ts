import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { childId } from '../../ids'
import { placeSchema } from '../../location/schemas'
import { flagDeletedAsset } from '../../repairs/attention'
import { areDistinct, idSchema, listSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findLive, softDelete, withEdits, type Context } from '../../sync/rules'
import { updateRepairsOf } from '../assetRef'
import { checkOrderWasSeen, checkUniqueNumbers, livePoles, positionsAfter } from '../poleRules'
import type { Pole } from '../records'
import { addressSchema, poleNumberSchema, utilityIdSchema } from '../schemas'

export const poleSchema = z.object({
  address: addressSchema.optional(),
  number: poleNumberSchema,
  place: placeSchema,
  utilityId: since(2, utilityIdSchema).optional()
})

export function newPole(
  { address, number, place, utilityId }: z.output<typeof poleSchema>,
  { id, lineId, position }: Pick<Pole, 'id' | 'lineId' | 'position'>
): Omit<Pole, 'version'> {
  const { lat, lon } = place

  return {
    address: address || null,
    deletedAt: null,
    id,
    lat,
    lineId,
    lon,
    number,
    position,
    utilityId: utilityId ?? null
  }
}

export function putEditedPole(context: Context, pole: Pole): void {
  context.put('poles', pole)
  updateRepairsOf(context, pole.id, { assetLat: pole.lat, assetLon: pole.lon, assetName: pole.number })
}

/** Each pole's id is `childId(commandId, index)`. */
export const addPoles = defineCommand({
  right: 'editAssets',
  run(context, { afterPoleId, lineId, poles }) {
    findLive(context, 'lines', lineId)
    const existing = livePoles(context, lineId)
    const positions = positionsAfter(context, existing, afterPoleId, poles.length)
    const added = poles.map((pole, index) =>
      newPole(pole, { id: childId(context.commandId, index), lineId, position: positions[index]! })
    )
    checkUniqueNumbers(context, existing, added)
    for (const pole of added) context.put('poles', pole)
  },
  schema: z.object({
    /** Null puts them first; left out, they go last. */
    afterPoleId: idSchema.nullish(),
    lineId: idSchema,
    poles: listSchema(poleSchema, LIMITS.polesPerCommand, 'poles').min(1, 'Add at least one pole.')
  })
})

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
    for (const pole of poles) putEditedPole(context, pole)
  },
  schema: z.object({
    edits: listSchema(z.object({ changes: poleSchema.partial(), poleId: idSchema }), LIMITS.polesPerCommand, 'poles')
      .min(1)
      .refine(edits => areDistinct(edits.map(edit => edit.poleId)), 'Name each pole once.')
  })
})

export const movePole = defineCommand({
  right: 'editAssets',
  run(context, { afterPoleId, poleId }) {
    const pole = findLive(context, 'poles', poleId)
    checkOrderWasSeen(context, pole.lineId)
    const others = livePoles(context, pole.lineId).filter(other => other.id !== poleId)
    const [position] = positionsAfter(context, others, afterPoleId, 1)
    context.put('poles', withEdits(context, pole, { position }))
  },
  /** A null `afterPoleId` puts the pole first. */
  schema: z.object({ afterPoleId: idSchema.nullable(), poleId: idSchema })
})

export const deletePole = defineCommand({
  right: 'editAssets',
  run(context, { poleId }) {
    softDelete(context, 'poles', poleId)
    flagDeletedAsset(context, 'assetId', poleId)
  },
  schema: z.object({ poleId: idSchema })
})

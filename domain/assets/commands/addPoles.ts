import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { childId } from '../../ids'
import { placeSchema } from '../../location/schemas'
import { idSchema, listSchema } from '../../schemas'
import { defineCommand, findLive } from '../../sync/rules'
import { checkUniqueNumbers, livePoles, positionsAfter } from '../poleRules'
import { addressSchema, poleNumberSchema } from '../schemas'

export const poleSchema = z.object({ address: addressSchema.optional(), number: poleNumberSchema, place: placeSchema })

/** Each pole's id is `childId(commandId, index)`. */
export const addPoles = defineCommand({
  right: 'editAssets',
  run(context, { afterPoleId, lineId, poles }) {
    findLive(context, 'lines', lineId)
    const existing = livePoles(context, lineId)
    const positions = positionsAfter(context, existing, afterPoleId, poles.length)
    const added = poles.map(({ address, number, place }, index) => ({
      address: address || null,
      deletedAt: null,
      id: childId(context.commandId, index),
      lat: place.lat,
      lineId,
      lon: place.lon,
      number,
      position: positions[index]!
    }))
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

import * as z from 'zod'

import { idSchema } from '../../schemas'
import { defineCommand, findLive, withEdits } from '../../sync/rules'
import { livePoles, positionsAfter } from '../poleRules'

export const movePole = defineCommand({
  right: 'editAssets',
  run(context, { afterPoleId, poleId }) {
    const pole = findLive(context, 'poles', poleId)
    const others = livePoles(context, pole.lineId).filter(other => other.id !== poleId)
    const [position] = positionsAfter(context, others, afterPoleId, 1)
    context.put('poles', withEdits(context, pole, { position }))
  },
  /** A null `afterPoleId` puts the pole first. */
  schema: z.object({ afterPoleId: idSchema.nullable(), poleId: idSchema })
})

import * as z from 'zod'

import { idSchema } from '../../schemas'
import { defineCommand, findRecord } from '../../sync/rules'
import { needsRepair } from '../ratings'

export const resolveHazard = defineCommand({
  right: 'resolveHazards',
  run(context, { hazardId }) {
    const hazard = findRecord(context, 'hazards', hazardId)
    const message = 'This hazard is resolved when its repair is verified.'
    context.check(!needsRepair(hazard.severity), 'illegal_move', { message, recordId: hazardId })
    context.put('hazards', { ...hazard, status: 'resolved' })
  },
  schema: z.object({ hazardId: idSchema })
})

import * as z from 'zod'

import { needsRepair } from '../ratings'
import { defineCommand, findRecord } from '../rules'
import { idSchema } from '../schemas'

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

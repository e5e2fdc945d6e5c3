import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { idSchema, listSchema, nameSchema } from '../../schemas'
import { defineCommand, findRecord, type Context } from '../../sync/rules'
import { voltageSchema } from '../schemas'

export const lineSchema = z.object({
  endSubstationId: idSchema.nullable(),
  inspectorIds: listSchema(idSchema, LIMITS.inspectorsPerLine, 'inspectors'),
  name: nameSchema,
  startSubstationId: idSchema.nullable(),
  voltageKv: voltageSchema
})

export function checkLineLinks(context: Context, line: Partial<z.output<typeof lineSchema>>): void {
  if (context.isReplay) return
  for (const id of [line.startSubstationId, line.endSubstationId]) if (id) findRecord(context, 'substations', id)
  for (const id of line.inspectorIds ?? []) findRecord(context, 'members', id)
}

/** The line's id is the command's. */
export const createLine = defineCommand({
  right: 'editAssets',
  run(context, line) {
    checkLineLinks(context, line)
    context.put('lines', {
      ...line,
      createdBy: context.actor.id,
      deletedAt: null,
      id: context.commandId,
      updatedAt: context.at
    })
  },
  schema: lineSchema
})

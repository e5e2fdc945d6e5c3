import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { idSchema, listSchema, nameSchema } from '../../schemas'
import { defineCommand, findLive, findRecord, softDelete, withEdits, type Context } from '../../sync/rules'
import { voltageSchema } from '../schemas'

export const lineSchema = z.object({
  endSubstationId: idSchema.nullable(),
  inspectorIds: listSchema(idSchema, LIMITS.inspectorsPerLine, 'inspectors'),
  name: nameSchema,
  startSubstationId: idSchema.nullable(),
  voltageKv: voltageSchema
})

function checkLineLinks(context: Context, line: Partial<z.output<typeof lineSchema>>): void {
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

export const editLine = defineCommand({
  right: 'editAssets',
  run(context, { changes, lineId }) {
    const before = findLive(context, 'lines', lineId)
    checkLineLinks(context, changes)
    const line = withEdits(context, before, changes)
    context.put('lines', { ...line, updatedAt: Math.max(line.updatedAt, context.at) })
    if (line.name === before.name) return
    for (const repair of context.records.where('repairs', 'lineId', lineId)) {
      const assetName = repair.assetType === 'line' ? line.name : repair.assetName
      context.put('repairs', { ...repair, assetName, lineName: line.name })
    }
  },
  schema: z.object({ changes: lineSchema.partial(), lineId: idSchema })
})

/** The line's poles and documents go with it. Its inspections, hazards and repairs stay. */
export const deleteLine = defineCommand({
  right: 'editAssets',
  run(context, { lineId }) {
    softDelete(context, 'lines', lineId)
    for (const kind of ['poles', 'documents'] as const) {
      for (const { id } of context.records.where(kind, 'lineId', lineId)) softDelete(context, kind, id)
    }
  },
  schema: z.object({ lineId: idSchema })
})

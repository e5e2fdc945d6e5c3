import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { flagDeletedAsset } from '../../repairs/attention'
import { idSchema, listSchema, nameSchema } from '../../schemas'
import { isLive } from '../../sync/fields'
import { since } from '../../sync/inputVersions'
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

/** An import sets it, so that two coordinators who confirm the same file get one line or substation. */
export const ifNameIsFreeSchema = since(2, z.boolean()).optional()

export function checkNameIsFree(context: Context, kind: 'lines' | 'substations', name: string): void {
  const isFree = !context.records.where(kind, 'name', name).some(isLive)
  context.check(isFree, 'conflict', { message: `Someone else added ${name} in the meantime.` })
}

/** The line's id is the command's. */
export const createLine = defineCommand({
  right: 'editAssets',
  run(context, { ifNameIsFree, ...line }) {
    if (ifNameIsFree) checkNameIsFree(context, 'lines', line.name)
    checkLineLinks(context, line)
    context.put('lines', {
      ...line,
      createdBy: context.actor.id,
      deletedAt: null,
      id: context.commandId,
      updatedAt: context.at
    })
  },
  schema: lineSchema.extend({ ifNameIsFree: ifNameIsFreeSchema })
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
    flagDeletedAsset(context, 'lineId', lineId)
    for (const kind of ['poles', 'documents'] as const) {
      for (const { id } of context.records.where(kind, 'lineId', lineId)) softDelete(context, kind, id)
    }
  },
  schema: z.object({ lineId: idSchema })
})

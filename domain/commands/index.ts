import type * as z from 'zod'

import { Refusal } from '../errors'
import { roleAt } from '../members'
import type { Write } from '../records'
import { can } from '../rights'
import { runRule, type Circumstances, type CommandDefinition } from '../rules'
import { addPoles } from './addPoles'
import { addRepairPhotos } from './addRepairPhotos'
import { assignRepairs } from './assignRepairs'
import { attachDocument } from './attachDocument'
import { commentOnRepair } from './commentOnRepair'
import { completeRepair } from './completeRepair'
import { createLine } from './createLine'
import { createSubstation } from './createSubstation'
import { deleteDocument } from './deleteDocument'
import { deleteLine } from './deleteLine'
import { deletePole } from './deletePole'
import { deleteSubstation } from './deleteSubstation'
import { editLine } from './editLine'
import { editPoles } from './editPoles'
import { editSubstation } from './editSubstation'
import { holdRepair } from './holdRepair'
import { movePole } from './movePole'
import { renameDocument } from './renameDocument'
import { reportHazard } from './reportHazard'
import { resolveHazard } from './resolveHazard'
import { reviewLateEvidence } from './reviewLateEvidence'
import { sendBackRepair } from './sendBackRepair'
import { setDueDate } from './setDueDate'
import { setDueDays } from './setDueDays'
import { startRepair } from './startRepair'
import { submitInspection } from './submitInspection'
import { verifyRepair } from './verifyRepair'

/** Raise it when an input changes shape, and keep reading the older shape: phones hold commands for weeks. */
export const COMMAND_VERSION = 1

export const COMMANDS = {
  addPoles,
  addRepairPhotos,
  assignRepairs,
  attachDocument,
  commentOnRepair,
  completeRepair,
  createLine,
  createSubstation,
  deleteDocument,
  deleteLine,
  deletePole,
  deleteSubstation,
  editLine,
  editPoles,
  editSubstation,
  holdRepair,
  movePole,
  renameDocument,
  reportHazard,
  resolveHazard,
  reviewLateEvidence,
  sendBackRepair,
  setDueDate,
  setDueDays,
  startRepair,
  submitInspection,
  verifyRepair
}

export type CommandType = keyof typeof COMMANDS
export type InputOf<T extends CommandType> = z.output<(typeof COMMANDS)[T]['schema']>

export function isKnownCommand<T extends { type: string; version: number }>(
  envelope: T
): envelope is T & { type: CommandType } {
  return envelope.version === COMMAND_VERSION && Object.hasOwn(COMMANDS, envelope.type)
}

/** The cleaned input, or a `Refusal` that names the first thing wrong with it. */
export function parseInput<T extends CommandType>(
  type: T,
  input: unknown,
  schema: z.ZodType = COMMANDS[type].schema
): InputOf<T> {
  const parsed = schema.safeParse(input)
  if (!parsed.success) throw new Refusal('invalid', { message: parsed.error.issues[0]?.message })

  return parsed.data as InputOf<T>
}

/** Runs a command on an input from `parseInput`. Returns its writes, or throws its `Refusal`. */
export function runCommand(type: CommandType, input: unknown, circumstances: Circumstances): Write[] {
  const definition: CommandDefinition = COMMANDS[type]
  const { actor, at } = circumstances

  return runRule(circumstances, context => {
    const heldRight = !!definition.isEvidence && can(roleAt(actor, at), definition.right)
    context.check(can(actor.role, definition.right) || heldRight, 'forbidden')
    definition.run(context, input)
  })
}

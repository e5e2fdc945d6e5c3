import type * as z from 'zod'

import { Refusal } from '../api/errors'
import { createLine, deleteLine, editLine } from '../assets/commands/lines'
import { addPoles, deletePole, editPoles, movePole } from '../assets/commands/poles'
import { createSubstation, deleteSubstation, editSubstation } from '../assets/commands/substations'
import { attachDocument, deleteDocument, renameDocument } from '../attachments/commands/documents'
import { reportHazard, resolveHazard } from '../inspections/commands/hazards'
import { submitInspection } from '../inspections/commands/submitInspection'
import { roleAt } from '../members/membership'
import { can } from '../members/rights'
import { assignRepairs } from '../repairs/commands/assignRepairs'
import { commentOnRepair } from '../repairs/commands/commentOnRepair'
import { setDueDate, setDueDays } from '../repairs/commands/dueDates'
import { addRepairPhotos, completeRepair, startRepair } from '../repairs/commands/fieldWork'
import { holdRepair } from '../repairs/commands/holdRepair'
import { reviewLateEvidence, sendBackRepair, verifyRepair } from '../repairs/commands/review'
import type { Write } from './records'
import { runRule, type RuleSetup, type CommandDefinition } from './rules'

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
export function runCommand(type: CommandType, input: unknown, setup: RuleSetup): Write[] {
  const definition: CommandDefinition = COMMANDS[type]
  const { actor, at } = setup

  return runRule(setup, context => {
    const heldRight = !!definition.isEvidence && can(roleAt(actor, at), definition.right)
    context.check(can(actor.role, definition.right) || heldRight, 'forbidden')
    definition.run(context, input)
  })
}

import type * as z from 'zod'

import { Refusal } from '../api/errors'
import { roleAt } from '../members/membership'
import { can } from '../members/rights'
import { newNotice } from '../notices/records'
import * as commandList from './commandList'
import { latestVersion, versionOfInput } from './inputVersions'
import type { Envelope } from './protocol'
import type { Write } from './records'
import { runRule, type CommandDefinition, type Context, type RuleSetup } from './rules'

export const COMMANDS = { ...commandList }

export type CommandType = keyof typeof COMMANDS
export type InputOf<T extends CommandType> = z.output<(typeof COMMANDS)[T]['schema']>

/** The lowest version that expresses this input, so that the oldest server which can apply it does. */
export function commandVersion(type: CommandType, input: unknown): number {
  return versionOfInput(COMMANDS[type].schema, input)
}

/** Whether this release can apply all of a command. Only at version 1 is a field that it does not know ignored. */
export function isKnownCommand(envelope: Envelope): envelope is Envelope & { type: CommandType } {
  const { input, type, version } = envelope
  if (!Object.hasOwn(COMMANDS, type)) return false
  const { schema } = COMMANDS[type as CommandType]

  return version === 1 || (version > 1 && Math.max(version, versionOfInput(schema, input)) <= latestVersion(schema))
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
  const { actor, at, seen } = setup

  function rule(context: Context): void {
    const heldRight = !!definition.isEvidence && can(roleAt(actor, at, seen), definition.right)
    context.check(can(actor.role, definition.right) || heldRight, 'forbidden')
    definition.run(context, input)
  }

  const writes = runRule(setup, rule, type)
  if (writes.length > 0 || definition.isQuiet) return writes

  // It found nothing left to do, as when someone else had deleted the same record.
  const ids = Object.entries(input as object).flatMap(([name, id]) => (name.endsWith('Id') && id ? [String(id)] : []))
  const notice = newNotice(setup, type, 'overtaken', actor.id)

  return [{ kind: 'notices', record: { ...notice, subjects: ids.map(id => ({ id })) } }]
}

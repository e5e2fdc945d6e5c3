import { Refusal } from '@pli/domain/api/errors'
import { COMMANDS, isKnownCommand, parseInput } from '@pli/domain/sync/commands'
import type { Envelope } from '@pli/domain/sync/protocol'
import * as z from 'zod'

/** Naming what is wrong means listing all of it, and one request has room for millions of faults. */
const MOST_EXPLAINED = 10

/** Only the server compiles them: a browser's content policy forbids generated code. */
const COMPILED = new Map(Object.entries(COMMANDS).map(([type, { schema }]) => [type, z.compile<z.ZodType>(schema)]))

type Parsed = { error?: unknown; input?: unknown }

/** The cleaned input of each known command, or why there is none. */
export function parseInputs(envelopes: readonly Envelope[]): Map<Envelope, Parsed> {
  let failures = 0

  return new Map(
    envelopes.filter(isKnownCommand).map((envelope): [Envelope, Parsed] => {
      const { input, type } = envelope
      const schema = COMPILED.get(type)!
      try {
        if (failures >= MOST_EXPLAINED && !z.validate(schema, input)) throw new Refusal('invalid')

        return [envelope, { input: parseInput(type, input, schema) }]
      } catch (error) {
        failures++

        return [envelope, { error }]
      }
    })
  )
}

import { expect, test } from 'vitest'
import * as z from 'zod'

import { isKnownCommand } from '../commands'
import { latestVersion, since, valuesSince, versionOfInput } from '../inputVersions'

const photo = z.object({ hash: since(3, z.string()).optional(), id: z.string() })
const schema = z.object({
  changes: z.object({ gate: since(2, z.string().nullable().optional()), name: z.string() }).partial(),
  photos: z.array(photo).max(10).optional(),
  reason: valuesSince({ flood: 2 }, z.enum(['parts', 'flood'])).nullish()
})

test.each([
  [{ changes: { gate: undefined, name: 'a' }, photos: [{ id: 'a' }], reason: 'parts' }, 1],
  [{ changes: {}, reason: null }, 1],
  [{ changes: { gate: null } }, 2],
  [{ changes: {}, reason: 'flood' }, 2],
  [{ changes: { gate: 'a' }, photos: [{ id: 'a' }, { hash: 'b', id: 'b' }] }, 3],
  [{ changes: { colour: 'red' } }, Infinity],
  [{ changes: {}, reason: 'strike' }, Infinity]
])('%j needs version %d', (input, version) => {
  expect(versionOfInput(schema, input)).toBe(version)
})

test('a schema reads up to the version of its newest part, and a new command starts at its own', () => {
  expect(latestVersion(schema)).toBe(3)
  expect(versionOfInput(since(2, z.object({ id: z.string() })), { id: 'a' })).toBe(2)
})

test('past version 1, a command with a field that this release lacks is not known, and so never stripped', () => {
  const command = { input: { colour: 'red', poleId: 'a' }, type: 'deletePole' }

  expect(isKnownCommand({ ...command, version: 1 })).toBe(true)
  expect(isKnownCommand({ ...command, version: 2 })).toBe(false)
})

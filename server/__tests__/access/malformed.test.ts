import { ERRORS } from '@pli/domain/api/errors'
import { HOUR } from '@pli/domain/time'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { command, outcomesOf, takeCopy } from '../../sync/__tests__/field'
import { startTestServer } from '../../testing/startTestServer'
import { COMMAND_TABLE } from './commandTable'
import { pathsIn, valueAt, withValueAt } from './jsonPaths'
import { requestFor, ROUTE_TABLE } from './routeTable'
import { createWorld } from './world'

const SEED = Number(process.env.SEED ?? 1)
const AWKWARD_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud83d',
  'a\r\nb',
  "'; --",
  '../..',
  '%',
  'constructor',
  '-1',
  '1e999',
  '9'.repeat(400)
]
const AWKWARD_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  5e-324,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  [],
  [null],
  {},
  { length: 1 }
]

/** Spoils one value of a valid input, so that the rest still carries it past the first checks. */
const spoilers = fc
  .tuple(
    fc.nat(),
    fc.oneof(
      fc
        .oneof(fc.constantFrom(...AWKWARD_TEXTS, ...AWKWARD_VALUES), fc.jsonValue({ maxDepth: 2 }))
        .map(value => () => value),
      fc.tuple(fc.nat(), fc.constantFrom(...AWKWARD_TEXTS, 'A', '0', '_')).map(
        ([at, text]) =>
          old =>
            typeof old === 'string'
              ? old
                  .split('')
                  .toSpliced(at % (old.length + 1), 1, text)
                  .join('')
              : [old, old].flat()
      )
    )
  )
  .map(([choice, change]) => valid => {
    const paths = pathsIn(valid)
    const path = paths[choice % paths.length]

    return withValueAt(valid, path, change(valueAt(valid, path)))
  })
const sampleSpoilers = (numRuns, salt) => fc.sample(spoilers, { numRuns, seed: SEED * 1000 + salt, unbiased: true })

let server, world
let now = Date.now()
beforeAll(async () => {
  server = await startTestServer({ now: () => now })
  world = await createWorld(server)
})
afterAll(() => server.close())

async function expectNoFault(response, sent) {
  const text = await response.text()
  expect(response.status, `${JSON.stringify(sent)} gave ${text}`).toBeLessThan(500)
  if (!response.ok) expect(ERRORS[JSON.parse(text).code][0]).toBe(response.status)
}

const routesWith = part => Object.keys(ROUTE_TABLE).filter(route => ROUTE_TABLE[route][part])
const jsonRoutes = routesWith('body').filter(route => !['POST /documents', 'POST /photos'].includes(route))

test.each(jsonRoutes)('a spoiled body for %s is never a server error', async route => {
  for (const spoil of sampleSpoilers(40, jsonRoutes.indexOf(route))) {
    // So that no limit on attempts stands in for the checks.
    now += HOUR
    // Nor the need for a recent proof.
    await server.services.database.updateTable('sessions').set({ provedAt: now }).execute()
    const user = ROUTE_TABLE[route].gives.tlc === 'ok' ? world.tlc : await server.signUp()
    const [method, path, body] = await requestFor(route, world, user)
    await expectNoFault(await user.send(method, path, spoil(body)), spoil(body))
  }
})

test.each(jsonRoutes)('broken JSON for %s is never a server error', async route => {
  const [method, path, valid] = await requestFor(route, world, world.tlc)
  const text = JSON.stringify(valid)
  const nested = '['.repeat(50_000) + ']'.repeat(50_000)
  const headers = { authorization: `Bearer ${world.tlc.token}`, 'content-type': 'application/json' }
  // That one takes a large body, so it refuses all but one named person before it reads any.
  const refusal = route === 'POST /restore/members' ? [403, 'forbidden'] : [400, 'invalid']
  for (const body of [
    '',
    text.slice(0, -1),
    nested,
    `{"__proto__":{},${text.slice(1)}`,
    Buffer.from([0x22, 0xff, 0xfe, 0x22])
  ]) {
    const response = await fetch(server.url + path, { body, headers, method })
    expect([response.status, (await response.json()).code]).toEqual(refusal)
  }
})

test.each(routesWith('path'))('a spoiled address for %s is never a server error', async route => {
  const [method, path, body] = await requestFor(route, world, world.tlc)
  const pieces = path.split(/([/?&=,])/)
  const indexes = [...pieces.keys()].filter(index => index > 2 && index % 2 === 0)
  const texts = [
    ...AWKWARD_TEXTS.map(text => encodeURIComponent(text.toWellFormed())),
    '%ff',
    '1&id=1&lat=1',
    '90',
    '1e-999'
  ]
  for (const address of indexes.flatMap(index => texts.map(text => pieces.with(index, text).join('')))) {
    await expectNoFault(await world.tlc.send(method, address, body), address)
  }
})

test('no spoiled command faults a rule, holds up its batch or spoils the copy', async () => {
  const fresh = await createWorld(server)
  const deletesLast = Object.entries(COMMAND_TABLE).toSorted(
    ([a], [b]) => Number(a.startsWith('delete')) - Number(b.startsWith('delete'))
  )
  for (const [index, [type, { input, roles }]] of deletesLast.entries()) {
    const commands = sampleSpoilers(150, index).map(spoil => command(type, spoil(input(fresh, roles[0])) ?? null))
    const outcomes = outcomesOf(await fresh[roles[0]].sync(commands))

    expect(outcomes).toContain('invalid')
    expect(commands.filter((_, at) => [undefined, 'internal'].includes(outcomes[at]))).toEqual([])
  }
  expect((await takeCopy(fresh.tlc)).repairs.length).toBeGreaterThan(6)
})

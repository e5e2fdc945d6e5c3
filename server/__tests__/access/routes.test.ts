import { ROLES } from '@pli/domain/members/rights'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { takeCopy } from '../../sync/__tests__/field'
import { startTestServer } from '../../testing/startTestServer'
import { createTestClient } from '../../testing/testUser'
import { requestFor, ROUTE_TABLE } from './routeTable'
import { createWorld } from './world'

const now = Date.now()
let server, operations, untouched
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'info' }, now: () => now })
  untouched = await createWorld(server)
  const { paths } = await server.call('GET', '/openapi.json')
  operations = Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation])
    )
  )
})
afterAll(() => server.close())

/** By id, since PostgreSQL's order changes with its plan. */
async function recordsOf(user) {
  return Object.entries(await takeCopy(user)).map(([kind, all]) => [kind, new Map(all.map(each => [each.id, each]))])
}

test('every route in the OpenAPI document has an entry', () => {
  expect(Object.keys(ROUTE_TABLE).toSorted()).toEqual(Object.keys(operations).toSorted())
})

test.each(Object.entries(ROUTE_TABLE))('%s answers each kind of caller as listed', async (route, { gives }) => {
  const world = route.startsWith('GET') || gives.anonymous === 'ok' ? untouched : await createWorld(server)
  const callers = {
    ...world,
    anonymous: createTestClient(server.url),
    forged: createTestClient(server.url, world.tlc.token.slice(1)),
    newcomer: await server.signUp(),
    outsider: await server.createCompany()
  }
  const { inviteCode } = await world.tlc.call('GET', '/companies/invite')
  const before = await recordsOf(world.tlc)
  const logStart = server.printed.length
  const got = {}

  async function callAs(name) {
    const response = await callers[name].send(...(await requestFor(route, world, callers[name])))
    const text = await response.text()
    got[name] = response.ok ? 'ok' : JSON.parse(text).code
    if (name !== 'tlc') expect(text, name).not.toContain(inviteCode)
    if (!ROLES.includes(name))
      expect(JSON.stringify([text, ...response.headers]), name).not.toContain(world.secret.slice(-16))
    expect(response.headers.get('content-security-policy')).toContain("default-src 'none'")
    expect(response.headers.get('x-content-type-options')).toBe('nosniff')
  }

  // The refused go first, and must change nothing.
  for (const name of Object.keys(gives).filter(each => gives[each] !== 'ok')) await callAs(name)
  expect(await recordsOf(world.tlc)).toEqual(before)
  for (const name of Object.keys(gives).filter(each => gives[each] === 'ok')) await callAs(name)

  expect(got).toEqual(gives)
  expect(operations[route].security).toHaveLength(gives.anonymous === 'ok' ? 0 : 1)
  const lines = server.printed.slice(logStart).filter(line => !line.startsWith('Sign-in code for'))
  const log = JSON.stringify(lines.map(line => ({ ...JSON.parse(line), pid: 0, responseTime: 0, time: 0 })))
  for (const secret of [world.tlc.token, inviteCode, world.secret, '@example.com', '5550123', '49.5', '8717']) {
    expect(log).not.toContain(secret)
  }
})

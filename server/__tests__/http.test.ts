import { sql } from 'kysely'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { newId } from '../database/newId'
import { startTestServer } from '../testing/startTestServer'

let server

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

const post = (body, type = 'application/json') =>
  fetch(`${server.url}/auth/otp/request`, { body, headers: { 'content-type': type }, method: 'POST' })

describe('the server', () => {
  it('answers a health probe, under a policy that allows no script or host but its own', async () => {
    const reply = await server.send('GET', '/health')
    expect(reply.status).toBe(204)
    expect(reply.headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"])
    )
    expect(reply.headers.get('x-content-type-options')).toBe('nosniff')
  })

  it('describes its routes, compressed, and says which need a session', async () => {
    const reply = await server.send('GET', '/openapi.json', undefined, { 'accept-encoding': 'gzip' })
    expect(reply.headers.get('content-encoding')).toBe('gzip')
    const { paths } = await reply.json()
    expect(paths['/auth/otp/verify'].post.security).toEqual([])
    expect(paths['/companies/join'].post).toMatchObject({
      requestBody: { content: { 'application/json': { schema: { required: ['inviteCode'] } } } },
      security: [{ session: [] }]
    })
  })

  it.each([
    ['broken JSON', () => post('{"email":'), 400, 'invalid', 'not valid'],
    ['a bad field', () => post('{"email":"nobody"}'), 400, 'invalid', 'Enter an email address'],
    ['another media type', () => post('<a/>', 'text/xml'), 415, 'unsupported_type', 'not accepted'],
    [
      'a body just over the limit',
      () => post(' '.repeat(256 * 1024 + 1)),
      413,
      'too_large',
      'The limit for this request is 256 KB'
    ],
    ['a malformed address', () => server.send('GET', '/%zz'), 400, 'invalid', 'not valid'],
    ['an unknown address', () => server.send('GET', '/nowhere'), 404, 'not_found', 'nothing at this address'],
    ['a file outside the web app', () => server.send('GET', '/..%2f..%2fpackage.json'), 404, 'not_found', 'nothing'],
    ['no token', () => server.send('GET', '/me'), 401, 'unauthenticated', 'Sign in']
  ])('gives its reason for refusing %s', async (_, send, status, code, words) => {
    const reply = await send()
    expect([reply.status, await reply.json()]).toEqual([status, { code, message: expect.stringContaining(words) }])
  })

  it('keeps the cause of its own failure for the log', async () => {
    const user = await server.signUp()
    await sql`alter table invites rename to hidden`.execute(server.services.database)
    const reply = await user.send('POST', '/companies/join', { inviteCode: 'AAAAAAAA' })
    await sql`alter table hidden rename to invites`.execute(server.services.database)
    expect([reply.status, await reply.json()]).toEqual([
      500,
      { code: 'internal', message: 'The server failed. Try again in a moment.' }
    ])
    expect(server.printed.at(-1)).toMatch(/findInviter|SQLITE_ERROR|42P01/)
  })
})

describe('error reports', () => {
  const entry = (message, at = 1) => ({ appVersion: '0.1.0', at, id: newId(), message, platform: 'ios', stack: '' })
  const storedFor = user =>
    server.services.database.selectFrom('diagnostics').selectAll().where('userId', '=', user.id).orderBy('at').execute()

  it('are kept once, under their user, without positions, and go with the account', async () => {
    const user = await server.signUp()
    const entries = [entry('No road near 49.9566606, 11.5482809\0')]
    for (const _ of [1, 2]) await user.call('POST', '/diagnostics', { entries })
    expect(await storedFor(user)).toMatchObject([{ message: 'No road near …, …', platform: 'ios' }])
    await user.call('DELETE', '/me')
    expect(await storedFor(user)).toEqual([])
  })

  it('are bounded: 50 at a time, and the latest 200 of a user', async () => {
    const user = await server.signUp()
    const batch = (from, length) => ({ entries: Array.from({ length }, (_, index) => entry('Failed', from + index)) })
    await expect(user.call('POST', '/diagnostics', batch(0, 51))).rejects.toThrow('The limit is 50 errors')
    for (const from of [0, 50, 100, 150, 200]) await user.call('POST', '/diagnostics', batch(from, 50))
    const stored = await storedFor(user)
    expect([stored.length, stored[0].at]).toEqual([200, 50])
  })
})

import { DAY, HOUR, MINUTE } from '@pli/domain/time'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { newId } from '../database/newId'
import { startTestServer, TEST_PROFILE } from '../testing/startTestServer'
import { dropExpired } from '../useCases/purgeDeleted'

let server
let clock = Date.UTC(2030, 0, 1)

beforeAll(async () => {
  server = await startTestServer({ now: () => clock })
})
afterAll(() => server.close())

const address = () => `${newId()}@example.com`
const wrong = code => String((Number(code) + 1) % 1e6).padStart(6, '0')
const verify = (email, code, profile = TEST_PROFILE) =>
  server.call('POST', '/auth/otp/verify', { code, email, profile })
const ask = (email, headers?) => server.send('POST', '/auth/otp/request', { email }, headers)
const refusal = code => expect.objectContaining({ code })

describe('one-time codes', () => {
  it('open an account with the phone in E.164, and sign in to it whatever the case of the address', async () => {
    const email = address()
    const first = await verify(email, await server.requestCode(email), {
      countryCode: 'GB',
      name: ' Inspector A ',
      phone: '07400 123456'
    })
    expect(first.account).toEqual({
      bgLocationEnabled: false,
      companyId: null,
      countryCode: 'GB',
      email,
      id: expect.any(String),
      isEmailConfirmed: true,
      name: 'Inspector A',
      phoneE164: '+447400123456',
      removedFrom: []
    })

    const second = await verify(` ${email.toUpperCase()}`, await server.requestCode(email))
    expect(second.account).toEqual(first.account)
    expect(second.token).not.toBe(first.token)
  })

  it('refuse a phone that is not valid in the chosen country, and keep the code', async () => {
    const email = address()
    const code = await server.requestCode(email)
    await expect(verify(email, code, { ...TEST_PROFILE, phone: '+447400123456' })).rejects.toThrow(
      /valid in the chosen country/
    )
    await expect(verify(email, code)).resolves.toHaveProperty('token')
  })

  it('work once, even when used several times at the same moment', async () => {
    const email = address()
    const code = await server.requestCode(email)
    const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => verify(email, code)))
    expect(outcomes.filter(outcome => outcome.status === 'fulfilled')).toHaveLength(1)
    await expect(verify(email, code)).rejects.toEqual(refusal('bad_code'))
  })

  it('expire after ten minutes, and belong to one address', async () => {
    const email = address()
    const code = await server.requestCode(email)
    await expect(verify(address(), code)).rejects.toEqual(refusal('bad_code'))
    clock += 10 * MINUTE
    await expect(verify(email, code)).rejects.toEqual(refusal('bad_code'))
  })

  it.each([
    [4, 'fulfilled'],
    [5, 'rejected']
  ])('after %i wrong tries and a restart, the right one is %s', async (tries, status) => {
    const email = address()
    const code = await server.requestCode(email)
    await Promise.allSettled(Array.from({ length: tries }, () => verify(email, wrong(code))))
    await server.restart()
    expect(await Promise.allSettled([verify(email, code)])).toMatchObject([{ status }])
  })

  it('cannot be guessed by asking for new ones', async () => {
    const email = address()
    for (let round = 0; round < 10; round++) {
      const code = await server.requestCode(email)
      for (let guess = 0; guess < 5; guess++)
        await expect(verify(email, wrong(code))).rejects.toEqual(refusal('bad_code'))
    }
    clock += HOUR
    await expect(verify(email, await server.requestCode(email))).rejects.toThrow('The limit is 50 wrong codes a day')
  })

  it('tell only the owner of an address whether it has an account', async () => {
    const known = (await server.signUp()).account.email
    const unknown = address()
    for (const email of [known, unknown]) {
      expect((await ask(email)).status).toBe(204)
      const code = wrong(await server.requestCode(email))
      await expect(server.call('POST', '/auth/otp/verify', { code, email })).rejects.toEqual(refusal('bad_code'))
    }
    const code = await server.requestCode(unknown)
    await expect(server.call('POST', '/auth/otp/verify', { code, email: unknown })).rejects.toEqual(
      refusal('missing_record')
    )
    await expect(verify(unknown, code)).resolves.toHaveProperty('token')
  })

  it('are limited per address for an hour', async () => {
    const email = address()
    for (let count = 0; count < 10; count++) expect((await ask(email)).status).toBe(204)
    const refused = await ask(email)
    expect([refused.status, (await refused.json()).message]).toEqual([
      429,
      'The limit is 10 codes an hour for one email address. Try again in 60 min.'
    ])
    clock += HOUR
    expect((await ask(email)).status).toBe(204)
  })

  it("serve a whole depot behind a proxy, and stop at that network's limit whatever it claims to be", async () => {
    const depot = { 'x-forwarded-for': '203.0.113.7' }
    for (let batch = 0; batch < 50; batch++) {
      const replies = await Promise.all(Array.from({ length: 20 }, () => ask(address(), depot)))
      expect(replies.every(reply => reply.status === 204)).toBe(true)
    }
    expect((await ask(address(), depot)).status).toBe(429)
    expect((await ask(address(), { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' })).status).toBe(429)
    expect((await ask(address(), { 'x-forwarded-for': '203.0.113.8' })).status).toBe(204)
  })
})

describe('sessions', () => {
  it('are stored only as hashes, and outlive a restart', async () => {
    const user = await server.signUp()
    await server.restart()
    const rows = await server.services.database
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', user.id)
      .execute()
    expect(rows).toHaveLength(1)
    expect(JSON.stringify(rows)).not.toContain(user.token)
    expect(await user.call('GET', '/me')).toEqual(user.account)
    expect((await server.send('GET', '/me', undefined, { authorization: `Bearer ${rows[0].tokenHash}` })).status).toBe(
      401
    )
  })

  it('last while they are used, and lapse after 60 idle days', async () => {
    const user = await server.signUp()
    for (const _ of [1, 2]) {
      clock += 59 * DAY
      await user.call('GET', '/me')
    }
    clock += 60 * DAY
    await expect(user.call('GET', '/me')).rejects.toEqual(refusal('unauthenticated'))

    clock += 730 * DAY
    await dropExpired(server.services)
    for (const table of ['attempts', 'codes', 'sessions']) {
      expect(await server.services.database.selectFrom(table).selectAll().execute()).toEqual([])
    }
  })

  it('end one at a time on sign-out', async () => {
    const phone = await server.signUp()
    const desk = await server.signUp({ email: phone.account.email })
    await phone.call('POST', '/auth/sign-out')
    await expect(phone.call('GET', '/me')).rejects.toEqual(refusal('unauthenticated'))
    await expect(desk.call('GET', '/me')).resolves.toHaveProperty('id', phone.id)
  })
})

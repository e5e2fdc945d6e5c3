import { MINUTE } from '@pli/domain/time'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { newId } from '../database/newId'
import { readRecord } from '../database/readRecords'
import { startTestServer, TEST_PROFILE } from '../testing/startTestServer'
import { createTestUser } from '../testing/testUser'
import { createAuthenticator } from './softAuthenticator'

let server
let clock = Date.UTC(2030, 0, 1)

beforeAll(async () => {
  server = await startTestServer({ now: () => clock })
})
afterAll(() => server.close())

const BAD_PASSKEY = expect.objectContaining({ code: 'bad_passkey' })
const newDevice = (id?) => createAuthenticator(server.url.replace('127.0.0.1', 'localhost'), id)
const challenge = (body = {}) => server.call('POST', '/auth/passkey/options', body)
const answer = body => server.call('POST', '/auth/passkey', body)
const signIn = async (device, how?) => answer({ assertion: device.get(await challenge(), how) })

async function signUp(device, email = `${newId()}@example.com`) {
  const registration = device.create(await challenge({ signUp: { email, profile: TEST_PROFILE } }))

  return createTestUser(server.url, await answer({ registration }), () => clock)
}

describe('a passkey', () => {
  it('opens an account with an unconfirmed address, and signs in to it across a restart', async () => {
    const device = newDevice()
    const user = await signUp(device)
    expect(user.account).toMatchObject({ isEmailConfirmed: false, phoneE164: '+12015550123' })
    const options = await challenge()
    await server.restart()
    expect((await answer({ assertion: device.get(options) })).account).toEqual(user.account)
  })

  it('is refused when replayed, late, unverified, from another site, unknown or forged', async () => {
    const device = newDevice()
    await signUp(device)
    const assertion = device.get(await challenge())
    await answer({ assertion })
    await expect(answer({ assertion })).rejects.toEqual(BAD_PASSKEY)

    const late = device.get(await challenge())
    clock += 5 * MINUTE
    await expect(answer({ assertion: late })).rejects.toEqual(BAD_PASSKEY)
    await expect(signIn(device, { isVerified: false })).rejects.toEqual(BAD_PASSKEY)
    await expect(signIn(device, { origin: 'https://elsewhere.example' })).rejects.toEqual(BAD_PASSKEY)
    await expect(signIn(newDevice())).rejects.toEqual(BAD_PASSKEY)
    await expect(signIn(newDevice(device.id))).rejects.toEqual(BAD_PASSKEY)
    await expect(signUp(newDevice(device.id))).rejects.toEqual(BAD_PASSKEY)
  })

  it.each(['attestationObject', 'clientDataJSON'])('with a garbled %s is refused', async field => {
    const registration = newDevice().create(
      await challenge({ signUp: { email: 'a@example.com', profile: TEST_PROFILE } })
    )
    registration.response[field] = 'bnVsbA'
    await expect(answer({ registration })).rejects.toEqual(BAD_PASSKEY)
  })

  it('never attaches to the account that owns the address it names, nor shows that address to a company', async () => {
    const owner = await server.createCompany()
    const { email } = owner.account
    const claimant = await signUp(newDevice(), email)
    expect(claimant.id).not.toBe(owner.id)
    expect(claimant.account.companyId).toBeNull()

    const { companyId } = await claimant.call('POST', '/companies', { name: 'Other' })
    expect(await readRecord(server.services.database, companyId, 'members', claimant.id)).toMatchObject({ email: null })
    await expect(claimant.call('POST', '/me/email', { code: await server.requestCode(email), email })).rejects.toThrow(
      'already has an account'
    )
    expect((await server.signUp({ email })).id).toBe(owner.id)
  })

  it('leaves an unconfirmed address to whoever proves it, and keeps its own account', async () => {
    const device = newDevice()
    const claimant = await signUp(device)
    const { companyId } = await claimant.call('POST', '/companies', { name: 'Kept' })
    const prover = await server.signUp({ email: claimant.account.email })
    expect(prover.account).toMatchObject({ companyId: null, isEmailConfirmed: true })
    expect((await signIn(device)).account).toMatchObject({ companyId, email: null, id: claimant.id })
  })

  it('has its address confirmed from inside, after which a code opens the same account', async () => {
    const user = await signUp(newDevice())
    const { email } = user.account
    const account = await user.call('POST', '/me/email', { code: await server.requestCode(email), email })
    expect(account).toMatchObject({ email, isEmailConfirmed: true })
    expect((await server.signUp({ email })).id).toBe(user.id)
  })

  it('is added to an account only by its own session, and goes when the account does', async () => {
    const [user, other] = [await server.signUp(), await server.signUp()]
    const device = newDevice()
    const register = async () => ({ registration: device.create(await user.call('POST', '/me/passkeys/options')) })
    await expect(answer(await register())).rejects.toEqual(BAD_PASSKEY)
    await expect(other.call('POST', '/me/passkeys', await register())).rejects.toEqual(BAD_PASSKEY)
    await user.call('POST', '/me/passkeys', await register())
    expect((await signIn(device)).account.id).toBe(user.id)
    await user.call('DELETE', '/me')
    await expect(signIn(device)).rejects.toEqual(BAD_PASSKEY)
  })

  it('is refused past twenty for one account', async () => {
    const user = await server.signUp()
    const add = async () =>
      user.call('POST', '/me/passkeys', {
        registration: newDevice().create(await user.call('POST', '/me/passkeys/options'))
      })
    for (let count = 0; count < 20; count++) await add()
    await expect(add()).rejects.toThrow('The limit is 20 passkeys')
  })
})

import { DAY, MINUTE } from '@pli/domain/time'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { newId } from '../database/newId'
import { fetchPage } from '../sync/__tests__/field'
import { startTestServer, TEST_PROFILE } from '../testing/startTestServer'
import { createTestUser } from '../testing/testUser'
import { dropExpired } from '../useCases/purgeDeleted'
import { createAuthenticator } from './softAuthenticator'

let server
let clock = Date.now()
const now = () => clock

beforeAll(async () => {
  server = await startTestServer({ now })
})
afterAll(() => server.close())

const outcomeOf = request =>
  request.then(
    () => 'ok',
    error => error.code
  )
const anotherDevice = user => server.signUp({ email: user.account.email })
const inviteOf = tlc => tlc.call('GET', '/companies/invite')
const newKey = () => createAuthenticator(server.url.replace('127.0.0.1', 'localhost'))
const prove = async user => user.call('POST', '/me/proof', { code: await server.requestCode(user.account.email) })
const present = async key => ({ assertion: key.get(await server.call('POST', '/auth/passkey/options', {})) })

async function addPasskey(user) {
  const key = newKey()
  const registration = key.create(await user.call('POST', '/me/passkeys/options'))
  await user.call('POST', '/me/passkeys', { device: 'Pixel 8', registration })

  return key
}

async function removePasskey(user) {
  await user.call('DELETE', `/me/passkeys/${(await user.call('GET', '/me/devices')).passkeys[0].id}`)
}

describe('devices and passkeys', () => {
  it('are listed for their user, who can end any of them', async () => {
    const lost = await server.createCompany()
    const key = await addPasskey(lost)
    clock += MINUTE
    const desk = createTestUser(
      server.url,
      await server.call('POST', '/auth/passkey', { ...(await present(key)), device: 'Web browser' }),
      now
    )
    const { devices, passkeys } = await desk.call('GET', '/me/devices')
    expect(devices).toMatchObject([
      { createdAt: clock, isCurrent: true, lastUsedAt: clock, name: 'Web browser' },
      { isCurrent: false, name: null }
    ])
    expect(passkeys).toMatchObject([{ createdAt: clock - MINUTE, name: 'Pixel 8' }])

    await desk.call('DELETE', `/me/devices/${devices[1].id}`)
    await removePasskey(desk)
    expect(await outcomeOf(lost.sync())).toBe('unauthenticated')
    expect(await outcomeOf(server.call('POST', '/auth/passkey', await present(key)))).toBe('bad_passkey')
    expect(await desk.call('GET', '/me/devices')).toEqual({ devices: [devices[0]], isProved: true, passkeys: [] })
  })

  it('of a member are signed out by a coordinator, but not once the member has moved on', async () => {
    const tlc = await server.createCompany()
    const phone = await server.join(tlc)
    const tablet = await anotherDevice(phone)
    await tlc.call('DELETE', `/members/${phone.id}/devices`)
    for (const device of [phone, tablet]) expect(await outcomeOf(device.sync())).toBe('unauthenticated')
    expect(await outcomeOf((await anotherDevice(phone)).sync())).toBe('ok')

    await tlc.call('DELETE', `/members/${phone.id}`)
    const since = await anotherDevice(phone)
    expect(await outcomeOf(tlc.call('DELETE', `/members/${phone.id}/devices`))).toBe('deleted')
    expect(await outcomeOf(since.call('GET', '/me'))).toBe('ok')
  })

  it('keep the last passkey of an account that nothing else opens', async () => {
    const email = `${newId()}@example.com`
    const options = await server.call('POST', '/auth/passkey/options', { signUp: { email, profile: TEST_PROFILE } })
    const session = await server.call('POST', '/auth/passkey', { registration: newKey().create(options) })
    const user = createTestUser(server.url, session, now)
    expect(await outcomeOf(removePasskey(user))).toBe('conflict')

    clock += DAY
    expect(await outcomeOf(prove(user))).toBe('bad_code')
    await user.call('POST', '/me/email', { code: await server.requestCode(email), email })
    await prove(user)
    expect(await outcomeOf(removePasskey(user))).toBe('ok')
  })
})

describe('a change that could take the account', () => {
  async function changeEmail(user) {
    const email = `${newId()}@example.com`
    await user.call('POST', '/me/email', { code: await server.requestCode(email), email })
  }

  it.each([
    ['a new address', changeEmail],
    ['a new passkey', addPasskey],
    ['removing a passkey', removePasskey],
    ['leaving the company', user => user.call('POST', '/companies/leave')],
    ['deletion', user => user.call('DELETE', '/me')]
  ])('%s needs a proof from this device in the last ten minutes', async (_, change) => {
    const user = await server.createCompany()
    await addPasskey(user)
    clock += 10 * MINUTE + 1
    await anotherDevice(user)
    expect(await outcomeOf(change(user))).toBe('forbidden')

    expect(await prove(user)).toEqual({ session: null })
    clock += 10 * MINUTE
    expect(await outcomeOf(change(user))).toBe('ok')
  })

  it("takes the account's own code or passkey as proof, and nobody else's", async () => {
    const [user, finder] = [await server.signUp(), await server.signUp()]
    const [own, foreign] = [await addPasskey(user), await addPasskey(finder)]
    clock += DAY
    const code = await server.requestCode(finder.account.email)
    expect(await outcomeOf(user.call('POST', '/me/proof', { code }))).toBe('bad_code')
    expect(await outcomeOf(user.call('POST', '/me/proof', await present(foreign)))).toBe('bad_passkey')
    expect(await outcomeOf(user.call('DELETE', '/me'))).toBe('forbidden')

    await user.call('POST', '/me/proof', await present(own))
    expect(await outcomeOf(user.call('DELETE', '/me'))).toBe('ok')
  })
})

describe('a token from before a removal', () => {
  it('joins nothing, and opens nothing once its user is back', async () => {
    const tlc = await server.createCompany()
    const [lost] = [await server.join(tlc), await tlc.sync()]
    const kept = await anotherDevice(lost)
    await tlc.call('DELETE', `/members/${lost.id}`)
    expect(await outcomeOf(lost.call('POST', '/companies/join', await inviteOf(tlc)))).toBe('forbidden')
    expect(await outcomeOf(lost.call('POST', '/companies', { name: 'Other' }))).toBe('forbidden')

    const back = createTestUser(server.url, (await prove(kept)).session, now)
    back.companyId = (await back.call('POST', '/companies/join', await inviteOf(tlc))).companyId
    expect(await outcomeOf(back.sync())).toBe('ok')
    for (const old of [lost, kept]) {
      old.epoch = tlc.epoch
      expect(await outcomeOf(old.sync())).toBe('member_removed')
      expect(await outcomeOf(fetchPage(old, { buckets: '0', kind: 'members' }))).toBe('member_removed')
      for (const path of ['/me', '/tiles']) expect(await outcomeOf(old.call('GET', path))).toBe('unauthenticated')
    }
  })

  it.each([
    ['was signed out from afar', (tlc, user) => tlc.call('DELETE', `/members/${user.id}/devices`)],
    [
      'had lapsed',
      async tlc => {
        for (const days of [40, 40]) {
          clock += days * DAY
          await tlc.sync()
        }
        await dropExpired(server.services)
      }
    ]
  ])('still hears of it if it %s', async (_, end) => {
    const tlc = await server.createCompany()
    const lost = await server.join(tlc)
    await end(tlc, lost)
    expect(await outcomeOf(lost.sync())).toBe('unauthenticated')
    await tlc.call('DELETE', `/members/${lost.id}`)
    expect(await outcomeOf(lost.sync())).toBe('member_removed')
  })

  it('hears the same when its account was deleted on another device', async () => {
    const phone = await server.join(await server.createCompany())
    await (await anotherDevice(phone)).call('DELETE', '/me')
    expect(await outcomeOf(phone.sync())).toBe('member_removed')
  })
})

it('a founder leaves a company made by mistake and joins another, unless that would strand its members', async () => {
  const [founder, real] = [await server.createCompany('Mistake'), await server.createCompany()]
  const [tablet, member] = [await anotherDevice(founder), await server.join(founder)]
  expect(await outcomeOf(founder.call('POST', '/companies/leave'))).toBe('last_tlc')
  await founder.call('DELETE', `/members/${member.id}`)

  expect(await founder.call('POST', '/companies/leave')).toMatchObject({
    companyId: null,
    removedFrom: [founder.companyId]
  })
  expect(await founder.call('POST', '/companies/join', await inviteOf(real))).toMatchObject({
    companyId: real.companyId
  })
  expect(await outcomeOf(tablet.sync())).toBe('member_removed')
})

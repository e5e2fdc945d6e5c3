import { fromTable } from '@pli/domain/sync/tables'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { newId } from '../database/newId'
import { readRecord } from '../database/readRecords'
import { startTestServer } from '../testing/startTestServer'

let server

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

const refusal = code => expect.objectContaining({ code })
const inviteOf = async tlc => (await tlc.call('GET', '/companies/invite')).inviteCode
const memberOf = user => readRecord(server.services.database, user.companyId, 'members', user.id)

async function assignNewRepair(tlc, assignee) {
  const line = {
    assetId: newId(),
    assetLat: null,
    assetLon: null,
    assetName: 'North',
    assetType: 'line',
    lineId: null,
    lineName: null
  }
  const input = { assets: [line], description: 'Leaning tree', photos: [], severity: 'major', type: 'vegetation' }
  const { changes } = await (await server.join(tlc)).sync([{ input, type: 'reportHazard' }])
  const [{ id: repairId }] = fromTable('repairs', changes.repairs)
  await tlc.sync([{ input: { assigneeId: assignee.id, moves: [{ repairId, turnId: null }] }, type: 'assignRepairs' }])

  return repairId
}

describe('a company', () => {
  it('starts with its founder as coordinator, who cannot found or join another', async () => {
    const tlc = await server.createCompany('Valley Power')
    const { changes } = await tlc.sync()
    expect(fromTable('companies', changes.companies)).toMatchObject([
      { criticalDays: 1, majorDays: 30, name: 'Valley Power' }
    ])
    expect(fromTable('members', changes.members)).toMatchObject([
      { id: tlc.id, phoneE164: '+12015550123', role: 'tlc' }
    ])
    await expect(tlc.call('POST', '/companies', { name: 'Second' })).rejects.toEqual(refusal('already_member'))
    const inviteCode = await inviteOf(await server.createCompany())
    await expect(tlc.call('POST', '/companies/join', { inviteCode })).rejects.toEqual(refusal('already_member'))
  })

  it('is made once by a double tap', async () => {
    const user = await server.signUp()
    const replies = await Promise.all([1, 2].map(() => user.send('POST', '/companies', { name: 'Twice' })))
    expect(replies.map(reply => reply.status).sort((one, other) => one - other)).toEqual([200, 409])
  })

  it('takes an inspector by its code, in any case and with spaces', async () => {
    const tlc = await server.createCompany()
    const code = await inviteOf(tlc)
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/)
    const user = await server.signUp()
    const account = await user.call('POST', '/companies/join', {
      inviteCode: ` ${code.slice(0, 4).toLowerCase()} ${code.slice(4)}`
    })
    expect(account.companyId).toBe(tlc.companyId)
    expect(await memberOf(account)).toMatchObject({ role: 'inspector' })
    expect(JSON.stringify([account, await Object.assign(user, account).sync()])).not.toContain(code)
  })

  it('limits guesses at its code, and drops the old code on request', async () => {
    const tlc = await server.createCompany()
    const old = await inviteOf(tlc)
    const { inviteCode } = await tlc.call('POST', '/companies/invite')
    const guesser = await server.signUp()
    for (let guess = 0; guess < 10; guess++) {
      await expect(guesser.call('POST', '/companies/join', { inviteCode: old })).rejects.toEqual(refusal('bad_invite'))
    }
    await expect(guesser.call('POST', '/companies/join', { inviteCode })).rejects.toThrow(
      'The limit is 10 invite codes'
    )
    await expect((await server.signUp()).call('POST', '/companies/join', { inviteCode })).resolves.toHaveProperty(
      'companyId',
      tlc.companyId
    )
  })
})

describe('members', () => {
  it("are managed only by their own company's coordinators", async () => {
    const tlc = await server.createCompany()
    const lineman = await server.join(tlc, 'lineman')
    const outsider = await server.createCompany()
    const loner = await server.signUp()
    const changes = [
      ['PATCH', `/members/${lineman.id}`, { role: 'tlc' }],
      ['DELETE', `/members/${lineman.id}`]
    ]
    for (const request of [...changes, ['GET', '/companies/invite'], ['POST', '/companies/invite']]) {
      await expect(lineman.call(...request)).rejects.toEqual(refusal('forbidden'))
      await expect(loner.call(...request)).rejects.toEqual(refusal('no_company'))
    }
    for (const request of changes) await expect(outsider.call(...request)).rejects.toEqual(refusal('missing_record'))
    expect(await memberOf(lineman)).toMatchObject({ removedAt: null, role: 'lineman' })
  })

  it('always include a coordinator, even when two remove each other at once', async () => {
    const first = await server.createCompany()
    await expect(first.call('PATCH', `/members/${first.id}`, { role: 'lineman' })).rejects.toEqual(refusal('last_tlc'))
    await expect(first.call('DELETE', `/members/${first.id}`)).rejects.toEqual(refusal('last_tlc'))
    const second = await server.join(first, 'tlc')
    const replies = await Promise.all([
      first.send('DELETE', `/members/${second.id}`),
      second.send('DELETE', `/members/${first.id}`)
    ])
    expect(replies.filter(reply => reply.ok)).toHaveLength(1)
  })

  it('have a crew only while they take repairs', async () => {
    const tlc = await server.createCompany()
    const user = await server.join(tlc, 'contractor')
    await tlc.call('PATCH', `/members/${user.id}`, { crew: 'Crew 2' })
    expect(await memberOf(user)).toMatchObject({ crew: 'Crew 2', role: 'contractor' })
    await tlc.call('PATCH', `/members/${user.id}`, { role: 'inspector' })
    expect(await memberOf(user)).toMatchObject({ crew: null, role: 'inspector' })
  })

  it('hear of their removal on the next sync and at sign-in, and return only by a new code', async () => {
    const tlc = await server.createCompany()
    const user = await server.join(tlc, 'contractor')
    const known = await inviteOf(tlc)
    await tlc.call('DELETE', `/members/${user.id}`)

    await expect(user.sync()).rejects.toEqual(refusal('member_removed'))
    const request = {
      commands: [],
      companyId: tlc.companyId,
      cursor: null,
      deviceId: user.deviceId,
      epoch: null,
      sentAt: 0,
      userId: user.id
    }
    expect((await user.send('POST', '/sync', request)).headers.get('clear-site-data')).toBe('"cache"')
    const removed = { companyId: null, removedFrom: [tlc.companyId] }
    expect(await user.call('GET', '/me')).toMatchObject(removed)
    const again = await server.signUp({ email: user.account.email })
    expect(again.account).toMatchObject(removed)
    await expect(again.call('POST', '/companies/join', { inviteCode: known })).rejects.toEqual(refusal('bad_invite'))

    expect(await again.call('POST', '/companies/join', { inviteCode: await inviteOf(tlc) })).toMatchObject({
      companyId: tlc.companyId,
      removedFrom: []
    })
    expect(await memberOf(user)).toMatchObject({ removedAt: null, role: 'inspector' })
  })

  it.each([
    ['removed', (tlc, user) => tlc.call('DELETE', `/members/${user.id}`)],
    ['made an inspector', (tlc, user) => tlc.call('PATCH', `/members/${user.id}`, { role: 'inspector' })],
    ['gone with their account', (_tlc, user) => user.call('DELETE', '/me')]
  ])('give their unfinished repairs back when %s', async (_, change) => {
    const tlc = await server.createCompany()
    const lineman = await server.join(tlc, 'lineman')
    const repairId = await assignNewRepair(tlc, lineman)
    const read = () => readRecord(server.services.database, tlc.companyId, 'repairs', repairId)
    expect(await read()).toMatchObject({ assigneeId: lineman.id, status: 'assigned' })
    await change(tlc, lineman)
    expect(await read()).toMatchObject({ assigneeId: null, status: 'open' })
  })
})

describe('an account', () => {
  it('shares its name, phone and confirmed address with the company, and keeps its location setting to itself', async () => {
    const user = await server.join(await server.createCompany())
    const before = await memberOf(user)
    expect(await user.call('PATCH', '/me', { bgLocationEnabled: true })).toMatchObject({ bgLocationEnabled: true })
    expect(await memberOf(user)).toEqual(before)

    await user.call('PATCH', '/me', { profile: { countryCode: 'DE', name: 'Inspector B', phone: '030 123456' } })
    const email = `new-${user.account.email}`
    await user.call('POST', '/me/email', { code: await server.requestCode(email), email })
    expect(await memberOf(user)).toMatchObject({
      countryCode: 'DE',
      email,
      name: 'Inspector B',
      phoneE164: '+4930123456'
    })
    expect((await server.signUp({ email })).id).toBe(user.id)
  })

  it('takes its contact details from every company when deleted, and leaves its name on past work', async () => {
    const [former, current] = [await server.createCompany(), await server.createCompany()]
    const user = await server.join(former, 'lineman', 'Lineman A')
    await former.call('DELETE', `/members/${user.id}`)
    const again = await server.signUp({ email: user.account.email })
    await again.call('POST', '/companies/join', { inviteCode: await inviteOf(current) })
    await again.call('DELETE', '/me')

    for (const { companyId } of [former, current]) {
      expect(await memberOf({ companyId, id: user.id })).toMatchObject({
        countryCode: null,
        email: null,
        name: 'Lineman A',
        phoneE164: null,
        removedAt: expect.any(Number)
      })
    }
    await expect(user.call('GET', '/me')).rejects.toEqual(refusal('unauthenticated'))
    expect((await server.signUp({ email: user.account.email })).id).not.toBe(user.id)
  })

  it('of the last coordinator can be deleted only when nobody else is left', async () => {
    const tlc = await server.createCompany()
    const other = await server.join(tlc)
    await expect(tlc.call('DELETE', '/me')).rejects.toEqual(refusal('last_tlc'))
    await other.call('DELETE', '/me')
    const inviteCode = await inviteOf(tlc)
    await tlc.call('DELETE', '/me')
    await expect((await server.signUp()).call('POST', '/companies/join', { inviteCode })).rejects.toEqual(
      refusal('bad_invite')
    )
  })
})

import { proposeMembers } from '@pli/domain/api/restores'
import { SHAPE } from '@pli/domain/sync/shape'
import { DAY, HOUR } from '@pli/domain/time'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'

import { createAuthenticator } from '../../__tests__/softAuthenticator'
import { newId } from '../../database/newId'
import { command, newInspection, newLine, outcomesOf, takeCopy } from '../../sync/__tests__/field'
import { confirmAsProposed } from '../../testing/confirmAsProposed'
import { startTestServer, TEST_PROFILE } from '../../testing/startTestServer'
import { createTestUser } from '../../testing/testUser'
import { startEpoch } from '../startEpoch'
import { nameCoordinator } from '../waiting'

// So that these also run on PostgreSQL, a backup here is a copy of each table's rows.

let now = Date.UTC(2027, 0, 4)
let server, tlc, second, lineman, inspector, backup, remembered
beforeAll(async () => {
  server = await startTestServer({ now: () => now })
})
beforeEach(async () => {
  tlc = await server.createCompany()
  ;[second, lineman, inspector] = [
    await server.join(tlc, 'tlc'),
    await server.join(tlc, 'lineman'),
    await server.join(tlc)
  ]
})
afterAll(() => server.close())

const TABLES = ['users', 'sessions', 'passkeys', 'members', 'counters', 'writeTimes', 'appliedCommands']
TABLES.push('events', 'findings', 'inspections', 'notices', 'repairs')

async function backUp() {
  backup = []
  for (const table of TABLES)
    backup.push([table, await server.services.database.selectFrom(table).selectAll().execute()])
  now += DAY
}

async function restore() {
  const { database } = server.services
  remembered = (await takeCopy(tlc)).members
  now += DAY
  for (const [table, rows] of backup) {
    await database.deleteFrom(table).execute()
    for (const row of rows) {
      const asText = Object.entries(row).map(([name, value]) => [
        name,
        value && typeof value === 'object' ? JSON.stringify(value) : value
      ])
      await database.insertInto(table).values(Object.fromEntries(asText)).execute()
    }
  }
  await startEpoch(database)
}

const signIn = user => server.signUp({ email: user.account.email })
const codeOf = reply =>
  reply.then(
    () => 'ok',
    error => error.code
  )

async function confirm(onDevice = remembered) {
  tlc = await signIn(tlc)
  await nameCoordinator(server.services.database, tlc.account.email)
  await confirmAsProposed(tlc, onDevice)
}

async function rejoin(user, formerId?) {
  const account = await user.call('POST', '/companies/join', {
    ...(await tlc.call('GET', '/companies/invite')),
    formerId
  })

  return createTestUser(server.url, { account, token: user.token }, () => now)
}

const assign = (to, repairId, turnId = null) =>
  command('assignRepairs', { assigneeId: to.id, moves: [{ repairId, turnId }] }, { madeAt: now, seen: 0 })

test('everyone waits, unwiped, and only the one whom the operator names can end that', async () => {
  const stranger = await server.createCompany()
  await backUp()
  await restore()
  const [named, ...others] = [await signIn(tlc), await signIn(second), await signIn(lineman), await signIn(inspector)]
  await expect(nameCoordinator(server.services.database, 'nobody@example.com')).rejects.toThrow('Nobody')
  await nameCoordinator(server.services.database, tlc.account.email.toUpperCase())

  for (const user of [named, ...others]) {
    const asks = [user.sync([newLine()]), user.call('GET', `/photos/${newId()}`), user.call('GET', '/companies/invite')]
    asks.push(user.call('DELETE', `/members/${tlc.id}`), user.call('GET', '/reverse?lat=49&lon=11'))
    expect(new Set(await Promise.all(asks.map(codeOf)))).toEqual(new Set(['unavailable']))
    expect(await codeOf(user.sync([], { shape: SHAPE }))).toBe(user === named ? 'members_unconfirmed' : 'unavailable')
  }
  for (const user of [...others, await signIn(stranger)]) {
    expect(await codeOf(user.call('GET', '/restore/members'))).toBe('forbidden')
    expect(await codeOf(user.call('POST', '/restore/members', { members: [] }))).toBe('forbidden')
  }
  const partial = { members: [{ confirmedAs: 'tlc', id: tlc.id }] }
  await expect(named.call('POST', '/restore/members', partial)).rejects.toThrow('leaves out')

  await confirmAsProposed(named)
  expect(await codeOf(others[0].sync())).toBe('ok')
  expect(await codeOf(confirmAsProposed(named))).toBe('forbidden')
  expect(await codeOf((await signIn(stranger)).sync())).toBe('unavailable')
})

test('nobody regains a right that they lost after the backup, and evidence counts by the role of its time', async () => {
  await backUp()
  const inspection = { ...newInspection(), madeAt: now, seen: 0 }
  now += HOUR
  await tlc.call('DELETE', `/members/${lineman.id}`)
  await tlc.call('PATCH', `/members/${second.id}`, { role: 'contractor' })
  await tlc.call('PATCH', `/members/${inspector.id}`, { crew: 'North', role: 'lineman' })
  const tooLate = { ...newInspection(), madeAt: now + HOUR, seen: 0 }
  await restore()
  const removed = await signIn(lineman)
  await confirm()

  expect(await codeOf(removed.sync())).toBe('member_removed')
  expect(outcomesOf(await (await signIn(second)).sync([newLine()]))).toEqual(['forbidden'])
  expect(outcomesOf(await (await signIn(inspector)).sync([inspection, tooLate]))).toEqual(['applied', 'forbidden'])
  expect((await takeCopy(tlc)).members.find(member => member.id === inspector.id).crew).toBe('North')
})

test('a device that knows less than the backup takes nothing back, and the coordinator has the last word', async () => {
  const outdated = (await takeCopy(tlc)).members
  await tlc.call('PATCH', `/members/${second.id}`, { role: 'lineman' })
  await backUp()
  await restore()
  tlc = await signIn(tlc)
  await nameCoordinator(server.services.database, tlc.id)
  const proposed = proposeMembers((await tlc.call('GET', '/restore/members')).members, outdated)
  const corrected = changes => ({
    members: proposed.map(each => ({ ...each, confirmedAs: changes[each.id] ?? each.confirmedAs }))
  })

  expect(await codeOf(tlc.call('POST', '/restore/members', corrected({ [tlc.id]: 'removed' })))).toBe('last_tlc')
  await tlc.call('POST', '/restore/members', corrected({ [inspector.id]: 'tlc', [tlc.id]: 'lineman' }))
  const { members } = await takeCopy(tlc)
  const roles = [tlc, second, inspector].map(({ id }) => members.find(member => member.id === id).role)
  expect(roles).toEqual(['lineman', 'lineman', 'tlc'])
})

test('a repair that a removal took away, and that was assigned again, ends with its new assignee', async () => {
  const contractor = await server.join(tlc, 'contractor')
  const { repairId, ...inspection } = newInspection()
  await inspector.sync([inspection])
  await tlc.sync([assign(lineman, repairId)])
  await backUp()
  await tlc.call('DELETE', `/members/${lineman.id}`)
  const again = assign(contractor, repairId, (await takeCopy(tlc)).repairs[0].turnId)
  await tlc.sync([again])
  await restore()
  await confirm()

  expect(outcomesOf(await tlc.sync([again]))).toEqual(['applied'])
  expect((await takeCopy(tlc)).repairs).toMatchObject([{ assigneeId: contractor.id }])
})

test('one who joined after the backup comes back as themselves, whenever they sign up again', async () => {
  const { repairId, ...inspection } = newInspection()
  await inspector.sync([inspection])
  await backUp()
  const joiner = await server.join(tlc, 'lineman')
  const assignment = assign(joiner, repairId)
  const start = command('startRepair', { repairId, turnId: assignment.id }, { madeAt: now + HOUR, seen: 0 })
  await restore()
  const signedUp = await signIn(joiner)
  await confirm()
  expect(outcomesOf(await tlc.sync([assignment]))).toEqual(['applied'])
  const back = await rejoin(signedUp)

  expect(back.id).toBe(joiner.id)
  expect(outcomesOf(await back.sync([start]))).toEqual(['applied'])
  expect((await takeCopy(tlc)).events.find(event => event.type === 'started').at).toBe(start.madeAt)
  expect((await signIn(joiner)).id).toBe(joiner.id)
})

test('one whom the list lacks comes back by their own device’s word, with their work at its true time', async () => {
  await backUp()
  const joiner = await server.join(tlc)
  const inspection = { ...newInspection(), madeAt: now + HOUR, seen: 0 }
  await restore()
  await confirm([])
  const back = await rejoin(await signIn(joiner), joiner.id)
  await back.sync([inspection])

  expect((await takeCopy(tlc)).inspections).toMatchObject([{ completedAt: inspection.madeAt, inspectorId: joiner.id }])
})

test('nobody gets an id that is in use or kept for another address, or by an address that they only claim', async () => {
  await backUp()
  const joiner = await server.join(tlc, 'tlc')
  await restore()
  await confirm()
  for (const formerId of [joiner.id, tlc.id]) {
    const other = await server.signUp()
    expect((await rejoin(other, formerId)).id).toBe(other.id)
  }
  const signUp = { email: joiner.account.email, profile: TEST_PROFILE }
  const options = await server.call('POST', '/auth/passkey/options', { signUp })
  const registration = createAuthenticator(server.url.replace('127.0.0.1', 'localhost')).create(options)
  const claimer = createTestUser(server.url, await server.call('POST', '/auth/passkey', { registration }), () => now)

  await expect(rejoin(claimer, joiner.id)).rejects.toThrow('Confirm your email')
})

test('one who was removed before the backup and rejoined after it is not told to wipe their phone', async () => {
  await tlc.call('DELETE', `/members/${lineman.id}`)
  await backUp()
  await rejoin(await signIn(lineman))
  await restore()
  const waiting = await signIn(lineman)
  expect(waiting.account.removedFrom).toEqual([])
  await confirm()

  expect((await waiting.call('GET', '/me')).removedFrom).toEqual([])
  expect(outcomesOf(await (await rejoin(waiting)).sync([newInspection()]))).toEqual(['applied'])
})

test('a passkey that was removed after the backup does not come back', async () => {
  const authenticator = createAuthenticator(server.url.replace('127.0.0.1', 'localhost'))
  await tlc.call('POST', '/me/passkeys', {
    registration: authenticator.create(await tlc.call('POST', '/me/passkeys/options'))
  })
  await backUp()
  await restore()

  expect((await (await signIn(tlc)).call('GET', '/me/devices')).passkeys).toEqual([])
})

test('a device whose data is from after a removal waits, even if the list does not know that its user rejoined', async () => {
  await lineman.sync()
  await tlc.call('DELETE', `/members/${lineman.id}`)
  await backUp()
  const rejoined = await rejoin(await signIn(lineman))
  await rejoined.sync()
  await restore()
  await confirm([])
  const waiting = await signIn(lineman)
  const syncAs = ({ companyId, cursor, epoch }) => codeOf(waiting.sync([], { companyId, cursor, epoch }))

  expect(waiting.account.removedFrom).toEqual([])
  expect(await syncAs(rejoined)).toBe('unavailable')
  expect(await syncAs(lineman)).toBe('member_removed')
  expect(await codeOf(lineman.sync())).toBe('member_removed')
  expect(outcomesOf(await (await rejoin(waiting)).sync([newInspection()]))).toEqual(['applied'])
  await tlc.call('DELETE', `/members/${lineman.id}`)
  expect((await signIn(lineman)).account.removedFrom).toEqual([tlc.companyId])
})

test('a lost phone is signed out by a restore, and still wiped by a later removal', async () => {
  await backUp()
  await restore()
  await confirm()
  expect(await codeOf(lineman.sync())).toBe('unauthenticated')
  await tlc.call('DELETE', `/members/${lineman.id}`)

  expect(await codeOf(lineman.sync())).toBe('member_removed')
})

async function changeAddress(user, email = `${newId()}@example.com`) {
  await user.call('POST', '/me/email', { code: await server.requestCode(email), email })

  return { account: { email } }
}

test('an address that was given up after the backup no longer opens the account', async () => {
  await backUp()
  const [moved, early] = [await changeAddress(await signIn(lineman)), await changeAddress(await signIn(inspector))]
  await restore()
  const [byOldAddress, signedUp] = [await signIn(lineman), await signIn(early)]
  expect(await codeOf(changeAddress(byOldAddress))).toBe('unavailable')
  await confirm()

  expect(await codeOf(byOldAddress.sync())).toBe('unauthenticated')
  for (const user of [lineman, inspector]) expect((await signIn(user)).account.companyId).toBeNull()
  expect((await signIn(moved)).id).toBe(lineman.id)
  expect((await rejoin(signedUp)).id).toBe(inspector.id)
})

test('an account that was deleted after the backup stays deleted', async () => {
  await backUp()
  await (await signIn(lineman)).call('DELETE', '/me')
  await restore()
  await confirm()

  expect((await signIn(lineman)).id).not.toBe(lineman.id)
  const { members } = await takeCopy(tlc)
  expect(members.find(member => member.id === lineman.id)).toMatchObject({ email: null, phoneE164: null })
})

test('work that follows an assignment to someone since removed arrives', async () => {
  const contractor = await server.join(tlc, 'contractor')
  const { repairId, ...inspection } = newInspection()
  await inspector.sync([inspection])
  await backUp()
  const first = assign(lineman, repairId)
  await tlc.sync([first])
  now += HOUR
  await tlc.call('DELETE', `/members/${lineman.id}`)
  const again = assign(contractor, repairId, (await takeCopy(tlc)).repairs[0].turnId)
  const [move, made] = [
    { repairId, turnId: again.id },
    { madeAt: now, seen: 0 }
  ]
  const work = [
    command('startRepair', move, made),
    command('completeRepair', { ...move, note: 'Done', photos: [] }, made)
  ]
  await restore()
  await confirm()

  expect(outcomesOf(await tlc.sync([first, again]))).toEqual(['applied', 'applied'])
  expect(outcomesOf(await (await signIn(contractor)).sync(work))).toEqual(['applied', 'applied'])
  expect((await takeCopy(tlc)).repairs).toMatchObject([{ doneBy: contractor.id, status: 'done' }])
  expect(outcomesOf(await tlc.sync([assign(lineman, repairId, again.id)]))).toEqual(['not_assignable'])
})

test('a coordinator who was demoted since cannot edit by dating the edit before that', async () => {
  await backUp()
  const edit = { ...newLine(newId()), madeAt: now, seen: 0 }
  now += HOUR
  await tlc.call('PATCH', `/members/${second.id}`, { role: 'inspector' })
  await restore()
  await confirm()

  expect(outcomesOf(await (await signIn(second)).sync([edit]))).toEqual(['forbidden'])
})

import { ID_ALPHABET } from '@pli/domain/ids'
import { syncReplySchema } from '@pli/domain/sync/protocol'
import { MINUTE } from '@pli/domain/time'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { newId } from '../../database/newId'
import { startTestServer } from '../../testing/startTestServer'
import { ROWS_PER_PAGE } from '../planPages'
import { command, fetchPage, newInspection, newLine, newPoles, outcomesOf, recordsIn, takeCopy } from './field'

let server
let now = Date.now()
beforeAll(async () => {
  server = await startTestServer({ now: () => now })
})
afterAll(() => server.close())

test('changes and copies carry the same values, of the right types and without stamps', async () => {
  const tlc = await server.createCompany()
  const inspector = await server.join(tlc)
  const line = newLine('Nörd "1" \\ 😀')
  const place = { lat: 0.1 + 0.2, lon: -179.99999999999997 }
  await tlc.sync([line, command('addPoles', { lineId: line.id, poles: [{ number: '007', place }] })])
  const photoIds = [newId()]
  const reply = syncReplySchema.parse(await inspector.sync([newInspection({ photoIds, note: '["not", "a list"]' })]))
  const copy = await takeCopy(inspector)

  expect(copy.poles).toMatchObject([{ ...place, number: '007', address: null }])
  expect(copy.lines).toMatchObject([{ name: 'Nörd "1" \\ 😀', voltageKv: 138, inspectorIds: [] }])
  expect(copy.repairs).toMatchObject([{ hasLateEvidence: false, photoIds, note: '["not", "a list"]', createdAt: now }])
  expect(Object.keys(copy)).toEqual(Object.keys(reply.changes))
  for (const kind of Object.keys(copy)) expect(new Set(recordsIn(reply, kind))).toEqual(new Set(copy[kind]))
  expect(reply.changes.lines.fields).not.toContain('stamps')
})

test('a large company comes in bounded pages that hold each record once', async () => {
  const tlc = await server.createCompany()
  const lines = Array.from({ length: 40 }, () => newLine())
  const pages = [await tlc.sync(lines.flatMap(line => [line, newPoles(line.id, 300)]))]
  while (pages.at(-1).hasMore) pages.push(await tlc.sync())

  const pulled = pages.map(page => recordsIn(page, 'poles'))
  expect(pulled).toHaveLength(3)
  expect(new Set(pulled.flat().map(pole => pole.id)).size).toBe(12_000)
  for (const poles of pulled) {
    expect(poles.length % 300).toBe(0)
    expect(poles.length).toBeLessThan(ROWS_PER_PAGE + 300)
  }

  const { copy, changes } = await tlc.sync([], { cursor: null })
  expect(changes).toEqual({})
  expect(copy.map(page => page.kind)).toEqual(['companies', 'members', 'lines', 'poles', 'poles', 'poles'])
  expect((await takeCopy(tlc)).poles).toHaveLength(12_000)
})

test('each bucket holds exactly the ids that start with it', async () => {
  const tlc = await server.createCompany()
  const idsIn = bucket => [bucket + '0'.repeat(15), bucket + 'z'.repeat(15)]
  const buckets = ID_ALPHABET.split('')
  await tlc.sync(buckets.flatMap(idsIn).map(id => ({ ...newLine(), id })))

  for (const bucket of buckets) {
    const { rows } = await fetchPage(tlc, { kind: 'lines', buckets: bucket })
    expect(new Set(rows.map(([id]) => id))).toEqual(new Set(idsIn(bucket)))
  }
  expect((await fetchPage(tlc, { kind: 'poles', buckets: 'abc' })).rows).toEqual([])
})

test('a reader skips nothing while eight writers race', async () => {
  const tlc = await server.createCompany()
  const reader = await server.join(tlc)
  const seen = new Set()
  const read = async () => recordsIn(await reader.sync(), 'lines').forEach(line => seen.add(line.id))
  const race = { isOver: false }
  const writing = Promise.all(
    Array.from({ length: 8 }, async () => {
      for (let count = 0; count < 20; count++) await tlc.sync([newLine()])
    })
  ).finally(() => (race.isOver = true))
  while (!race.isOver) await read()
  await writing
  await read()

  expect(seen.size).toBe(160)
})

test.each([
  ['of another epoch', () => ({ epoch: newId() })],
  ['ahead of the server', tlc => ({ cursor: tlc.cursor + 1 })]
])('a device %s gets a copy, and its commands wait', async (_, lostHistory) => {
  const tlc = await server.createCompany()
  const { cursor, epoch } = await tlc.sync()
  const reply = await tlc.sync([newLine()], lostHistory(tlc))

  expect(reply).toMatchObject({ cursor, epoch, results: [] })
  expect(reply.copy.map(page => page.kind)).toEqual(['companies', 'members'])
})

test('a device with no cursor has its commands applied beside the copy', async () => {
  const reply = await (await server.createCompany()).sync([newLine()], { cursor: null })

  expect(outcomesOf(reply)).toEqual(['applied'])
  expect(reply.copy.map(page => page.kind)).toContain('lines')
})

test('a page of a copy from another epoch is refused', async () => {
  const tlc = await server.createCompany()

  await expect(fetchPage({ ...tlc, epoch: newId() }, { kind: 'lines', buckets: '0' })).rejects.toMatchObject({
    code: 'copy_outdated'
  })
})

test("only a member's own removal is answered with member_removed", async () => {
  const [tlc, stranger] = [await server.createCompany(), await server.createCompany()]
  const member = await server.join(tlc)
  await member.sync()
  async function expectRefusal(user, code) {
    await expect(fetchPage(user, { kind: 'members', buckets: ID_ALPHABET })).rejects.toMatchObject({ code })
    const owner = { companyId: user.companyId, userId: user.id }
    await expect(member.sync([newLine()], owner)).rejects.toMatchObject({ code, status: 403 })
  }

  await expectRefusal({ ...member, companyId: stranger.companyId }, 'wrong_account')
  await expectRefusal({ ...member, id: tlc.id }, 'wrong_account')
  await tlc.call('DELETE', `/members/${member.id}`)
  await expectRefusal(member, 'member_removed')
  await (await server.signUp({ email: member.account.email })).call('POST', '/companies', { name: 'Next Power' })
  await expectRefusal(member, 'member_removed')
})

test('an idle sync writes nothing but the time of the last sync, every five minutes', async () => {
  const tlc = await server.createCompany()
  const { cursor } = await tlc.sync()
  now += 4 * MINUTE
  expect(await tlc.sync()).toEqual({ changes: {}, cursor, epoch: tlc.epoch, hasMore: false, results: [] })
  now += MINUTE
  expect(recordsIn(await tlc.sync(), 'members')).toMatchObject([{ lastSyncAt: now, version: cursor + 1 }])
})

test('devices that ask from one cursor each get their own company, as it is now', async () => {
  const [ours, theirs] = [await server.createCompany(), await server.createCompany()]
  const { cursor } = await ours.sync()
  const namesFor = async user => recordsIn(await user.sync([], { cursor }), 'lines').map(line => line.name)
  await theirs.sync()
  await ours.sync([newLine('First')])
  await theirs.sync([newLine('Theirs')])

  expect([await namesFor(ours), await namesFor(theirs), await namesFor(ours)]).toEqual([
    ['First'],
    ['Theirs'],
    ['First']
  ])
  await ours.sync([newLine('Second')])
  expect(new Set(await namesFor(ours))).toEqual(new Set(['First', 'Second']))
})

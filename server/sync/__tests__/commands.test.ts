import { LIMITS } from '@pli/domain/api/limits'
import { childId } from '@pli/domain/ids'
import { COMMANDS } from '@pli/domain/sync/commands'
import { DAY, HOUR, MINUTE } from '@pli/domain/time'
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest'

import { newId } from '../../database/newId'
import { startTestServer } from '../../testing/startTestServer'
import { executeCommands } from '../executeCommands'
import { runServerRule } from '../runServerRule'
import { withCompanyLock } from '../withCompanyLock'
import { command, newInspection, newLine, newPoles, outcomesOf, recordsIn, takeCopy } from './field'

let now = Date.now()
let server, tlc
beforeAll(async () => {
  server = await startTestServer({ now: () => now })
})
beforeEach(async () => {
  tlc = await server.createCompany()
  await tlc.sync()
})
afterEach(() => vi.restoreAllMocks())
afterAll(() => server.close())

const assign = (lineman, repairIds) =>
  command('assignRepairs', { assigneeId: lineman.id, moves: repairIds.map(repairId => ({ repairId, turnId: null })) })

test('each command sees those before it, and takes the next counter value as its version', async () => {
  const [line, before] = [newLine(), tlc.cursor]
  const poles = newPoles(line.id, 2)
  const reply = await tlc.sync([line, poles, command('deletePole', { poleId: childId(poles.id, 1) })])

  expect(reply.results.map(result => result.counter)).toEqual([before + 1, before + 2, before + 3])
  expect(recordsIn(reply, 'poles').toSorted((a, b) => a.version - b.version)).toMatchObject([
    { number: '1', version: before + 2, deletedAt: null },
    { number: '2', version: before + 3, deletedAt: now }
  ])
})

test('a command sent again, even at the same moment or within one request, is applied once', async () => {
  const line = newLine()
  const poles = newPoles(line.id, 3)
  const replies = await Promise.all([tlc.sync([line, poles, poles]), tlc.sync([line, poles, poles])])
  await server.restart()
  const later = await tlc.sync([poles])

  expect(outcomesOf(replies[0])).toEqual(['applied', 'applied', 'applied'])
  expect(replies[1].results).toEqual(replies[0].results)
  expect(later).toMatchObject({ cursor: replies[0].cursor, results: [replies[0].results[1]] })
  expect((await takeCopy(tlc)).poles).toHaveLength(3)
})

test('a refused command leaves nothing, stops no other, and can be corrected under its id', async () => {
  const line = newLine()
  const clash = newPoles(line.id, 3, 0)
  const reply = await tlc.sync([line, newPoles(line.id, 1, 2), clash, command('createLine', 7), newLine()])

  expect(outcomesOf(reply)).toEqual(['applied', 'applied', 'duplicate_pole_number', 'invalid', 'applied'])
  expect(reply.results[2].reason.recordId).toBe(childId(clash.id, 2))
  expect(recordsIn(reply, 'poles')).toHaveLength(1)
  expect(outcomesOf(await tlc.sync([{ ...newPoles(line.id, 3, 10), id: clash.id }]))).toEqual(['applied'])
})

test('an unknown type or version is unsupported', async () => {
  const reply = await tlc.sync([command('flyDrone', {}), command('toString', {}), { ...newLine(), version: 99 }])

  expect(outcomesOf(reply)).toEqual(['unsupported', 'unsupported', 'unsupported'])
})

test('a fault in one rule refuses that command alone, and is logged once', async () => {
  vi.spyOn(COMMANDS.deletePole, 'run').mockImplementation(() => JSON.parse('{'))
  const line = newLine()
  const reply = await tlc.sync([line, command('deletePole', { poleId: newId() }), newPoles(line.id, 1)])

  expect(outcomesOf(reply)).toEqual(['applied', 'internal', 'applied'])
  expect(server.printed.filter(each => each.includes('A rule failed'))).toHaveLength(1)
})

test('NUL and half an emoji are stored as text', async () => {
  expect(recordsIn(await tlc.sync([newLine('A\0B \ud83d')]), 'lines')).toMatchObject([{ name: 'AB \ufffd' }])
})

test("times are corrected for the device's clock, and never lie in the future", async () => {
  now += 2 * HOUR
  const sentAt = now + 3 * DAY
  const commands = [sentAt - HOUR, sentAt + HOUR].map(madeAt => ({ ...newLine(), madeAt }))
  const lines = recordsIn(await tlc.sync(commands, { sentAt }), 'lines')

  expect(commands.map(({ id }) => lines.find(line => line.id === id).updatedAt)).toEqual([now - HOUR, now])
})

test('of two edits the later wins each field, whichever arrives first', async () => {
  const other = await server.join(tlc, 'tlc')
  const line = newLine()
  await tlc.sync([line])
  await other.sync()
  now += HOUR
  await tlc.sync([command('editLine', { lineId: line.id, changes: { name: 'Later' } })])
  const changes = { name: 'Earlier', voltageKv: 230 }
  const reply = await other.sync([command('editLine', { lineId: line.id, changes }, { madeAt: now - MINUTE })])

  expect(recordsIn(reply, 'lines')).toMatchObject([{ name: 'Later', voltageKv: 230 }])
})

test('repairs are numbered in order within their company, and keep their number', async () => {
  const [inspector, lineman] = [await server.join(tlc), await server.join(tlc, 'lineman')]
  const inspections = [newInspection(), newInspection(), newInspection()]
  await inspector.sync(inspections.slice(0, 2))
  await tlc.sync([assign(lineman, [inspections[0].repairId])])
  await inspector.sync(inspections)
  const { repairs } = await takeCopy(tlc)

  expect(inspections.map(({ repairId }) => repairs.find(repair => repair.id === repairId).number)).toEqual([1, 2, 3])
})

test('a command over 1,000 repairs takes a few queries', async () => {
  const [inspector, lineman] = [await server.join(tlc), await server.join(tlc, 'lineman')]
  const inspections = Array.from({ length: LIMITS.repairsPerCommand }, () => newInspection())
  await inspector.sync(inspections)
  let queries = 0
  const database = server.services.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => (queries++, result)
  })
  const repairIds = inspections.map(inspection => inspection.repairId)
  const sender = { companyId: tlc.companyId, userId: tlc.id, deviceId: tlc.deviceId, now, sentAt: now }
  await executeCommands(database, sender, [{ ...assign(lineman, repairIds), madeAt: now, seen: 0, version: 1 }])

  expect(queries).toBeLessThan(50)
  expect((await takeCopy(tlc)).repairs.filter(repair => repair.assigneeId === lineman.id)).toHaveLength(1000)
})

test("another company's records are out of reach, even under the same ids", async () => {
  const stranger = await server.createCompany()
  const line = newLine('Ours')
  await tlc.sync([line])
  const reply = await stranger.sync([newPoles(line.id, 1), { ...newLine('Theirs'), id: line.id }])

  expect(outcomesOf(reply)).toEqual(['missing_record', 'applied'])
  expect((await takeCopy(tlc)).lines).toMatchObject([{ name: 'Ours' }])
})

test("the id of someone else's command, or of the server's, cannot rewrite a timeline", async () => {
  const [inspector, lineman] = [await server.join(tlc), await server.join(tlc, 'lineman')]
  const { repairId, ...inspection } = newInspection()
  await inspector.sync([inspection])
  await tlc.sync([assign(lineman, [repairId])])
  await tlc.call('DELETE', `/members/${lineman.id}`)
  const [{ turnId }] = (await takeCopy(tlc)).repairs
  const comments = [inspection.id, turnId].map(id => command('commentOnRepair', { note: 'x', repairId }, { id }))

  expect(outcomesOf(await tlc.sync(comments))).toEqual(['conflict', 'conflict'])
})

test("a server rule is undone with its caller's transaction", async () => {
  const { companyId, cursor } = tlc
  const work = withCompanyLock(server.services.database, companyId, async transaction => {
    await runServerRule(transaction, { actor: tlc.id, companyId, now }, context =>
      context.put('members', { ...context.actor, name: 'Changed' })
    )
    throw new Error('Later step')
  })

  await expect(work).rejects.toThrow('Later step')
  expect(await tlc.sync()).toMatchObject({ cursor })
  expect((await takeCopy(tlc)).members).toMatchObject([{ name: 'Coordinator A' }])
})

test('a request past a limit is refused whole, naming the limit', async () => {
  const many = Array.from({ length: LIMITS.commandsPerSync + 1 }, () => newLine())

  await expect(tlc.sync(many)).rejects.toThrow('2500 commands')
  await expect(tlc.sync([newLine('x'.repeat(LIMITS.syncBytes))])).rejects.toThrow('4 MB')
  expect((await takeCopy(tlc)).lines).toBeUndefined()
})

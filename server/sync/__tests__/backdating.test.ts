import { DAY, HOUR } from '@pli/domain/time'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'

import { startTestServer } from '../../testing/startTestServer'
import { command, newInspection, newLine, outcomesOf, takeCopy } from './field'

let now = Date.UTC(2027, 0, 4)
let server, tlc, inspector, lineman, joinedAt
beforeAll(async () => {
  server = await startTestServer({ now: () => now })
})
beforeEach(async () => {
  tlc = await server.createCompany()
  joinedAt = now += HOUR
  inspector = await server.join(tlc)
  lineman = await server.join(tlc, 'lineman')
  now += DAY
})
afterAll(() => server.close())

async function assignRepair() {
  const { repairId, ...inspection } = newInspection()
  await inspector.sync([inspection])
  now += HOUR
  const assignment = command('assignRepairs', { assigneeId: lineman.id, moves: [{ repairId, turnId: null }] })
  await tlc.sync([assignment])

  return { repairId, turnId: assignment.id }
}

test('an inspection from before its author joined is moved up to then, and says when it was received', async () => {
  const madeAt = now - 400 * DAY
  const inspection = newInspection()
  inspection.input.startedAt = madeAt - HOUR

  expect(outcomesOf(await inspector.sync([{ ...inspection, madeAt, seen: 0 }]))).toEqual(['applied'])
  expect(await takeCopy(tlc)).toMatchObject({
    inspections: [{ completedAt: joinedAt, serverReceivedAt: now, startedAt: joinedAt }],
    repairs: [{ createdAt: joinedAt, serverReceivedAt: now }]
  })
})

test('a command is no earlier than the latest write that its device had seen, and a later one does not move it', async () => {
  const seenAt = now
  await inspector.sync()
  now += 3 * DAY
  await tlc.sync([newLine()])
  await inspector.sync([seenAt - HOUR, seenAt + HOUR].map(madeAt => ({ ...newInspection(), madeAt })))
  const times = (await takeCopy(tlc)).inspections.map(inspection => inspection.completedAt)

  expect(new Set(times)).toEqual(new Set([seenAt, seenAt + HOUR]))
})

test('no step of a repair comes before the one that it follows, even from a client that gives no cursor', async () => {
  const move = await assignRepair()
  const assignedAt = now
  now += DAY
  const backdated = { madeAt: now - 30 * DAY, seen: 0 }
  await lineman.sync([
    command('commentOnRepair', { note: 'Seen', repairId: move.repairId }, backdated),
    command('startRepair', move, { madeAt: assignedAt + HOUR, seen: 0 }),
    command('completeRepair', { ...move, note: 'Mended', photos: [] }, backdated)
  ])
  await tlc.sync([command('verifyRepair', move, backdated)])
  const { events, repairs } = await takeCopy(tlc)

  expect(repairs).toMatchObject([{ doneAt: assignedAt + HOUR, verifiedAt: assignedAt + HOUR }])
  expect(events.find(event => event.type === 'commented')).toMatchObject({
    at: repairs[0].createdAt,
    serverReceivedAt: now
  })
  expect(repairs[0].serverReceivedAt).toBe(repairs[0].createdAt)
})

test('a past role counts only for what was made before its device saw the change', async () => {
  await inspector.sync()
  const [madeAt, seen] = [now + HOUR, inspector.cursor]
  now += DAY
  await tlc.call('PATCH', `/members/${inspector.id}`, { role: 'lineman' })
  // Another server, whose clock is a little behind, makes the next write.
  now -= 1000
  await tlc.sync([newLine()])
  await inspector.sync()
  now += DAY
  const commands = [
    { ...newInspection(), madeAt, seen },
    { ...newInspection(), madeAt }
  ]

  expect(outcomesOf(await inspector.sync(commands))).toEqual(['applied', 'forbidden'])
})

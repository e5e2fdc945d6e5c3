import { createInterface } from 'node:readline'
import { Readable } from 'node:stream'

import { LIVE } from '@pli/domain/sync/live'
import { SHAPE } from '@pli/domain/sync/shape'
import { DAY, MINUTE } from '@pli/domain/time'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'

import { createApp } from '../../app'
import { readSettings } from '../../settings'
import { newLine } from '../../sync/__tests__/field'
import { isNoteDue } from '../../sync/noteSync'
import { startTestServer } from '../../testing/startTestServer'
import { createTestClient } from '../../testing/testUser'

let clock = Date.now()
let server
beforeAll(async () => {
  server = await startTestServer({ now: () => clock })
})
afterAll(() => server.close())

/** `next` gives the next cursor, or null at the stream's end. */
async function listen(user) {
  const response = await user.send('GET', LIVE.path, undefined, { accept: LIVE.type, 'accept-encoding': 'gzip' })
  const lines = createInterface(Readable.fromWeb(response.body))[Symbol.asyncIterator]()

  async function next() {
    const { done, value } = await lines.next()
    if (done) return null

    return value ? Number(value.replace('data: ', '')) : next()
  }

  return { first: await next(), headers: response.headers, next }
}

test('an open app hears of a change that another server made, and the stream ends when its own closes', async () => {
  const tlc = await server.createCompany()
  const { app } = await createApp(readSettings(server.storage), { now: () => clock, output: { write() {} } })
  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  await tlc.sync()
  const stream = await listen(createTestClient(url, tlc.token))
  expect(stream.first).toBe(tlc.cursor)
  expect(stream.headers.get('x-accel-buffering')).toBe('no')

  await tlc.sync([newLine()])
  expect(await stream.next()).toBe(tlc.cursor)
  await app.close()
  expect(await stream.next()).toBeNull()
})

test("a heartbeat repeats the cursor, whatever other companies write and whoever's sync is noted", async () => {
  const [tlc, outsider] = [await server.createCompany(), await server.createCompany()]
  await tlc.sync()
  const stream = await listen(tlc)
  clock += 6 * MINUTE
  await tlc.sync()
  await outsider.sync([newLine()])
  expect(tlc.cursor).toBe(stream.first + 1)

  const later = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + LIVE.heartbeatMs)
  expect(await stream.next().finally(() => later.mockRestore())).toBe(stream.first)
  // Its watcher has seen a time that is still to come.
  await server.restart()
})

test('a removal ends the stream, and tells nothing more', async () => {
  const tlc = await server.createCompany()
  const lineman = await server.join(tlc, 'lineman')
  const stream = await listen(lineman)
  await tlc.call('DELETE', `/members/${lineman.id}`)

  expect(await stream.next()).toBeNull()
})

test('a sign-out ends the stream, though nothing else changes', async () => {
  const tlc = await server.createCompany()
  const stream = await listen(tlc)
  await tlc.call('POST', '/auth/sign-out')

  expect(await stream.next()).toBeNull()
}, 30_000)

test("one stream too many ends the user's oldest", async () => {
  const tlc = await server.createCompany()
  const oldest = await listen(tlc)
  const others = await Promise.all(Array.from({ length: LIVE.streamsPerUser }, () => listen(tlc)))
  await tlc.sync([newLine()])

  expect(await oldest.next()).toBeNull()
  for (const stream of others) expect(await stream.next()).toBeGreaterThan(stream.first)
})

test('when 500 idle apps sync at once, few of those syncs are also writes', () => {
  const isDue = (age, at = clock) =>
    isNoteDue({ lastSyncAt: at - age, outdatedDevices: null }, { companyId: 'crowd', shape: SHAPE }, at)

  expect(Array.from({ length: 500 }, () => isDue(10 * MINUTE)).filter(Boolean)).toHaveLength(20)
  expect([isDue(DAY), isDue(10 * MINUTE, clock + MINUTE)]).toEqual([true, true])
})

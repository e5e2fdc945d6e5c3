import { Unreachable } from '@api/http'
import { afterAll, expect, test } from 'vitest'

import { createWorld } from './world'

const world = await createWorld(1)
afterAll(() => world.server.close())

test("screens hear of a long import's replies together, also when the signal goes midway", async () => {
  const [tlc, otherTlc] = world.devices
  for (const device of [tlc, otherTlc]) await device.sync()
  const { issue, outbox, records } = tlc.workspace
  const [{ id: lineId }] = records.all('lines')
  for (let start = 1000; start < 21_000; start += 1000) {
    const poles = Array.from({ length: 1000 }, (_, at) => ({
      number: String(start + at),
      place: { lat: 41, lon: -77 }
    }))
    await issue('addPoles', { lineId, poles })
  }
  await otherTlc.workspace.issue('createSubstation', { name: 'South', place: { lat: 41, lon: -77 } })
  await otherTlc.sync()
  const substationCount = records.derive(live => live.all('substations').length)
  expect(substationCount()).toBe(1)

  let [announcements, replies] = [0, 0]
  records.subscribe(() => announcements++)
  tlc.network = deliver => (++replies > 2 ? Promise.reject(new Unreachable()) : deliver())
  await tlc.sync().catch(() => undefined)
  expect({ announcements, replies, substations: substationCount() }).toEqual({
    announcements: 1,
    replies: 3,
    substations: 2
  })
  expect(records.all('poles')).toHaveLength(20_006)

  tlc.network = deliver => deliver()
  await tlc.sync()
  expect(outbox.waiting()).toEqual([])
  expect(records.all('poles').filter(pole => pole.version > 0)).toHaveLength(20_006)
})

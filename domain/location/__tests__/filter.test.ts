import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { DAY, HOUR, MINUTE, SECOND } from '../../time'
import { EMPTY_FILTER, filterFixes } from '../filter'
import { betterFix } from '../fixes'
import { distanceM } from '../geo'
import { replayTrace } from '../replay'
import { forgetOld, MAX_PINGS } from '../retention'

const START = Date.UTC(2026, 2, 6, 7)
const METRES_PER_DEGREE = 111_195
const SEEDED = { numRuns: 300, seed: 138 }

/** A fix so many seconds into the day and so many metres north of the yard. */
function fixAt(seconds, metres, accuracyM = 5) {
  return { accuracyM, at: START + seconds * SECOND, lat: 10 + metres / METRES_PER_DEGREE, lon: 20 }
}

function travel({ every = 1, from = 0, seconds, speed, start = 0, accuracy = 5 }) {
  return Array.from({ length: seconds / every }, (_, step) =>
    fixAt(start + step * every, from + step * every * speed, accuracy)
  )
}

const feed = (fixes, filter = EMPTY_FILTER) => fixes.reduce((state, fix) => filterFixes(state, [fix], fix.at), filter)
const gapsOf = pings => pings.slice(1).map((ping, index) => ping.at - pings[index].at)
const farthestM = pings => Math.max(...pings.map(ping => distanceM(ping, fixAt(0, 0))))

describe('the ping filter', () => {
  it.each([
    ['a truck', 25, 1],
    ['a truck heard every 30 s', 25, 30],
    ['a walk', 1.2, 1],
    ['a helicopter', 60, 30],
    ['an aeroplane', 130, 1],
    ['an aeroplane heard every 30 s', 130, 30]
  ])('records one ping a minute for %s', (_, speed, every) => {
    const { pings } = feed(travel({ every, seconds: 1200, speed }))

    expect(gapsOf(pings)).toEqual(Array(19).fill(MINUTE))
  })

  it('follows a walk too slow to leave the last ping within a minute', () => {
    const { pings } = feed(travel({ every: 5, seconds: 1800, speed: 0.2 }))

    expect(pings.length).toBeGreaterThanOrEqual(13)
    expect(farthestM(pings)).toBeGreaterThan(330)
  })

  it('follows a take-off after a long wait', () => {
    const waiting = travel({ every: 30, seconds: 3600, speed: 0 })
    const { pings } = feed([...waiting, ...travel({ every: 30, seconds: 600, speed: 150, start: 3600 })])

    expect(pings).toHaveLength(10)
  })

  it('records a parked truck once, through jitter and stray fixes', () => {
    const jitter = Array.from({ length: 400 }, (_, step) =>
      step % 37 === 36 ? fixAt(step * 30, 900, 20) : fixAt(step * 30, 22 * Math.sin(step), 15)
    )

    expect(feed(jitter).pings).toHaveLength(1)
  })

  it('knows the place of arrival even when it comes too soon to be a ping', () => {
    const { pings, position } = feed(travel({ every: 10, seconds: 100, speed: 20 }))

    expect(pings.at(-1)).toEqual(fixAt(60, 1200))
    expect(position).toEqual(fixAt(90, 1800))
  })

  it('gives a rough position and no pings under an approximate permission', () => {
    const fixes = travel({ accuracy: 3000, every: 600, seconds: 3600, speed: 20 })

    expect(feed(fixes)).toMatchObject({ pings: [], position: fixes.at(-1) })
  })

  it('ignores fixes that name no place', () => {
    const good = fixAt(0, 0)
    const bad = [{ lat: 0, lon: 0 }, { lat: 91 }, { lon: NaN }, { accuracyM: -1 }, { at: NaN }]

    expect(feed(bad.map(fault => ({ ...good, ...fault })))).toEqual(EMPTY_FILTER)
  })

  it('takes back a wrong first fix and goes on with the true ones', () => {
    const { pings } = feed([fixAt(0, 4_000_000), ...travel({ every: 30, seconds: 600, speed: 15, start: 30 })])

    expect(pings).toHaveLength(10)
    expect(farthestM(pings)).toBeLessThan(10_000)
  })

  it.each([
    ['a long run', 1800],
    ['a run shorter than theirs', 120]
  ])('keeps no ping from wrong fixes that agree with each other, after %s', (_, seconds) => {
    const { pings, position } = feed([
      ...travel({ every: 30, seconds, speed: 10 }),
      ...travel({ every: 30, from: 3_000_000, seconds: 420, speed: 0, start: seconds }),
      ...travel({ every: 30, from: 20_000, seconds: 900, speed: 10, start: seconds + 420 })
    ])

    expect(farthestM(pings)).toBeLessThan(30_000)
    expect(pings.at(-1).at).toBeGreaterThan(position.at - MINUTE)
  })

  it('keeps a settled trail when the fixes move somewhere impossible for good', () => {
    const before = feed(travel({ every: 30, seconds: 1800, speed: 10 }))
    const after = feed(travel({ every: 30, from: 3_000_000, seconds: 1200, speed: 10, start: 1800 }), before)

    expect(after.pings.slice(0, 30)).toEqual(before.pings)
    expect(after.pings.length).toBeGreaterThan(30)
  })

  it('goes on recording when the clock is set back, still a minute apart', () => {
    const drive = travel({ every: 10, seconds: 1200, speed: 20 })
    const setBack = drive.map((fix, index) => (index < 62 ? fix : { ...fix, at: fix.at - HOUR }))

    for (const pings of [feed(setBack).pings, replayTrace(setBack).pings]) {
      expect(pings).toHaveLength(20)
      expect(Math.min(...gapsOf(pings).map(gap => (gap < 0 ? gap + HOUR : gap)))).toBe(MINUTE)
    }
  })

  it('is not locked out by a fix dated next year', () => {
    const drive = travel({ every: 10, seconds: 600, speed: 20 })
    const poisoned = filterFixes(feed(drive.slice(0, 3)), [fixAt(365 * 86_400, 500)], drive[2].at)

    expect(feed(drive.slice(3), poisoned).pings.at(-1).at).toBeGreaterThan(drive.at(-1).at - MINUTE)
  })

  it('does not mistake a batch delivered again for a clock set back', () => {
    const drive = travel({ every: 10, seconds: 1200, speed: 20 })
    const filter = feed(drive)

    expect(filterFixes(filter, drive.slice(10, 60), drive.at(-1).at)).toEqual(filter)
    expect(replayTrace([...drive, ...drive.slice(10, 60)]).pings).toEqual(filter.pings)
  })
})

describe('on any trace', () => {
  const legs = fc.array(
    fc.record({
      accuracy: fc.constantFrom(null, 3, 15, 60, 900),
      count: fc.integer({ max: 25, min: 1 }),
      every: fc.constantFrom(1, 7, 30, 61, 900),
      offset: fc.constantFrom(0, 0, 0, 40, 2000, 3_000_000),
      speed: fc.constantFrom(0, 0.3, 1.4, -25, 25, 120)
    }),
    { maxLength: 20, minLength: 1, size: 'max' }
  )
  const traces = legs.map(all => {
    let [seconds, metres] = [0, 0]

    return all.flatMap(({ accuracy, count, every, offset, speed }) =>
      Array.from({ length: count }, () => fixAt((seconds += every), (metres += every * speed) + offset, accuracy))
    )
  })
  const sizes = fc.infiniteStream(fc.integer({ max: 40, min: 1 }))

  function batchesOf(fixes, lengths) {
    const rest = [...fixes]
    const batches = []
    while (rest.length > 0) batches.push(rest.splice(0, lengths.next().value))

    return batches
  }

  it('records the same pings however the fixes are batched and wherever the process restarts', () => {
    fc.assert(
      fc.property(traces, sizes, fc.infiniteStream(fc.boolean()), (fixes, lengths, restarts) => {
        const batched = batchesOf(fixes, lengths).reduce((state, batch) => {
          const restored = restarts.next().value ? JSON.parse(JSON.stringify(state)) : state

          return filterFixes(restored, batch, batch.at(-1).at)
        }, EMPTY_FILTER)

        expect(batched.pings).toEqual(feed(fixes).pings)
      }),
      SEEDED
    )
  })

  it('records the same pings when batches are shuffled inside and repeat earlier fixes', () => {
    fc.assert(
      fc.property(traces, sizes, fc.infiniteStream(fc.nat()), (fixes, lengths, draws) => {
        let delivered = 0
        const batched = batchesOf(fixes, lengths).reduce((state, batch) => {
          delivered += batch.length
          const repeats = batch.map(() => fixes[draws.next().value % delivered])
          const drawn = [...batch, ...repeats].map(fix => ({ fix, order: draws.next().value }))
          const shuffled = drawn.sort((one, other) => one.order - other.order).map(({ fix }) => fix)

          return filterFixes(state, shuffled, batch.at(-1).at)
        }, EMPTY_FILTER)

        expect(batched.pings).toEqual(feed(fixes).pings)
      }),
      SEEDED
    )
  })

  it('records only precise fixes that it was given, a minute apart, in whatever order they arrive', () => {
    const disordered = traces.chain(fixes => fc.shuffledSubarray(fixes, { minLength: fixes.length }))
    fc.assert(
      fc.property(fc.oneof(traces, disordered), fixes => {
        const now = Math.max(...fixes.map(fix => fix.at))
        const { pings } = fixes.reduce((state, fix) => filterFixes(state, [fix], now), EMPTY_FILTER)

        expect(pings.filter(ping => !fixes.includes(ping) || ping.accuracyM > 100)).toEqual([])
        expect(gapsOf(pings).filter(gap => gap < MINUTE)).toEqual([])
      }),
      SEEDED
    )
  })

  it('is following the user again within 17 minutes of true fixes', () => {
    fc.assert(
      fc.property(traces, fixes => {
        const start = (fixes.at(-1).at - START) / SECOND + 30
        const drive = travel({ every: 30, from: -5_000_000, seconds: 17 * 60, speed: 15, start })

        expect(drive).toContain(feed([...fixes, ...drive]).pings.at(-1))
      }),
      SEEDED
    )
  })
})

describe('retention', () => {
  const twoDays = feed(travel({ every: 60, seconds: 2 * 86_400, speed: 10 }))
  const end = twoDays.position.at

  it('keeps the last 24 hours, which is at most 1,440 pings', () => {
    expect(forgetOld(twoDays, end).pings).toHaveLength(1440)
    expect(forgetOld(twoDays, end + 23 * HOUR).pings).toHaveLength(60)
    expect(forgetOld(twoDays, end - DAY).pings).toHaveLength(MAX_PINGS)
  })

  it('leaves no position of any kind after a day', () => {
    expect(JSON.stringify(forgetOld(twoDays, end + DAY))).not.toContain('lat')
  })
})

describe('the better of two fixes', () => {
  const held = fixAt(0, 0)

  it.each([
    ['a newer precise one', fixAt(5, 10, 30), true],
    ['a cached older one', fixAt(-600, 0, 3), false],
    ['a coarse one that agrees', fixAt(20, 300, 1500), false],
    ['a coarse one from elsewhere', fixAt(20, 9000, 1500), true],
    ['a coarse one, once the held one is old', fixAt(180, 300, 1500), true]
  ])('weighs %s', (_, offered, isTaken) => {
    expect(betterFix(held, offered, Math.max(held.at, offered.at))).toBe(isTaken ? offered : held)
  })
})

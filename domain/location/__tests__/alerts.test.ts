import { describe, expect, it } from 'vitest'

import { DAY, HOUR, SECOND } from '../../time'
import { groupPlaces } from '../alerts'
import { EMPTY_FILTER } from '../filter'
import { distanceM } from '../geo'
import { forgetOldJourney, NO_JOURNEY, travel } from '../journey'
import { replayTrace } from '../replay'
import { trailOfShift } from '../trail'
import { DELIVERIES, faultsOf, seeded, setPlaces, shifted } from './traces'

const START = Date.UTC(2026, 2, 6, 7)
const YARD = { lat: 47, lon: 8 }
const north = metres => shifted(YARD, metres, 0)
const place = (kind, metres, details = {}) => ({ ...north(metres), id: `${kind} ${metres}`, kind, ...details })

/** A fix each second, going north. Each leg is `[seconds, metres per second]`. */
function traceOf(...legs) {
  const fixes = [{ ...YARD, accuracyM: 5, at: START }]
  for (const [seconds, speed] of legs) {
    for (let second = 0; second < seconds; second += 1) {
      fixes.push({ ...shifted(fixes.at(-1), speed, 0), accuracyM: 5, at: fixes.at(-1).at + SECOND })
    }
  }

  return fixes
}

/** Winding drives, walks and stops, with noise, and one run of fixes from another continent. */
function inventDay(seed) {
  const random = seeded(seed)
  const fixes = []
  let [here, heading, speed] = [YARD, 0, 0]
  for (let leg = 0; leg < 8; leg += 1) {
    const wanted = leg % 2 === 1 ? [0, 0, 1.3][Math.floor(random() * 3)] : 8 + random() * 20
    for (let left = 120 + random() * 240; left > 0; left -= 1) {
      speed += Math.max(-3, Math.min(1.5, wanted - speed))
      heading += (random() - 0.5) * 0.15
      here = shifted(here, speed, heading)
      fixes.push({ ...shifted(here, random() * 4, random() * 7), accuracyM: 6, at: START + fixes.length * SECOND })
    }
  }
  const wrong = fixes.slice(700, 705).map(fix => Object.assign(fix, { lat: -20, lon: 120 }))

  return { fixes, wrong }
}

const announcedOn = (fixes, places) =>
  replayTrace(fixes, places).announcements.map(({ at, place: { id } }) => ({ at, id }))
const journeyOf = (fixes, places = []) =>
  travel({ filter: EMPTY_FILTER, journey: NO_JOURNEY }, fixes, groupPlaces(places), fixes.at(-1).at)

describe.each(Object.entries(DELIVERIES))('with the fixes of %s', (_, deliver) => {
  it('announces what it should on invented days, once and in time', () => {
    const expected = []
    for (let seed = 1; seed <= 12; seed += 1) {
      const { fixes, wrong } = inventDay(seed)
      const places = setPlaces(fixes, deliver(fixes), seed, wrong)
      expect(faultsOf(places, announcedOn(deliver(fixes), places)), `seed ${seed}`).toEqual([])
      expected.push(...places.map(({ expects, kind }) => `${kind} ${expects}`))
    }

    expect(expected).toEqual(expect.arrayContaining(['hazard once', 'hazard never', 'job once', 'job never']))
  })

  it.each([
    ['on foot', 1.4, 60, 120],
    ['in town', 12, 40, 75],
    ['on a main road', 25, 18, 60]
  ])('warns about a minute ahead %s', (__, speed, leastS, mostS) => {
    const [{ at }] = announcedOn(deliver(traceOf([900, speed])), [place('hazard', speed * 600)])
    const leadS = 600 - (at - START) / SECOND

    expect(leadS).toBeGreaterThanOrEqual(leastS)
    expect(leadS).toBeLessThanOrEqual(mostS)
  })

  it('announces nothing from the jitter of a parked phone', () => {
    const random = seeded(1)
    const parked = traceOf([3600, 0]).map(fix => ({
      ...fix,
      ...shifted(fix, random() * 20, random() * 7),
      accuracyM: 20
    }))

    expect(announcedOn(deliver(parked), [place('hazard', 100), place('hazard', 500), place('job', 150)])).toEqual([])
  })

  it('takes neither a red light nor a walk past for an arrival', () => {
    const red = traceOf([60, 15], [90, 0], [60, 15])

    expect(announcedOn(deliver(red), [place('job', 900)])).toEqual([])
    expect(announcedOn(deliver(traceOf([900, 1])), [place('job', 450)])).toEqual([])
  })

  it('puts the truck where the drive ended, and leaves it there during the walk', () => {
    const { truck } = journeyOf(deliver(traceOf([120, 15], [60, 0], [120, 15], [300, 0], [900, 1.4]))).journey

    expect(distanceM(truck, north(3600))).toBeLessThan(40)
  })

  it('tells of unfinished work on leaving it after a stop, and not on passing it', () => {
    const fixes = deliver(traceOf([60, 15], [300, 0], [120, 15]))
    const { alerts } = journeyOf(fixes, [place('unfinished', 900), place('unfinished', 1800)])

    expect(alerts).toEqual([{ kind: 'unfinished', places: [place('unfinished', 900)] }])
  })
})

it('gives hazards that are in range together one notice, nearest first', () => {
  const hazards = [5200, 5000, 9000].map(metres => place('hazard', metres))
  const { alerts } = journeyOf(traceOf([700, 14]), hazards)

  expect(alerts.map(alert => alert.places.map(each => each.id))).toEqual([
    ['hazard 5000', 'hazard 5200'],
    ['hazard 9000']
  ])
})

it('does not warn users of the hazard that they have just reported, but does when they come to an old one', () => {
  const hazards = [10, 1000].map(metres => place('hazard', metres, { isOwn: true }))

  expect(announcedOn(traceOf([900, 1.4]), hazards).map(each => each.id)).toEqual(['hazard 1000'])
})

it('remembers nothing of a journey after a day', () => {
  const { journey } = journeyOf(traceOf([600, 15]), [place('hazard', 5000)])

  expect(forgetOldJourney(journey, START + 8 * HOUR)).toBe(journey)
  expect(forgetOldJourney(journey, START + DAY + HOUR)).toEqual(NO_JOURNEY)
})

it('starts the trail after the last night’s rest, and parts it at a break but not at a stop', () => {
  const pings = [0, 1, 14, 14.1, 17, 17.1, 17.2].map(hours => ({ ...YARD, accuracyM: 5, at: START + hours * HOUR }))

  expect(trailOfShift(pings, [pings[5].at - SECOND])).toEqual([pings.slice(2, 5), pings.slice(5)])
})

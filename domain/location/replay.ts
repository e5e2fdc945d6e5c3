import { groupPlaces, type AlertState, type Place } from './alerts'
import { EMPTY_FILTER } from './filter'
import type { Fix } from './geo'
import { NO_JOURNEY, travel } from './journey'

/** How many fixes in a row must lie behind the clock before a trace is read as the clock having been set back. */
const LATE_RUN = 20

export type Announcement<P extends Place> = { at: number; place: P }

/**
 * What a phone would record and announce from a trace, taken in its order. A trace does not say when each fix arrived,
 * so the phone's clock is read from the fixes: it runs with the newest, and goes back only when they stay behind it.
 * Where the trace ends, the phone stands still.
 */
export function replayTrace<P extends Place>(
  fixes: readonly Fix[],
  places: readonly P[] = []
): { announcements: Announcement<P>[]; pings: readonly Fix[] } {
  const groups = groupPlaces(places)
  const announcements: Announcement<P>[] = []
  const seen = new Set<string>()
  let state = { filter: EMPTY_FILTER, journey: NO_JOURNEY }
  let shownArrival: AlertState['arrival'] = null
  let clock = -Infinity

  /** As the system does with a scheduled notification. */
  function showArrival(now: number): void {
    const { arrival } = state.journey.alerts
    if (!arrival || arrival.at > now || arrival === shownArrival) return
    shownArrival = arrival
    for (const place of groups.job) if (arrival.ids.includes(place.id)) announcements.push({ at: arrival.at, place })
  }

  for (const [index, fix] of fixes.entries()) {
    const identity = `${fix.at},${fix.lat},${fix.lon}`
    const run = fixes.slice(index, index + LATE_RUN)
    const isSetBack = !seen.has(identity) && run.length === LATE_RUN && run.every(each => each.at < clock)
    if (fix.at > clock || isSetBack) clock = fix.at
    seen.add(identity)
    showArrival(clock)
    const { alerts, ...next } = travel(state, [fix], groups, clock)
    announcements.push(...alerts.flatMap(alert => alert.places.map(place => ({ at: clock, place }))))
    state = next
  }
  showArrival(Infinity)

  return { announcements, pings: state.filter.pings }
}

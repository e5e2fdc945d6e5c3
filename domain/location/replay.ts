import { EMPTY_FILTER, filterFixes } from './filter'
import type { Fix } from './geo'

/** How many fixes in a row must lie behind the clock before a trace is read as the clock having been set back. */
const LATE_RUN = 20

/**
 * The pings that a phone would record from a trace, taken in its order. A trace does not say when each fix arrived,
 * so the phone's clock is read from the fixes: it runs with the newest, and goes back only when they stay behind it.
 */
export function replayTrace(fixes: readonly Fix[]): readonly Fix[] {
  const seen = new Set<string>()
  let filter = EMPTY_FILTER
  let clock = -Infinity
  for (const [index, fix] of fixes.entries()) {
    const identity = `${fix.at},${fix.lat},${fix.lon}`
    const run = fixes.slice(index, index + LATE_RUN)
    const isSetBack = !seen.has(identity) && run.length === LATE_RUN && run.every(each => each.at < clock)
    if (fix.at > clock || isSetBack) clock = fix.at
    seen.add(identity)
    filter = filterFixes(filter, [fix], clock)
  }

  return filter.pings
}

import { HOUR, MINUTE } from '../time'
import { provenDistanceM } from './fixes'
import type { Fix } from './geo'

/** A pause this long between two pings is the rest between two shifts. */
const REST_MS = 7 * HOUR
const BREAK_MS = 2 * MINUTE
const BREAK_M = 250

/** Whether the way between two fixes in a row is unknown. A stop is silent too, but ends where it began. */
export function isBreakInTrail(from: Fix, to: Fix): boolean {
  return to.at - from.at > BREAK_MS && provenDistanceM(from, to) > BREAK_M
}

/** The pings of the latest shift, whatever the date, in stretches that are parted at each break. */
export function trailOfShift(pings: readonly Fix[], breaks: readonly number[]): Fix[][] {
  let stretches: Fix[][] = []
  for (const [index, ping] of pings.entries()) {
    const previous = pings[index - 1]
    if (!previous || ping.at - previous.at >= REST_MS) stretches = [[ping]]
    else if (breaks.some(at => at > previous.at && at <= ping.at)) stretches.push([ping])
    else stretches.at(-1)!.push(ping)
  }

  return stretches
}

import { MINUTE, SECOND } from '../time'
import { distanceM, isNullIsland, type Fix } from './geo'

/** A coarser fix came from cell towers or an approximate permission: good for a rough distance, not for a ping. */
const PRECISE_M = 100
/** Past this age, a distance says how old it is. */
export const FRESH_MS = 2 * MINUTE
/** Past this age, a position is not put on evidence. */
export const RECENT_MS = 10 * MINUTE

/** What a receiver under open sky achieves, for fixes that do not say. */
const USUAL_ACCURACY_M = 10
/** How fast doubt grows around the last known place. */
const DRIFT_M_PER_S = 5

export function accuracyOf(fix: Fix): number {
  return fix.accuracyM ?? USUAL_ACCURACY_M
}

export function isPrecise(fix: Fix): boolean {
  return accuracyOf(fix) <= PRECISE_M
}

/** iOS marks an invalid fix with a negative accuracy. NaN fails every comparison here. */
export function isUsable(fix: Fix): boolean {
  const isOnEarth = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180 && !isNullIsland(fix)

  return isOnEarth && Number.isFinite(fix.at) && Number.isFinite(accuracyOf(fix)) && accuracyOf(fix) >= 0
}

/** A moment dated ahead of the clock, as after the clock is set back, is as doubtful as one that far behind. */
export function ageOf(moment: { at: number }, now: number): number {
  return Math.abs(now - moment.at)
}

/** Whether a fix says where the user is now, well enough to act on. */
export function isCurrent(fix: Fix, now: number): boolean {
  return isPrecise(fix) && ageOf(fix, now) <= FRESH_MS
}

/** The distance between two fixes that their inaccuracy cannot explain. */
export function provenDistanceM(from: Fix, to: Fix): number {
  return Math.max(0, distanceM(from, to) - accuracyOf(from) - accuracyOf(to))
}

/** The newer fix, unless it is a coarse one that adds nothing to the older. */
export function betterFix(held: Fix | null, offered: Fix, now: number): Fix {
  if (!held) return offered
  const [older, newer] = ageOf(offered, now) <= ageOf(held, now) ? [held, offered] : [offered, held]
  const olderDoubtM = accuracyOf(older) + (DRIFT_M_PER_S * ageOf(older, newer.at)) / SECOND
  const addsNothing = !isPrecise(newer) && accuracyOf(newer) > olderDoubtM && provenDistanceM(older, newer) === 0

  return addsNothing && ageOf(older, newer.at) < FRESH_MS ? older : newer
}

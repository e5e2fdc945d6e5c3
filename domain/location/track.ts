import { MINUTE, SECOND } from '../time'
import { provenDistanceM } from './fixes'
import type { Fix } from './geo'

/** A run of fixes that one traveller could have produced. */
export type Track = {
  last: Fix
  speedMps: number
  /** For how long fixes have kept agreeing with it, up to `SETTLED_MS`. */
  supportMs: number
}

/** Believed at once. Anything faster has to be built up to, or be borne out by the next fix. */
const GROUND_SPEED_MPS = 70
const AIR_SPEED_MPS = 300
const SPEED_GAIN = 1.5
/** Silence is not agreement, so a long gap between two fixes counts for no more than this. */
const SUPPORT_PER_FIX_MS = MINUTE
/** The most support that a track can gather, and so the longest that a wrong one can hold out against the truth. */
const SETTLED_MS = 15 * MINUTE

function speedBetween(from: Fix, to: Fix): number {
  return provenDistanceM(from, to) / (Math.max(SECOND, to.at - from.at) / SECOND)
}

export function startTrack(fix: Fix): Track {
  return { last: fix, speedMps: 0, supportMs: 0 }
}

/** A rival may be an aircraft at full speed. */
export function startRival(fix: Fix): Track {
  return { ...startTrack(fix), speedMps: AIR_SPEED_MPS }
}

/** The track with the fix added, or null if the traveller could not have got there. */
export function extendTrack(track: Track, fix: Fix): Track | null {
  const speedMps = speedBetween(track.last, fix)
  if (speedMps > Math.min(AIR_SPEED_MPS, Math.max(GROUND_SPEED_MPS, track.speedMps * SPEED_GAIN))) return null
  const supportMs = Math.min(SETTLED_MS, track.supportMs + Math.min(SUPPORT_PER_FIX_MS, fix.at - track.last.at))

  return { last: fix, speedMps, supportMs }
}

export function couldFly(from: Track, to: Track): boolean {
  return speedBetween(from.last, to.last) <= AIR_SPEED_MPS
}

export function isSettled(track: Track): boolean {
  return track.supportMs >= SETTLED_MS
}

export function outlasts(rival: Track, track: Track): boolean {
  return rival.supportMs >= track.supportMs
}

import { MINUTE } from '../time'
import { ageOf, betterFix, isPrecise, isUsable, provenDistanceM } from './fixes'
import { distanceM, type Fix } from './geo'
import { couldFly, extendTrack, isSettled, outlasts, startRival, startTrack, type Track } from './track'

export const PING_INTERVAL_MS = MINUTE
export const MOVED_M = 25

/** Plain data, stored after every batch, since the process can die between any two. */
export type Filter = {
  /** Whether the previous precise fix had left the ping before it. */
  isMoving: boolean
  lastPing: Fix | null
  pings: readonly Fix[]
  /** The best believed fix, ping or not: the place of arrival, or a rough place under an approximate permission. */
  position: Fix | null
  /** Fixes that agree with each other but not with the track. */
  rival: Track | null
  track: Track | null
  /** How many of the latest pings rest on the track, and fall with it. */
  trackPings: number
}

export const EMPTY_FILTER: Filter = {
  isMoving: false,
  lastPing: null,
  pings: [],
  position: null,
  rival: null,
  track: null,
  trackPings: 0
}

/** Believes the track's last fix, and records it if a ping is due. */
function believe(filter: Filter, track: Track): Filter {
  const { lastPing } = filter
  const fix = track.last
  const believed = { ...filter, position: betterFix(filter.position, fix, fix.at), rival: null, track }
  if (!isPrecise(fix)) return believed

  const isMoving = !!lastPing && distanceM(lastPing, fix) > MOVED_M && provenDistanceM(lastPing, fix) > 0
  // Setting off takes two fixes in a row, so one stray fix beside a parked truck records nothing.
  const isDue = !lastPing || (isMoving && filter.isMoving && fix.at - lastPing.at >= PING_INTERVAL_MS)
  if (!isDue) return { ...believed, isMoving }

  return { ...believed, isMoving, lastPing: fix, pings: [...filter.pings, fix], trackPings: filter.trackPings + 1 }
}

/** Settles a fix that the track could not have reached: a flight, a wrong fix, or proof that the track was wrong. */
function contest(filter: Filter, track: Track, fix: Fix): Filter {
  const rival = filter.rival && extendTrack(filter.rival, fix)
  if (!rival) return { ...filter, rival: startRival(fix) }
  if (couldFly(track, rival)) return believe({ ...filter, isMoving: true }, { ...rival, supportMs: track.supportMs })
  if (!outlasts(rival, track)) return { ...filter, rival }
  const kept = isSettled(track) ? filter.pings.length : Math.max(0, filter.pings.length - filter.trackPings)

  return believe({ ...filter, isMoving: true, pings: filter.pings.slice(0, kept), trackPings: 0 }, rival)
}

/** Carries on as if no time had passed across the change of clock, which keeps pings at least a minute apart. */
function setClockBack(filter: Filter, track: Track, byMs: number): Filter {
  const earlier = (fix: Fix) => ({ ...fix, at: fix.at - byMs })

  return {
    ...filter,
    lastPing: filter.lastPing && earlier(filter.lastPing),
    position: filter.position && earlier(filter.position),
    rival: null,
    track: { ...track, last: earlier(track.last) }
  }
}

function takeFix(filter: Filter, fix: Fix, now: number): Filter {
  const { rival, track } = filter
  if (!track) return believe(filter, startTrack(fix))

  const latest = (rival ?? track).last
  if (fix.at <= latest.at) {
    // A repeated or late fix is behind the clock. Only when the clock sides with the fix has time itself gone back.
    const isClockBack = latest.at - now > PING_INTERVAL_MS && ageOf(fix, now) < ageOf(latest, now)

    return isClockBack ? setClockBack(filter, track, latest.at - fix.at) : filter
  }
  const extended = extendTrack(track, fix)

  return extended ? believe(filter, extended) : contest(filter, track, fix)
}

/** Turns a batch of raw fixes into pings: at most one a minute, and only while moving. `now` is the device's clock. */
export function filterFixes(filter: Filter, fixes: readonly Fix[], now: number): Filter {
  return fixes
    .filter(isUsable)
    .sort((one, other) => one.at - other.at)
    .reduce((state, fix) => takeFix(state, fix, now), filter)
}

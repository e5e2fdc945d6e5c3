import { DAY } from '../time'
import { EMPTY_FILTER, PING_INTERVAL_MS, type Filter } from './filter'
import { ageOf } from './fixes'
import type { Fix } from './geo'

export const KEPT_MS = DAY
/** A day holds no more, unless the clock is changed. */
export const MAX_PINGS = KEPT_MS / PING_INTERVAL_MS

/** Drops every position more than a day old, including those that the filter holds for its own use. */
export function forgetOld(filter: Filter, now: number): Filter {
  if (filter === EMPTY_FILTER) return filter
  const isKept = (fix: Fix | null | undefined) => !!fix && ageOf(fix, now) < KEPT_MS
  const pings = filter.pings.filter(isKept).slice(-MAX_PINGS)

  return {
    ...filter,
    lastPing: isKept(filter.lastPing) ? filter.lastPing : null,
    pings: pings.length === filter.pings.length ? filter.pings : pings,
    position: isKept(filter.position) ? filter.position : null,
    rival: isKept(filter.rival?.last) ? filter.rival : null,
    track: isKept(filter.track?.last) ? filter.track : null
  }
}

import { ageOf, FRESH_MS, isPrecise } from '@pli/domain/location/fixes'

import type { LocationAccess } from '../locationAccess'
import type { TaskHealth } from './taskHealth'
import type { TrackingRecord } from './trackingRecord'

export type TrackingState =
  | 'approximate'
  | 'failed'
  | 'interrupted'
  | 'noticeBlocked'
  | 'off'
  | 'refused'
  | 'searching'
  | 'serviceOff'
  | 'still'
  | 'tracking'

export type TrackingFacts = TaskHealth & TrackingRecord & { access: LocationAccess | null; now: number }

/** The one state behind the toggle, the map's chip and the Location screen. Faults come in the order of their mending. */
export function trackingState(facts: TrackingFacts): TrackingState {
  const { access, filter } = facts
  if (!facts.consent) return 'off'
  // With location services off, iOS also reports the permission as denied.
  if (access && !access.isServiceOn) return 'serviceOff'
  if (access && access.permission !== 'granted') return 'refused'
  if (facts.isNoticeBlocked) return 'noticeBlocked'
  if (facts.failure !== null) return 'failed'
  if (access?.isApproximate) return 'approximate'
  if (facts.interruption) return 'interrupted'
  if (facts.heardAt === null || (filter.position && !isPrecise(filter.position))) return 'searching'

  return filter.lastPing && ageOf(filter.lastPing, facts.now) <= FRESH_MS ? 'tracking' : 'still'
}

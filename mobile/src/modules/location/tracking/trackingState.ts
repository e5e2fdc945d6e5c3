import { ageOf, FRESH_MS, isCurrent, isPrecise } from '@pli/domain/location/fixes'
import type { Fix } from '@pli/domain/location/geo'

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

export type TrackingFacts = TaskHealth &
  TrackingRecord & { access: LocationAccess | null; now: number; position: Fix | null }

const SLOWEST_WALK_MPS = 0.3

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

  if (filter.lastPing && ageOf(filter.lastPing, facts.now) <= FRESH_MS) return 'tracking'
  // The task hears nothing from a phone at rest, nor from one that has lost the sky. The screen's own receiver tells.
  const isHeard = !!facts.position && isCurrent(facts.position, facts.now)
  const wasMoving = (facts.journey.motion?.speedMps ?? 0) > SLOWEST_WALK_MPS

  return wasMoving && !isHeard ? 'searching' : 'still'
}

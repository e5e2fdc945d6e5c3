import type { Directions, EstimateReason } from '@pli/domain/api/roads'
import { distanceM, type Point } from '@pli/domain/location/geo'

/** How much longer than the direct line a drive usually is. */
const DETOUR = 1.3
const METRES_PER_SECOND = 50 / 3.6

export function estimateRoute(from: Point, to: Point, estimateReason: EstimateReason): Directions {
  const metres = distanceM(from, to) * DETOUR

  return {
    distanceM: Math.round(metres),
    durationS: Math.round(metres / METRES_PER_SECOND),
    estimateReason,
    isEstimate: true,
    lastStretchM: 0,
    path: [from, to]
  }
}

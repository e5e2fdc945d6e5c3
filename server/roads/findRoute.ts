import type { Directions, EstimateReason } from '@pli/domain/api/roads'
import { distanceM, type Point } from '@pli/domain/location/geo'

import { estimateRoute } from './estimateRoute'
import { nearestRoad, type RoadSpot } from './nearestRoad'
import { segmentRules, type Network } from './network'
import { searchRoads, type Step } from './searchRoads'

type Trip = { end: RoadSpot; start: RoadSpot; steps: Step[] }

const MAX_STARTS = 3

function offRoadM({ end, start }: Pick<Trip, 'end' | 'start'>): number {
  return start.gapM + end.gapM
}

/**
 * Road files are full of scraps that join nothing: a yard, a track behind a ford. So when the two nearest roads do not
 * connect, this drives as near as it can, or starts from another road, whichever leaves less to cover off the road.
 */
function planTrip(network: Network, from: Point, to: Point): Trip | undefined {
  const canDrive = (segment: number) => segmentRules(network, segment).driving !== null
  const canStop = (segment: number) => segmentRules(network, segment).driving?.canStop === true
  const end = nearestRoad(network, to, canStop)
  const explored: ((segment: number) => boolean)[] = []
  let best: Trip | undefined

  while (end && explored.length < MAX_STARTS) {
    const start = nearestRoad(network, from, segment => canDrive(segment) && !explored.some(has => has(segment)))
    if (!start || (best && offRoadM(best) <= offRoadM({ end, start }))) break
    const { reaches, steps } = searchRoads(network, start, end)
    if (steps) return { end, start, steps }

    const nearer = nearestRoad(network, to, segment => canStop(segment) && reaches(segment))
    if (nearer && (!best || offRoadM({ end: nearer, start }) < offRoadM(best))) {
      best = { end: nearer, start, steps: searchRoads(network, start, nearer).steps! }
    }
    explored.push(segment => segment === start.segment || reaches(segment))
  }

  return best
}

function whyNoTrip(network: Network, from: Point, to: Point): EstimateReason {
  const canDrive = (segment: number) => segmentRules(network, segment).driving !== null
  if (!nearestRoad(network, to, canDrive)) return 'no_road_at_end'

  return nearestRoad(network, from, canDrive) ? 'roads_lead_no_nearer' : 'no_road_at_start'
}

export function findRoute(network: Network, from: Point, to: Point): Directions {
  const trip = planTrip(network, from, to)
  // With the roads further off than the destination itself, they are of no help.
  if (!trip || offRoadM(trip) >= distanceM(from, to)) return estimateRoute(from, to, whyNoTrip(network, from, to))

  let [metres, seconds] = [0, 0]
  for (const { segment, share } of trip.steps) {
    const length = network.lengths[segment]! * share
    metres += length
    seconds += length / segmentRules(network, segment).driving!.metresPerSecond
  }

  return {
    distanceM: Math.round(metres),
    durationS: Math.round(seconds),
    isEstimate: false,
    lastStretchM: Math.round(trip.end.gapM),
    path: [trip.start.point, ...trip.steps.filter(step => step.share > 0).map(step => step.to)]
  }
}

import { distanceM, type Point } from '@pli/domain/location/geo'

import { segmentRules, vertexPoint, type Network } from './network'

/** A place on a road: `share` of the way along a segment, and `gapM` from the point that was asked about. */
export type RoadSpot = { gapM: number; point: Point; segment: number; share: number }

/** Beyond this, no road is near. */
const NEAR_M = 3000
const SEARCH_RADII_M = [100, 600, NEAR_M]
const ON_THE_ROAD_M = 100
const METRES_PER_DEGREE = 111_195

function spotOn(network: Network, segment: number, point: Point, squeeze: number): RoadSpot {
  const a = vertexPoint(network, network.tails[2 * segment]!)
  const b = vertexPoint(network, network.tails[2 * segment + 1]!)
  const [east, north] = [(b.lon - a.lon) * squeeze, b.lat - a.lat]
  const along =
    ((point.lon - a.lon) * squeeze * east + (point.lat - a.lat) * north) / (east * east + north * north || 1)
  const share = Math.max(0, Math.min(1, along))
  const nearest = { lat: a.lat + north * share, lon: a.lon + (b.lon - a.lon) * share }

  return { gapM: distanceM(point, nearest), point: nearest, segment, share }
}

export function nearestRoad(
  network: Network,
  point: Point,
  accepts: (segment: number) => boolean
): RoadSpot | undefined {
  const { lat, lon } = point
  const squeeze = Math.cos((lat * Math.PI) / 180)
  for (const radius of SEARCH_RADII_M) {
    const height = radius / METRES_PER_DEGREE
    const width = height / squeeze
    let nearest: RoadSpot | undefined
    for (const segment of network.index.search(lon - width, lat - height, lon + width, lat + height, accepts)) {
      const spot = spotOn(network, segment, point, squeeze)
      if (spot.gapM <= (nearest?.gapM ?? radius)) nearest = spot
    }
    if (nearest) return nearest
  }

  return undefined
}

/** The name of the nearest road that a truck can take. */
export function addressAt(network: Network, point: Point): string | null {
  const spot = nearestRoad(network, point, segment => {
    const { driving, name } = segmentRules(network, segment)

    return driving !== null && name !== null
  })
  if (!spot) return null
  const { name } = segmentRules(network, spot.segment)

  return spot.gapM > ON_THE_ROAD_M ? `Near ${name}` : name
}

export type Point = { lat: number; lon: number }

/** A measured position. `accuracyM` is null when the receiver gave none. */
export type Fix = Point & { accuracyM: number | null; at: number }

const EARTH_RADIUS_M = 6_371_008.8
const RADIANS = Math.PI / 180
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']

/** Haversine distance in metres. */
export function distanceM(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2)
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2)
  const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east

  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)))
}

/** Initial great-circle bearing, in degrees clockwise from north. */
export function bearingDeg(from: Point, to: Point): number {
  const [fromLat, toLat, lonDelta] = [from.lat * RADIANS, to.lat * RADIANS, (to.lon - from.lon) * RADIANS]
  const east = Math.sin(lonDelta) * Math.cos(toLat)
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta)

  return (Math.atan2(east, north) / RADIANS + 360) % 360
}

export function compassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length]!
}

/** Receivers and cameras write 0,0 when they have no position. */
export function isNullIsland(point: Point): boolean {
  return point.lat === 0 && point.lon === 0
}

export function nearestOf<T extends Point>(from: Point, candidates: Iterable<T>): T | undefined {
  let nearest: T | undefined
  let shortest = Infinity
  for (const candidate of candidates) {
    const distance = distanceM(from, candidate)
    if (distance < shortest) {
      nearest = candidate
      shortest = distance
    }
  }

  return nearest
}

export function realPlace<T extends Point>(place: T | null): T | null {
  return place && !isNullIsland(place) ? place : null
}

import { isSeverity } from '@pli/domain/inspections/condition'
import { RATINGS } from '@pli/domain/inspections/ratings'
import type { Point } from '@pli/domain/location/geo'

import type { MapPin, MarkedLine, Size, Viewpoint } from './types'

// Web Mercator, as MapLibre uses it. Doing this here keeps framing and taps the same on both renderers.

export const MIN_ZOOM = 0
export const MAX_ZOOM = 19
export const CLOSE_ZOOM = 15
export const WHOLE_WORLD: Viewpoint = { centre: { lat: 25, lon: 0 }, zoom: MIN_ZOOM }

const WORLD_PIXELS = 512
const MAX_LATITUDE = 85
const RADIANS = Math.PI / 180
/** Keeps framed content clear of the buttons at the side, and a pin's label clear of those at the top. */
const MARGINS = { height: 112, width: 72 }
/** What a sheet usually covers, and the most that it is allowed for on a small phone. */
const SHEET = { height: 380, share: 0.65 }
/** Half of a target for a gloved finger. */
const REACH = 28
/** How many pixels nearer a pin counts for each step in its drawn size. */
const PULL_PER_RANK = 4

/** From 0 at the top of the world to 1 at its foot. */
function toY(lat: number): number {
  const clamped = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat))

  return 0.5 - Math.asinh(Math.tan(clamped * RADIANS)) / (2 * Math.PI)
}

function toLat(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS
}

/** The short way round, so that a line may cross the date line. */
function degreesEast(from: number, to: number): number {
  return to - from - 360 * Math.round((to - from) / 360)
}

function pixelsAround(zoom: number): number {
  return WORLD_PIXELS * 2 ** zoom
}

export function viewpointOver(points: readonly Point[], size: Size): Viewpoint | undefined {
  const [first] = points
  if (!first) return undefined

  let [west, east, south, north] = [0, 0, first.lat, first.lat]
  for (const { lat, lon } of points) {
    const offset = degreesEast(first.lon, lon)
    west = Math.min(west, offset)
    east = Math.max(east, offset)
    south = Math.min(south, lat)
    north = Math.max(north, lat)
  }
  const room = (side: keyof Size) => Math.max(size[side] - 2 * MARGINS[side], size[side] / 2, 1)
  const pixels = Math.min(room('width') / ((east - west) / 360), room('height') / (toY(south) - toY(north)))

  return {
    centre: { lat: toLat((toY(south) + toY(north)) / 2), lon: degreesEast(0, first.lon + (west + east) / 2) },
    zoom: Math.max(MIN_ZOOM, Math.min(CLOSE_ZOOM + 1, Math.log2(pixels / WORLD_PIXELS)))
  }
}

/** Pans just enough to bring a point into the upper part of the map, which a sheet leaves clear. Undefined if it is there. */
export function viewpointRevealing(point: Point, { centre, zoom }: Viewpoint, size: Size): Viewpoint | undefined {
  const covered = Math.min(SHEET.height, size.height * SHEET.share)
  const lowest = toY(centre.lat) + (size.height / 2 - covered) / pixelsAround(zoom)
  const hiddenBy = toY(point.lat) - lowest

  return hiddenBy > 0 ? { centre: { lat: toLat(toY(centre.lat) + hiddenBy), lon: centre.lon }, zoom } : undefined
}

export function pointsInView<T extends Point>(points: readonly T[], { centre, zoom }: Viewpoint, size: Size): T[] {
  const pixels = pixelsAround(zoom)
  const halfWidth = (size.width / 2 / pixels) * 360
  const north = toLat(toY(centre.lat) - size.height / 2 / pixels)
  const south = toLat(toY(centre.lat) + size.height / 2 / pixels)

  return points.filter(
    ({ lat, lon }) => lat >= south && lat <= north && Math.abs(degreesEast(centre.lon, lon)) <= halfWidth
  )
}

/** The nearest of the pins that a finger covers. One that is drawn larger is the likelier target. */
export function pinUnderFinger(pins: readonly MapPin[], touch: Point, zoom: number): MapPin | undefined {
  function pixelsAway({ isSubstation, lat, lon, rating }: MapPin): number {
    const pixels = Math.hypot(degreesEast(touch.lon, lon) / 360, toY(lat) - toY(touch.lat)) * pixelsAround(zoom)

    return pixels - ((isSeverity(rating) ? RATINGS.indexOf(rating) : 0) + (isSubstation ? 1 : 0)) * PULL_PER_RANK
  }
  const covered = pointsInView(pins, { centre: touch, zoom }, { height: 2 * REACH, width: 2 * REACH })
  const distances = covered.map(pixelsAway)

  return covered[distances.indexOf(distances.reduce((least, each) => Math.min(least, each), Infinity))]
}

/** The first of the lines whose path a finger covers. */
export function lineUnderFinger(lines: readonly MarkedLine[], touch: Point, zoom: number): MarkedLine | undefined {
  const pixels = pixelsAround(zoom)
  const onScreen = ({ lat, lon }: Point) => ({
    x: (degreesEast(touch.lon, lon) / 360) * pixels,
    y: (toY(lat) - toY(touch.lat)) * pixels
  })

  function isCovered(from: Point, to: Point): boolean {
    const [start, end] = [onScreen(from), onScreen(to)]
    const [dx, dy] = [end.x - start.x, end.y - start.y]
    const along = Math.max(0, Math.min(1, -(start.x * dx + start.y * dy) / (dx * dx + dy * dy || 1)))

    return Math.hypot(start.x + along * dx, start.y + along * dy) <= REACH
  }

  return lines.find(({ points }) => points.some((point, index) => index > 0 && isCovered(points[index - 1]!, point)))
}

/** How many pixels a distance spans at zoom 0. */
export function pixelsAtWorldZoom(metres: number, lat: number): number {
  return (metres * WORLD_PIXELS) / (40_075_017 * Math.cos(Math.min(MAX_LATITUDE, Math.abs(lat)) * RADIANS))
}

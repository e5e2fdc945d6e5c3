import { distanceM, type Point } from '@pli/domain/location/geo'
import Flatbush from 'flatbush'

import { spansOf } from './poleOrder'

/** `isWrong` when no line could reach that far, or when a slip of the pen explains it. */
export type FarPoint<T> = { distanceM: number; isWrong: boolean; point: T; slip: string | undefined }

/** Neighbours are nearer than this, or than so many of the line's usual spans. Long river crossings stay within it. */
const NEAR = { metres: 5000, spans: 15 }
const REACH = { metres: 100_000, spans: 50 }
/** More poles than this, close together, are a stretch of line. */
const STRAY_POLES = 3

const SLIPS: [string, (point: Point) => Point][] = [
  ['The sign of its longitude seems wrong.', ({ lat, lon }) => ({ lat, lon: -lon })],
  ['The sign of its latitude seems wrong.', ({ lat, lon }) => ({ lat: -lat, lon })],
  ['The signs of its coordinates seem wrong.', ({ lat, lon }) => ({ lat: -lat, lon: -lon })],
  ['Its latitude and longitude seem swapped.', ({ lat, lon }) => ({ lat: lon, lon: lat })]
]

/** The median of each point's distance to the nearer of the next two, which one far point does not change. */
function usualSpan(points: readonly Point[]): number {
  const next = spansOf(points)
  const spans = spansOf(points, 2).map((across, index) => Math.min(across, next[index]!, next[index + 1]!))

  return spans.sort((a, b) => a - b)[spans.length >> 1]!
}

/** Each point joins the group of one shortly before it that is near. The largest group comes first. */
function groupsOf<T extends Point>(points: readonly T[], nearM: number): T[][] {
  const groupAt: T[][] = []
  for (const [index, point] of points.entries()) {
    let back = 1
    const deepest = Math.min(index, STRAY_POLES + 1)
    while (back <= deepest && distanceM(points[index - back]!, point) > nearM) back++
    groupAt.push(back <= deepest ? groupAt[index - back]! : [])
    groupAt[index]!.push(point)
  }

  return [...new Set(groupAt)].sort((a, b) => b.length - a.length)
}

/** Gives the distance from any place to the nearest of these points. */
function measurerOf(points: readonly Point[]): (place: Point) => number {
  const index = new Flatbush(points.length)
  for (const { lat, lon } of points) index.add(lon, lat, lon, lat)
  index.finish()
  const nearestTo = (lon: number, lat: number) => points[index.neighbors(lon, lat, 1)[0]!]!

  // The second look is across the date line.
  return place =>
    Math.min(
      ...[place.lon, place.lon - Math.sign(place.lon) * 360].map(lon => distanceM(place, nearestTo(lon, place.lat)))
    )
}

/** The points, listed in order, that are far from all their neighbours. */
export function findFarPoints<T extends Point>(points: readonly T[]): FarPoint<T>[] {
  if (points.length < 3) return []
  const span = usualSpan(points)
  const [nearM, reachM] = [NEAR, REACH].map(({ metres, spans }) => Math.max(metres, spans * span)) as [number, number]
  const [largest, ...others] = groupsOf(points, nearM) as [T[], ...T[][]]
  if (others.length === 0) return []
  const isStray = (group: T[]) => group.length <= STRAY_POLES && group.length < largest.length
  const toLine = measurerOf([largest, ...others.filter(group => !isStray(group))].flat())
  const toLargest = measurerOf(largest)

  return others.flatMap(group => {
    const measure = isStray(group) ? toLine : toLargest
    const slipOf = (point: Point) => SLIPS.find(([, mend]) => measure(mend(point)) <= nearM)?.[0]
    // A whole stretch is far only if one slip, made in each of its rows, explains it.
    const ends = [group[0]!, group.at(-1)!]
    const sharedSlip = ends.every(end => measure(end) > reachM) ? ends.map(slipOf).find(Boolean) : undefined
    if (!isStray(group) && !sharedSlip) return []

    return group.flatMap(point => {
      const distance = measure(point)
      if (distance <= nearM) return []
      const slip = sharedSlip ?? slipOf(point)

      return { distanceM: distance, isWrong: distance > reachM || !!slip, point, slip }
    })
  })
}

import { toPoint } from '@pli/domain/api/roads'
import { distanceM, type Point } from '@pli/domain/location/geo'
import Flatbush from 'flatbush'

import type { Way } from './readRoads'

export type Network = ReturnType<typeof buildNetwork>

/**
 * The roads as flat arrays, which hold 500,000 segments in about 50 MB. A segment joins two vertices, and roads meet
 * where they have a coordinate in common. An arc is a segment in one direction: twice its number, plus one if it is
 * driven backward. So `tails[arc]` is where an arc starts, and `tails[arc ^ 1]` where it ends.
 */
export function buildNetwork(ways: readonly Way[]) {
  const segmentCount = ways.reduce((count, way) => count + way.coordinates.length - 1, 0)
  const vertexIds = new Map<string, number>()
  const [lats, lons]: [number[], number[]] = [[], []]
  const tails = new Int32Array(2 * segmentCount)
  const lengths = new Float32Array(segmentCount)
  const costs = new Float32Array(segmentCount)
  const wayOf = new Int32Array(segmentCount)
  const index = new Flatbush(segmentCount)
  // The arcs that may be driven from a vertex, as linked lists that end in -1.
  const firstArcs: number[] = []
  const nextArcs = new Int32Array(2 * segmentCount)

  function vertexAt({ lat, lon }: Point): number {
    const key = `${Math.round(lat * 1e7)} ${Math.round(lon * 1e7)}`
    if (!vertexIds.has(key)) {
      vertexIds.set(key, lats.length)
      lats.push(lat)
      lons.push(lon)
      firstArcs.push(-1)
    }

    return vertexIds.get(key)!
  }

  function addArc(arc: number, tail: number, isOpen = false): void {
    tails[arc] = tail
    if (!isOpen) return
    nextArcs[arc] = firstArcs[tail]!
    firstArcs[tail] = arc
  }

  ways.forEach(({ coordinates, rules: { driving } }, way) => {
    const points = coordinates.map(toPoint)
    const vertices = points.map(vertexAt)
    for (let step = 1; step < points.length; step++) {
      const [a, b] = [points[step - 1]!, points[step]!]
      const segment = index.add(
        Math.min(a.lon, b.lon),
        Math.min(a.lat, b.lat),
        Math.max(a.lon, b.lon),
        Math.max(a.lat, b.lat)
      )
      lengths[segment] = distanceM(a, b)
      costs[segment] = driving ? (lengths[segment] / driving.metresPerSecond) * driving.reluctance : Infinity
      wayOf[segment] = way
      addArc(2 * segment, vertices[step - 1]!, driving?.forward)
      addArc(2 * segment + 1, vertices[step]!, driving?.backward)
    }
  })
  index.finish()

  return {
    /** Seconds, times the reluctance to use the road. */
    costs,
    firstArcs: Int32Array.from(firstArcs),
    index,
    lats: Float64Array.from(lats),
    lengths,
    lons: Float64Array.from(lons),
    nextArcs,
    rules: ways.map(way => way.rules),
    tails,
    topSpeed: ways.reduce((top, way) => Math.max(top, way.rules.driving?.metresPerSecond ?? 0), 1),
    wayOf
  }
}

export function vertexPoint({ lats, lons }: Network, vertex: number): Point {
  return { lat: lats[vertex]!, lon: lons[vertex]! }
}

export function segmentRules({ rules, wayOf }: Network, segment: number) {
  return rules[wayOf[segment]!]!
}

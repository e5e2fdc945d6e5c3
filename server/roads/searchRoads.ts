import { distanceM, type Point } from '@pli/domain/location/geo'
import FlatQueue from 'flatqueue'

import type { RoadSpot } from './nearestRoad'
import { segmentRules, vertexPoint, type Network } from './network'

/** A drive along `share` of a segment, which ends at `to`. */
export type Step = { segment: number; share: number; to: Point }

export type Search = {
  /** After a failed search, whether the segment can be driven to from the start. */
  reaches: (segment: number) => boolean
  /** Undefined if no road leads there. */
  steps?: Step[]
}

/** Each way in which a spot's segment may be driven, with the share of it that lies before the spot. */
function arcsThrough(network: Network, { segment, share }: RoadSpot) {
  const { backward, forward } = segmentRules(network, segment).driving!
  const both = [
    { arc: 2 * segment, before: share, isOpen: forward },
    { arc: 2 * segment + 1, before: 1 - share, isOpen: backward }
  ]

  // SyncState at a segment's very end is standing at the junction, whichever way the segment runs.
  return both.map(each => ({
    ...each,
    canArrive: each.isOpen || each.before === 0,
    canLeave: each.isOpen || each.before === 1
  }))
}

/** The quickest drive between two spots, by A*. */
export function searchRoads(network: Network, start: RoadSpot, end: RoadSpot): Search {
  const { costs, firstArcs, nextArcs, tails, topSpeed } = network
  const best = new Float64Array(firstArcs.length).fill(Infinity)
  const arrivals = new Int32Array(firstArcs.length)
  const isSettled = new Uint8Array(firstArcs.length)
  const queue = new FlatQueue<number>()
  const [exits, entries] = [arcsThrough(network, start), arcsThrough(network, end)]
  const reaches = (segment: number) =>
    arcsThrough(network, { ...start, segment, share: 0.5 }).some(({ arc, isOpen }) => isOpen && isSettled[tails[arc]!])

  function offer(arc: number, cost: number, arrival: number): void {
    const vertex = tails[arc ^ 1]!
    if (cost >= best[vertex]!) return
    best[vertex] = cost
    arrivals[vertex] = arrival
    queue.push(vertex, cost + distanceM(vertexPoint(network, vertex), end.point) / topSpeed)
  }

  function stepsTo(last: number): Step[] {
    const steps: Step[] = []
    let vertex = last
    for (; arrivals[vertex]! >= 0; vertex = tails[arrivals[vertex]!]!) {
      steps.push({ segment: arrivals[vertex]! >> 1, share: 1, to: vertexPoint(network, vertex) })
    }
    const { before } = exits[~arrivals[vertex]!]!
    steps.push({ segment: start.segment, share: 1 - before, to: vertexPoint(network, vertex) })

    return steps.reverse()
  }

  const isStraightOn = exits.some(({ before, isOpen }, way) => isOpen && before <= entries[way]!.before)
  if (start.segment === end.segment && isStraightOn) {
    return { reaches, steps: [{ segment: start.segment, share: Math.abs(end.share - start.share), to: end.point }] }
  }

  // A negative arrival marks the first vertex, and names the exit that led to it.
  exits.forEach(({ arc, before, canLeave }, way) => canLeave && offer(arc, costs[start.segment]! * (1 - before), ~way))
  const ends = entries.filter(entry => entry.canArrive)
  let winner: { before: number; cost: number; vertex: number } | undefined
  while (queue.length > 0 && queue.peekValue()! < (winner?.cost ?? Infinity)) {
    const vertex = queue.pop()!
    if (isSettled[vertex]) continue
    isSettled[vertex] = 1
    for (const { arc, before } of ends) {
      if (tails[arc] !== vertex) continue
      const cost = best[vertex]! + costs[end.segment]! * before
      if (cost < (winner?.cost ?? Infinity)) winner = { before, cost, vertex }
    }
    for (let arc = firstArcs[vertex]!; arc >= 0; arc = nextArcs[arc]!) offer(arc, best[vertex]! + costs[arc >> 1]!, arc)
  }

  return {
    reaches,
    steps: winner && [...stepsTo(winner.vertex), { segment: end.segment, share: winner.before, to: end.point }]
  }
}

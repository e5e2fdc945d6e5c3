import { parentPort, workerData } from 'node:worker_threads'

import type { TileSet } from '@pli/domain/api/roads'
import type { Point } from '@pli/domain/location/geo'

import { cutTile, LAST_ROAD_ZOOM, ROAD_LAYER } from './cutTile'
import { findRoute } from './findRoute'
import { addressAt } from './nearestRoad'
import { buildNetwork } from './network'
import { readRoads } from './readRoads'
import { FIRST_ROAD_ZOOM } from './roadRules'
import type { RoadSource, TileAddress } from './types'

// The entry of the thread that holds the roads, so that a long route never holds up a sync.

export type Methods = typeof methods
export type MethodCall = { [Name in keyof Methods]: [Name, ...Parameters<Methods[Name]>] }[keyof Methods]

/** The parsed file is several times the size of the network, and is let go on return. */
function load(source: RoadSource) {
  const { ways, ...about } = readRoads(source)

  return { about, network: buildNetwork(ways) }
}

const { about, network } = load(workerData as RoadSource)
const methods = {
  reverse: (point: Point) => addressAt(network, point),
  route: (from: Point, to: Point) => findRoute(network, from, to),
  tile: (address: TileAddress) => cutTile(network, address),
  tileSet: (): TileSet => ({
    ...about,
    bounds: [network.index.minX, network.index.minY, network.index.maxX, network.index.maxY],
    layers: [ROAD_LAYER],
    maxZoom: LAST_ROAD_ZOOM,
    minZoom: FIRST_ROAD_ZOOM,
    type: 'vector'
  })
}

parentPort!.on('message', ([name, ...input]: MethodCall) => {
  parentPort!.postMessage((methods[name] as (...given: typeof input) => unknown)(...input))
})

import { toLonLat } from '@pli/domain/api/roads'
import type { Feature, LineString } from 'geojson'
import GeoJSONVT from 'geojson-vt'
import vtPbf from 'vt-pbf'

import { segmentRules, vertexPoint, type Network } from './network'
import type { Tile, TileAddress } from './types'

export const ROAD_LAYER = 'roads'
export const LAST_ROAD_ZOOM = 14
export const VECTOR_TILE = 'application/vnd.mapbox-vector-tile'

/** A share of a tile's width, so that a wide road just outside still shows its edge. */
const BUFFER = 1 / 64

function boundsOf({ x, y, z }: TileAddress): [number, number, number, number] {
  const lon = (column: number) => (column / 2 ** z) * 360 - 180
  const lat = (row: number) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI

  return [lon(x - BUFFER), lat(y + 1 + BUFFER), lon(x + 1 + BUFFER), lat(y - BUFFER)]
}

/** Each tile is cut from its own few roads. One tiler for the whole file would keep every tile that it ever made. */
export function cutTile(network: Network, address: TileAddress): Tile | null {
  const { index, tails, wayOf } = network
  const { x, y, z } = address
  const isShown = (segment: number) => segmentRules(network, segment).minZoom <= z
  const positionOf = (arc: number) => toLonLat(vertexPoint(network, tails[arc]!))
  const features: Feature<LineString>[] = []
  let previous = -2

  for (const segment of Int32Array.from(index.search(...boundsOf(address), isShown)).sort()) {
    if (segment !== previous + 1 || wayOf[segment] !== wayOf[previous]) {
      const { kind, name } = segmentRules(network, segment)
      const geometry: LineString = { coordinates: [positionOf(2 * segment)], type: 'LineString' }
      features.push({ geometry, properties: { highway: kind, ...(name && { name }) }, type: 'Feature' })
    }
    features.at(-1)!.geometry.coordinates.push(positionOf(2 * segment + 1))
    previous = segment
  }

  const tiler = new GeoJSONVT({ features, type: 'FeatureCollection' }, { indexMaxZoom: 0, maxZoom: LAST_ROAD_ZOOM })
  const tile = tiler.getTile(z, x, y)
  if (!tile?.features.length) return null
  // The package's published types name a tiler where it takes a tile.
  const layers = { [ROAD_LAYER]: tile } as unknown as Parameters<typeof vtPbf.fromGeojsonVt>[0]

  return { bytes: vtPbf.fromGeojsonVt(layers, { version: 2 }), type: VECTOR_TILE }
}

import { toLonLat } from '@pli/domain/api/roads'
import type { Point } from '@pli/domain/location/geo'

import type { BaseTiles } from './types'

/** Places in one cell of this many degrees share an area. */
const CELL = 0.01
/** About 2.2 km from the cell's middle, which leaves at least 1.5 km around any place in it. */
const REACH = 0.02
const ZOOMS = { closest: 16, widest: 8 }
const MAX_LATITUDE = 85

/** A piece of the server's map to keep on the device. `key` changes with the map's version. */
export type Area = {
  /** West, south, east, north. */
  bounds: [number, number, number, number]
  key: string
  maxZoom: number
  minZoom: number
  tiles: BaseTiles
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value))
}

/** Null where the server's map does not reach. */
export function areaAround(place: Point, tiles: BaseTiles): Area | null {
  const { bounds, maxZoom, minZoom } = tiles.tileSet
  const [west, south, east, north] = bounds
  const [column, row] = toLonLat(place).map(degrees => Math.round(degrees / CELL)) as [number, number]
  const [lon, lat] = [column * CELL, clamp(row * CELL, -MAX_LATITUDE, MAX_LATITUDE)]
  const width = REACH / Math.cos((lat * Math.PI) / 180)
  const shared: Area['bounds'] = [
    Math.max(west, lon - width),
    Math.max(south, lat - REACH),
    Math.min(east, lon + width),
    Math.min(north, lat + REACH)
  ]
  if (shared[0] > shared[2] || shared[1] > shared[3]) return null

  return {
    bounds: shared,
    key: `${tiles.url} ${column} ${row}`,
    maxZoom: clamp(ZOOMS.closest, minZoom, maxZoom),
    minZoom: clamp(ZOOMS.widest, minZoom, maxZoom),
    tiles
  }
}

export function tileUrlsOf({ bounds: [west, south, east, north], maxZoom, minZoom, tiles }: Area): string[] {
  const urls: string[] = []
  for (let z = minZoom; z <= maxZoom; z++) {
    const index = (share: number) => clamp(Math.floor(share * 2 ** z), 0, 2 ** z - 1)
    const xOf = (lon: number) => index((lon + 180) / 360)
    const yOf = (lat: number) => index((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2)
    for (let x = xOf(west); x <= xOf(east); x++) {
      for (let y = yOf(north); y <= yOf(south); y++) urls.push(tiles.url.replace('{z}/{x}/{y}', `${z}/${x}/${y}`))
    }
  }

  return urls
}

import type { Directions, TileSet } from '@pli/domain/api/roads'
import type { Point } from '@pli/domain/location/geo'

export type TileAddress = { x: number; y: number; z: number }
export type Tile = { bytes: Uint8Array; type: string }

/** All that the product asks about roads. The operator's road file and the stand-in both sit behind it. */
export type Router = {
  reverse(point: Point): Promise<string | null>
  route(from: Point, to: Point): Promise<Directions>
}

export type TileSource = {
  /** Null where there is nothing to draw. */
  tile(address: TileAddress): Promise<Tile | null>
  tileSet(): Promise<TileSet | null>
}

export type Closable = { close(): Promise<unknown> }

/** A path, or the GeoJSON itself. */
export type RoadSource = { file: string } | { geoJson: string }

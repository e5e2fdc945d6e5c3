import * as z from 'zod'

import type { Point } from '../location/geo'
import { coordinatesSchema } from '../location/schemas'

// What the server answers about roads: directions, addresses and map tiles.

const ESTIMATE_REASONS = ['no_road_map', 'no_road_at_start', 'no_road_at_end', 'roads_lead_no_nearer'] as const
export type EstimateReason = (typeof ESTIMATE_REASONS)[number]

export const directionsSchema = z.object({
  distanceM: z.number().describe('Of the drive, without the stretches off the road'),
  durationS: z.number(),
  estimateReason: z.enum(ESTIMATE_REASONS).optional().describe('Why it is an estimate. The list may grow.'),
  isEstimate: z.boolean().describe('The path is the direct line, and the figures come from it'),
  lastStretchM: z.number().describe('From the end of the path, where the road is left, to the destination'),
  path: z.array(coordinatesSchema).describe('What is driven')
})
export type Directions = z.output<typeof directionsSchema>

export const reverseSchema = z.object({ address: z.string().nullable().describe('Null where no named road is near') })
export type Reverse = z.output<typeof reverseSchema>

const tileSetSchema = z.object({
  attribution: z.string().describe('Plain text'),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).describe('West, south, east, north'),
  layers: z.array(z.string()).describe('Of vector tiles'),
  maxZoom: z.int(),
  minZoom: z.int(),
  type: z.enum(['raster', 'vector']),
  version: z.string().describe('Changes with the data. Sent as `v`, it lets a tile be kept for good.')
})
export type TileSet = z.output<typeof tileSetSchema>

export const tilesSchema = z.object({ tileSet: tileSetSchema.nullable().describe('Null if the server has no map') })
export type Tiles = z.output<typeof tilesSchema>

/** A point in the order of GeoJSON and MapLibre. */
export function toLonLat({ lat, lon }: Point): [number, number] {
  return [lon, lat]
}

export function toPoint([lon, lat]: readonly number[]): Point {
  return { lat: lat!, lon: lon! }
}

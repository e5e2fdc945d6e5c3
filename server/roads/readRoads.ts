import { createHash } from 'node:crypto'
import { readFileSync, statSync } from 'node:fs'

import { megabytes } from '@pli/domain/api/limits'
import * as z from 'zod'

import { isRoad, rulesOf, unpackTags, type RoadRules } from './roadRules'
import type { RoadSource } from './types'

export const MAX_ROAD_FILE_BYTES = 256 * 1024 * 1024

export type Way = { coordinates: number[][]; rules: RoadRules }

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.unknown().optional(), type: z.string() }).nullable(),
  properties: z.record(z.string(), z.unknown()).nullish()
})
const fileSchema = z.object({ attribution: z.string().catch(''), features: z.array(featureSchema) })

function isPosition(position: unknown): boolean {
  const [lon, lat] = Array.isArray(position) ? position : []

  return typeof lon === 'number' && typeof lat === 'number' && Math.abs(lon) <= 180 && Math.abs(lat) <= 90
}

function waysOf({ geometry, properties }: z.output<typeof featureSchema>, index: number): Way[] {
  if (geometry?.type !== 'LineString' && geometry?.type !== 'MultiLineString') return []
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates
  if (!Array.isArray(lines) || !lines.every(line => Array.isArray(line) && line.every(isPosition))) {
    throw new Error(`feature ${index + 1} is not in degrees of longitude and latitude (WGS 84)`)
  }
  const tags = unpackTags(properties ?? {})
  if (!isRoad(tags)) return []
  const rules = rulesOf(tags)

  return (lines as number[][][]).filter(line => line.length > 1).map(coordinates => ({ coordinates, rules }))
}

function textOf(file: string): string {
  if (statSync(file).size > MAX_ROAD_FILE_BYTES) throw new Error(`the limit is ${megabytes(MAX_ROAD_FILE_BYTES)}`)

  return new TextDecoder().decode(readFileSync(file))
}

/** Reads the roads of a GeoJSON FeatureCollection. Its other features are passed over. */
export function readRoads(source: RoadSource): { attribution: string; version: string; ways: Way[] } {
  const text = 'file' in source ? textOf(source.file) : source.geoJson
  const collection = fileSchema.safeParse(JSON.parse(text)).data
  if (!collection) throw new Error('it is not a GeoJSON FeatureCollection')
  const ways = collection.features.flatMap(waysOf)
  if (ways.length === 0) throw new Error('it holds no lines')
  const version = createHash('sha256').update(text).digest('hex').slice(0, 12)

  return { attribution: collection.attribution, version, ways }
}

import * as z from 'zod'

import { distinctHeaders } from '../headers'
import { checkCount, cleanCell, quote, refuseFile, type Row, type Table } from '../table'

const OTHER_SHAPES = ['LineString', 'MultiLineString', 'Polygon', 'MultiPolygon']

const geometrySchema = z.object({
  coordinates: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  type: z.string()
})
const featureSchema = z.object({
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish().catch(null)
})
const collectionSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(collection => collection.features),
  z.looseObject({ type: z.literal('Feature') }).transform(feature => [feature])
])

function textOf(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? cleanCell(String(value)) : ''
}

/** The positions of a geometry's points: none for a path or an area, and undefined if it is no geometry. */
function pointsOf(geometry: unknown): unknown[] | undefined {
  const { coordinates = [], geometries = [], type = '' } = geometrySchema.safeParse(geometry).data ?? {}
  if (type === 'Point') return [coordinates]
  if (type === 'MultiPoint') return coordinates
  if (type === 'GeometryCollection') return geometries.flatMap(part => pointsOf(part) ?? [])

  return OTHER_SHAPES.includes(type) ? [] : undefined
}

/** A row for each point, with the feature's properties as columns. A path's vertices are not poles. */
export function fromFeatures(features: readonly unknown[]): Table {
  const columns = new Map<string, number>()
  const rows: Row[] = []
  let shapeCount = 0
  features.forEach((feature, index) => {
    const { geometry, properties } = featureSchema.safeParse(feature).data ?? {}
    const points = pointsOf(geometry)
    if (!points) return rows.push({ cells: [], fault: 'It has no point that can be read.', number: index + 1 })
    if (points.length === 0) return shapeCount++
    const values: string[] = []
    for (const [key, value] of Object.entries(properties ?? {})) {
      if (!columns.has(key)) checkCount(columns.set(key, columns.size).size, 'columns')
      values[columns.get(key)!] = textOf(value)
    }

    return points.forEach(point => {
      const [lon, lat] = Array.isArray(point) ? point : []
      checkCount(rows.push({ cells: [textOf(lat), textOf(lon), ...values], number: index + 1 }), 'rows')
    })
  })
  if (rows.length === 0)
    refuseFile('This file has no points. Poles and substations are read from points, not from paths or areas.')
  const notes = shapeCount > 0 ? [`Paths and areas are not imported, and this file has ${shapeCount}.`] : []
  const headers = distinctHeaders(['Point latitude', 'Point longitude', ...[...columns.keys()].map(cleanCell)])

  return { headers, isMap: true, notes, rows }
}

export function parseOrRefuse<T>(format: string, parse: () => T): T {
  try {
    return parse()
  } catch (error) {
    return refuseFile(`This is not valid ${format}: ${quote(cleanCell((error as Error).message))}. Export it again.`)
  }
}

export function readGeoJson(text: string): Table {
  const features = collectionSchema.safeParse(parseOrRefuse('JSON', () => JSON.parse(text))).data

  return features ? fromFeatures(features) : refuseFile('This JSON is not GeoJSON: it has no list of features.')
}

import { toLonLat } from '@pli/domain/api/roads'
import { CONDITION_LABELS, CONDITIONS, isSeverity } from '@pli/domain/inspections/condition'
import type { Point } from '@pli/domain/location/geo'
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson'

import type { MapPath, MapPin, MarkedLine } from './types'

export type NumberedPath = { id: string; points: MapPath }

export function collectionOf(features: Feature[]): FeatureCollection {
  return { features, type: 'FeatureCollection' }
}

export function pointFeature(point: Point, properties: GeoJsonProperties): Feature {
  return { geometry: { coordinates: toLonLat(point), type: 'Point' }, properties, type: 'Feature' }
}

/** Longitudes run on past 180 where a line crosses the date line, or it would be drawn round the world. */
export function unbroken(points: MapPath): number[][] {
  let lon = points[0]?.lon ?? 0

  return points.map(point => {
    const turnsOfTheWorld = Math.round((lon - point.lon) / 360)
    lon = point.lon + 360 * turnsOfTheWorld

    return [lon, point.lat]
  })
}

/** None for fewer than two points. */
export function lineFeatures(points: MapPath, properties: GeoJsonProperties): Feature[] {
  if (points.length < 2) return []

  return [{ geometry: { coordinates: unbroken(points), type: 'LineString' }, properties, type: 'Feature' }]
}

export function pathData(paths: readonly NumberedPath[]): FeatureCollection {
  return collectionOf(paths.flatMap(({ id, points }) => lineFeatures(points, { id })))
}

export function markedLineData(lines: readonly MarkedLine[]): FeatureCollection {
  const worstLast = [...lines].sort((a, b) => CONDITIONS.indexOf(a.rating) - CONDITIONS.indexOf(b.rating))

  return collectionOf(worstLast.flatMap(({ id, points, rating }) => lineFeatures(points, { id, rating })))
}

function pinFeature(pin: MapPin): Feature {
  return pointFeature(pin, { id: pin.id, kind: pin.isSubstation ? 'substation' : 'pole', rating: pin.rating })
}

/** Substations come after poles and the worst come last, so that they are drawn on top. */
export function pinData(pins: readonly MapPin[]): FeatureCollection {
  const byKind = [...pins.filter(pin => !pin.isSubstation), ...pins.filter(pin => pin.isSubstation)]

  return collectionOf(CONDITIONS.flatMap(rating => byKind.filter(pin => pin.rating === rating).map(pinFeature)))
}

/** The worst come first, so that they keep their label where there is no room for all. */
export function labelData(pins: readonly MapPin[]): FeatureCollection {
  const worstFirst = [...pins].sort((a, b) => CONDITIONS.indexOf(b.rating) - CONDITIONS.indexOf(a.rating))

  return collectionOf(
    worstFirst.map(pin =>
      pointFeature(pin, { text: isSeverity(pin.rating) ? `${pin.label}\n${CONDITION_LABELS[pin.rating]}` : pin.label })
    )
  )
}

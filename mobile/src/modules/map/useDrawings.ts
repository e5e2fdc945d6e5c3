import type { Point } from '@pli/domain/location/geo'
import type { FeatureCollection } from 'geojson'
import { useMemo, useState } from 'react'

import {
  collectionOf,
  labelData,
  lineFeatures,
  markedLineData,
  pathData,
  pinData,
  pointFeature,
  type NumberedPath
} from './features'
import {
  accuracyLayers,
  labelLayers,
  markedLineLayers,
  pathLayers,
  pickedLayers,
  pinLayers,
  positionLayers,
  routeLayers,
  selectionLayers,
  trailLayers,
  truckLayers
} from './layers'
import { createPatcher, type Patched } from './patching'
import type { Drawing, MapContent, MapPin, MapTrail } from './types'
import type { PinsToDraw } from './usePinsToDraw'
import { pixelsAtWorldZoom } from './viewport'

const NONE: readonly never[] = []
const MAX_CHANGED_PINS = 500
const MAX_CHANGED_PATHS = 20

function isSamePlace(a: Point, b: Point): boolean {
  return a.lat === b.lat && a.lon === b.lon
}

function isSamePin(a: MapPin, b: MapPin): boolean {
  return a.rating === b.rating && isSamePlace(a, b)
}

function isSamePath({ points: a }: NumberedPath, { points: b }: NumberedPath): boolean {
  return a === b || (a.length === b.length && a.every((point, index) => isSamePlace(point, b[index]!)))
}

function usePatchedDrawings<T>(
  id: string,
  { base, changed, hiddenIds }: Patched<T>,
  toData: (items: readonly T[]) => FeatureCollection,
  toLayers: typeof pinLayers
): Drawing[] {
  const data = useMemo(() => toData(base), [base, toData])

  return useMemo(
    () => [
      { data, id, layers: toLayers(id, hiddenIds) },
      { data: toData(changed), id: `changed-${id}`, layers: toLayers(`changed-${id}`) }
    ],
    [changed, data, hiddenIds, id, toData, toLayers]
  )
}

function usePinDrawings(id: string, pins: readonly MapPin[]): Drawing[] {
  const [patch] = useState(() => createPatcher(isSamePin, MAX_CHANGED_PINS))
  const patched = useMemo(() => patch(pins), [patch, pins])

  return usePatchedDrawings(id, patched, pinData, pinLayers)
}

function useDrawing<T>(
  id: string,
  input: T | null | undefined,
  toData: (input: T) => FeatureCollection,
  toLayers: (id: string) => Drawing['layers']
): Drawing {
  return useMemo(
    () => ({ data: input ? toData(input) : collectionOf([]), id, layers: toLayers(id) }),
    [id, input, toData, toLayers]
  )
}

const pointData = (point: Point) => collectionOf([pointFeature(point, null)])
const selectionData = (pin: MapPin) => pinData([pin])

function trailData({ inspected, stretches }: MapTrail) {
  return collectionOf([
    ...stretches.flatMap((stretch, index) => lineFeatures(stretch, { stretch: index })),
    ...inspected.map(pole => pointFeature(pole, { isInspected: true }))
  ])
}

function accuracyData(fix: NonNullable<MapContent['position']>) {
  return collectionOf([pointFeature(fix, { worldRadius: pixelsAtWorldZoom(fix.accuracyM ?? 0, fix.lat) })])
}

function routeData({ direct, road }: NonNullable<MapContent['route']>) {
  return collectionOf([
    ...lineFeatures(road, { way: 'road' }),
    ...direct.flatMap(stretch => lineFeatures(stretch, { way: 'direct' }))
  ])
}

/** Turns the content into sources and layers, and keeps each one's identity for as long as its input does. */
export function useDrawings(content: MapContent, { labelled, marked, plain }: PinsToDraw): Drawing[] {
  const { markedLines, paths = NONE, picked, pins = NONE, position, route, selectedId, trail } = content
  const [patchPaths] = useState(() => createPatcher(isSamePath, MAX_CHANGED_PATHS))
  const patchedPaths = useMemo(
    () => patchPaths(paths.map((points, index) => ({ id: String(index), points }))),
    [patchPaths, paths]
  )
  const selected = useMemo(() => (selectedId ? pins.find(pin => pin.id === selectedId) : null), [pins, selectedId])

  return [
    useDrawing('accuracy', position, accuracyData, accuracyLayers),
    useDrawing('marked-lines', markedLines, markedLineData, markedLineLayers),
    ...usePatchedDrawings('paths', patchedPaths, pathData, pathLayers),
    useDrawing('trail', trail, trailData, trailLayers),
    useDrawing('route', route, routeData, routeLayers),
    ...usePinDrawings('poles', plain),
    ...usePinDrawings('pins', marked),
    useDrawing('selection', selected, selectionData, selectionLayers),
    useDrawing('labels', labelled, labelData, labelLayers),
    useDrawing('truck', trail?.truck, pointData, truckLayers),
    useDrawing('position', position, pointData, positionLayers),
    useDrawing('picked', picked, pointData, pickedLayers)
  ]
}

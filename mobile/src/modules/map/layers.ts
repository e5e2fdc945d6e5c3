import { colors, ratingColors } from '@constants/theme'
import type {
  CircleLayerSpecification,
  LayerSpecification,
  LineLayerSpecification
} from '@maplibre/maplibre-react-native'

import { LABEL_FONT } from './baseStyle'
import type { Expression } from './types'
import { MAX_ZOOM } from './viewport'

// How each kind of content looks, on both renderers. Each function takes the id of its source.

const { accent, accentBright: trail, ink, white: ring } = colors
const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const
const RATING: Expression = ['get', 'rating']
const RATING_COLOR: Expression = [
  'match',
  RATING,
  'critical',
  ratingColors.critical.pin,
  'major',
  ratingColors.major.pin,
  'minor',
  ratingColors.minor.pin,
  'ok',
  ratingColors.ok.pin,
  'closed',
  ratingColors.closed.pin,
  ratingColors.uninspected.pin
]
const IS_SUBSTATION: Expression = ['==', ['get', 'kind'], 'substation']

function circle(source: string, id: string, paint: CircleLayerSpecification['paint']): CircleLayerSpecification {
  return { id, paint, source, type: 'circle' }
}

function line(source: string, id: string, paint: LineLayerSpecification['paint']): LineLayerSpecification {
  return { id, layout: ROUND, paint, source, type: 'line' }
}

function except(ids: string[]): Expression {
  return ids.length > 0 ? ['match', ['get', 'id'], ids, false, true] : ['has', 'id']
}

/** Worse is larger. Poles with no trouble shrink the most from afar, so that trouble stands out along a line. */
function pinRadius(extra: number): Expression {
  const sized = (ok: number, minor: number, major: number, critical: number): Expression => [
    '+',
    extra,
    [
      'max',
      ['case', IS_SUBSTATION, major, 0],
      ['match', RATING, 'critical', critical, 'major', major, 'minor', minor, ok]
    ]
  ]

  return [
    'interpolate',
    ['linear'],
    ['zoom'],
    6,
    sized(1, 1.5, 2.25, 3.5),
    10,
    sized(2, 3.5, 4.5, 6.5),
    13,
    sized(5, 7, 9, 12)
  ]
}

/** A pole has a white rim, and a substation a heavy dark one. */
export function pinLayers(source: string, hiddenIds: string[] = []): LayerSpecification[] {
  const rim = (pole: number, substation: number): Expression => ['case', IS_SUBSTATION, substation, pole]

  return [
    {
      ...circle(source, source, {
        'circle-color': RATING_COLOR,
        'circle-radius': pinRadius(0),
        'circle-stroke-color': ['case', IS_SUBSTATION, ink, ring],
        'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 6, rim(0, 1.5), 10, rim(0.5, 3), 13, rim(2, 4)]
      }),
      filter: except(hiddenIds)
    }
  ]
}

export function pathLayers(source: string, hiddenIds: string[] = []): LayerSpecification[] {
  const width: Expression = ['interpolate', ['linear'], ['zoom'], 6, 1, 13, 2.5]

  return [{ ...line(source, source, { 'line-color': ink, 'line-width': width }), filter: except(hiddenIds) }]
}

/** A band under the line's path, wider when it is worse. */
export function markedLineLayers(source: string): LayerSpecification[] {
  const sized = (least: number): Expression => ['*', least, ['match', RATING, 'critical', 1.6, 'major', 1.3, 1]]
  const width: Expression = ['interpolate', ['linear'], ['zoom'], 6, sized(3), 13, sized(7)]

  return [line(source, source, { 'line-color': RATING_COLOR, 'line-width': width })]
}

export function selectionLayers(source: string): LayerSpecification[] {
  return [
    circle(source, source, {
      'circle-opacity': 0,
      'circle-radius': pinRadius(7),
      'circle-stroke-color': accent,
      'circle-stroke-width': 3
    })
  ]
}

export function labelLayers(source: string): LayerSpecification[] {
  return [
    {
      id: source,
      layout: {
        'text-anchor': 'bottom',
        'text-field': ['get', 'text'],
        'text-font': [LABEL_FONT],
        'text-max-width': 8,
        'text-offset': [0, -1.1],
        'text-size': 14
      },
      paint: { 'text-color': ink, 'text-halo-color': ring, 'text-halo-width': 1.5 },
      source,
      type: 'symbol'
    }
  ]
}

export function routeLayers(source: string): LayerSpecification[] {
  const isRoad: Expression = ['==', ['get', 'way'], 'road']

  return [
    { ...line(source, `${source}-edge`, { 'line-color': ring, 'line-width': 10 }), filter: isRoad },
    { ...line(source, `${source}-road`, { 'line-color': accent, 'line-width': 6 }), filter: isRoad },
    {
      ...line(source, `${source}-direct`, { 'line-color': accent, 'line-dasharray': [0.1, 2], 'line-width': 5 }),
      filter: ['!', isRoad]
    }
  ]
}

export function trailLayers(source: string): LayerSpecification[] {
  const halo = circle(source, `${source}-inspected`, {
    'circle-color': ring,
    'circle-radius': ['interpolate', ['linear'], ['zoom'], 9, 4, 15, 13],
    'circle-stroke-color': accent,
    'circle-stroke-width': 3
  })

  return [
    line(source, source, { 'line-color': accent, 'line-dasharray': [1, 2], 'line-width': 3 }),
    { ...halo, filter: ['has', 'isInspected'] }
  ]
}

export function truckLayers(source: string): LayerSpecification[] {
  return [
    circle(source, source, {
      'circle-color': ink,
      'circle-radius': 9,
      'circle-stroke-color': ring,
      'circle-stroke-width': 3
    }),
    {
      id: `${source}-label`,
      layout: {
        'text-allow-overlap': true,
        'text-anchor': 'top',
        'text-field': 'Truck',
        'text-font': [LABEL_FONT],
        'text-offset': [0, 0.9],
        'text-size': 14
      },
      paint: { 'text-color': ink, 'text-halo-color': ring, 'text-halo-width': 1.5 },
      source,
      type: 'symbol'
    }
  ]
}

export function accuracyLayers(source: string): LayerSpecification[] {
  const radius: Expression = ['get', 'worldRadius']

  return [
    circle(source, source, {
      'circle-color': trail,
      'circle-opacity': 0.22,
      'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 0, radius, MAX_ZOOM, ['*', radius, 2 ** MAX_ZOOM]]
    })
  ]
}

export function positionLayers(source: string): LayerSpecification[] {
  return [
    circle(source, source, {
      'circle-color': accent,
      'circle-radius': 7,
      'circle-stroke-color': ring,
      'circle-stroke-width': 3
    })
  ]
}

/** A target: a ring round the exact point. */
export function pickedLayers(source: string): LayerSpecification[] {
  return [
    circle(source, `${source}-ring`, {
      'circle-color': ring,
      'circle-opacity': 0.6,
      'circle-radius': 14,
      'circle-stroke-color': ink,
      'circle-stroke-width': 3
    }),
    circle(source, source, { 'circle-color': ink, 'circle-radius': 4 })
  ]
}

// @maplibre/maplibre-react-native: MLRNMapView and the sources and layers, in Objective-C and Kotlin. Each part renders
// as a host element of its own name, so that a test can read what the map was asked to draw.

import { createElement, useImperativeHandle, useState } from 'react'

import { fault } from '../faults'
import { phone } from '../phone'

function host(name) {
  return function Part(props) {
    // The library's useFrozenId.ts.
    const [firstId] = useState(props.id)
    if (props.id && props.id !== firstId) throw new Error('`id` cannot be changed')

    return createElement(name, { testID: props.id ?? name, ...props })
  }
}

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ easeTo: move => void phone.map.moves.push(move) }))

  return createElement('Camera', props)
}

/** MapLibre fetches a font by its address, and an Android resource's name is none. */
function checkFonts(style) {
  const faces = Object.values((typeof style === 'string' ? JSON.parse(style) : style)['font-faces'] ?? {}).flat()
  for (const url of faces.map(face => face?.url ?? face)) {
    if (!/^(asset|file):\/\//.test(url)) fault(`The map has no labels: its font "${url}" is not a file.`)
  }
}

export function Map(props) {
  checkFonts(props.mapStyle)

  return createElement('Map', props)
}

export const GeoJSONSource = host('GeoJSONSource')
export const Layer = host('Layer')
export const RasterSource = host('RasterSource')
export const VectorSource = host('VectorSource')
export { OfflineManager } from './offlinePacks'
export const TransformRequestManager = { addHeader: ({ name, value }) => void (phone.map.headers[name] = value) }

import { createElement, useImperativeHandle } from 'react'

// Each part renders as a host element of its own name, so that a test can read what the map was asked to draw.

const host = name => props => createElement(name, { testID: props.id ?? name, ...props })

export const camera = { easeTo: jest.fn() }

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => camera)

  return createElement('Camera', props)
}

export const GeoJSONSource = host('GeoJSONSource')
export const Layer = host('Layer')
export const Map = host('Map')
export const OfflineManager = { clearAmbientCache: jest.fn(async () => {}) }
export const RasterSource = host('RasterSource')
export const TransformRequestManager = { addHeader: jest.fn() }
export const VectorSource = host('VectorSource')

import { bearerHeaders } from '@api/http'
import { currentConnection } from '@modules/session/request'
import { toLonLat } from '@pli/domain/api/roads'
import {
  AJAXError,
  getVersion,
  Map as GlMap,
  prewarm,
  setWorkerCount,
  setWorkerUrl,
  type FilterSpecification,
  type GeoJSONSource,
  type LayerSpecification,
  type StyleSpecification
} from 'maplibre-gl'

import { ABOVE_TILES, baseStyle, TILE_SOURCE, tileLayers } from './baseStyle'
import type { BaseTiles, Drawing, SurfaceProps } from './types'
import { MAX_ZOOM, MIN_ZOOM } from './viewport'

// The browser loads this module, and maplibre-gl with it, when the first map is shown. The style is written in
// the phone's release of the style types, hence the casts.

/** The library's hints would cover the map each time that the page scrolls past it. */
const WORDING = {
  'CooperativeGesturesHandler.MacHelpText': '',
  'CooperativeGesturesHandler.MobileHelpText': '',
  'CooperativeGesturesHandler.WindowsHelpText': '',
  'Map.Title': 'Map. The arrow keys move it.'
}

export type WebMap = ReturnType<typeof openWebMap>
type Options = Pick<SurfaceProps, 'isInPage' | 'onMoved' | 'onPress'> & { onReady: () => void }

/** Throws where the browser has no WebGL. */
export function openWebMap(container: HTMLElement, start: SurfaceProps['target'], options: Options) {
  setWorkerUrl(`/assets/maplibre-gl-worker-${getVersion()}.mjs`)
  // Pins and paths are tiled side by side, by workers that start while WebGL does and outlive each map.
  setWorkerCount(2)
  prewarm()
  const map = new GlMap({
    attributionControl: false,
    center: toLonLat(start.centre),
    container,
    cooperativeGestures: options.isInPage,
    dragRotate: false,
    fadeDuration: 0,
    locale: WORDING,
    maxZoom: MAX_ZOOM,
    minZoom: MIN_ZOOM,
    style: baseStyle() as StyleSpecification,
    touchPitch: false,
    transformRequest: (url, type) => ({ headers: type === 'Tile' ? bearerHeaders(currentConnection()) : {}, url }),
    zoom: start.zoom
  })
  const shown = new Map<string, Drawing>()

  map.touchZoomRotate.disableRotation()
  map.keyboard.disableRotation()
  // These few rules stand in for the library's style sheet, which is mostly for controls that are not used.
  Object.assign(map.getCanvas().style, {
    cursor: 'pointer',
    position: 'absolute',
    touchAction: options.isInPage ? 'pan-x pan-y' : 'none'
  })
  map.on('style.load', options.onReady)
  map.on('click', ({ lngLat }) => options.onPress({ lat: lngLat.lat, lon: lngLat.wrap().lng }))
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter().wrap()
    options.onMoved({ centre: { lat, lon: lng }, zoom: map.getZoom() })
  })
  map.on('error', ({ error }) => {
    // A tile that cannot be fetched is an everyday matter offline: the rest of the map is drawn without it.
    if (!(error instanceof AJAXError)) reportError(error)
  })
  window.addEventListener('online', retryTiles)
  // The only way to ask what a canvas shows, from the console or a test.
  Object.assign(container, { maplibre: map })

  function draw(drawing: Drawing): void {
    const { data, id, layers } = drawing
    const before = shown.get(id)
    shown.set(id, drawing)
    if (!before) {
      map.addSource(id, { data, type: 'geojson' })
      for (const layer of layers) map.addLayer(layer as LayerSpecification)

      return
    }

    if (data !== before.data) void map.getSource<GeoJSONSource>(id)!.setData(data)
    for (const layer of layers) if ('filter' in layer) map.setFilter(layer.id, layer.filter as FilterSpecification)
  }

  function showTiles(tiles: BaseTiles | null): void {
    for (const id of map.getLayersOrder()) if (map.getLayer(id)?.source === TILE_SOURCE) map.removeLayer(id)
    if (map.getSource(TILE_SOURCE)) map.removeSource(TILE_SOURCE)
    if (!tiles) return

    const { bounds, maxZoom, minZoom, type } = tiles.tileSet
    map.addSource(TILE_SOURCE, { bounds, maxzoom: maxZoom, minzoom: minZoom, tiles: [tiles.url], type })
    for (const layer of tileLayers(tiles.tileSet)) map.addLayer(layer as LayerSpecification, ABOVE_TILES)
  }

  function retryTiles(): void {
    if (map.getSource(TILE_SOURCE)) map.refreshTiles(TILE_SOURCE)
  }

  function close(): void {
    window.removeEventListener('online', retryTiles)
    map.remove()
  }

  function goTo({ centre, durationMs, zoom }: SurfaceProps['target']): void {
    map.easeTo({ center: toLonLat(centre), duration: durationMs, zoom })
  }

  return { close, draw, goTo, showTiles }
}

import { bearerHeaders } from '@api/http'
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  RasterSource,
  TransformRequestManager,
  VectorSource,
  type CameraRef
} from '@maplibre/maplibre-react-native'
import { currentConnection } from '@modules/session/request'
import { toLonLat, toPoint } from '@pli/domain/api/roads'
import { useAssets } from 'expo-asset'
import { memo, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import { ABOVE_TILES, baseStyle, LABEL_FONT_FILE, TILE_SOURCE, tileLayers } from './baseStyle'
import type { BaseTiles, Drawing, SurfaceProps } from './types'
import { MAX_ZOOM, MIN_ZOOM } from './viewport'

const NativeDrawing = memo(function NativeDrawing({ data, id, layers }: Drawing) {
  // Given an object, the library would serialise it again whenever a layer changes.
  const json = useMemo(() => JSON.stringify(data), [data])

  return (
    <GeoJSONSource data={json} id={id}>
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  )
})

/** MapLibre keeps the tiles that it has shown in its own cache, and draws from there offline. */
function NativeTiles({ tileSet, url }: BaseTiles) {
  const Source = tileSet.type === 'raster' ? RasterSource : VectorSource

  useLayoutEffect(() => {
    // The map makes no network request but for these tiles.
    for (const [name, value] of Object.entries(bearerHeaders(currentConnection())))
      TransformRequestManager.addHeader({ id: name, name, value })
  }, [])

  return (
    <Source id={TILE_SOURCE} maxzoom={tileSet.maxZoom} minzoom={tileSet.minZoom} tiles={[url]}>
      {tileLayers(tileSet).map(layer => (
        <Layer beforeId={ABOVE_TILES} key={layer.id} {...layer} />
      ))}
    </Source>
  )
}

export function Surface({ drawings, isInPage, onMoved, onPress, target, tiles }: SurfaceProps) {
  const camera = useRef<CameraRef>(null)
  // In an Android release the font is a resource, with no file address until it has been copied out.
  const [fonts, fontError] = useAssets(LABEL_FONT_FILE)
  const fontUrl = fonts?.[0]?.localUri ?? undefined
  const mapStyle = useMemo(() => (fontUrl || fontError) && JSON.stringify(baseStyle(fontUrl)), [fontError, fontUrl])
  const [firstTarget] = useState(target)
  const [isLoaded, setIsLoaded] = useState(false)

  useEffect(() => {
    if (!isLoaded || target === firstTarget) return
    camera.current?.easeTo({ center: toLonLat(target.centre), duration: target.durationMs, zoom: target.zoom })
  }, [firstTarget, isLoaded, target])

  if (!mapStyle) return null

  return (
    <NativeMap
      // A surface view would show through the screens that slide over it.
      androidView="texture"
      attribution={false}
      compass={false}
      dragPan={!isInPage}
      logo={false}
      mapStyle={mapStyle}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={event => onPress(toPoint(event.nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) => onMoved({ centre: toPoint(nativeEvent.center), zoom: nativeEvent.zoom })}
      style={StyleSheet.absoluteFill}
      testID="map-surface"
      touchPitch={false}
      touchRotate={false}
    >
      <Camera
        initialViewState={{ center: toLonLat(firstTarget.centre), zoom: firstTarget.zoom }}
        maxZoom={MAX_ZOOM}
        minZoom={MIN_ZOOM}
        ref={camera}
      />
      {drawings.map(drawing => (
        <NativeDrawing key={drawing.id} {...drawing} />
      ))}
      {tiles && <NativeTiles key={tiles.url} {...tiles} />}
    </NativeMap>
  )
}

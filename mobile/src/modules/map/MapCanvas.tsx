import { Text } from '@components/Text'
import { Tile } from '@components/Tile'
import { space } from '@constants/theme'
import { CONDITION_LABELS, CONDITIONS, type Condition } from '@pli/domain/inspections/condition'
import type { Point } from '@pli/domain/location/geo'
import { formatCount } from '@utils/formatCount'
import { useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { MAP_COLORS } from './mapColors'
import { Surface } from './Surface'
import type { MapContent, MapHandle, MapPin, MarkedLine, Size } from './types'
import { useBaseTiles } from './useBaseTiles'
import { useCamera } from './useCamera'
import { useDrawings } from './useDrawings'
import { usePinsToDraw } from './usePinsToDraw'
import { lineUnderFinger, MAX_ZOOM, MIN_ZOOM, pinUnderFinger } from './viewport'

const NONE: readonly never[] = []

type MapCanvasProps = MapContent & {
  /** Laid over the map. */
  children?: ReactNode
  /** Tiles above the zoom buttons. */
  controls?: ReactNode
  /** What to frame, in place of all the content. */
  fit?: readonly Point[]
  /** The map frames its content again when this changes. */
  fitKey?: unknown
  /** Makes it a band in a scrolling page, to which it leaves the wheel and one-finger drags. Else it fills its parent. */
  height?: number
  /** Keeps the buttons and the children clear of the system's bars on a full-bleed map. */
  insets?: { left: number; right: number; top: number }
  label: string
  onLinePress?: (id: string) => void
  /** A tap that hits no pin, or any tap if pins cannot be pressed. */
  onPick?: (point: Point) => void
  onPinPress?: (id: string) => void
  ref?: Ref<MapHandle>
}

/** What a screen reader says in place of the picture. */
function describeMap(inView: readonly MapPin[], markedLines: readonly MarkedLine[]): string {
  const countByRating = (items: readonly { rating: Condition }[]) =>
    [...CONDITIONS]
      .reverse()
      .map(rating => ({ count: items.filter(item => item.rating === rating).length, rating }))
      .filter(({ count }) => count > 0)
      .map(({ count, rating }) => `${count} ${rating === 'ok' ? 'OK' : CONDITION_LABELS[rating].toLowerCase()}`)
      .join(', ')
  const pins =
    inView.length > 0 ? `${formatCount(inView.length, 'pin')} in view: ${countByRating(inView)}.` : 'No pins in view.'

  return markedLines.length > 0 ? `${pins} Whole lines: ${countByRating(markedLines)}.` : pins
}

/** The one map of the app. It works with no connection, and without gestures. */
export function MapCanvas(props: MapCanvasProps) {
  const {
    children,
    controls,
    height,
    insets,
    label,
    markedLines = NONE,
    onLinePress,
    onPick,
    onPinPress,
    pins = NONE,
    ref
  } = props
  const windowSize = useWindowDimensions()
  const [measured, setMeasured] = useState<Size>()
  const size = measured ?? windowSize
  const { centreOn, frame, reveal, setViewpoint, target, viewpoint, zoomBy } = useCamera(props, size)
  const toDraw = usePinsToDraw(pins, viewpoint, size)
  const drawings = useDrawings(props, toDraw)
  const summary = useMemo(() => describeMap(toDraw.inView, markedLines), [markedLines, toDraw.inView])
  const tiles = useBaseTiles()
  useImperativeHandle(ref, () => ({ centreOn, frame, reveal }))

  function press(point: Point): void {
    const pin = onPinPress && pinUnderFinger(pins, point, viewpoint.zoom)
    const line = onLinePress && !pin && lineUnderFinger(markedLines, point, viewpoint.zoom)
    if (pin) onPinPress(pin.id)
    else if (line) onLinePress(line.id)
    else onPick?.(point)
  }

  return (
    <View
      // A tab that is not in front has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && layout.width > 0 && setMeasured(layout)}
      style={[styles.frame, height ? { height } : styles.fill]}
      testID="map"
    >
      <Surface
        drawings={drawings}
        isInPage={!!height}
        onMoved={setViewpoint}
        onPress={press}
        target={target}
        tiles={tiles}
      />
      <View
        accessible
        aria-label={pins.length > 0 ? `${label}. ${summary}` : label}
        role="img"
        style={styles.summary}
      />
      {!!tiles?.tileSet.attribution && (
        <Text color="muted" style={styles.attribution} variant="caption">
          {tiles.tileSet.attribution}
        </Text>
      )}
      <View style={[styles.clearArea, insets && { left: insets.left, right: insets.right, top: insets.top }]}>
        <View style={styles.controls}>
          {controls}
          <View style={styles.zoom}>
            <Tile
              icon="add"
              isDisabled={viewpoint.zoom >= MAX_ZOOM}
              isRepeatable
              label="Zoom in"
              onPress={() => zoomBy(1)}
            />
            <Tile
              icon="minus"
              isDisabled={viewpoint.zoom <= MIN_ZOOM}
              isRepeatable
              label="Zoom out"
              onPress={() => zoomBy(-1)}
            />
          </View>
        </View>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  attribution: {
    backgroundColor: MAP_COLORS.land,
    bottom: 0,
    fontSize: 12,
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0
  },
  clearArea: { bottom: 0, left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0, top: 0 },
  controls: { gap: space.sm, pointerEvents: 'box-none', position: 'absolute', right: space.md, top: space.md },
  fill: { flex: 1 },
  frame: { backgroundColor: MAP_COLORS.land, overflow: 'hidden' },
  summary: { inset: 0, pointerEvents: 'none', position: 'absolute' },
  zoom: { gap: space.xxs }
})

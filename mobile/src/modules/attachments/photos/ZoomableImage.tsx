import { Tile } from '@components/Tile'
import { space } from '@constants/theme'
import { Image } from 'expo-image'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const MOST_ZOOM = 8
const ZOOM_STEP = 2
/**
 * Android crashes on drawing a bitmap of over 100 MB, so there an image is scaled down. Given a size in the source,
 * expo-image scales to that and not to the view, which would blur at the first zoom. This square takes 64 MB.
 */
const SIZE_LIMIT = Platform.OS === 'android' ? { height: 4096, width: 4096 } : undefined

type ZoomableImageProps = { label: string; uri: string }

/** Zooms by pinch, double tap or button, and pans by dragging. */
export function ZoomableImage({ label, uri }: ZoomableImageProps) {
  const [frame, setFrame] = useState({ height: 0, width: 0 })
  const scale = useSharedValue(1)
  // How far the centre of view is from the photo's, before zooming.
  const x = useSharedValue(0)
  const y = useSharedValue(0)

  function within(shift: number, length: number): number {
    'worklet'
    const slack = (length * (1 - 1 / scale.get())) / 2

    return clamp(shift, -slack, slack)
  }

  function zoomBy(factor: number): void {
    scale.set(withTiming(clamp(scale.get() * factor, 1, MOST_ZOOM)))
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX / scale.get(), frame.width))
      y.set(within(y.get() + changeY / scale.get(), frame.height))
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : ZOOM_STEP ** 2)))
  )
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: within(x.get(), frame.width) },
      { translateY: within(y.get(), frame.height) }
    ]
  }))

  return (
    <View onLayout={event => setFrame(event.nativeEvent.layout)} style={styles.frame}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, styles.untouchable, zoomed]}>
            <Image
              accessibilityLabel={label}
              allowDownscaling={!!SIZE_LIMIT}
              cachePolicy="none"
              contentFit="contain"
              source={{ ...SIZE_LIMIT, uri }}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <Tile icon="zoomIn" isRepeatable label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        <Tile icon="zoomOut" isRepeatable label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { bottom: space.lg, gap: space.xxs, position: 'absolute', right: space.lg },
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  // A mouse would otherwise drag the image out of the page.
  untouchable: { pointerEvents: 'none' }
})

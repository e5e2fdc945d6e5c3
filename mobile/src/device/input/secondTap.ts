import type { GestureResponderEvent } from 'react-native'

/** A gloved double tap is slower and less exact than the systems expect. Two targets lie further apart than this. */
const DOUBLE_TAP = { ms: 500, points: 32 }

let last: { pageX: number; pageY: number; timestamp: number } | undefined

/**
 * Whether a press follows another at once and on the same spot, whatever lies there now. It goes by the touch's own
 * time, since the app may hear of the second tap only after it has drawn the next screen.
 */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const before = last
  // A screen reader's press has no place.
  const tap = event?.nativeEvent?.pageX === undefined ? undefined : event.nativeEvent
  last = tap && { pageX: tap.pageX, pageY: tap.pageY, timestamp: tap.timestamp }
  if (!before || !last) return false

  return (
    Math.abs(last.timestamp - before.timestamp) < DOUBLE_TAP.ms &&
    Math.hypot(last.pageX - before.pageX, last.pageY - before.pageY) < DOUBLE_TAP.points
  )
}

import type { GestureResponderEvent } from 'react-native'

/** Whether the user points with a mouse, which needs smaller targets than a finger. */
export function hasMouse(): boolean {
  return false
}

export function isShiftClick(_event: GestureResponderEvent): boolean {
  return false
}

import type { MouseEvent } from 'react'

const TOUCH = matchMedia('(pointer: coarse)')

export function hasMouse(): boolean {
  return !TOUCH.matches
}

export function isShiftClick(event: MouseEvent): boolean {
  return event.shiftKey
}

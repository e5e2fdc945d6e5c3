import type { MouseEvent } from 'react'

/** The browser counts the clicks that follow each other on one spot, at the speed that the user has set. */
export function isSecondTap(event: MouseEvent): boolean {
  return event.detail > 1
}

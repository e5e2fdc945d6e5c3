import type { KeyboardEvent } from 'react'

/** react-native-web lets the space bar press only buttons, not checkboxes, radios, switches or tabs. */
export const SPACE_KEY_PROPS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const control = event.currentTarget
    if (event.key !== ' ' || event.target !== control || control.role === 'button') return
    event.preventDefault()
    if (!event.repeat) control.click()
  }
}

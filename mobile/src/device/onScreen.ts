import { AppState } from 'react-native'

export function isOnScreen(): boolean {
  return AppState.currentState !== 'background'
}

/** Lets the screen answer in the middle of long work. Off screen it does not wait, since Android runs no timers there. */
export function yieldToScreen(): Promise<void> {
  return new Promise(resolve => {
    if (!isOnScreen()) return resolve()
    const leaving = AppState.addEventListener('change', goOn)
    setTimeout(goOn)

    function goOn(): void {
      leaving.remove()
      resolve()
    }
  })
}

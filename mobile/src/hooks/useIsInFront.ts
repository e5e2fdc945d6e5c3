import { isOnScreen } from '@device/onScreen'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)

  return () => subscription.remove()
}

/** Whether the user can see this screen: no other lies over it, and the app is not in a pocket or a hidden tab. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused()
  const isAppOnScreen = useSyncExternalStore(watchAppState, isOnScreen)

  return isFocused && isAppOnScreen
}

import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While something is open within this screen, Android's back key closes that and not the screen. */
export function useSystemBack(isOpen: boolean, close: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return undefined
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        close()

        return true
      })

      return () => listener.remove()
    }, [close, isOpen])
  )
}

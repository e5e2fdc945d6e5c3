import { useHasLayer } from '@components/Layer/layers'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While something is open within this screen, Android's back key closes that and not the screen. */
export function useSystemBack(isOpen: boolean, close: () => void): void {
  const isCovered = useHasLayer()

  useFocusEffect(
    useCallback(() => {
      if (!isOpen || isCovered || Platform.OS !== 'android') return undefined
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        close()

        return true
      })

      return () => listener.remove()
    }, [close, isCovered, isOpen])
  )
}

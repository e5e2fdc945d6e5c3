import { confirmDiscard } from '@components/Overlays/overlays'
import { warnBeforeUnload } from '@device/warnBeforeUnload'
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useRef } from 'react'

/** Asks before a screen with unsaved input is left. Call the returned function after saving, before navigating. */
export function useUnsavedGuard(isDirty: boolean): () => void {
  const navigation = useNavigation()
  const isSaved = useRef(false)

  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action)
    else void confirmDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(data.action))
  })
  useEffect(() => (isDirty ? warnBeforeUnload() : undefined), [isDirty])

  return () => {
    isSaved.current = true
  }
}

import { listenForShortcuts, type Shortcuts } from '@device/input/shortcuts'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused()

  useEffect(() => (isFocused ? listenForShortcuts(shortcuts) : undefined), [isFocused, shortcuts])
}

import { useIsFocused } from 'expo-router'
import { useState } from 'react'

/** The value as it was when the screen was last in front. A hidden list has no height, and would draw every new row. */
export function useWhileFocused<T>(value: T): T {
  const isFocused = useIsFocused()
  const [held, setHeld] = useState(value)
  if (isFocused && held !== value) setHeld(value)

  return isFocused ? value : held
}

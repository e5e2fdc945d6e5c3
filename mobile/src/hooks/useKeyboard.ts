import { createContext, useContext } from 'react'
import type { View } from 'react-native'

/** `cramped` when it leaves so little of the window that all but the task in hand must give way. */
export const KeyboardContext = createContext<'cramped' | 'down' | 'up'>('down')

/** The state of the on-screen keyboard. In a browser it is always down. */
export function useKeyboard() {
  const keyboard = useContext(KeyboardContext)

  return { isCramped: keyboard === 'cramped', isUp: keyboard !== 'down' }
}

/** `roomBelow` is for what belongs with the field: its error, a button, a search's results. */
export type FocusedField = { roomBelow: number; view: View | null }

/** How a field tells the `ScrollArea` around it that it has the focus, or has lost it. */
export const FocusContext = createContext<((field: FocusedField | null) => void) | null>(null)

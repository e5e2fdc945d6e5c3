import { useKeyboard } from '@hooks/useKeyboard'
import type { ReactNode } from 'react'
import { View } from 'react-native'

type HiddenWhileTypingProps = { children: ReactNode; isEnabled?: boolean }

/** Gives its place to a field and its results while the keyboard leaves little room. Its children keep their state. */
export function HiddenWhileTyping({ children, isEnabled = true }: HiddenWhileTypingProps) {
  const { isCramped } = useKeyboard()

  return <View style={{ display: isCramped && isEnabled ? 'none' : 'flex' }}>{children}</View>
}

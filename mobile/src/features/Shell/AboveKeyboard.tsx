import { KeyboardContext } from '@hooks/useKeyboard'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardProvider, useKeyboardState } from 'react-native-keyboard-controller'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height that a header, a banner, a footer and a useful list need together. */
const ROOMY = 520

type AboveKeyboardProps = { children: ReactNode }

/** Ends the whole app at the keyboard's top edge. Neither iOS nor an edge-to-edge Android does that by itself. */
export function AboveKeyboard({ children }: AboveKeyboardProps) {
  const covered = useKeyboardState(keyboard => keyboard.height)
  const insets = useSafeAreaInsets()
  const room = useWindowDimensions().height - insets.top - covered

  return (
    <KeyboardProvider>
      <View style={[styles.fill, { paddingBottom: covered }]}>
        <KeyboardContext value={covered === 0 ? 'down' : room < ROOMY ? 'cramped' : 'up'}>
          {/* The keyboard covers the home bar. */}
          <SafeAreaInsetsContext value={covered === 0 ? insets : { ...insets, bottom: 0 }}>
            {children}
          </SafeAreaInsetsContext>
        </KeyboardContext>
      </View>
    </KeyboardProvider>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})

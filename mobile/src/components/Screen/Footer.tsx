import { sizes, space } from '@constants/theme'
import { useKeyboard } from '@hooks/useKeyboard'
import { useTone } from '@hooks/useTone'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type FooterProps = { children: ReactNode }

/** Holds the main action under the thumb. */
export function Footer({ children }: FooterProps) {
  const tone = useTone()
  const paddingVertical = useKeyboard().isCramped ? space.xs : space.md

  return <View style={[styles.footer, { borderColor: tone.hairline, paddingVertical }]}>{children}</View>
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: sizes.hairline, gap: space.sm, paddingHorizontal: space.lg }
})

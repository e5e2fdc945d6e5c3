import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type FooterProps = { children: ReactNode }

/** Holds the main action under the thumb. */
export function Footer({ children }: FooterProps) {
  const tone = useTone()

  return <View style={[styles.footer, { borderColor: tone.hairline }]}>{children}</View>
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: sizes.hairline, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md }
})

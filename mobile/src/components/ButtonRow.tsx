import { space } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type ButtonRowProps = { children: ReactNode }

/** Buttons or tiles side by side. They wrap on a small phone or with large text. */
export function ButtonRow({ children }: ButtonRowProps) {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs }
})

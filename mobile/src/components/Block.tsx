import { space } from '@constants/theme'
import { StyleSheet, View, type ViewProps } from 'react-native'

/** The screen's margins around fields, text or buttons, with even gaps between them. Rows need none. */
export function Block({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.block, style]} />
}

const styles = StyleSheet.create({
  block: { gap: space.lg, padding: space.lg }
})

import { colors, space } from '@constants/theme'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Text } from './Text'

type CountDotProps = { count: number; style?: StyleProp<ViewStyle> }

/** The control that wears it says the count in its own label. */
export function CountDot({ count, style }: CountDotProps) {
  if (count === 0) return null

  return (
    <View aria-hidden style={[styles.dot, style]}>
      <Text maxFontSizeMultiplier={1.3} style={styles.count} variant="captionStrong">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  count: { color: colors.white, fontSize: 12, textAlign: 'center' },
  dot: {
    backgroundColor: colors.accent,
    borderRadius: space.lg,
    minWidth: 20,
    paddingHorizontal: space.xs,
    position: 'absolute'
  }
})

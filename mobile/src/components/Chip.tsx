import { colors, sizes, space } from '@constants/theme'
import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ChipProps = {
  /** Makes it a checkbox. Without it, the chip is an applied filter, and a press removes it. */
  isChecked?: boolean
  label: string
  onPress: () => void
}

export function Chip({ isChecked, label, onPress }: ChipProps) {
  const isRemovable = isChecked === undefined
  const isTinted = isRemovable || isChecked
  const color = isTinted ? colors.accentDeep : colors.ink

  return (
    <Touchable
      aria-checked={isChecked}
      aria-label={isRemovable ? `Remove ${label}` : undefined}
      isFilled
      onPress={() => onPress()}
      role={isRemovable ? 'button' : 'checkbox'}
      style={styles.target}
    >
      <View style={[styles.chip, isTinted && styles.tinted]}>
        {isChecked && <Icon color={color} name="check" size={sizes.iconSmall} />}
        <Text numberOfLines={1} style={[styles.label, { color }]} variant="caption">
          {label}
        </Text>
        {isRemovable && <Icon color={color} name="close" size={sizes.iconSmall} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderColor: colors.hairline,
    borderWidth: sizes.hairline,
    flexDirection: 'row',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md
  },
  label: { flexShrink: 1 },
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.target },
  tinted: { backgroundColor: colors.selectedStrong, borderColor: colors.selectedStrong }
})

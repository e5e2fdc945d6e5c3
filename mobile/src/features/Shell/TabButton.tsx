import { CountDot } from '@components/CountDot'
import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import type { IconName } from '@constants/icons'
import { colors, sizes, space } from '@constants/theme'
import { StyleSheet, View } from 'react-native'

type TabButtonProps = {
  count: number
  icon: IconName
  isInRail: boolean
  isSelected: boolean
  label: string
  onPress: () => void
}

export function TabButton({ count, icon, isInRail, isSelected, label, onPress }: TabButtonProps) {
  const color = isSelected ? colors.white : colors.hairline

  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      aria-selected={isSelected}
      onPress={onPress}
      role="tab"
      style={[styles.tab, isInRail ? styles.inRail : styles.inBar, isSelected && styles.selected]}
    >
      <View>
        <Icon color={color} name={icon} size={sizes.iconLarge} />
        <CountDot count={count} style={styles.dot} />
      </View>
      {/* Five labels share a phone's width, so they grow less than other text, as the systems' own tab bars do. */}
      <Text maxFontSizeMultiplier={1.2} numberOfLines={1} style={{ color }} variant="caption">
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  dot: { left: sizes.icon + space.xxs, top: -space.sm },
  inBar: { borderTopWidth: 3, flex: 1, minHeight: 60 },
  inRail: { borderLeftWidth: 3, flexShrink: 1, height: 76, width: 84 },
  selected: { backgroundColor: colors.primary, borderColor: colors.accentBright },
  tab: { alignItems: 'center', borderColor: 'transparent', gap: space.xxs, justifyContent: 'center' }
})

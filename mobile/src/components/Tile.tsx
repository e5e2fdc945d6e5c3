import type { IconName } from '@constants/icons'
import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { CountDot } from './CountDot'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

type TileProps = {
  count?: number
  icon: IconName
  isActive?: boolean
  /** No border or fill, as for back and close. */
  isBare?: boolean
  isDisabled?: boolean
  isRepeatable?: boolean
  label: string
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

/** A square icon button, for headers and for floating on the map. */
export function Tile({
  count = 0,
  icon,
  isActive = false,
  isBare,
  isDisabled,
  isRepeatable,
  label,
  onPress,
  style
}: TileProps) {
  const tone = useTone()
  const surface = isActive
    ? { backgroundColor: tone.primary, borderColor: tone.primary }
    : { backgroundColor: tone.ground, borderColor: tone.hairline }

  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={isDisabled}
      isFilled={isActive}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.tile, !isBare && [styles.bordered, surface], count > 0 && styles.raised, style]}
    >
      <Icon color={isActive ? tone.onPrimary : tone.text} name={icon} size={sizes.iconLarge} />
      <CountDot count={count} style={styles.count} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  bordered: { borderWidth: sizes.hairline },
  count: { right: -space.xs, top: -space.sm },
  raised: { zIndex: 1 },
  tile: { alignItems: 'center', height: sizes.target, justifyContent: 'center', width: sizes.target }
})

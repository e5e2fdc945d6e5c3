import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { colors, sizes, space } from '@constants/theme'
import { router } from 'expo-router'
import { StyleSheet } from 'react-native'

import { useTrackingStatus } from './useTrackingStatus'

/** Floats on the map, and leads to the Location screen. */
export function TrackingChip() {
  const { icon, isFault, label, state } = useTrackingStatus()
  const color = isFault ? colors.ink : state === 'off' ? colors.muted : colors.accentDeep

  return (
    <Touchable onPress={() => router.push('/location')} style={[styles.chip, isFault && styles.fault]}>
      <Icon color={color} name={icon} />
      <Text style={[styles.label, { color }]} variant="caption">
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    backgroundColor: colors.white,
    borderColor: colors.hairline,
    borderWidth: sizes.hairline,
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.md
  },
  fault: { backgroundColor: colors.warningFill },
  label: { flexShrink: 1 }
})

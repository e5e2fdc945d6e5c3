import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { colors, sizes, space } from '@constants/theme'
import { Distance } from '@modules/location/Distance'
import { useTracking } from '@modules/location/tracking/tracking'
import { useTruck } from '@modules/location/tracking/useTrail'
import { isDriving } from '@pli/domain/location/motion'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { useTrackingStatus } from './useTrackingStatus'

function TruckChip() {
  const truck = useTruck()
  const isAboard = useTracking(({ journey: { motion } }) => !!motion && isDriving(motion))
  if (!truck || (isAboard && !truck.isMarked)) return null

  return (
    <Touchable onPress={() => router.push('/location/truck')} style={styles.chip}>
      <Icon name="truck" />
      <Text style={styles.label} variant="caption">
        Truck
        <Distance prefix=" · " to={truck} variant="caption" />
      </Text>
    </Touchable>
  )
}

/** Floats on the map, and leads to the Location screen and back to the truck. */
export function TrackingChip() {
  const { icon, isFault, label, state } = useTrackingStatus()
  const color = isFault ? colors.ink : state === 'off' ? colors.muted : colors.accentDeep

  return (
    <View style={styles.chips}>
      <Touchable onPress={() => router.push('/location')} style={[styles.chip, isFault && styles.fault]}>
        <Icon color={color} name={icon} />
        <Text style={[styles.label, { color }]} variant="caption">
          {label}
        </Text>
      </Touchable>
      <TruckChip />
    </View>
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
  chips: { gap: space.sm, maxWidth: '100%', pointerEvents: 'box-none' },
  fault: { backgroundColor: colors.warningFill },
  label: { flexShrink: 1 }
})

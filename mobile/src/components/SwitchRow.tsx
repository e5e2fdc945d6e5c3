import { colors, space } from '@constants/theme'
import { StyleSheet, View } from 'react-native'

import { ListRow, type ListRowProps } from './ListRow'

type SwitchRowProps = Omit<ListRowProps, 'onPress'> & { isOn: boolean; onChange: (isOn: boolean) => void }

/** The whole row is the switch, since the system's own is too small for a glove. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      role="switch"
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  thumb: { backgroundColor: colors.white, borderRadius: space.md, height: space.xl, width: space.xl },
  track: { backgroundColor: colors.muted, borderRadius: space.lg, padding: space.xs, width: 54 },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent }
})

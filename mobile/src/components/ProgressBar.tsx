import { colors, space } from '@constants/theme'
import { StyleSheet, View } from 'react-native'

type ProgressBarProps = { fraction: number; label: string }

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100)

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  done: { backgroundColor: colors.accent, height: '100%' },
  track: { alignSelf: 'stretch', backgroundColor: colors.hairline, height: space.xs }
})

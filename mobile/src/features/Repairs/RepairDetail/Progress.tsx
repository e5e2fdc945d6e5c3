import { Text } from '@components/Text'
import { colors, space } from '@constants/theme'
import { REPAIR_STATUSES, STATUS_LABELS, type RepairStatus } from '@pli/domain/repairs/records'
import { StyleSheet, View } from 'react-native'

type ProgressProps = { status: RepairStatus }

/** The five statuses, filled up to the current one. */
export function Progress({ status }: ProgressProps) {
  const reached = REPAIR_STATUSES.indexOf(status)

  return (
    <View accessible aria-label={`Status: ${STATUS_LABELS[status]}`} role="img" style={styles.steps}>
      {REPAIR_STATUSES.map((step, index) => (
        <View key={step} style={[styles.step, index <= reached && styles.reached]}>
          <Text color={step === status ? 'text' : 'muted'} variant={step === status ? 'captionStrong' : 'caption'}>
            {STATUS_LABELS[step]}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  reached: { borderColor: colors.accent },
  step: { borderColor: colors.hairline, borderTopWidth: space.xs, flexGrow: 1, paddingTop: space.xs },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs }
})

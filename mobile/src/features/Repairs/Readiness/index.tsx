import { Button } from '@components/Button'
import { Icon } from '@components/Icon'
import { ProgressBar } from '@components/ProgressBar'
import { Text } from '@components/Text'
import { colors, sizes, space } from '@constants/theme'
import { useJobAlerts } from '@modules/jobs/useJobAlerts'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useDerived } from '@modules/workspace/useRecords'
import { useMe } from '@modules/workspace/useWorkspace'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeReadiness } from './describeReadiness'
import { listNeeds, type Needs } from './listNeeds'
import { bytesOf } from './missing'
import { useReadiness } from './useReadiness'

function ReadinessOf({ needs }: { needs: Needs }) {
  const { fetchRest, map, missing, progress } = useReadiness(needs)
  const isCopying = useSyncStatus(status => status.copyProgress !== null)
  const alerts = useJobAlerts()
  const words = missing && !isCopying ? describeReadiness(needs, missing, map) : undefined
  const isReady = words?.state === 'ready' && progress === null
  const size = missing ? Math.ceil(bytesOf(missing) / 2 ** 20) : 0

  function heading(): string {
    if (progress !== null) return `Fetching for no signal: ${Math.floor(progress * 100)}%`
    if (!words) return 'Checking what is on this device'

    return isReady ? 'Ready for no signal' : 'Not ready for no signal'
  }

  return (
    <View style={styles.line} testID="readiness">
      <Icon
        color={isReady ? colors.ok : colors.muted}
        name={isReady ? 'checkCircle' : 'download'}
        size={sizes.iconSmall}
      />
      <View style={styles.words}>
        <Text style={[styles.heading, isReady && styles.ready]} variant="caption">
          {heading()}
        </Text>
        {progress !== null && <ProgressBar fraction={progress} label="Fetching for no signal" />}
        {progress === null && words && (
          <Text color="muted" variant="caption">
            {words.detail}
          </Text>
        )}
      </View>
      {progress === null && words?.state === 'lacking' && (
        <Button
          label={size > 0 ? `Fetch ~${size} MB` : 'Fetch'}
          onPress={fetchRest}
          style={styles.button}
          variant="quiet"
        />
      )}
      {isReady && alerts.isWorthOffering && (
        <Button label="Job alerts" onPress={alerts.turnOn} style={styles.button} variant="quiet" />
      )}
    </View>
  )
}

/** Tells a crew whether their jobs are all on the device, with photos, documents and map, and fetches the rest. */
export function Readiness() {
  const me = useMe()
  const needs = useDerived(useCallback(records => listNeeds(records, me), [me]))

  return needs.jobCount > 0 && <ReadinessOf needs={needs} />
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%', paddingHorizontal: space.sm },
  heading: { color: colors.ink },
  line: {
    alignItems: 'center',
    borderBottomColor: colors.hairline,
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    gap: space.sm,
    // The same with a button as without, so that the rows below stay still.
    minHeight: sizes.target + StyleSheet.hairlineWidth,
    paddingLeft: space.lg,
    paddingRight: space.sm
  },
  ready: { color: colors.ok },
  words: { flex: 1, paddingRight: space.sm }
})

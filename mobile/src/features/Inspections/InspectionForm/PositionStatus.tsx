import { Text } from '@components/Text'
import { useNow } from '@hooks/useNow'
import { distanceUnit } from '@modules/location/distanceUnit'
import { usePosition } from '@modules/location/usePosition'
import { ageOf, RECENT_MS } from '@pli/domain/location/fixes'
import { SECOND } from '@pli/domain/time'
import { formatDuration } from '@utils/formatTime'
import { StyleSheet } from 'react-native'

import { describeAccuracy } from '../describeAccuracy'

const AGE_SHOWN_AFTER = 30 * SECOND

/** The position that saving now would record. */
export function PositionStatus() {
  const fix = usePosition()
  const now = useNow(10 * SECOND)
  const age = fix ? ageOf(fix, now) : Infinity

  if (!fix || age > RECENT_MS) {
    return (
      <Text color="danger" maxFontSizeMultiplier={1.3} variant="caption">
        No position
      </Text>
    )
  }

  return (
    <Text color="muted" maxFontSizeMultiplier={1.3} style={styles.status} variant="caption">
      {`Position ${describeAccuracy(fix.accuracyM, distanceUnit())}`.trim()}
      {age > AGE_SHOWN_AFTER && `\n${formatDuration(age)} ago`}
    </Text>
  )
}

const styles = StyleSheet.create({
  status: { textAlign: 'right' }
})

import { Tag } from '@components/Tag'
import { Text } from '@components/Text'
import { colors, space } from '@constants/theme'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { Distance } from '@modules/location/Distance'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { STATUS_LABELS, type Repair } from '@pli/domain/repairs/records'
import { isUnassignedTooLong } from '@pli/domain/repairs/status'
import { formatDuration } from '@utils/formatTime'
import { StyleSheet, View } from 'react-native'

import { placeOf } from '../query/places'

type StatusLineProps = { now: number; repair: Repair }

/** Severity, status and distance. The red badge takes the status’s place and stays short, so that it adds no line. */
export function StatusLine({ now, repair }: StatusLineProps) {
  const { records } = useWorkspace()
  // A row that is held still has no room for the reason, and must not pass for an ordinary job meanwhile.
  const isSentBack = repair.status === 'assigned' && !!repair.sentBackReason

  return (
    <View style={styles.line}>
      <SeverityTag rating={repair.severity} />
      <View style={styles.status}>
        {isUnassignedTooLong(repair, now) ? (
          <Tag fill={colors.critical} label={`Open ${formatDuration(now - repair.openedAt)}`} text={colors.white} />
        ) : (
          <Text color={isSentBack ? 'danger' : 'muted'} variant="caption">
            {isSentBack ? 'Sent back' : STATUS_LABELS[repair.status]}
          </Text>
        )}
      </View>
      <Distance to={from => placeOf(records, repair, from)} />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xxs },
  status: { flexGrow: 1, maxWidth: '100%' }
})

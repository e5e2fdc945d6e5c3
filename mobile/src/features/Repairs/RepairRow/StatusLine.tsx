import { Tag } from '@components/Tag'
import { Text } from '@components/Text'
import { colors, space } from '@constants/theme'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { Distance } from '@modules/location/Distance'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { isUnassignedTooLong } from '@pli/domain/repairs/status'
import { formatDuration } from '@utils/formatTime'
import { StyleSheet, View } from 'react-native'

import { placeOf } from '../query/places'
import { joinFacts } from '../utils/wording'
import { statusOf } from './rowWords'

type StatusLineProps = { now: number; remark?: string | null; repair: Repair }

/** Severity, status and distance. The red badge takes the status’s place and stays short, so that it adds no line. */
export function StatusLine({ now, remark, repair }: StatusLineProps) {
  const { records } = useWorkspace()
  const { isAlarming, label } = statusOf(repair)

  return (
    <View style={styles.line}>
      <SeverityTag rating={repair.severity} />
      <View style={styles.status}>
        {isUnassignedTooLong(repair, now) ? (
          <Tag fill={colors.critical} label={`Open ${formatDuration(now - repair.openedAt)}`} text={colors.white} />
        ) : (
          <Text color={isAlarming ? 'danger' : 'muted'} variant="caption">
            {joinFacts(label, remark)}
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

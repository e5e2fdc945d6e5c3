import { Block } from '@components/Block'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { ratingColors, sizes, space } from '@constants/theme'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import type { Repair } from '@pli/domain/repairs/records'
import { backlogOf } from '@pli/domain/repairs/reports/counts'
import { AGE_BANDS } from '@pli/domain/repairs/reports/criteria'
import { formatCount } from '@utils/formatCount'
import { formatDuration } from '@utils/formatTime'
import { StyleSheet, View } from 'react-native'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import { REPAIR_SEVERITIES, type RepairFilter } from '../query/filter'

type AgeChartProps = { now: number; onList: ChangeFilter; repairs: readonly Repair[] }

/** The unclosed repairs by age and severity. */
export function AgeChart({ now, onList, repairs }: AgeChartProps) {
  const backlog = backlogOf(repairs, now)
  const tallest = Math.max(1, ...REPAIR_SEVERITIES.flatMap(severity => Object.values(backlog[severity].byAge)))

  return (
    <Block style={styles.chart}>
      {REPAIR_SEVERITIES.map(severity => {
        const { byAge, medianToClose, repaired } = backlog[severity]
        const list = (changes: Partial<RepairFilter>) => onList({ severities: [severity], ...changes })

        return (
          <View key={severity} style={styles.series}>
            <SeverityTag rating={severity} />
            <View style={styles.bars}>
              {AGE_BANDS.map(({ id, label }) => (
                <Touchable
                  aria-label={`${RATING_LABELS[severity]}, ${label}: ${formatCount(byAge[id], 'repair')}`}
                  key={id}
                  onPress={() => list({ age: id, queue: 'all' })}
                  style={styles.band}
                >
                  <Text color="muted" style={styles.label} variant="caption">
                    {label}
                  </Text>
                  <View style={styles.track}>
                    <View style={[styles.bar, { backgroundColor: ratingColors[severity].fill, flex: byAge[id] }]} />
                    <Text variant="captionStrong">{byAge[id]}</Text>
                    <View style={{ flex: tallest - byAge[id] }} />
                  </View>
                </Touchable>
              ))}
              <Touchable onPress={() => list({ queue: 'closed', statuses: ['verified'] })} style={styles.band}>
                <Text color="muted" style={styles.label} variant="caption">
                  Median to close
                </Text>
                <Text style={styles.track} variant="captionStrong">
                  {medianToClose === null
                    ? 'None repaired yet'
                    : `${formatDuration(medianToClose)} (${repaired} repaired)`}
                </Text>
              </Touchable>
            </View>
          </View>
        )
      })}
    </Block>
  )
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', flexDirection: 'row', gap: space.sm, minHeight: sizes.target },
  bar: { height: space.xl, minWidth: space.xxs },
  bars: { marginTop: space.xs },
  chart: { gap: space.md },
  label: { maxWidth: 160, width: '40%' },
  series: { gap: space.xs },
  track: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: space.sm }
})

import { Block } from '@components/Block'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { ratingColors, sizes, space } from '@constants/theme'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import { formatCount } from '@utils/formatCount'
import { formatDuration } from '@utils/formatTime'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useRepairAnswer } from './hooks/useRepairAnswer'
import type { ChangeFilter } from './hooks/useRepairFilter'
import { AGE_BANDS, REPAIR_SEVERITIES, type RepairFilter } from './query/filter'
import { backlogOf } from './utils/backlog'

type BacklogChartProps = { filter: RepairFilter; onChange: ChangeFilter }

/** The unclosed repairs by age and severity, within the rest of the filter. A bar lists what it counts. */
export function BacklogChart({ filter, onChange }: BacklogChartProps) {
  const scope = useMemo<RepairFilter>(
    () => ({ ...filter, age: null, queue: 'history', severities: [], sort: 'oldest', statuses: [] }),
    [filter]
  )
  const { now, repairs } = useRepairAnswer(scope)
  const backlog = backlogOf(repairs, now)
  const tallest = Math.max(1, ...REPAIR_SEVERITIES.flatMap(severity => Object.values(backlog[severity].byAge)))

  return (
    <Block style={styles.chart}>
      {REPAIR_SEVERITIES.map(severity => {
        const { byAge, closed, medianToClose } = backlog[severity]
        const list = (changes: Partial<RepairFilter>) => onChange({ severities: [severity], statuses: [], ...changes })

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
              <Touchable onPress={() => list({ age: null, queue: 'closed' })} style={styles.band}>
                <Text color="muted" style={styles.label} variant="caption">
                  Median to close
                </Text>
                <Text style={styles.track} variant="captionStrong">
                  {medianToClose === null ? 'None closed yet' : `${formatDuration(medianToClose)} (${closed} closed)`}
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

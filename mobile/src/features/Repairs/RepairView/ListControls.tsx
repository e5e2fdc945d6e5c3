import { SearchField } from '@components/SearchField'
import { Text } from '@components/Text'
import { Tile } from '@components/Tile'
import { colors, sizes, space } from '@constants/theme'
import { useIsWide } from '@hooks/useIsWide'
import { useKeyboard } from '@hooks/useKeyboard'
import { QUEUE_LABELS, type Queue } from '@pli/domain/repairs/reports/queues'
import { formatCount } from '@utils/formatCount'
import { StyleSheet, View } from 'react-native'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import { countCriteria, type RepairFilter } from '../query/filter'
import type { Answer } from '../query/repairQuery'
import { joinFacts } from '../utils/wording'
import { FilterChips } from './FilterChips'
import { QueueTabs } from './QueueTabs'

type ListControlsProps = {
  counts: Answer['counts']
  filter: RepairFilter
  onChange: ChangeFilter
  onOpenSheet: (sheet: 'filter' | 'more') => void
  queue: Queue
  /** Null while the search is closed. Each time that `requests` rises, the field takes the focus. */
  search: { onChange: (text: string) => void; requests: number } | null
}

/** The queues, the search and the chips. Above a phone's keyboard, one line of text stands in for tabs and chips. */
export function ListControls({ counts, filter, onChange, onOpenSheet, queue, search }: ListControlsProps) {
  const isWide = useIsWide()
  const isTyping = useKeyboard().isCramped && search !== null
  const criteria = countCriteria(filter)
  const hasChips = isWide || criteria > 0 || filter.sort !== 'priority' || filter.isReversed

  return (
    <>
      {!isTyping && (
        <View style={styles.across}>
          <View style={styles.fill}>
            <QueueTabs counts={counts} onChange={value => onChange({ queue: value })} queue={queue} />
          </View>
          <View style={styles.ruled}>
            <Tile icon="more" isBare label="More" onPress={() => onOpenSheet('more')} />
          </View>
        </View>
      )}
      <View style={isWide && styles.across}>
        {search && (
          <View style={isWide && styles.fill}>
            <SearchField
              autoFocus={search.requests > 0}
              key={search.requests}
              label="Search repairs"
              onChangeText={search.onChange}
              placeholder="Number, pole, line or note"
              value={filter.search}
            />
          </View>
        )}
        <View style={isWide && styles.fill}>
          {isTyping ? (
            <Text color="muted" numberOfLines={1} style={styles.found} variant="caption">
              {joinFacts(`${counts[queue]} in ${QUEUE_LABELS[queue]}`, criteria > 0 && formatCount(criteria, 'filter'))}
            </Text>
          ) : (
            hasChips && <FilterChips filter={filter} onChange={onChange} onEdit={() => onOpenSheet('filter')} />
          )}
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  fill: { flex: 1 },
  found: { backgroundColor: colors.field, paddingHorizontal: space.lg, paddingVertical: space.xxs },
  ruled: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline, justifyContent: 'center' }
})

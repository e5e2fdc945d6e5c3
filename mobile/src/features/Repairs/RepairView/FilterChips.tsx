import { Chip } from '@components/Chip'
import { ScrollArea } from '@components/ScrollArea'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { colors, sizes, space } from '@constants/theme'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { useAllRecords } from '@modules/workspace/useRecords'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import { STATUS_LABELS } from '@pli/domain/repairs/records'
import { StyleSheet, View } from 'react-native'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import { AGE_BANDS, SORT_LABELS, UNASSIGNED, type RepairFilter } from '../query/filter'

type Applied = { key: string; label: string; without: Partial<RepairFilter> }
type ListPart = 'assignees' | 'lines' | 'severities' | 'statuses'

type FilterChipsProps = { filter: RepairFilter; onChange: ChangeFilter; onEdit: () => void }

/** What narrows the list, each part removable, and how it is sorted. */
export function FilterChips({ filter, onChange, onEdit }: FilterChipsProps) {
  const lines = useAllRecords('lines')
  const members = useAllRecords('members')

  function chipsOf<Part extends ListPart>(
    part: Part,
    labelOf: (value: RepairFilter[Part][number]) => string
  ): Applied[] {
    const values: RepairFilter[Part][number][] = filter[part]

    return values.map(value => ({
      key: `${part}:${value}`,
      label: labelOf(value),
      without: { [part]: values.filter(other => other !== value) }
    }))
  }

  const chips = [
    ...chipsOf('severities', severity => RATING_LABELS[severity]),
    ...chipsOf('statuses', status => STATUS_LABELS[status]),
    ...chipsOf('lines', id => lines.find(line => line.id === id)?.name ?? 'Unknown line'),
    ...chipsOf('assignees', id =>
      id === UNASSIGNED ? 'Unassigned' : (members.find(member => member.id === id)?.name ?? 'Unknown member')
    ),
    ...AGE_BANDS.filter(band => band.id === filter.age).map(({ label }) => ({
      key: 'age',
      label,
      without: { age: null }
    }))
  ]
  if (filter.withinM) {
    const radius = formatDistance(filter.withinM, distanceUnit()).replace('.0 ', ' ')
    chips.push({ key: 'within', label: `Within ${radius}`, without: { withinM: null } })
  }
  const sort = SORT_LABELS[filter.sort].toLowerCase()

  return (
    <View style={styles.bar}>
      <ScrollArea contentContainerStyle={styles.content} horizontal showsHorizontalScrollIndicator={false}>
        {chips.map(({ key, label, without }) => (
          <Chip key={key} label={label} onPress={() => onChange(without)} />
        ))}
        <Touchable onPress={onEdit} style={styles.sort}>
          <Text color="muted" variant="caption">
            {filter.sort === 'line' ? `Sorted ${sort}` : `Sorted by ${sort}`}
          </Text>
        </Touchable>
      </ScrollArea>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline },
  content: { flexGrow: 1, gap: space.sm, paddingLeft: space.lg },
  sort: { justifyContent: 'center', marginLeft: 'auto', minHeight: sizes.target, paddingHorizontal: space.lg }
})

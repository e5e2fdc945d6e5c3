import { Chip } from '@components/Chip'
import { ScrollArea } from '@components/ScrollArea'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { colors, sizes, space } from '@constants/theme'
import type { LiveRecords } from '@database/liveRecords'
import { useDerived } from '@modules/workspace/useRecords'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import { appliedCriteria, describeSort } from '../query/describeFilter'
import type { RepairFilter } from '../query/filter'

type FilterChipsProps = { filter: RepairFilter; onChange: ChangeFilter; onEdit: () => void }

/** What narrows the list, each part removable, and how it is sorted. */
export function FilterChips({ filter, onChange, onEdit }: FilterChipsProps) {
  const chips = useDerived(useCallback((records: LiveRecords) => appliedCriteria(records, filter), [filter]))

  return (
    <View style={styles.bar}>
      <ScrollArea contentContainerStyle={styles.content} horizontal showsHorizontalScrollIndicator={false}>
        {chips.map(({ key, label, without }) => (
          <Chip key={key} label={label} onPress={() => onChange(without)} />
        ))}
        <Touchable onPress={onEdit} style={styles.sort}>
          <Text color="muted" variant="caption">
            {describeSort(filter)}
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

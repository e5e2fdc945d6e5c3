import { ChoiceMark } from '@components/ChoiceMark'
import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { colors, sizes } from '@constants/theme'
import { StyleSheet, View } from 'react-native'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import type { Selection } from '../hooks/useSelection'
import type { RepairFilter } from '../query/filter'
import { cellStyles, COLUMNS, type Column } from './columns'

type TableHeadProps = { columns: readonly Column[]; filter: RepairFilter; onChange: ChangeFilter; selection: Selection }

/** A heading sorts by its column, and a second click turns the order round. */
export function TableHead({ columns, filter, onChange, selection }: TableHeadProps) {
  return (
    <View role="row" style={[cellStyles.row, styles.head, !selection.isOn && cellStyles.withoutCheck]}>
      {selection.isOn && (
        <View role="columnheader">
          <Touchable
            aria-checked={selection.hasAll}
            aria-label="Select all"
            onPress={selection.toggleAll}
            role="checkbox"
            style={cellStyles.check}
          >
            <ChoiceMark isChecked={selection.hasAll} />
          </Touchable>
        </View>
      )}
      {columns.map(column => {
        const { heading, size, sort } = COLUMNS[column]
        const isSorted = sort === filter.sort
        const order = filter.isReversed ? 'descending' : 'ascending'

        return (
          <View
            aria-sort={isSorted ? order : undefined}
            key={column}
            role="columnheader"
            style={[cellStyles.cell, size]}
          >
            <Touchable
              aria-label={`Sort by ${heading}`}
              isRepeatable
              onPress={() => onChange({ isReversed: isSorted && !filter.isReversed, sort })}
              style={cellStyles.button}
            >
              <Text color={isSorted ? 'accent' : 'muted'} numberOfLines={1} variant="captionStrong">
                {heading}
              </Text>
              {isSorted && (
                <Icon
                  color={colors.accentDeep}
                  name={filter.isReversed ? 'arrowDown' : 'arrowUp'}
                  size={sizes.iconSmall}
                />
              )}
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { backgroundColor: colors.field, borderBottomWidth: sizes.hairline, borderColor: colors.hairline }
})

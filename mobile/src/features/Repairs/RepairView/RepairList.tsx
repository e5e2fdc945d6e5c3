import { Button } from '@components/Button'
import { LongList } from '@components/LongList'
import { colors, sizes, space } from '@constants/theme'
import type { Repair } from '@pli/domain/repairs/records'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useHandsOff } from '../hooks/useHandsOff'
import { filterKey, type ChangeFilter } from '../hooks/useRepairFilter'
import { useRowKeys } from '../hooks/useRowKeys'
import type { Selection } from '../hooks/useSelection'
import type { SteadyRows } from '../hooks/useSteadyRows'
import type { RepairFilter } from '../query/filter'
import { needsPosition } from '../query/repairQuery'
import { RepairRow } from '../RepairRow'
import { useColumns } from '../RepairTable/columns'
import { TableHead } from '../RepairTable/TableHead'
import { TableRow } from '../RepairTable/TableRow'

/** The usual distance would draw 15 of a table's low rows out of sight, on every change of filter. */
const TABLE_DRAW_DISTANCE = 66

type RepairListProps = {
  empty: ReactElement
  filter: RepairFilter
  footer: ReactElement | null
  header: ReactElement | null
  now: number
  onAssign: (repairs: Repair[]) => void
  onChange: ChangeFilter
  onOpen: (id: string) => void
  /** The repair in the pane beside the list. Undefined where there is no such pane. */
  openId: string | null | undefined
  selection: Selection
  steady: SteadyRows
}

/** A table for a coordinator at a desk, and otherwise rows with their own buttons. */
export function RepairList(props: RepairListProps) {
  const { empty, filter, footer, header, now, onAssign, onChange, onOpen, openId, selection, steady } = props
  const { catchUp, catchUpUnasked, hasMoved, isBehind, isSettling, newCritical, rows } = steady
  const list = useRef<FlashListRef<Repair>>(null)
  const { onScroll, touchProps } = useHandsOff(isBehind && hasMoved && selection.ids.size === 0, catchUpUnasked)
  const fitting = useColumns(needsPosition(filter))
  // What needs attention has a cause to read and an action of its own, for which a table has no room.
  const columns = selection.isOn && rows.length > 0 && filter.queue !== 'attention' ? fitting : null
  const key = filterKey(filter)
  const toTop = () => list.current?.scrollToOffset({ animated: false, offset: 0 })

  useEffect(toTop, [key])

  useRowKeys({
    onMove(index) {
      onOpen(rows[index]!.id)
      void list.current?.scrollToIndex({ animated: false, index, viewPosition: 0.5 })
    },
    onTick: selection.toggle,
    openId,
    rows
  })

  function update(): void {
    catchUp()
    if (newCritical > 0) toTop()
  }

  function renderRow({ item }: { item: Repair }) {
    const isChecked = selection.isOn ? selection.ids.has(item.id) : undefined
    const row = {
      isChecked,
      isOpen: item.id === openId,
      now,
      onAssign,
      onCheck: selection.toggle,
      onOpen,
      placed: item
    }

    return columns ? <TableRow {...row} columns={columns} /> : <RepairRow {...row} />
  }

  return (
    <View {...touchProps} style={[styles.fill, isSettling && styles.untouchable]} testID="repair-list">
      <View aria-label={columns ? 'Repairs' : undefined} role={columns ? 'table' : undefined} style={styles.fill}>
        {columns && <TableHead columns={columns} filter={filter} onChange={onChange} selection={selection} />}
        <LongList
          contentContainerStyle={styles.content}
          {...(columns && { drawDistance: TABLE_DRAW_DISTANCE })}
          data={rows}
          // Else the other kind of row's heights would decide how many are drawn.
          key={columns ? 'table' : 'rows'}
          keyExtractor={row => row.id}
          ListEmptyComponent={empty}
          ListFooterComponent={footer}
          ListHeaderComponent={header}
          onScroll={onScroll}
          ref={list}
          renderItem={renderRow}
        />
      </View>
      {isBehind && (
        <View aria-live="polite" style={styles.floating}>
          <Button
            icon="refresh"
            label={newCritical > 0 ? `Update list: ${newCritical} new critical` : 'Update list'}
            onPress={update}
            style={[styles.update, newCritical > 0 && styles.urgent]}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of the floating button.
  content: { paddingBottom: sizes.target + 2 * space.md },
  fill: { flex: 1 },
  floating: { alignSelf: 'center', bottom: space.md, maxWidth: '100%', position: 'absolute' },
  untouchable: { pointerEvents: 'none' },
  update: { backgroundColor: colors.accent, borderColor: colors.white },
  urgent: { backgroundColor: colors.critical }
})

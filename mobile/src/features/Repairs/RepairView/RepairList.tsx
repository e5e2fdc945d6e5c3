import { Button } from '@components/Button'
import { LongList } from '@components/LongList'
import { colors, sizes, space } from '@constants/theme'
import type { Repair } from '@pli/domain/repairs/records'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useHandsOff } from '../hooks/useHandsOff'
import type { Selection } from '../hooks/useSelection'
import { useShortcuts } from '../hooks/useShortcuts'
import type { SteadyRows } from '../hooks/useSteadyRows'
import { RepairRow } from '../RepairRow'

type RepairListProps = {
  empty: ReactElement
  /** The list goes back to its top when this changes. */
  filterKey: string
  footer: ReactElement | null
  now: number
  onAssign: (repairs: Repair[]) => void
  onOpen: (id: string) => void
  /** The repair in the pane beside the list. Undefined where there is no such pane. */
  openId: string | null | undefined
  selection: Selection
  steady: SteadyRows
}

export function RepairList({
  empty,
  filterKey,
  footer,
  now,
  onAssign,
  onOpen,
  openId,
  selection,
  steady
}: RepairListProps) {
  const { catchUp, hasMoved, isBehind, rows } = steady
  const list = useRef<FlashListRef<Repair>>(null)
  const { onScroll, touchProps } = useHandsOff(isBehind && hasMoved && selection.ids.size === 0, catchUp)

  useEffect(() => list.current?.scrollToOffset({ animated: false, offset: 0 }), [filterKey])

  function step(by: number): void {
    const index = Math.max(0, rows.findIndex(row => row.id === openId) + by)
    if (!rows[index]) return
    onOpen(rows[index].id)
    void list.current?.scrollToIndex({ animated: false, index, viewPosition: 0.5 })
  }

  useShortcuts(
    openId === undefined
      ? {}
      : { ArrowDown: () => step(1), ArrowUp: () => step(-1), x: () => openId && selection.toggle(openId) }
  )

  return (
    <View {...touchProps} style={styles.fill} testID="repair-list">
      <LongList
        contentContainerStyle={styles.content}
        data={rows}
        keyExtractor={row => row.id}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        onScroll={onScroll}
        ref={list}
        renderItem={({ item }) => (
          <RepairRow
            isChecked={selection.isOn ? selection.ids.has(item.id) : undefined}
            isOpen={item.id === openId}
            now={now}
            onAssign={onAssign}
            onCheck={selection.toggle}
            onOpen={onOpen}
            placed={item}
          />
        )}
      />
      {isBehind && (
        <View aria-live="polite" style={styles.floating}>
          <Button icon="refresh" label="Update list" onPress={catchUp} style={styles.update} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of the floating button.
  content: { paddingBottom: sizes.target + 2 * space.md },
  fill: { flex: 1 },
  floating: { alignSelf: 'center', bottom: space.md, position: 'absolute' },
  update: { backgroundColor: colors.accent, borderColor: colors.white }
})

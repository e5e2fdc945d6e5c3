import { keepFocusOn } from '@device/input/shortcuts'
import type { Repair } from '@pli/domain/repairs/records'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

import { useShortcuts } from './useShortcuts'

type RowKeys = {
  onMove: (index: number) => void
  onTick: (id: string) => void
  /** Undefined where no repair opens beside the list. */
  openId: string | null | undefined
  rows: readonly Repair[]
}

/** The id by which a row's own button is found and given the focus. */
export function rowButtonId(repairId: string): string {
  return `repair-${repairId}`
}

/** Works the list by keyboard. When the open repair leaves it, as on assigning it, the keys go on from where it stood. */
export function useRowKeys({ onMove, onTick, openId, rows }: RowKeys): void {
  const isFocused = useIsFocused()
  const [last, setLast] = useState<{ id: string; index: number }>()
  const found = openId ? rows.findIndex(row => row.id === openId) : -1
  if (openId && found >= 0 && (last?.id !== openId || last.index !== found)) setLast({ id: openId, index: found })
  const index = Math.min(found >= 0 ? found : last && last.id === openId ? last.index : 0, rows.length - 1)
  const focusId = isFocused && openId ? rows[index]?.id : undefined

  function step(by: -1 | 1): void {
    // Once the open repair has left, the row after it stands at its index.
    const next = Math.max(0, found < 0 && by > 0 ? index : index + by)
    if (rows[next]) onMove(next)
  }

  useEffect(() => (focusId ? keepFocusOn(rowButtonId(focusId)) : undefined), [focusId])
  useShortcuts(
    openId === undefined ? {} : { ArrowDown: () => step(1), ArrowUp: () => step(-1), x: () => openId && onTick(openId) }
  )
}

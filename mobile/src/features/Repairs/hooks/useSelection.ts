import { useIsWide } from '@hooks/useIsWide'
import { useCan } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { useState } from 'react'

const NONE: ReadonlySet<string> = new Set()

export type Selection = ReturnType<typeof useSelection>

/**
 * The repairs that a coordinator has ticked. A desk always shows the boxes, a phone on request. Ticks outlast any
 * search, filter or queue, so that a selection can be gathered from several.
 */
export function useSelection(rows: readonly Repair[]) {
  const isWide = useIsWide()
  const isCoordinator = useCan('coordinateRepairs')
  const [ticks, setTicks] = useState<{ ids: ReadonlySet<string>; lastId?: string }>()
  const ids = ticks?.ids ?? NONE

  function mark(marked: readonly Repair[] | [{ id: string }], isTicked: boolean, lastId?: string): void {
    if (!isCoordinator) return
    setTicks(before => {
      const next = new Set(before?.ids)
      for (const { id } of marked) {
        if (isTicked) next.add(id)
        else next.delete(id)
      }

      return next.size === 0 && isWide ? undefined : { ids: next, lastId }
    })
  }

  /** With `isRange`, the rows from the one that was last ticked to this one all take its new state. */
  function toggle(id: string, isRange = false): void {
    const ends = [ticks?.lastId, id].map(end => rows.findIndex(row => row.id === end))
    const [from, to] = [Math.min(...ends), Math.max(...ends)]
    mark(isRange && from >= 0 ? rows.slice(from, to + 1) : [{ id }], !ids.has(id), id)
  }

  const hasAll = rows.length > 0 && rows.every(row => ids.has(row.id))

  return {
    begin: () => setTicks({ ids: NONE }),
    end: () => setTicks(undefined),
    hasAll,
    ids,
    isBegun: ticks !== undefined,
    isOn: isCoordinator && (isWide || ticks !== undefined),
    toggle,
    toggleAll: () => mark(rows, !hasAll)
  }
}

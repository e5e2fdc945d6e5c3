import { useIsWide } from '@hooks/useIsWide'
import { useCan } from '@modules/workspace/useWorkspace'
import { useState } from 'react'

const NONE: ReadonlySet<string> = new Set()

export type Selection = ReturnType<typeof useSelection>

/** The rows that a coordinator has ticked. A desk always shows the boxes, a phone on request. A new `key` clears it. */
export function useSelection(key: string) {
  const isWide = useIsWide()
  const canAssign = useCan('coordinateRepairs')
  const [stored, setStored] = useState<{ ids: ReadonlySet<string>; key: string }>()
  const current = stored?.key === key ? stored : undefined

  function toggle(id: string): void {
    if (!canAssign) return
    setStored(before => {
      const ids = new Set(before?.key === key ? before.ids : NONE)
      if (!ids.delete(id)) ids.add(id)

      return ids.size === 0 && isWide ? undefined : { ids, key }
    })
  }

  return {
    begin: () => setStored({ ids: NONE, key }),
    end: () => setStored(undefined),
    ids: current?.ids ?? NONE,
    isBegun: current !== undefined,
    isOn: canAssign && (isWide || current !== undefined),
    toggle
  }
}

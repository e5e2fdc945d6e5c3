import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { useEffect, useState } from 'react'

import { isUnconfirmed, stageOf } from '../query/steadyRows'

/** Tells whether a repair stands as this device left it, even if the server confirmed that before the next render. */
export function useIsOwnChange(): (repair: Repair) => boolean {
  const { records } = useWorkspace()
  const [stages, setStages] = useState<ReadonlyMap<string, string>>(new Map())

  useEffect(
    () =>
      records.subscribe(changes => {
        const ids = changes.get('repairs')
        if (!ids || ids === 'all') return
        const own = [...ids].flatMap(id => records.get('repairs', id) ?? []).filter(isUnconfirmed)
        if (own.length > 0)
          setStages(before => new Map([...before, ...own.map(each => [each.id, stageOf(each)] as const)]))
      }),
    [records]
  )

  return repair => isUnconfirmed(repair) || stages.get(repair.id) === stageOf(repair)
}

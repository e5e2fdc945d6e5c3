import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useDerived } from '@modules/workspace/useRecords'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import type { AssetRef } from '@pli/domain/assets/records'
import type { Records } from '@pli/domain/sync/records'
import { useCallback, useState } from 'react'

import { directionAt, poleAfter, WALK_KEY, type Direction, type Walk } from '../useCases/followLine'

/** Where "Save and next" leads. There is no next for a substation, a whole line or the end of a line. */
export function useNextPole({ assetId, assetType, lineId }: AssetRef) {
  const select = useCallback(
    (records: Records) => (assetType === 'pole' && lineId ? polesOfLine(records, lineId) : []),
    [assetType, lineId]
  )
  const poles = useDerived(select)
  const [walk, setWalk] = useLocalValue<Walk | null>(WALK_KEY, null)
  const [direction, setDirection] = useState(() => directionAt(poles, assetId, walk, Date.now()))
  const opposite: Direction = direction === 1 ? -1 : 1

  return {
    behind: poleAfter(poles, assetId, opposite),
    lastSavedId: walk?.poleId,
    next: poleAfter(poles, assetId, direction),
    /** Losing this costs one tap, so it never fails a save. */
    remember: async () =>
      assetType === 'pole' && setWalk({ at: Date.now(), direction, poleId: assetId }).catch(() => undefined),
    turn: () => setDirection(opposite)
  }
}

import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useDerived } from '@modules/workspace/useRecords'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import type { AssetRef, Pole } from '@pli/domain/assets/records'
import type { Records } from '@pli/domain/sync/records'
import { HOUR } from '@pli/domain/time'
import { useCallback, useState } from 'react'

/** The last pole saved, and which way along its line the inspector was going. */
type Walk = { at: number; direction: Direction; poleId: string }
type Direction = -1 | 1

const WALK_KEY = 'inspection-walk'
/** The pole at which the inspector last chose the other way, which need not have been saved. */
const TURN_KEY = 'inspection-turn'

/** A patrol carries over a night, but not into next week. */
const WALK_LASTS = 20 * HOUR

/** Away from the pole saved last. With none on this line, onward, or backward from the line's far end. */
function directionAt(poles: readonly Pole[], poleId: string, walk: Walk | null, now: number): Direction {
  const here = poles.findIndex(pole => pole.id === poleId)
  const before = walk && now - walk.at < WALK_LASTS ? poles.findIndex(pole => pole.id === walk.poleId) : -1
  if (!walk || before === -1) return here === poles.length - 1 ? -1 : 1
  if (before === here) return walk.direction

  return before < here ? 1 : -1
}

function poleAfter(poles: readonly Pole[], poleId: string, direction: Direction): Pole | undefined {
  const here = poles.findIndex(pole => pole.id === poleId)

  return here === -1 ? undefined : poles[here + direction]
}

/** Where "Save and next" leads. There is no next for a substation, a whole line or the end of a line. */
export function useNextPole({ assetId, assetType, lineId }: AssetRef) {
  const select = useCallback(
    (records: Records) => (assetType === 'pole' && lineId ? polesOfLine(records, lineId) : []),
    [assetType, lineId]
  )
  const poles = useDerived(select)
  const [walk, setWalk] = useLocalValue<Walk | null>(WALK_KEY, null)
  const [turn, setTurn] = useLocalValue<Walk | null>(TURN_KEY, null)
  const [direction, setDirection] = useState(() => {
    const hasTurnedHere = turn?.poleId === assetId && turn.at >= (walk?.at ?? 0)

    return directionAt(poles, assetId, hasTurnedHere ? turn : walk, Date.now())
  })
  const opposite: Direction = direction === 1 ? -1 : 1

  return {
    behind: poleAfter(poles, assetId, opposite),
    lastSavedId: walk?.poleId,
    next: poleAfter(poles, assetId, direction),
    /** Losing this costs one tap, so it never fails a save. */
    remember: async () =>
      assetType === 'pole' && setWalk({ at: Date.now(), direction, poleId: assetId }).catch(() => undefined),
    turn: () => {
      setDirection(opposite)
      setTurn({ at: Date.now(), direction: opposite, poleId: assetId }).catch(() => undefined)
    }
  }
}

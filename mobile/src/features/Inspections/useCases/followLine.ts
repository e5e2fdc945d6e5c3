import type { Pole } from '@pli/domain/assets/records'
import { HOUR } from '@pli/domain/time'

/** The last pole saved, and which way along its line the inspector was going. */
export type Walk = { at: number; direction: Direction; poleId: string }
export type Direction = -1 | 1

export const WALK_KEY = 'inspection-walk'

/** A patrol carries over a night, but not into next week. */
const WALK_LASTS = 20 * HOUR

/** Away from the pole saved last. With none on this line, onward, or backward from the line's far end. */
export function directionAt(poles: readonly Pole[], poleId: string, walk: Walk | null, now: number): Direction {
  const here = poles.findIndex(pole => pole.id === poleId)
  const before = walk && now - walk.at < WALK_LASTS ? poles.findIndex(pole => pole.id === walk.poleId) : -1
  if (!walk || before === -1) return here === poles.length - 1 ? -1 : 1
  if (before === here) return walk.direction

  return before < here ? 1 : -1
}

export function poleAfter(poles: readonly Pole[], poleId: string, direction: Direction): Pole | undefined {
  const here = poles.findIndex(pole => pole.id === poleId)

  return here === -1 ? undefined : poles[here + direction]
}

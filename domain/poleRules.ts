import { generateNKeysBetween } from 'fractional-indexing'

import { poleNumberKey } from './assets'
import { isLive, type Pole } from './records'
import { findRecord, type Context } from './rules'

type Numbered = Pick<Pole, 'id' | 'number'>

/** In no order: an import runs these rules many times over a long line, and they need no sorting. */
export function livePoles(context: Context, lineId: string): Pole[] {
  return context.records.where('poles', 'lineId', lineId).filter(isLive)
}

/** Refuses the first of `changed` whose number another pole of the line has. */
export function checkUniqueNumbers(context: Context, others: readonly Numbered[], changed: readonly Numbered[]): void {
  if (context.isReplay) return
  const wanted = new Set(changed.map(pole => poleNumberKey(pole.number)))
  const taken = new Set(others.map(pole => poleNumberKey(pole.number)).filter(key => wanted.has(key)))
  for (const { id, number } of changed) {
    const message = `This line already has a pole numbered ${number}.`
    context.check(!taken.has(poleNumberKey(number)), 'duplicate_pole_number', { message, recordId: id })
    taken.add(poleNumberKey(number))
  }
}

/** Position keys among poles: after the one named, at the start for null, at the end for undefined. */
export function positionsAfter(
  context: Context,
  poles: readonly Pole[],
  afterPoleId: string | null | undefined,
  count: number
): string[] {
  // The empty key sorts before every other.
  let before = afterPoleId ? findRecord(context, 'poles', afterPoleId).position : ''
  if (afterPoleId === undefined) for (const { position } of poles) if (position > before) before = position
  let after: string | null = null
  for (const { position } of poles) if (position > before && (after === null || position < after)) after = position

  return generateNKeysBetween(before || null, after, count)
}

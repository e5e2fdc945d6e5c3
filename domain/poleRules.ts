import { generateNKeysBetween } from 'fractional-indexing'

import { poleNumberKey } from './assets'
import type { Pole } from './records'
import { findRecord, type Context } from './rules'

type Numbered = Pick<Pole, 'id' | 'number'>

/** Refuses the first of `changed` whose number another pole of the line has. */
export function checkUniqueNumbers(context: Context, others: readonly Numbered[], changed: readonly Numbered[]): void {
  const taken = new Set(others.map(pole => poleNumberKey(pole.number)))
  for (const { id, number } of changed) {
    const message = `This line already has a pole numbered ${number}.`
    context.check(!taken.has(poleNumberKey(number)), 'duplicate_pole_number', { message, recordId: id })
    taken.add(poleNumberKey(number))
  }
}

/** Position keys among ordered poles: after the one named, at the start for null, at the end for undefined. */
export function positionsAfter(
  context: Context,
  poles: readonly Pole[],
  afterPoleId: string | null | undefined,
  count: number
): string[] {
  if (afterPoleId === undefined) return generateNKeysBetween(poles.at(-1)?.position, null, count)
  if (afterPoleId === null) return generateNKeysBetween(null, poles[0]?.position, count)
  const before = findRecord(context, 'poles', afterPoleId).position

  return generateNKeysBetween(before, poles.find(pole => pole.position > before)?.position, count)
}

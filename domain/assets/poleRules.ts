import { generateNKeysBetween } from 'fractional-indexing'

import { isLive } from '../sync/fields'
import type { Records } from '../sync/records'
import { findRecord, type Context } from '../sync/rules'
import type { Pole } from './records'

type Numbered = Pick<Pole, 'id' | 'number'>

/** Pole numbers are text, and equal when they differ only in case or outer spaces. */
export function poleNumberKey(number: string): string {
  return number.trim().toLowerCase()
}

/** Orders poles along their line. Positions compare by code unit, never by locale. */
export function byPosition(a: Pole, b: Pole): number {
  if (a.position !== b.position) return a.position < b.position ? -1 : 1

  return a.id < b.id ? -1 : 1
}

/** A line's live poles, in order. */
export function polesOfLine(records: Records, lineId: string): Pole[] {
  return records.where('poles', 'lineId', lineId).filter(isLive).sort(byPosition)
}

/** Unlike `polesOfLine`, in no order: the rules need none, and an import runs them many times over a long line. */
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

/**
 * Positions for new or moved poles: after the pole named, at the start for null, at the end for undefined. A position
 * is text that sorts between its neighbours' (fractional indexing), so no other pole has to change.
 */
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

/**
 * Moves make an order only together, and a blend of two people's is one that neither chose. So a move is refused if
 * another device has reordered the line unseen. A program that keeps no cursor sends 0, and is taken at its word.
 */
export function checkOrderWasSeen(context: Context, lineId: string): void {
  if (context.isReplay || context.seen === 0) return
  const isUnseen = ({ stamps }: Pole) =>
    !!stamps?.position && stamps.position.version > context.seen && stamps.position.deviceId !== context.deviceId
  context.check(!context.records.where('poles', 'lineId', lineId).some(isUnseen), 'conflict', {
    message: 'Someone else reordered this line first, and their order stands. Discard this, and look at the line again.'
  })
}

/** The number that would follow: 13 after 12 or 12A, AC-100 after AC-099. Empty if there is no telling. */
export function nextPoleNumber(last: string | undefined): string {
  if (last === undefined) return '1'
  const [, prefix, digits] = /^(.*?)(\d{1,15})[a-z]?$/i.exec(last) ?? []

  return digits ? prefix + String(Number(digits) + 1).padStart(digits.length, '0') : ''
}

/** The first number after `last` that none of these poles has. */
export function nextFreeNumber(poles: readonly Pick<Pole, 'number'>[], last: string | undefined): string {
  const taken = new Set(poles.map(pole => poleNumberKey(pole.number)))
  let number = nextPoleNumber(last)
  while (taken.has(poleNumberKey(number))) number = nextPoleNumber(number)

  return number
}

/** Whether a search is the whole of the utility's own id for this asset. */
export function hasUtilityId({ utilityId }: Pick<Pole, 'utilityId'>, search: string): boolean {
  return !!utilityId && utilityId.length === search.trim().length && poleNumberKey(utilityId) === poleNumberKey(search)
}

import { distanceM, type Point } from '@pli/domain/location/geo'

const NATURAL = new Intl.Collator('en', { numeric: true })
/** A pole on another continent would otherwise outweigh all the rest. */
const LONGEST_COUNTED_M = 100_000

export function spansOf(path: readonly Point[], step = 1): number[] {
  return path.slice(step).map((point, index) => distanceM(path[index]!, point))
}

/** The path's length, and how often it turns by more than 120°, which a real line does only where it branches. */
function measure(path: readonly Point[]): { lengthM: number; turnsBack: number } {
  const spans = spansOf(path)
  const sharp = spansOf(path, 2).filter((across, index) => {
    const [into, outOf] = [spans[index]!, spans[index + 1]!]

    return across ** 2 < into ** 2 + outOf ** 2 - into * outOf
  })

  return { lengthM: spans.reduce((sum, span) => sum + Math.min(span, LONGEST_COUNTED_M), 0), turnsBack: sharp.length }
}

/**
 * The poles in the natural order of their numbers (2 before 10), if that is plainly the line: half as long as the file's
 * order, or shorter and with fewer turns back. A line that is listed from its far end, or a loop, keeps the file's.
 */
export function betterOrder<T extends Point & { label: string }>(poles: readonly T[]): T[] | undefined {
  const sorted = poles.toSorted((a, b) => NATURAL.compare(a.label, b.label))
  if (sorted.every((pole, index) => pole === poles[index])) return undefined
  const [written, natural] = [measure(poles), measure(sorted)]
  const isStraighter = natural.lengthM < written.lengthM && natural.turnsBack < written.turnsBack

  return isStraighter || natural.lengthM < written.lengthM / 2 ? sorted : undefined
}

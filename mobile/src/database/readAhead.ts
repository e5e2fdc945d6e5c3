import { ID_ALPHABET } from '@pli/domain/ids'

import type { LiveRecords } from './liveRecords'

/** Long enough for the first screen to be drawn. */
const START_AFTER_MS = 500
const KINDS_AHEAD = ['poles', 'inspections', 'hazards'] as const

/**
 * Stored records are parsed when first read, which for a large company holds the first tap on Map, Lines or Inspect
 * for 140 ms (docs/performance.md). This reads them beforehand, one bucket of about 2 ms at a time, so that the screen
 * answers in between. Returns the function that ends it.
 */
export function readAhead(records: LiveRecords): () => void {
  const steps: (() => unknown)[] = []
  for (const kind of KINDS_AHEAD.filter(each => records.isLoaded(each))) {
    // A bucket holds the ids that start with one character, and asking for any such id parses it.
    for (const character of ID_ALPHABET) steps.push(() => records.get(kind, character))
    // The first lookup by a field builds its index.
    steps.push(() => records.where(kind, 'lineId', ''))
    if (kind !== 'poles') steps.push(() => records.where(kind, 'assetId', ''))
  }
  let timer = setTimeout(step, START_AFTER_MS)

  function step(): void {
    steps.shift()?.()
    if (steps.length > 0) timer = setTimeout(step)
  }

  return () => clearTimeout(timer)
}

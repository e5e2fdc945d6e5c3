import { ID_ALPHABET } from '@pli/domain/ids'

import type { LiveRecords } from './liveRecords'

/** Long enough for the first screen to be drawn. */
const START_AFTER_MS = 500
const KINDS_AHEAD = ['poles', 'inspections', 'hazards'] as const

/**
 * Reads what the other screens need whole, a bucket at a time, so that the first tap on each does not wait for it.
 * Returns the function that ends this.
 */
export function readAhead(records: LiveRecords): () => void {
  const steps = KINDS_AHEAD.filter(kind => records.isLoaded(kind)).flatMap(kind => [
    ...Array.from(ID_ALPHABET, bucket => () => records.get(kind, bucket)),
    () => records.where(kind, 'lineId', ''),
    () => kind !== 'poles' && records.where(kind, 'assetId', '')
  ])
  let timer = setTimeout(step, START_AFTER_MS)

  function step(): void {
    steps.shift()?.()
    if (steps.length > 0) timer = setTimeout(step)
  }

  return () => clearTimeout(timer)
}

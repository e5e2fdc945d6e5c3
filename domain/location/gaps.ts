import { MINUTE } from '../time'
import { provenDistanceM } from './fixes'
import type { Fix } from './geo'

/** A parked phone is silent too, so silence is a gap only if the user turns up well beyond one fix's drive. */
const GAP_MS = 10 * MINUTE
const GAP_M = 2000

type Gap = { from: number; to: number }

/** The first stretch travelled with no fix, between two believed fixes and among the batch that led from one to the other. */
export function findGap(before: Fix, after: Fix, batch: readonly Fix[]): Gap | null {
  const steps = batch.filter(fix => fix.at > before.at && fix.at <= after.at).sort((one, other) => one.at - other.at)
  let previous = before
  for (const fix of steps) {
    if (fix.at - previous.at > GAP_MS && provenDistanceM(previous, fix) > GAP_M)
      return { from: previous.at, to: fix.at }
    previous = fix
  }

  return null
}

import { defineLabels } from '../labels'
import type { Repair } from '../repairs/records'
import { isClosed } from '../repairs/status'
import type { Records } from '../sync/records'
import { RATING_LABELS, SEVERITIES, worstOf, type Rating, type Severity } from './ratings'
import type { Hazard, Inspection } from './records'

/** From the least to the most in need of attention. `closed`: the last inspection found defects, and none is open. */
export const CONDITIONS = ['ok', 'closed', 'uninspected', ...SEVERITIES] as const

export type Condition = (typeof CONDITIONS)[number]

export const CONDITION_LABELS = defineLabels<Condition>({
  ...RATING_LABELS,
  closed: 'Defects closed',
  uninspected: 'Not inspected'
})

export function isSeverity(condition: Condition): condition is Severity {
  return condition !== 'ok' && condition !== 'closed' && condition !== 'uninspected'
}

/** What an inspection found, with the hazards raised in it. */
export function ratingOf(records: Records, { id, worst }: Inspection): Rating {
  return worstOf([worst, ...records.where('hazards', 'inspectionId', id).map(hazard => hazard.severity)])
}

export function openWorkAt(records: Records, assetId: string): { hazards: Hazard[]; repairs: Repair[] } {
  return {
    hazards: records.where('hazards', 'assetId', assetId).filter(hazard => hazard.status === 'open'),
    repairs: records.where('repairs', 'assetId', assetId).filter(repair => !isClosed(repair))
  }
}

/** A minor finding opens no repair, so it stands until the next inspection. */
function hasMinorFinding(records: Records, { hasMinorFinding: isKnown, id, worst }: Inspection): boolean {
  if (isKnown !== null) return isKnown
  if (worst === 'ok' || worst === 'minor') return worst === 'minor'

  return records.where('findings', 'inspectionId', id).some(finding => finding.rating === 'minor')
}

/**
 * What every pin, path and tag says of an asset: the worst of its open work and of what its last inspection left
 * standing. It is OK only if that inspection found nothing.
 */
export function conditionOf(records: Records, assetId: string): Condition {
  const { hazards, repairs } = openWorkAt(records, assetId)
  if (hazards.length + repairs.length > 0) return worstOf([...hazards, ...repairs].map(work => work.severity))

  let last: Inspection | undefined
  for (const inspection of records.where('inspections', 'assetId', assetId)) {
    if (!last || inspection.completedAt >= last.completedAt) last = inspection
  }
  if (!last) return 'uninspected'
  if (hasMinorFinding(records, last)) return 'minor'

  return ratingOf(records, last) === 'ok' ? 'ok' : 'closed'
}

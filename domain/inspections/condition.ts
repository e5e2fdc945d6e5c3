import { defineLabels } from '../labels'
import type { Repair } from '../repairs/records'
import { isClosed } from '../repairs/status'
import type { Records } from '../sync/records'
import { RATING_LABELS, SEVERITIES, worstOf, type Rating, type Severity } from './ratings'
import type { Hazard, Inspection } from './records'

/** From the least to the most in need of attention. `closed`: the last inspection found defects, and none is open. */
export const CONDITIONS = ['ok', 'closed', 'uninspected', ...SEVERITIES] as const

export type Condition = (typeof CONDITIONS)[number]

type History = { hazards: readonly Hazard[]; inspections: readonly Inspection[]; repairs: readonly Repair[] }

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

/** Of an asset with no open work. */
function conditionAfter(records: Records, last: Inspection): Condition {
  if (hasMinorFinding(records, last)) return 'minor'

  return last.worst === 'ok' && ratingOf(records, last) === 'ok' ? 'ok' : 'closed'
}

/**
 * What every pin, path and tag says of an asset: the worst of its open work, or else what its last inspection left
 * standing. It is OK only if that inspection found nothing. An asset that is missing here is `uninspected`.
 */
export function conditionsOf(records: Records, { hazards, inspections, repairs }: History): Map<string, Condition> {
  const open = new Map<string, Rating>()
  const note = ({ assetId, severity }: Hazard | Repair) =>
    open.set(assetId, worstOf([severity, open.get(assetId) ?? 'ok']))
  for (const hazard of hazards) if (hazard.status === 'open') note(hazard)
  for (const repair of repairs) if (!isClosed(repair)) note(repair)

  const latest = new Map<string, Inspection>()
  for (const inspection of inspections) {
    const { assetId, completedAt } = inspection
    if (!open.has(assetId) && completedAt >= (latest.get(assetId)?.completedAt ?? 0)) latest.set(assetId, inspection)
  }

  const conditions: Map<string, Condition> = open
  for (const [assetId, last] of latest) conditions.set(assetId, conditionAfter(records, last))

  return conditions
}

/** The records of one asset, or of a line and its poles. */
export function historyOf(records: Records, field: 'assetId' | 'lineId', id: string): History {
  return {
    hazards: records.where('hazards', field, id),
    inspections: records.where('inspections', field, id),
    repairs: records.where('repairs', field, id)
  }
}

export function conditionOf(records: Records, assetId: string): Condition {
  return conditionsOf(records, historyOf(records, 'assetId', assetId)).get(assetId) ?? 'uninspected'
}

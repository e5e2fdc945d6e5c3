import type { Hazard } from '../inspections/records'
import type { Records } from '../sync/records'
import type { Context } from '../sync/rules'
import { holdsOf, withHolds } from './holds'
import type { Repair, RepairEvent } from './records'
import { isUnfinished } from './status'

/** Those merged into this repair, and those that had been merged into them. */
export function duplicatesOf(records: Records, repair: Repair): Repair[] {
  return records.where('repairs', 'duplicateOfId', repair.id).flatMap(each => [each, ...duplicatesOf(records, each)])
}

/** A hazard follows its repair, and a duplicate's hazard follows the repair that stands. */
export function putHazardsOf(context: Context, repair: Repair, status: Hazard['status']): void {
  for (const { sourceId, sourceType } of [repair, ...duplicatesOf(context.records, repair)]) {
    const hazard = sourceType === 'hazard' && context.records.get('hazards', sourceId)
    if (hazard && hazard.status !== status) context.put('hazards', { ...hazard, status })
  }
}

/** The repair that stands takes the worse severity, the earlier due date while work remains, and every hold. */
export function withDuplicate(context: Context, standing: Repair, duplicate: Repair): Repair {
  const holds = holdsOf(standing)
  const added = holdsOf(duplicate)
    .filter(hold => !holds.some(own => own.id === hold.id && own.reason === hold.reason))
    .map(hold => ({ ...hold, version: context.version }))
  const merged = {
    ...standing,
    dueAt: isUnfinished(standing) ? Math.min(standing.dueAt, duplicate.dueAt) : standing.dueAt,
    severity: duplicate.severity === 'critical' ? duplicate.severity : standing.severity
  }

  return added.length > 0 ? withHolds(context, merged, [...holds, ...added]) : merged
}

/** The last time that a coordinator set this field. An entry that is not confirmed yet has version 0. */
function lastDecision(context: Context, repair: Repair, field: 'dueAt' | 'severity'): RepairEvent | undefined {
  const order = (event: RepairEvent) => event.version || Number.MAX_SAFE_INTEGER

  return context.records
    .where('events', 'repairId', repair.id)
    .filter(event => !event.isStale && ['due_changed', 'regraded'].includes(event.type) && event[field] !== null)
    .sort((a, b) => order(b) - order(a) || b.at - a.at)[0]
}

/** Gives back the severity and due date that a merge brought, unless they were decided since. Its holds stay. */
export function withoutDuplicate(context: Context, standing: Repair, duplicate: Repair): Repair {
  const others = context.records.where('repairs', 'duplicateOfId', standing.id).filter(each => each.id !== duplicate.id)
  const mergedAfter = (decision?: RepairEvent) => others.filter(each => each.withdrawnAt! >= (decision?.at ?? 0))
  const [graded, dated] = [lastDecision(context, standing, 'severity'), lastDecision(context, standing, 'dueAt')]
  const ownSeverity = graded?.severity ?? standing.firstSeverity ?? standing.severity
  const ownDueAt = dated?.dueAt ?? standing.firstDueAt ?? standing.dueAt

  return {
    ...standing,
    dueAt: isUnfinished(standing) ? Math.min(ownDueAt, ...mergedAfter(dated).map(each => each.dueAt)) : standing.dueAt,
    severity: mergedAfter(graded).some(each => each.severity === 'critical') ? 'critical' : ownSeverity
  }
}

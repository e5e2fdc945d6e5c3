import type { RepairSeverity } from '../../inspections/ratings'
import type { Records } from '../../sync/records'
import { DAY } from '../../time'
import { holdsOf } from '../holds'
import type { HoldReason, Repair, RepairStatus } from '../records'
import { isOverdue, isUnfinished } from '../status'
import { crewOf } from './facts'
import type { RepairTest } from './queues'

export const UNASSIGNED = 'nobody'

/** From young to old: a repair is in the first band whose limit it has not reached. */
export const AGE_BANDS = [
  { id: 'week', label: 'Under 7 days', limit: 7 * DAY },
  { id: 'month', label: '7 to 29 days', limit: 30 * DAY },
  { id: 'quarter', label: '30 to 89 days', limit: 90 * DAY },
  { id: 'older', label: '90 days or more', limit: Infinity }
] as const

export type AgeBand = (typeof AGE_BANDS)[number]['id']
export type HoldChoice = 'any' | 'none' | HoldReason

/** An empty list or a null leaves that part open. */
export type Criteria = {
  age: AgeBand | null
  assignees: string[]
  crews: string[]
  dueBy: 'overdue' | number | null
  holds: HoldChoice[]
  lines: string[]
  severities: RepairSeverity[]
  statuses: RepairStatus[]
}

export function ageBandOf(age: number): AgeBand {
  for (const band of AGE_BANDS) if (age < band.limit) return band.id

  return 'older'
}

/** A finished or withdrawn repair may keep its holds, but no longer waits for them. */
export function isWaitingOnHold(repair: Repair): boolean {
  return !!repair.holdReason && isUnfinished(repair)
}

/** A substation's repairs are listed under the lines that end there. */
export function onLines(records: Records, lineIds: readonly string[]): RepairTest {
  const ids = new Set(
    lineIds.flatMap(id => {
      const line = records.get('lines', id)

      return [id, line?.startSubstationId, line?.endSubstationId]
    })
  )

  return repair => ids.has(repair.lineId ?? repair.assetId)
}

function withHold(choices: readonly HoldChoice[]): RepairTest {
  return repair =>
    isWaitingOnHold(repair)
      ? choices.includes('any') || holdsOf(repair).some(hold => choices.includes(hold.reason))
      : choices.includes('none')
}

/** The tests that a repair must pass, the cheapest first. */
export function testsOf(records: Records, criteria: Criteria, now: number): RepairTest[] {
  const { age, assignees, crews, dueBy, holds, lines, severities, statuses } = criteria
  const tests: RepairTest[] = []
  if (statuses.length > 0) tests.push(repair => statuses.includes(repair.status))
  if (severities.length > 0) tests.push(repair => severities.includes(repair.severity))
  if (assignees.length > 0) tests.push(repair => assignees.includes(repair.assigneeId ?? UNASSIGNED))
  if (lines.length > 0) tests.push(onLines(records, lines))
  if (dueBy !== null) tests.push(repair => (dueBy === 'overdue' ? isOverdue(repair, now) : repair.dueAt <= dueBy))
  if (holds.length > 0) tests.push(withHold(holds))
  if (age) tests.push(repair => ageBandOf(now - repair.createdAt) === age)
  if (crews.length > 0) tests.push(repair => crews.includes(crewOf(records, repair) ?? ''))

  return tests
}

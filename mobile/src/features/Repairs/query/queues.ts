import type { Member } from '@pli/domain/members/records'
import { can, type Role } from '@pli/domain/members/rights'
import type { Repair } from '@pli/domain/repairs/records'
import { isInField, isOverdue } from '@pli/domain/repairs/status'
import type { Records } from '@pli/domain/sync/records'

/** Who is looking, and when. */
export type Viewer = Pick<Member, 'crew' | 'id' | 'role'> & { now: number }
export type RepairTest = (repair: Repair) => boolean

export const QUEUE_LABELS = {
  all: 'All',
  assign: 'To assign',
  closed: 'Closed',
  crew: 'My crew',
  field: 'In the field',
  found: 'Found by me',
  history: 'Full history',
  mine: 'Mine',
  overdue: 'Overdue',
  verify: 'To verify'
} as const

export type Queue = keyof typeof QUEUE_LABELS

/** A role's tabs, of which it opens on the first, and the queues that are one step further away. */
export function queuesOf(role: Role): { more: Queue[]; tabs: [Queue, ...Queue[]] } {
  if (can(role, 'coordinateRepairs')) {
    return { more: ['closed', 'all', 'history'], tabs: ['assign', 'field', 'overdue', 'verify'] }
  }
  const more: Queue[] = ['closed', 'history']

  return can(role, 'workOnRepairs') ? { more, tabs: ['mine', 'crew', 'all'] } : { more, tabs: ['all', 'found'] }
}

/** The chosen queue if the role has it, since a link may come from a colleague in another role. */
export function queueFor(role: Role, chosen: Queue | null): Queue {
  const { more, tabs } = queuesOf(role)

  return chosen && [...tabs, ...more].includes(chosen) ? chosen : tabs[0]
}

export function needsReview(repair: Repair): boolean {
  return repair.status === 'done' || repair.hasLateEvidence
}

export function queueTests(records: Records, { crew, id, now }: Viewer): Record<Queue, RepairTest> {
  const mates = new Set<string | null>(crew ? records.where('members', 'crew', crew).map(mate => mate.id) : [id])

  return {
    all: repair => repair.status !== 'verified',
    assign: repair => repair.status === 'open',
    closed: repair => repair.status === 'verified',
    crew: repair => repair.status !== 'verified' && mates.has(repair.assigneeId),
    field: isInField,
    found: repair => repair.reporterId === id && repair.status !== 'verified',
    history: () => true,
    mine: repair => repair.assigneeId === id && repair.status !== 'verified',
    overdue: repair => isOverdue(repair, now),
    verify: needsReview
  }
}

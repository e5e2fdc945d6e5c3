import type { Member } from '../../members/records'
import type { Records } from '../../sync/records'
import { needsAttention } from '../attention'
import type { Repair } from '../records'
import { isClosed, isInField, isOverdue, isToAssign, isToVerify, isWithdrawn } from '../status'

/** Who is looking, and when. */
export type Viewer = Pick<Member, 'crew' | 'id' | 'role'> & { now: number }
export type RepairTest = (repair: Repair) => boolean

export const QUEUE_LABELS = {
  all: 'All',
  assign: 'To assign',
  attention: 'Needs attention',
  closed: 'Closed',
  crew: 'My crew',
  field: 'In the field',
  found: 'Found by me',
  history: 'Full history',
  mine: 'Mine',
  overdue: 'Overdue',
  verify: 'To verify',
  withdrawn: 'Withdrawn'
} as const

export type Queue = keyof typeof QUEUE_LABELS

export function queueTests(records: Records, { crew, id, now }: Viewer): Record<Queue, RepairTest> {
  const mates = new Set<string | null>(crew ? records.where('members', 'crew', crew).map(mate => mate.id) : [id])

  return {
    all: repair => !isClosed(repair),
    assign: isToAssign,
    attention: repair => needsAttention(repair, now) || repair.hasLateEvidence,
    closed: isClosed,
    crew: repair => (mates.has(repair.assigneeId) || (!!repair.isCrewJob && repair.crew === crew)) && !isClosed(repair),
    field: isInField,
    found: repair => repair.reporterId === id && !isClosed(repair),
    history: () => true,
    mine: repair => repair.assigneeId === id && !isClosed(repair),
    overdue: repair => isOverdue(repair, now),
    verify: isToVerify,
    withdrawn: isWithdrawn
  }
}

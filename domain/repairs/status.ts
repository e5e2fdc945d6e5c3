import type { Member } from '../members/records'
import { can } from '../members/rights'
import { DAY } from '../time'
import type { Repair } from './records'

// A withdrawn repair keeps its status, so readers ask these and do not compare `status` themselves.

const UNASSIGNED_ALERT_AFTER = DAY

export function isWithdrawn(repair: Repair): boolean {
  return !!repair.withdrawnAt
}

/** Verified or withdrawn. Only a verified repair counts as repaired. */
export function isClosed(repair: Repair): boolean {
  return repair.status === 'verified' || isWithdrawn(repair)
}

export function isToAssign(repair: Repair): boolean {
  return repair.status === 'open' && !isWithdrawn(repair)
}

/** Assigned or in progress. */
export function isInField(repair: Repair): boolean {
  return (repair.status === 'assigned' || repair.status === 'in_progress') && !isWithdrawn(repair)
}

export function isToVerify(repair: Repair): boolean {
  return repair.status === 'done' && !isWithdrawn(repair)
}

/** Field work remains, so it can be assigned, held and overdue. */
export function isUnfinished(repair: Repair): boolean {
  return isToAssign(repair) || isInField(repair)
}

export function isOverdue(repair: Repair, now: number): boolean {
  return repair.dueAt < now && isUnfinished(repair)
}

/** The red badge. */
export function isUnassignedTooLong(repair: Repair, now: number): boolean {
  return repair.severity === 'critical' && isToAssign(repair) && now - repair.openedAt >= UNASSIGNED_ALERT_AFTER
}

export function takesRepairs(member: Member | undefined): boolean {
  return !!member && member.removedAt === null && can(member.role, 'workOnRepairs')
}

/** Whether it is theirs to start: they are the assignee, or it waits for anyone in their crew. */
export function isJobOf(repair: Repair, member: Pick<Member, 'crew' | 'id'>): boolean {
  if (repair.assigneeId === member.id) return true

  return repair.status === 'assigned' && !!repair.isCrewJob && repair.crew === member.crew
}

export type Dispatch = { since: number; stage: 'on_phone' | 'seen' | 'sent' }

/** How far a job has got towards its crew. Null unless it waits to be started. */
export function dispatchOf(repair: Repair): Dispatch | null {
  if (repair.status !== 'assigned' || isWithdrawn(repair)) return null
  if (repair.seenAt) return { since: repair.seenAt, stage: 'seen' }

  return repair.receivedAt ? { since: repair.receivedAt, stage: 'on_phone' } : { since: repair.turnAt, stage: 'sent' }
}

import type { Member } from '../members/records'
import { can } from '../members/rights'
import { DAY } from '../time'
import type { Repair } from './records'

const UNASSIGNED_ALERT_AFTER = DAY

/** Assigned or in progress. */
export function isInField(repair: Repair): boolean {
  return repair.status === 'assigned' || repair.status === 'in_progress'
}

/** Field work remains, so it can be assigned, held and overdue. */
export function isUnfinished(repair: Repair): boolean {
  return repair.status === 'open' || isInField(repair)
}

export function isOverdue(repair: Repair, now: number): boolean {
  return repair.dueAt < now && isUnfinished(repair)
}

/** The red badge. */
export function isUnassignedTooLong(repair: Repair, now: number): boolean {
  return repair.severity === 'critical' && repair.status === 'open' && now - repair.openedAt >= UNASSIGNED_ALERT_AFTER
}

export function takesRepairs(member: Member | undefined): boolean {
  return !!member && member.removedAt === null && can(member.role, 'workOnRepairs')
}

import type { Member } from '@pli/domain/members/records'
import { can } from '@pli/domain/members/rights'
import type { Repair } from '@pli/domain/repairs/records'
import { isInField, isJobOf, isToAssign, isToVerify } from '@pli/domain/repairs/status'

export type NextAction = 'assign' | 'call' | 'finish' | 'review' | 'start'

/** The server numbers a repair when it first hears of it. */
export function isUnreportedCritical(repair: Repair): boolean {
  return repair.severity === 'critical' && repair.number === null
}

/** The step that the repair is waiting for this user to take, if any. */
export function nextActionOf(repair: Repair, me: Member): NextAction | null {
  if (isUnreportedCritical(repair)) return 'call'
  if (can(me.role, 'coordinateRepairs')) {
    if (isToVerify(repair) || repair.hasLateEvidence) return 'review'

    return isToAssign(repair) ? 'assign' : null
  }
  if (!isInField(repair) || !isJobOf(repair, me) || !can(me.role, 'workOnRepairs')) return null
  if (repair.status === 'in_progress') return 'finish'

  return repair.holdReason ? null : 'start'
}

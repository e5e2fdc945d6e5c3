import type { Member } from '@pli/domain/members/records'
import { can } from '@pli/domain/members/rights'
import type { Repair } from '@pli/domain/repairs/records'

import { needsReview } from '../query/queues'

export type NextAction = 'assign' | 'call' | 'finish' | 'review' | 'start'

/** The server numbers a repair when it first hears of it. */
export function isUnreportedCritical(repair: Repair): boolean {
  return repair.severity === 'critical' && repair.number === null
}

/** The step that the repair is waiting for this user to take, if any. */
export function nextActionOf(repair: Repair, me: Pick<Member, 'id' | 'role'>): NextAction | null {
  if (isUnreportedCritical(repair)) return 'call'
  if (can(me.role, 'coordinateRepairs')) {
    if (needsReview(repair)) return 'review'

    return repair.status === 'open' ? 'assign' : null
  }
  if (repair.assigneeId !== me.id || !can(me.role, 'workOnRepairs')) return null
  if (repair.status === 'assigned') return 'start'

  return repair.status === 'in_progress' ? 'finish' : null
}

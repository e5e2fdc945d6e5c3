import type { Member } from '@pli/domain/members/records'
import { can } from '@pli/domain/members/rights'
import { attentionOf } from '@pli/domain/repairs/attention'
import type { Repair } from '@pli/domain/repairs/records'
import { isUnfinished } from '@pli/domain/repairs/status'

import { nextActionOf, type NextAction } from '../utils/nextAction'

export type RowAction = 'callCrew' | NextAction

/** The row's one button. What needs a decision comes before the repair's ordinary next step. */
export function rowActionOf(repair: Repair, me: Member, now: number): RowAction | null {
  const [flag] = can(me.role, 'coordinateRepairs') ? attentionOf(repair, now) : []
  if (flag) return flag.cause === 'unseen' ? 'callCrew' : 'review'

  return nextActionOf(repair, me)
}

/** Those who do repairs get Directions to any job, since crews ride together and help each other out. */
export function hasButtons(repair: Repair, me: Member, now: number): boolean {
  return rowActionOf(repair, me, now) !== null || (can(me.role, 'workOnRepairs') && isUnfinished(repair))
}

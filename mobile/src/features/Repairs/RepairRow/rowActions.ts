import type { Member } from '@pli/domain/members/records'
import { can } from '@pli/domain/members/rights'
import { attentionOf } from '@pli/domain/repairs/attention'
import type { Flag, Repair } from '@pli/domain/repairs/records'
import { isUnfinished } from '@pli/domain/repairs/status'

import { nextActionOf } from '../utils/nextAction'

/** What this user has to decide about the repair, oldest first. */
export function decisionsOf(repair: Repair, me: Member, now: number): Flag[] {
  return can(me.role, 'coordinateRepairs') ? attentionOf(repair, now) : []
}

/**
 * Which buttons a row has: `long` ones need a phone's whole width. Those who do repairs get Directions to any job, since
 * crews ride together and help each other out.
 */
export function buttonsOf(repair: Repair, me: Member, now: number): 'long' | 'none' | 'short' {
  const action = nextActionOf(repair, me)
  if (action === 'call' || decisionsOf(repair, me, now).length > 0) return 'long'

  return action || (can(me.role, 'workOnRepairs') && isUnfinished(repair)) ? 'short' : 'none'
}

import { HOUR } from '../time'
import type { Flag, Repair } from './records'
import { isWithdrawn } from './status'

const UNSEEN_ALERT_AFTER = HOUR

/** A held job cannot be started, so nobody needs to be called about it. */
function isUnseenTooLong(repair: Repair, now: number): boolean {
  const isWaiting = repair.status === 'assigned' && !repair.seenAt && !repair.holdReason && !isWithdrawn(repair)

  return repair.severity === 'critical' && isWaiting && now - repair.turnAt >= UNSEEN_ALERT_AFTER
}

/** Whether a coordinator has something to decide, beyond assigning and verifying. A closed repair can have that too. */
export function needsAttention(repair: Repair, now: number): boolean {
  return !!repair.flags?.length || isUnseenTooLong(repair, now)
}

/** What there is to decide, oldest first. `ATTENTION_LABELS` words each cause. */
export function attentionOf(repair: Repair, now: number): Flag[] {
  const flags = repair.flags ?? []
  if (!isUnseenTooLong(repair, now)) return flags

  return [...flags, { at: repair.turnAt, by: repair.assigneeId, cause: 'unseen', id: repair.turnId!, version: 0 }]
}

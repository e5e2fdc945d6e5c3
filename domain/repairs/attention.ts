import type { Context } from '../sync/rules'
import { HOUR } from '../time'
import type { AttentionCause, Flag, Repair } from './records'
import { isClosed, isWithdrawn } from './status'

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

export function isLateEvidence({ cause }: Flag): boolean {
  return cause === 'late_work' || cause === 'late_photos' || cause === 'work_on_withdrawn'
}

export function withFlag(context: Context, repair: Repair, cause: AttentionCause): Repair {
  const flag = { at: context.at, by: context.actor.id, cause, id: context.commandId, version: context.version }
  const flags = [...(repair.flags ?? []), flag]

  return { ...repair, flags, hasLateEvidence: flags.some(isLateEvidence) }
}

export function withoutFlags(repair: Repair, isSettled: (flag: Flag) => boolean): Repair {
  const flags = repair.flags?.filter(flag => !isSettled(flag)) ?? []

  return { ...repair, flags: flags.length > 0 ? flags : null, hasLateEvidence: flags.some(isLateEvidence) }
}

/** The repairs of a deleted asset stay. They say so to their crews, and a coordinator decides what becomes of them. */
export function flagDeletedAsset(context: Context, field: 'assetId' | 'lineId', id: string): void {
  for (const repair of context.records.where('repairs', field, id)) {
    if (repair.status === 'verified' || repair.assetDeletedAt) continue
    const orphan = { ...repair, assetDeletedAt: context.at }
    context.put('repairs', isClosed(repair) ? orphan : withFlag(context, orphan, 'asset_deleted'))
  }
}

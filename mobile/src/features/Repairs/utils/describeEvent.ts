import { HOLD_LABELS, type RepairEvent } from '@pli/domain/repairs/records'
import { formatDay } from '@utils/formatTime'

/** Who did what, as the timeline says it. */
export function describeEvent(event: RepairEvent, nameOf: (id: string | null) => string, now: number): string {
  const deed = {
    assigned: `Assigned to ${nameOf(event.assigneeId)}`,
    commented: 'Comment',
    done: 'Marked done',
    due_changed: `Due date set to ${formatDay(event.dueAt ?? now, now)}`,
    held: `Put on hold for ${HOLD_LABELS[event.holdReason ?? 'access'].toLowerCase()}`,
    late_evidence_reviewed: 'Late evidence reviewed',
    photos_added: 'Photos added',
    reopened: `Taken from ${nameOf(event.assigneeId)} and reopened`,
    resumed: 'Hold ended',
    sent_back: 'Sent back',
    started: 'Started',
    verified: 'Verified'
  }[event.type]

  return `${deed} by ${nameOf(event.actorId)}`
}

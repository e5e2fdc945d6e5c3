import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import {
  ATTENTION_LABELS,
  EVENT_LABELS,
  HOLD_LABELS,
  WITHDRAWAL_LABELS,
  type RepairEvent,
  type RepairEventType
} from '@pli/domain/repairs/records'
import { formatDay } from '@utils/formatTime'

/** Who did what, as the timeline says it. */
export function describeEvent(event: RepairEvent, nameOf: (id: string | null) => string, now: number): string {
  const crew = event.crew ? ` (${event.crew})` : ''
  const assignee = nameOf(event.assigneeId) + crew
  const hold = event.holdReason && HOLD_LABELS[event.holdReason].toLowerCase()
  const cause = event.cause && ATTENTION_LABELS[event.cause].toLowerCase()
  const deeds: Partial<Record<RepairEventType, string | null>> = {
    assigned: `Assigned to ${assignee}`,
    commented: 'Comment',
    done: 'Marked done',
    due_changed: `Due date set to ${formatDay(event.dueAt ?? now, now)}`,
    held: hold && `Put on hold for ${hold}`,
    regraded: event.severity && `Regraded to ${RATING_LABELS[event.severity].toLowerCase()}`,
    reopened: `Taken from ${assignee} and reopened`,
    reported: cause && `Reported (${cause})`,
    resumed: hold ? `Hold for ${hold} ended` : 'Hold ended',
    reviewed: cause && `Reviewed (${cause})`,
    withdrawn: event.withdrawnReason && `Withdrawn (${WITHDRAWAL_LABELS[event.withdrawnReason].toLowerCase()})`,
    work_accepted: `Work of ${assignee} accepted`
  }

  return `${deeds[event.type] ?? EVENT_LABELS[event.type]} by ${nameOf(event.actorId)}${event.type === 'done' ? crew : ''}`
}

import { RATING_LABELS } from '../../inspections/ratings'
import { lateReceipt, type Received } from '../../sync/fields'
import type { Records } from '../../sync/records'
import {
  ATTENTION_LABELS,
  EVENT_LABELS,
  HOLD_LABELS,
  WITHDRAWAL_LABELS,
  type Repair,
  type RepairEvent
} from '../records'
import { repairNumber } from './facts'

type Step = { actorId: string; note: string; time: string; what: string }

/** A device's clock can be set to anything, so the server's time stands beside one that is over an hour earlier. */
export function withReceipt(record: Received, at: number, when: (at: number) => string): string {
  const receivedAt = lateReceipt(record, at)

  return receivedAt ? `${when(at)}, received ${when(receivedAt)}` : when(at)
}

function detailsOf(records: Records, event: RepairEvent, when: (at: number) => string): string[] {
  const other = event.otherRepairId && records.get('repairs', event.otherRepairId)

  return [
    event.assigneeId && records.get('members', event.assigneeId)?.name,
    event.crew,
    event.holdReason && HOLD_LABELS[event.holdReason],
    event.severity && RATING_LABELS[event.severity],
    event.withdrawnReason && WITHDRAWAL_LABELS[event.withdrawnReason],
    event.cause && ATTENTION_LABELS[event.cause],
    other && repairNumber(other),
    event.dueAt && `due ${when(event.dueAt)}`
  ].filter(detail => typeof detail === 'string')
}

/** A repair's life for the record, with no "today" or "tomorrow" in it. `when` writes a time. */
export function timelineOf(records: Records, repair: Repair, when: (at: number) => string): Step[] {
  const events = [...records.where('events', 'repairId', repair.id)].sort(
    (a, b) => a.at - b.at || a.version - b.version
  )
  const steps = events.map(event => {
    const details = detailsOf(records, event, when).join(', ')
    const what = details ? `${EVENT_LABELS[event.type]}: ${details}` : EVENT_LABELS[event.type]

    return {
      actorId: event.actorId,
      note: event.note,
      time: withReceipt(event, event.at, when),
      what: event.isStale ? `${what} (came too late, and changed nothing)` : what
    }
  })

  return [
    { actorId: repair.reporterId, note: '', time: withReceipt(repair, repair.createdAt, when), what: 'Found' },
    ...steps
  ]
}

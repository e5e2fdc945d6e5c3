import { cancelNotification, showNotification, whenShown } from '@modules/notifications/notifications'
import { KEPT_MS } from '@pli/domain/location/retention'
import { MINUTE } from '@pli/domain/time'

import { stopIfUnwanted } from './endTracking'
import { defineWakeTask, wakeRegularly } from './locationTask'
import { changeTracking, useTracking } from './tracking'
import type { TrackingRecord } from './trackingRecord'

// The shift timer and the pings' expiry are checked at each fix. A phone that lies still gives none, so three things
// stand in: a timer, which runs on screen and wherever iOS tracks; the shift's notification, for which Android starts
// the app; and the system's background task, which comes about every 15 minutes if there is a network.

const SHIFT_END = 'shift-end'

let timer: { at: number; id: ReturnType<typeof setTimeout> } | undefined

function nextDeadline({ consent, filter, journey }: TrackingRecord): number {
  const held = [filter.pings[0], filter.lastPing, filter.position, journey.truck, journey.motion?.anchor]

  return Math.min(consent?.shift?.endsAt ?? Infinity, ...held.map(fix => (fix ? fix.at + KEPT_MS : Infinity)))
}

/** A failure, such as a full disk, is met again and shown at the next fix or look. */
async function meetDeadlines(): Promise<void> {
  try {
    const isOff = await stopIfUnwanted()
    if (!isOff && nextDeadline(useTracking.getState()) <= Date.now()) changeTracking({})
  } catch {}
}

function setTimer(record: TrackingRecord): void {
  const at = nextDeadline(record)
  if (at === timer?.at) return
  clearTimeout(timer?.id)
  const ring = () => {
    timer = undefined
    void meetDeadlines().then(() => setTimer(useTracking.getState()))
  }
  // A deadline that could not be met is not tried again at once.
  timer = at === Infinity ? undefined : { at, id: setTimeout(ring, at > Date.now() ? at - Date.now() : MINUTE) }
}

function scheduleShiftEnd({ consent, ended }: TrackingRecord): Promise<void> | undefined {
  if (!consent?.shift) return ended?.by === 'timer' ? undefined : cancelNotification(SHIFT_END)

  return showNotification({
    at: consent.shift.endsAt,
    body: 'Background location ends now, with its warnings, and your trail is erased.',
    channel: 'tracking',
    id: SHIFT_END,
    isQuiet: true,
    link: '/location',
    title: 'Your shift timer has run out'
  })
}

export function defineDeadlineTask(): void {
  defineWakeTask(meetDeadlines, () => !!useTracking.getState().consent)
}

export function keepDeadlines(): void {
  whenShown(SHIFT_END, meetDeadlines)
  setTimer(useTracking.getState())
  useTracking.subscribe((record, before) => {
    setTimer(record)
    if (record.consent?.shift?.endsAt !== before.consent?.shift?.endsAt) void scheduleShiftEnd(record)
    // Also at the first fix, for a consent that an earlier release stored.
    if (record.consent) void wakeRegularly()
  })
}

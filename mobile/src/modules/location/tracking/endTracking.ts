import { forgetPlaces } from '../pocket/watchedPlaces'
import { isLocationTaskRegistered, stopLocationTask } from './locationTask'
import { changeTracking, useTracking } from './tracking'
import { NO_TRACKING, type TrackingRecord } from './trackingRecord'

/** Withdraws consent and erases every position. From here on the task's fixes are dropped, even before it stops. */
export function withdrawConsent(ended: NonNullable<TrackingRecord['ended']>): void {
  // The choice of aids outlasts a shift.
  const { muted } = useTracking.getState()
  try {
    changeTracking({ ...NO_TRACKING, ended, isUnreported: true, muted })
  } finally {
    forgetPlaces()
  }
}

/** Ends tracking if its timer has run out, and stops a task that has no consent. Resolves to whether it is off. */
export async function stopIfUnwanted(): Promise<boolean> {
  const { consent, ended } = useTracking.getState()
  if (consent && (!consent.shift || Date.now() < consent.shift.endsAt)) return false

  if (consent?.shift) {
    withdrawConsent({ at: consent.shift.endsAt, by: 'timer' })
  } else if (!ended && (await isLocationTaskRegistered()) && !useTracking.getState().consent) {
    // A task with no record at all: the system emptied the caches, or restored another phone's backup.
    withdrawConsent({ at: Date.now(), by: 'system' })
  }
  await stopLocationTask()

  return true
}

import { forgetOldJourney } from '@pli/domain/location/journey'
import { forgetOld } from '@pli/domain/location/retention'
import { create } from 'zustand'

import { loadTrackingRecord, saveTrackingRecord, type PocketAid, type TrackingRecord } from './trackingRecord'

/**
 * Consent, pings and the filter's state on this device. It is read without waiting and without the session, so the
 * task can use it with no screen and a locked keychain, and distances are there in the first frame.
 */
export const useTracking = create<TrackingRecord>(loadTrackingRecord)

/** Every change also drops the positions that have passed their 24 hours. */
export function changeTracking(changes: Partial<TrackingRecord>): void {
  const previous = useTracking.getState()
  const changed = { ...previous, ...changes }
  const now = Date.now()
  const record = { ...changed, filter: forgetOld(changed.filter, now), journey: forgetOldJourney(changed.journey, now) }
  // Memory first: with a full disk, "off" must still mean off.
  useTracking.setState(record)
  saveTrackingRecord(record, previous)
}

export function isAidOn(aid: PocketAid): boolean {
  const { consent, muted } = useTracking.getState()

  return !!consent && !muted.includes(aid)
}

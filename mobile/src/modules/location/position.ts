import { EMPTY_FILTER, filterFixes, type Filter } from '@pli/domain/location/filter'
import { accuracyOf, ageOf, betterFix, isUsable, RECENT_MS } from '@pli/domain/location/fixes'
import { distanceM, type Fix } from '@pli/domain/location/geo'
import { KEPT_MS } from '@pli/domain/location/retention'
import { SECOND } from '@pli/domain/time'
import { create } from 'zustand'

import type { LocationAccess } from './locationAccess'
import { openLocationSettings, readLocationAccess, requestLocationPermission } from './systemLocation'
import { useTracking } from './tracking/tracking'
import type { TrackingRecord } from './tracking/trackingRecord'

/** Receivers report every second. Screens hear of a fix only once it differs by this much from the one they have. */
const STEP_M = 3
const STEP_MS = 10 * SECOND

type PositionState = {
  /** Null for the instant before the system first answers. */
  access: LocationAccess | null
  /** The best of the task's fixes and the foreground's. Null without permission. Foreground fixes are never stored. */
  fix: Fix | null
}

function trackedFix(): Fix | null {
  const { position } = useTracking.getState().filter

  return position && ageOf(position, Date.now()) < KEPT_MS ? position : null
}

export const usePositionStore = create<PositionState>(() => ({ access: null, fix: trackedFix() }))

/** The foreground's fixes go through the task's filter too, starting from what the task knows. It keeps no pings. */
let foreground: Filter = useTracking.getState().filter

/** A fix from the foreground's receiver. One that the user could not have got to waits until others bear it out. */
export function hearFix(fix: Fix | null): void {
  if (!fix || ageOf(fix, Date.now()) >= KEPT_MS) return
  foreground = { ...filterFixes(foreground, [fix], Date.now()), pings: [] }
  offerFix(foreground.position)
}

function offerFix(offered: Fix | null): void {
  const { access, fix: held } = usePositionStore.getState()
  const now = Date.now()
  if (!offered || !isUsable(offered) || ageOf(offered, now) >= KEPT_MS) return
  if (access && access.permission !== 'granted') return
  const fix = betterFix(held, offered, now)
  const isMuchTheSame =
    held &&
    ageOf(held, fix.at) < STEP_MS &&
    distanceM(held, fix) < STEP_M &&
    accuracyOf(held) - accuracyOf(fix) < STEP_M
  if (!isMuchTheSame) usePositionStore.setState({ fix })
}

/** Offers the task's position to the screens, and takes it back when it is erased. */
export function followTrackedPosition({ filter }: TrackingRecord, previous: TrackingRecord): void {
  if (filter.position === previous.filter.position) return
  foreground = filter
  if (filter.position) offerFix(filter.position)
  else if (usePositionStore.getState().fix === previous.filter.position) forgetPosition()
}

export function forgetPosition(): void {
  foreground = EMPTY_FILTER
  usePositionStore.setState({ fix: null })
}

export async function refreshAccess(): Promise<LocationAccess> {
  const access = await readLocationAccess()
  if (JSON.stringify(access) === JSON.stringify(usePositionStore.getState().access)) return access
  usePositionStore.setState(({ fix }) => ({
    access,
    fix: access.permission === 'granted' ? (fix ?? trackedFix()) : null
  }))

  return access
}

/**
 * Does whatever can bring a position: the system's prompt while it will still show, else its settings. Call it from a
 * tap that has said why. Resolves to whether a position can be had now.
 */
export async function askForPosition(): Promise<boolean> {
  const { canAsk, isServiceOn, permission } = await refreshAccess()
  if (!isServiceOn) await openLocationSettings?.('service')
  else if (permission !== 'granted') await (canAsk ? requestLocationPermission() : openLocationSettings?.('app'))

  return canLocate(await refreshAccess())
}

export function canLocate(access: LocationAccess | null): boolean {
  return access?.permission === 'granted' && access.isServiceOn
}

/** The position to put on an inspection or a photo right now: a fresh fix, else a recent ping, else null. */
export function positionForEvidence(): Fix | null {
  const { fix } = usePositionStore.getState()

  return fix && ageOf(fix, Date.now()) <= RECENT_MS ? fix : null
}

import type { Fix } from '@pli/domain/location/geo'
import { SECOND } from '@pli/domain/time'

import type { LocationAccess } from './locationAccess'

// expo-location's web watch mixes up its own ids with the browser's and reports no errors, so this uses the browser's.

type Watcher = { onEnd: () => void; onFix: (fix: Fix) => void }

/** A browser reports only changes. Watching anew is how to learn that the position still holds. */
const RENEW_MS = 30 * SECOND

const watchers = new Set<Watcher>()
let stopWatch: (() => void) | undefined
/** Safari and Firefox go on answering "prompt" after a choice that lasts for the visit. */
let answer: LocationAccess['permission'] = 'undetermined'

export async function readLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' })
  const permission = state === 'prompt' ? answer : state

  return { canAsk: permission === 'undetermined', isApproximate: false, isServiceOn: true, permission }
}

export function onAccessMayHaveChanged(listener: () => void): void {
  void navigator.permissions.query({ name: 'geolocation' }).then(status => {
    status.addEventListener('change', () => {
      answer = 'undetermined'
      listener()
    })
  })
}

export async function requestLocationPermission(): Promise<void> {
  answer = await new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      // The time limit starts once the user has answered, and only the answer is wanted.
      { maximumAge: Infinity, timeout: SECOND }
    )
  })
}

export const openLocationSettings = null

export function lastKnownFix(): Promise<Fix | null> {
  return Promise.resolve(null)
}

function deliver({ coords }: GeolocationPosition): void {
  const fix = { accuracyM: coords.accuracy, at: Date.now(), lat: coords.latitude, lon: coords.longitude }
  for (const watcher of watchers) watcher.onFix(fix)
}

function fail(error: GeolocationPositionError): void {
  if (error.code !== error.PERMISSION_DENIED) return
  answer = 'denied'
  for (const watcher of watchers) watcher.onEnd()
}

/** One watch serves everyone: beside a running watch, a second one hears nothing until the position changes. */
function renewWatch(): void {
  stopWatch?.()
  stopWatch = undefined
  if (watchers.size === 0) return
  const id = navigator.geolocation.watchPosition(deliver, fail, { enableHighAccuracy: true, maximumAge: 0 })
  const timer = setTimeout(renewWatch, RENEW_MS)
  stopWatch = () => {
    clearTimeout(timer)
    navigator.geolocation.clearWatch(id)
  }
}

export function watchFixes(onFix: Watcher['onFix'], onEnd: Watcher['onEnd']): Promise<() => void> {
  const watcher = { onEnd, onFix }
  watchers.add(watcher)
  renewWatch()

  return Promise.resolve(() => {
    watchers.delete(watcher)
    if (watchers.size === 0) renewWatch()
  })
}

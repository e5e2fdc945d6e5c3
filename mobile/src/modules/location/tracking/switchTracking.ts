import { useSession } from '@modules/session/session'
import { EMPTY_FILTER } from '@pli/domain/location/filter'
import type { Fix } from '@pli/domain/location/geo'
import { NO_JOURNEY } from '@pli/domain/location/journey'
import { HOUR } from '@pli/domain/time'

import { requestLocationPermission } from '../systemLocation'
import { withdrawConsent } from './endTracking'
import { reconcileTracking } from './reconcileTracking'
import { changeTracking, useTracking } from './tracking'
import { NO_TRACKING, type PocketAid } from './trackingRecord'

/** Who a consent given now would belong to. Null when nobody is signed in to a company. */
export function currentOwner(): string | null {
  const { account, serverUrl } = useSession.getState()

  return account?.companyId ? `${serverUrl} ${account.companyId} ${account.id}` : null
}

/** The consent stands even if the system's prompt is refused, so that allowing it in Settings is all that is left. */
export async function turnTrackingOn(): Promise<void> {
  await requestLocationPermission()
  const owner = currentOwner()
  const { consent, muted } = useTracking.getState()
  if (owner && !consent) {
    changeTracking({ ...NO_TRACKING, consent: { givenAt: Date.now(), owner, shift: null }, isUnreported: true, muted })
  }
  await reconcileTracking()
}

export async function turnTrackingOff(): Promise<void> {
  try {
    withdrawConsent({ at: Date.now(), by: 'user' })
  } finally {
    await reconcileTracking()
  }
}

/** Ends tracking so many hours from now, or never. Choosing the running length again changes nothing. */
export async function setShiftTimer(hours: number | null): Promise<void> {
  const { consent } = useTracking.getState()
  if (hours === (consent?.shift?.hours ?? null)) return
  const shift = hours === null ? null : { endsAt: Date.now() + hours * HOUR, hours }
  changeTracking({ consent: consent && { ...consent, shift } })
  await reconcileTracking()
}

/** Tracking goes on, from a clean slate. */
export function erasePings(): void {
  changeTracking({ filter: EMPTY_FILTER, interruption: null, journey: NO_JOURNEY })
}

export function switchAid(aid: PocketAid, isOn: boolean): void {
  const others = useTracking.getState().muted.filter(each => each !== aid)
  changeTracking({ muted: isOn ? others : [...others, aid] })
}

/** It stands until the next drive ends. */
export function markTruck(fix: Fix): void {
  const { consent, journey } = useTracking.getState()
  if (consent) changeTracking({ journey: { ...journey, truck: { ...fix, isMarked: true } } })
}

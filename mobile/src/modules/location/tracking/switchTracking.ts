import { useSession } from '@modules/session/session'
import { EMPTY_FILTER } from '@pli/domain/location/filter'
import { HOUR } from '@pli/domain/time'

import { requestLocationPermission } from '../systemLocation'
import { withdrawConsent } from './endTracking'
import { reconcileTracking } from './reconcileTracking'
import { changeTracking, useTracking } from './tracking'
import { NO_TRACKING } from './trackingRecord'

/** Who a consent given now would belong to. Null when nobody is signed in to a company. */
export function currentOwner(): string | null {
  const { account, serverUrl } = useSession.getState()

  return account?.companyId ? `${serverUrl} ${account.companyId} ${account.id}` : null
}

/** The consent stands even if the system's prompt is refused, so that allowing it in Settings is all that is left. */
export async function turnTrackingOn(): Promise<void> {
  await requestLocationPermission()
  const owner = currentOwner()
  if (owner && !useTracking.getState().consent) {
    changeTracking({ ...NO_TRACKING, consent: { givenAt: Date.now(), owner, shift: null }, isUnreported: true })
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

/** Ends tracking so many hours from now, or never. */
export function setShiftTimer(hours: number | null): Promise<void> {
  const { consent } = useTracking.getState()
  const shift = hours === null ? null : { endsAt: Date.now() + hours * HOUR, hours }
  changeTracking({ consent: consent && { ...consent, shift } })

  return reconcileTracking()
}

/** Tracking goes on, from a clean slate. */
export function erasePings(): void {
  changeTracking({ filter: EMPTY_FILTER, interruption: null })
}

import { useSession } from '@modules/session/session'
import { AppState } from 'react-native'

import { followTrackedPosition, forgetPosition, refreshAccess, usePositionStore } from '../position'
import { onAccessMayHaveChanged } from '../systemLocation'
import { withdrawConsent } from './endTracking'
import { reconcileTracking } from './reconcileTracking'
import { currentOwner } from './switchTracking'
import { changeTracking, useTracking } from './tracking'
import { loadTrackingRecord } from './trackingRecord'
import { onTrackingValuesChanged } from './trackingStorage'

/** Sign-out, an expired session and removal all end up here, as does another user's consent found at start-up. */
function followOwner(owner: string | null): void {
  const { consent } = useTracking.getState()
  if (owner === null) forgetPosition()
  try {
    if (consent && consent.owner !== owner) {
      withdrawConsent({ at: Date.now(), by: 'user' })
      // Whoever signs in next did not make this choice.
      changeTracking({ isUnreported: false })
    }
  } finally {
    void reconcileTracking()
  }
}

/** Keeps tracking in step with the session, the app's state and the system's permissions. */
export function superviseTracking(): void {
  onTrackingValuesChanged(() => useTracking.setState(loadTrackingRecord()))
  useTracking.subscribe(followTrackedPosition)

  let known: string | null | undefined
  useSession.subscribe(({ isRestored }) => {
    if (!isRestored || currentOwner() === known) return
    known = currentOwner()
    followOwner(known)
  })
  AppState.addEventListener('change', state => {
    if (state === 'active' && known !== undefined) void reconcileTracking()
  })
  onAccessMayHaveChanged(() => void refreshAccess())
  usePositionStore.subscribe(({ access }, before) => {
    if (known && before.access && access !== before.access) void reconcileTracking()
  })
}

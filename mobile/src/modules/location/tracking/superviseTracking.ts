import { useSession } from '@modules/session/session'
import { AppState } from 'react-native'

import { superviseAlerts } from '../pocket/announce'
import { followWaitingWork } from '../pocket/syncFromPocket'
import { followRecords } from '../pocket/watchedPlaces'
import { followTrackedPosition, forgetPosition, refreshAccess, usePositionStore } from '../position'
import { onAccessMayHaveChanged } from '../systemLocation'
import { keepDeadlines } from './deadlines'
import { withdrawConsent } from './endTracking'
import { reconcileTracking } from './reconcileTracking'
import { currentOwner } from './switchTracking'
import { changeTracking, useTracking } from './tracking'
import { loadTrackingRecord } from './trackingRecord'
import { onTrackingValuesChanged } from './trackingStorage'

/** Sign-out, an expired session and removal all end up here, as does another user's consent found at start-up. */
function followOwner(owner: string | null): void {
  const { consent, muted } = useTracking.getState()
  if (owner === null) forgetPosition()
  try {
    if (consent && consent.owner !== owner) {
      withdrawConsent({ at: Date.now(), by: 'user' })
      // An owner ends with the user's id. Whoever else signs in next did not make this choice.
      changeTracking({ chosenBy: consent.owner.split(' ').at(-1) })
    }
    // Nor must they inherit a silenced warning.
    if (muted.length > 0 && (owner === null || (consent && consent.owner !== owner))) changeTracking({ muted: [] })
  } finally {
    void reconcileTracking()
  }
}

/** Keeps tracking in step with the session, the app's state and the system's permissions. */
export function superviseTracking(): void {
  onTrackingValuesChanged(() => useTracking.setState(loadTrackingRecord()))
  useTracking.subscribe(followTrackedPosition)
  followRecords()
  superviseAlerts()
  followWaitingWork()
  keepDeadlines()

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

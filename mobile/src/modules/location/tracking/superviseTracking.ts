import { useSession } from '@modules/session/session'
import { AppState } from 'react-native'

import { forgetPosition, refreshAccess, usePositionStore } from '../position'
import { onAccessMayHaveChanged } from '../systemLocation'
import { currentOwner } from './currentOwner'
import { withdrawConsent } from './endTracking'
import { defineLocationTask } from './locationTask'
import { reconcileTracking } from './reconcileTracking'
import { recordFixes } from './recordFixes'
import { changeTracking, useTracking } from './tracking'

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

/**
 * Called once from the entry file. The system may launch the app only to deliver fixes, with no layout mounted, and it
 * unregisters a task that it finds undefined. Until a layout restores the session, only the task runs.
 */
export function superviseTracking(): void {
  defineLocationTask(recordFixes)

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

import { readNotificationPermission } from '@modules/notifications/systemNotifications'
import { request } from '@modules/session/request'
import { useSession } from '@modules/session/session'
import { messageOf } from '@utils/messageOf'
import pLimit from 'p-limit'
import { AppState } from 'react-native'

import { canLocate, refreshAccess } from '../position'
import { stopIfUnwanted } from './endTracking'
import {
  isLocationTaskRegistered,
  readTaskAccess,
  startLocationTask,
  stopLocationTask,
  TRACKS_IN_BACKGROUND
} from './locationTask'
import { useTaskHealth } from './taskHealth'
import { changeTracking, useTracking } from './tracking'

const inTurn = pLimit(1)

/**
 * Tells the account whether its user last turned tracking on or off. Nothing reads that back, so it can never start
 * tracking on another phone. A failure is left for the next return to the app.
 */
async function reportChoice(): Promise<void> {
  const { chosenBy, consent, isUnreported } = useTracking.getState()
  const { account } = useSession.getState()
  if (!isUnreported || !account || (chosenBy ?? account.id) !== account.id) return
  try {
    await request('/me', { body: { bgLocationEnabled: !!consent }, method: 'PATCH' })
  } catch {
    return
  }
  changeTracking({ isUnreported: !!consent !== !!useTracking.getState().consent })
}

async function matchConsent(): Promise<void> {
  if (await stopIfUnwanted()) return

  const [access, taskAccess, isRegistered, notifications] = await Promise.all([
    refreshAccess(),
    readTaskAccess(),
    isLocationTaskRegistered(),
    readNotificationPermission()
  ])
  useTaskHealth.setState({ ...taskAccess, areAlertsBlocked: TRACKS_IN_BACKGROUND && notifications !== 'granted' })
  if (!canLocate(access) || taskAccess.isNoticeBlocked) {
    changeTracking({ heardAt: null })
    // Nothing is recorded without the notice. For the other faults the task stays, to go on once they are mended.
    if (taskAccess.isNoticeBlocked) await stopLocationTask()

    return
  }

  const { heardAt, interruption } = useTracking.getState()
  const wasDropped = TRACKS_IN_BACKGROUND && !isRegistered && heardAt !== null
  changeTracking({ interruption: wasDropped ? { from: heardAt, to: Date.now() } : interruption })
  // A registered task may be dead, and no call tells. Starting it again is harmless.
  if (AppState.currentState !== 'background') await startLocationTask()
}

/** Makes the system's task agree with the stored consent. Calls run in turn, so that a start cannot overtake a stop. */
export function reconcileTracking(): Promise<void> {
  return inTurn(matchConsent).then(
    () => {
      useTaskHealth.setState({ failure: null })
      void reportChoice()
    },
    (error: unknown) => useTaskHealth.setState({ failure: messageOf(error) })
  )
}

import { isOnScreen } from '@device/onScreen'
import { showNotification } from '@modules/notifications/notifications'
import { syncWithoutScreen } from '@modules/workspace/followSession'
import { useSyncStatus, type SyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspaceState } from '@modules/workspace/workspaceState'
import { ageOf } from '@pli/domain/location/fixes'
import { MINUTE, SECOND } from '@pli/domain/time'

import { TRACKS_IN_BACKGROUND } from '../tracking/locationTask'
import { changeTracking, isAidOn, useTracking } from '../tracking/tracking'

/** iOS reports about every second on a road, which is too often to try the radio. */
const RETRY_MS = 15 * SECOND
const IDLE_SYNC_MS = 5 * MINUTE

/** Each fix is a chance to send what waits. With nothing to send, it looks for new jobs now and then. */
export async function syncFromPocket(): Promise<void> {
  if (!TRACKS_IN_BACKGROUND || isOnScreen() || !isAidOn('sync')) return
  const { isWorkWaiting, syncedAt } = useTracking.getState()
  const lastAt = isWorkWaiting ? syncedAt : Math.max(syncedAt, useSyncStatus.getState().lastSyncAt ?? 0)
  if (ageOf({ at: lastAt }, Date.now()) < (isWorkWaiting ? RETRY_MS : IDLE_SYNC_MS)) return
  changeTracking({ syncedAt: Date.now() })
  await syncWithoutScreen()
}

function tellOfDelivery({ failedFiles, refusedChanges }: SyncStatus): Promise<void> {
  const words =
    failedFiles + refusedChanges > 0
      ? { body: 'The phone found a signal, but not all of it went. Tap to see why.', title: 'Some work was not sent' }
      : { body: 'The phone found a signal, and nothing is waiting now.', title: 'Your work has been sent' }

  return showNotification({ ...words, channel: 'sent', id: 'sent', isQuiet: true, link: '/sync-status' })
}

/** Notes whether work waits, and says when work that had waited for a signal has left the pocket. */
export function followWaitingWork(): void {
  let hasLackedSignal = false

  function follow(): void {
    const { consent, isWorkWaiting: wasWaiting } = useTracking.getState()
    if (!consent || useWorkspaceState.getState().phase !== 'ready') return
    const status = useSyncStatus.getState()
    const isWorkWaiting = status.waitingChanges + status.waitingFiles > 0
    if (wasWaiting && !isWorkWaiting && hasLackedSignal && !isOnScreen() && isAidOn('sync')) void tellOfDelivery(status)
    hasLackedSignal = isWorkWaiting && (hasLackedSignal || status.isOffline)
    try {
      if (isWorkWaiting !== wasWaiting) changeTracking({ isWorkWaiting })
    } catch {
      // A full disk must not fail the save that led here.
    }
  }

  // Work that outlasted a process was waiting for something.
  hasLackedSignal = useTracking.getState().isWorkWaiting
  useSyncStatus.subscribe(follow)
  useTracking.subscribe(({ consent }, before) => consent && !before.consent && queueMicrotask(follow))
}

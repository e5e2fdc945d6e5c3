import { queryClient } from '@api/queryClient'
import { turnOffNetworkProbes } from '@device/connectivity'
import { watchKeyboardUse } from '@device/input/shortcuts'
import { keepAppOffline } from '@device/keepAppOffline'
import { reportErrors } from '@features/Diagnostics/errorLog'
import { reportReceiptsAfterSync } from '@features/Repairs/useCases/reportReceipts'
import { announceJobsAfterSync } from '@modules/jobs/announceJobs'
import { superviseTracking } from '@modules/location/tracking/superviseTracking'
import { superviseNotifications } from '@modules/notifications/notifications'
import { scheduleBackgroundSync } from '@modules/workspace/backgroundSync'
import { followSession } from '@modules/workspace/followSession'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { watchForRemoval } from '@modules/workspace/watchForRemoval'
import * as SplashScreen from 'expo-splash-screen'

/** Sync is what learns that the signal is back. */
function retryQueriesWhenOnline(): void {
  useSyncStatus.subscribe(({ isOffline }, before) => {
    if (isOffline || !before.isOffline) return
    void queryClient.refetchQueries({ predicate: query => query.state.status === 'error', type: 'active' })
  })
}

/**
 * Wires the app together, once for each process. It only listens: nothing opens until the first screen, or a sync with
 * no screen, restores the session. So a launch that only records a ping stays short.
 */
export function startApp(): void {
  void SplashScreen.preventAutoHideAsync()
  turnOffNetworkProbes()
  watchKeyboardUse()
  reportErrors()
  followSession()
  watchForRemoval()
  scheduleBackgroundSync()
  reportReceiptsAfterSync()
  retryQueriesWhenOnline()
  superviseNotifications()
  announceJobsAfterSync()
  superviseTracking()
  keepAppOffline()
}

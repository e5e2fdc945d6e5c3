import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useEffect } from 'react'

import { recordError, sendErrors } from './errorLog'
import { watchUncaughtErrors } from './uncaughtErrors'

/** Logs uncaught errors and failed syncs, and sends the log whenever a sync has shown that the server answers. */
export function useErrorReporting(): void {
  useEffect(() => watchUncaughtErrors(recordError), [])
  useEffect(
    () =>
      useSyncStatus.subscribe(({ failure, lastSyncAt }, before) => {
        if (failure && failure !== before.failure) void recordError(`Sync failed: ${failure}`).then(sendErrors)
        else if (lastSyncAt !== before.lastSyncAt) void sendErrors()
      }),
    []
  )
}

import { Unreachable } from '@api/http'
import type { Transport } from '@api/transport'
import type { Workspace } from '@database/workspace'
import { Refusal } from '@pli/domain/api/errors'
import { SECOND } from '@pli/domain/time'

import { countBacklog } from './countBacklog'
import { createFileSync } from './fileSync'
import { createRecordSync } from './recordSync'
import { tidyStores } from './tidyStores'

export const SYNC_INTERVAL = 30 * SECOND
export const LAST_SYNC_KEY = 'last-sync'

/** What the sync loop is doing. */
export type SyncActivity = {
  /** Why the last sync failed, when it was not for lack of a connection. */
  failure: string | null
  isOffline: boolean
  isSyncing: boolean
  lastSyncAt: number | null
  transfer: { fraction: number; id: string } | null
}

export type SyncLoop = { stop(): Promise<void>; syncNow: () => void }

type Listeners = {
  /** Background location keeps the app awake all shift, which must not also keep the radio busy. */
  isOnScreen?(): boolean
  onActivity(activity: Partial<SyncActivity>): void
  onRefused(refusal: Refusal): void
}

/** Runs a task on request, never twice at once. A request during a run brings one more run. */
function createRunner(task: () => Promise<void>) {
  let running: Promise<void> | undefined
  let isRequested = false

  async function drain(): Promise<void> {
    while (isRequested) {
      isRequested = false
      await task()
    }
    running = undefined
  }

  return {
    idle: async (): Promise<void> => running,
    request: (): void => {
      isRequested = true
      running ??= drain()
    }
  }
}

/** Once stopped, it sends nothing, and a reply still on its way is dropped rather than stored. */
function whileRunning(transport: Transport, stopped: AbortSignal): Transport {
  function guard<T>(call: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const onStop = () => reject(new Unreachable())
      if (stopped.aborted) return onStop()
      stopped.addEventListener('abort', onStop)
      void call()
        .then(resolve, reject)
        .finally(() => stopped.removeEventListener('abort', onStop))
    })
  }

  return {
    fetchPage: request => guard(() => transport.fetchPage(request)),
    isReachable: () => guard(() => transport.isReachable()).catch(() => false),
    sync: request => guard(() => transport.sync(request)),
    upload: (kind, id, onProgress) => guard(() => transport.upload(kind, id, onProgress))
  }
}

/** Syncs now, after each change and periodically. Files go in a lane of their own, so they never hold up records. */
export function startSyncLoop(workspace: Workspace, transport: Transport, listeners: Listeners): SyncLoop {
  const stopped = new AbortController()
  const guarded = whileRunning(transport, stopped.signal)
  const syncRecords = createRecordSync(workspace, guarded)
  const syncFiles = createFileSync(workspace, guarded, transfer => report({ transfer }))
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function report(activity: Partial<SyncActivity>): void {
    if (!stopped.signal.aborted) listeners.onActivity(activity)
  }

  function reportFailure(error: unknown): void {
    const isOffline = error instanceof Unreachable
    const failure = error instanceof Refusal ? error.message : `This device could not store an update: ${String(error)}`
    report({ failure: isOffline ? null : failure, isOffline, isSyncing: false })
    if (error instanceof Refusal) listeners.onRefused(error)
  }

  const files = createRunner(async () => {
    clearTimeout(retryTimer)
    const unsent = workspace.uploads.unsent().length
    const wait = await syncFiles().catch(reportFailure)
    if (typeof wait === 'number') retryTimer = setTimeout(files.request, wait)
    // The server has marked those files as uploaded.
    if (workspace.uploads.unsent().length < unsent) records.request()
  })

  const records = createRunner(async () => {
    report({ isSyncing: true })
    try {
      await syncRecords()
      const lastSyncAt = workspace.now()
      await workspace.local.set(LAST_SYNC_KEY, lastSyncAt)
      report({ failure: null, isOffline: false, isSyncing: false, lastSyncAt })
      files.request()
      await tidyStores(workspace)
    } catch (error) {
      reportFailure(error)
    }
  })

  const interval = setInterval(() => {
    const { waitingChanges, waitingFiles } = countBacklog(workspace)
    if (listeners.isOnScreen?.() !== false || waitingChanges + waitingFiles > 0) records.request()
  }, SYNC_INTERVAL)
  const unsubscribe = workspace.workAdded.subscribe(records.request)
  records.request()

  return {
    async stop() {
      stopped.abort()
      clearInterval(interval)
      unsubscribe()
      await records.idle()
      await files.idle()
      clearTimeout(retryTimer)
    },
    syncNow: records.request
  }
}

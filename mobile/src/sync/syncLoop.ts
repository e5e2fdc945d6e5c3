import { isOffline, Unreachable } from '@api/http'
import type { Transport } from '@api/transport'
import type { Workspace } from '@database/workspace'
import { isRefusal, Refusal } from '@pli/domain/api/errors'
import { SECOND } from '@pli/domain/time'

import { countBacklog } from './countBacklog'
import { createFileSync } from './fileSync'
import { guardTransport } from './guardTransport'
import { createLiveUpdates, type HearChanges } from './liveUpdates'
import { createRecordSync } from './recordSync'
import { makeRoom, tidyStores } from './tidyStores'

export const SYNC_INTERVAL = 30 * SECOND
export const LAST_SYNC_KEY = 'last-sync'

/** What the sync loop is doing. */
export type SyncActivity = {
  /** Why the last sync failed, when it was not for lack of a connection. */
  failure: string | null
  /** Why the server takes no files for now, in its words. */
  filesHeldBy: string | null
  isOffline: boolean
  isSyncing: boolean
  lastSyncAt: number | null
  /** The server was restored, and its operator has named this user to confirm the members. */
  mustConfirmMembers: boolean
  transfer: { fraction: number; id: string } | null
}

export type SyncLoop = {
  stop(): Promise<void>
  /** Lets go of the server's stream. The next sync on screen opens another. */
  stopListening: () => void
  syncNow: () => void
  /** Resolves when all that can be sent has gone. It waits on no timer, so it also works in an Android's pocket. */
  syncToEnd(): Promise<void>
}

type Listeners = {
  /** Without it the loop only polls. */
  hearChanges?: HearChanges
  /** Background location keeps the app awake all shift, which must not also keep the radio busy. */
  isOnScreen?(): boolean
  onActivity(activity: Partial<SyncActivity>): void
  onRefused(refusal: Refusal): void
  yieldToScreen?: () => Promise<void>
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
    isRunning: (): boolean => running !== undefined,
    request: (): void => {
      isRequested = true
      running ??= drain()
    }
  }
}

/**
 * Syncs now, after each change here or on the server, and periodically if it cannot hear of those.
 * Files go in a lane of their own, so they never hold up records.
 */
export function startSyncLoop(workspace: Workspace, transport: Transport, listeners: Listeners): SyncLoop {
  const guarded = guardTransport(transport, workspace.now)
  const syncRecords = createRecordSync(workspace, guarded)
  const syncFiles = createFileSync(
    workspace,
    guarded,
    transfer => report({ transfer }),
    filesHeldBy => report({ filesHeldBy })
  )
  const live = createLiveUpdates({
    cursor: () => workspace.confirmed.cursor(),
    hear: listeners.hearChanges,
    isOnScreen,
    now: workspace.now,
    requestSync: () => records.request()
  })
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function isOnScreen(): boolean {
    return !guarded.isStopped() && listeners.isOnScreen?.() !== false
  }

  function report(activity: Partial<SyncActivity>): void {
    if (!guarded.isStopped()) listeners.onActivity(activity)
  }

  function reportFailure(error: unknown): void {
    const isAnswer = error instanceof Refusal || error instanceof Unreachable
    const failure = isAnswer ? error.message : `This device could not store an update: ${String(error)}`
    report({ failure: isOffline(error) ? null : failure, isOffline: isOffline(error), isSyncing: false })
    // A lost signal must not close the list that they are checking.
    if (error instanceof Refusal) report({ mustConfirmMembers: isRefusal(error, 'members_unconfirmed') })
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
      await makeRoom(workspace)
      await syncRecords()
      const lastSyncAt = workspace.now()
      await workspace.local.set(LAST_SYNC_KEY, lastSyncAt)
      report({ failure: null, isOffline: false, isSyncing: false, lastSyncAt, mustConfirmMembers: false })
      live.onSynced()
      files.request()
      await tidyStores(workspace, listeners.yieldToScreen)
    } catch (error) {
      live.onSyncFailed()
      reportFailure(error)
    }
  })

  const interval = setInterval(() => {
    const { waitingChanges, waitingFiles } = countBacklog(workspace)
    if ((isOnScreen() && !live.isLive()) || waitingChanges + waitingFiles > 0) records.request()
  }, SYNC_INTERVAL)
  const unsubscribe = workspace.events.on('workAdded', records.request)
  records.request()
  let isFirstRun = true
  void records.idle().then(() => (isFirstRun = false))

  function syncNow(): void {
    guarded.dropOverdue()
    records.request()
  }

  return {
    async stop() {
      guarded.stop()
      live.close()
      clearInterval(interval)
      unsubscribe()
      await records.idle()
      await files.idle()
      clearTimeout(retryTimer)
    },
    stopListening: live.close,
    syncNow,
    async syncToEnd() {
      // A task that has just opened the workspace needs no second request.
      if (isFirstRun) guarded.dropOverdue()
      else syncNow()
      // Each lane wakes the other: files follow their records, and records then learn of the upload.
      while (records.isRunning() || files.isRunning()) await Promise.all([records.idle(), files.idle()])
    }
  }
}

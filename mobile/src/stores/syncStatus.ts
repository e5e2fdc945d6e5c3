import { create } from 'zustand'

/** What the sync loop is doing. */
export type SyncActivity = {
  /** Why the last sync failed, when it was not for lack of a connection. */
  failure: string | null
  isOffline: boolean
  isSyncing: boolean
  lastSyncAt: number | null
  transfer: { fraction: number; id: string } | null
}

/** What has yet to reach the server. It is counted from the outbox, so no failure can make it read as nothing. */
export type SyncBacklog = {
  /** From 0 to 1 while a fresh copy is being fetched. */
  copyProgress: number | null
  failedFiles: number
  refusedChanges: number
  waitingChanges: number
  waitingFiles: number
}

export type SyncStatus = SyncActivity & SyncBacklog & { syncNow: () => void }

export const useSyncStatus = create<SyncStatus>(() => ({
  copyProgress: null,
  failedFiles: 0,
  failure: null,
  isOffline: false,
  isSyncing: false,
  lastSyncAt: null,
  refusedChanges: 0,
  syncNow: () => undefined,
  transfer: null,
  waitingChanges: 0,
  waitingFiles: 0
}))

import type { SyncBacklog } from '@sync/countBacklog'
import type { SyncActivity } from '@sync/syncLoop'
import { create } from 'zustand'

export type SyncStatus = SyncActivity & SyncBacklog & { syncNow: () => void }

export const useSyncStatus = create<SyncStatus>(() => ({
  copyProgress: null,
  failedFiles: 0,
  failure: null,
  filesHeldBy: null,
  isOffline: false,
  isServerTooOld: false,
  isSyncing: false,
  lastSyncAt: null,
  mustConfirmMembers: false,
  refusedChanges: 0,
  syncNow: () => undefined,
  transfer: null,
  waitingChanges: 0,
  waitingFiles: 0
}))

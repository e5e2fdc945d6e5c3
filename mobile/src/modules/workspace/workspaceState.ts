import type { Workspace } from '@database/workspace'
import type { SyncLoop } from '@sync/syncLoop'
import { create } from 'zustand'

export type WorkspaceState = {
  /** Why the stores could not be opened. */
  failure: string | null
  /**
   * `joining` lasts until the first sync has brought the user's own membership, and `elsewhere` while another browser
   * tab has the stores. Company screens may render only when `ready`.
   */
  phase: 'closed' | 'elsewhere' | 'failed' | 'joining' | 'opening' | 'ready'
  sync: SyncLoop | null
  workspace: Workspace | null
}

export const useWorkspaceState = create<WorkspaceState>(() => ({
  failure: null,
  phase: 'closed',
  sync: null,
  workspace: null
}))

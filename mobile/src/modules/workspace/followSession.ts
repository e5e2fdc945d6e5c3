import { hearChanges } from '@api/hearChanges'
import { queryClient } from '@api/queryClient'
import { createTransport } from '@api/transport'
import { readAhead } from '@database/readAhead'
import { eraseWorkspace, openWorkspace, workspaceName, type WorkspaceOwner } from '@database/workspace'
import { watchConnectivity } from '@device/connectivity'
import { isOnScreen, yieldToScreen } from '@device/onScreen'
import { newId } from '@device/randomId'
import { freeBytes } from '@device/storage/freeBytes'
import { openKeyValue } from '@device/storage/keyValue'
import { removeDownloads } from '@modules/attachments/downloads/downloadFolder'
import { eraseAttachments, removeAttachment, uploadAttachment } from '@modules/attachments/ownFiles'
import { clearTileCache } from '@modules/map/tileCache'
import { forgetId, rememberId } from '@modules/session/formerIds'
import { currentConnection } from '@modules/session/request'
import { endSession, expireSession, restoreSession, updateAccount, useSession } from '@modules/session/session'
import type { Refusal } from '@pli/domain/api/errors'
import { countBacklog } from '@sync/countBacklog'
import { LAST_SYNC_KEY, startSyncLoop } from '@sync/syncLoop'
import pLimit from 'p-limit'
import { AppState } from 'react-native'

import { claimStores } from './soleWindow'
import { useSyncStatus } from './syncStatus'
import { useWorkspaceState } from './workspaceState'

const inTurn = pLimit(1)

function onRefused({ code }: Refusal, owner: WorkspaceOwner): void {
  const { account } = useSession.getState()
  if (account?.id !== owner.userId) return
  if (code === 'unauthenticated') void expireSession()
  if (code === 'wrong_account') void endSession('expired')
  if (code === 'member_removed') {
    void updateAccount(
      { ...account, companyId: null, removedFrom: [...account.removedFrom, owner.companyId] },
      'removed'
    )
  }
}

async function close(phase: 'closed' | 'elsewhere'): Promise<void> {
  const { sync } = useWorkspaceState.getState()
  useWorkspaceState.setState({ failure: null, phase, sync: null, workspace: null })
  if (!sync) return
  await sync.stop()
  useSyncStatus.setState(useSyncStatus.getInitialState())
  // The server's answers were for that user and company.
  queryClient.clear()
}

async function open(owner: WorkspaceOwner): Promise<void> {
  useWorkspaceState.setState({ phase: 'opening' })
  const name = workspaceName(owner)
  const removeFile = (id: string) => removeAttachment(name, id)
  // Before the stores are read, so that the tab which has them is told to stop first.
  const releaseStores = claimStores(name, () => void inTurn(() => close('elsewhere')))
  const platform = { freeBytes, newId, now: () => Date.now(), openKeyValue, removeFile }
  const workspace = await openWorkspace(owner, platform).catch((error: unknown) => {
    releaseStores()
    throw error
  })

  function publish(): void {
    useSyncStatus.setState(countBacklog(workspace))
    const phase = workspace.records.get('members', owner.userId) ? 'ready' : 'joining'
    if (useWorkspaceState.getState().phase !== phase) useWorkspaceState.setState({ phase })
  }

  const transport = createTransport(
    async () => currentConnection(),
    upload => uploadAttachment(name, upload)
  )
  const loop = startSyncLoop(workspace, transport, {
    hearChanges: async (onCursor, signal) => hearChanges(currentConnection(), onCursor, signal),
    isOnScreen,
    onActivity: activity => useSyncStatus.setState(activity),
    onRefused: refusal => onRefused(refusal, owner),
    yieldToScreen
  })

  /** A drive changes network every few minutes, which must not keep the radio of a pocketed phone busy. */
  function syncOnNewNetwork(): void {
    loop.stopListening()
    const { waitingChanges, waitingFiles } = countBacklog(workspace)
    if (isOnScreen() || waitingChanges + waitingFiles > 0) loop.syncNow()
  }

  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') loop.syncNow()
    if (state === 'background') loop.stopListening()
  })
  const releases = [
    () => foreground.remove(),
    readAhead(workspace.records),
    watchConnectivity(syncOnNewNetwork),
    workspace.watchDelivery(publish),
    releaseStores
  ]

  function stop(): Promise<void> {
    for (const release of releases) release()

    return loop.stop()
  }

  useWorkspaceState.setState({ sync: { ...loop, stop }, workspace })
  useSyncStatus.setState({ lastSyncAt: workspace.local.get<number>(LAST_SYNC_KEY) ?? null, syncNow: loop.syncNow })
  publish()
}

async function erase(owner: WorkspaceOwner): Promise<void> {
  const hadData = await eraseWorkspace(owner, openKeyValue)
  await eraseAttachments(workspaceName(owner))
  await removeDownloads(workspaceName(owner))
  if (hadData) await forgetId(owner.userId)
  // Only the once, since the tiles of the user's next company are in the same cache.
  if (hadData) await clearTileCache()
}

/**
 * Opens the workspace that the session calls for, and erases those of the companies that removed this user. The
 * account lists them for good, so an erasure that was cut short is finished at the next start.
 */
export function openSessionWorkspace(): Promise<void> {
  return inTurn(async () => {
    const { account, serverUrl } = useSession.getState()
    const ownerIn = (companyId: string) => ({ companyId, serverUrl, userId: account!.id })
    const wanted = account?.companyId ? ownerIn(account.companyId) : undefined
    const isOpen = !!wanted && useWorkspaceState.getState().workspace?.name === workspaceName(wanted)
    if (!isOpen) await close('closed')
    for (const id of account?.removedFrom ?? []) if (id !== account?.companyId) await erase(ownerIn(id))
    if (wanted && !isOpen) await open(wanted)
    // A full disk must not keep the company from opening.
    if (wanted) await rememberId(serverUrl, account!).catch(() => undefined)
  }).catch((error: Error) => useWorkspaceState.setState({ failure: error.message, phase: 'failed' }))
}

/** Keeps the open workspace, and its sync, in step with the session. They outlive the screens, which a swipe unmounts. */
export function followSession(): void {
  useSession.subscribe(({ account, isRestored }, before) => {
    if (isRestored && (account !== before.account || !before.isRestored)) void openSessionWorkspace()
  })
}

/** Sends what waits and fetches what is new, with no screen mounted and no timer running. */
export async function syncWithoutScreen(): Promise<void> {
  await restoreSession()
  await openSessionWorkspace()
  await useWorkspaceState.getState().sync?.syncToEnd()
}

/** For a user who is not signed in here, and whose account therefore cannot list the removal. */
export function eraseCompanyData(owner: WorkspaceOwner): Promise<void> {
  return inTurn(() => erase(owner))
}

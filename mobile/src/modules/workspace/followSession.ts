import { createTransport } from '@api/transport'
import { readAhead } from '@database/readAhead'
import { eraseWorkspace, openWorkspace, workspaceName, type WorkspaceOwner } from '@database/workspace'
import { watchConnectivity } from '@device/connectivity'
import { openKeyValue } from '@device/keyValue'
import { newId } from '@device/randomId'
import { removeDownloads } from '@modules/attachments/downloads/downloadFolder'
import { eraseAttachments, removeAttachment, selectAttachments, uploadAttachment } from '@modules/attachments/ownFiles'
import { clearTileCache } from '@modules/map/tileCache'
import { endSession, signedInConnection, updateAccount, useSession } from '@modules/session/session'
import type { Refusal } from '@pli/domain/api/errors'
import { countBacklog } from '@sync/countBacklog'
import { LAST_SYNC_KEY, startSyncLoop } from '@sync/syncLoop'
import { createQueue } from '@utils/createQueue'
import { AppState } from 'react-native'

import { claimStores } from './soleWindow'
import { useSyncStatus } from './syncStatus'
import { useWorkspaceState } from './workspaceState'

const inTurn = createQueue()
const transport = createTransport(signedInConnection, uploadAttachment)
let active: { close(): Promise<void>; name: string } | undefined

function onRefused({ code }: Refusal, owner: WorkspaceOwner): void {
  const { account } = useSession.getState()
  if (account?.id !== owner.userId) return
  if (code === 'unauthenticated' || code === 'wrong_account') void endSession('expired')
  if (code === 'member_removed') {
    void updateAccount(
      { ...account, companyId: null, removedFrom: [...account.removedFrom, owner.companyId] },
      'removed'
    )
  }
}

async function closeActive(phase: 'closed' | 'elsewhere'): Promise<void> {
  const closing = active
  active = undefined
  useWorkspaceState.setState({ failure: null, phase, workspace: null })
  await closing?.close()
  useSyncStatus.setState(useSyncStatus.getInitialState())
}

async function open(owner: WorkspaceOwner): Promise<void> {
  useWorkspaceState.setState({ phase: 'opening' })
  const workspace = await openWorkspace(owner, {
    newId,
    now: () => Date.now(),
    openKeyValue,
    removeFile: removeAttachment
  })
  selectAttachments(workspace.name)

  function publish(): void {
    if (active?.name !== workspace.name) return
    useSyncStatus.setState(countBacklog(workspace))
    const phase = workspace.records.get('members', owner.userId) ? 'ready' : 'joining'
    if (useWorkspaceState.getState().phase !== phase) useWorkspaceState.setState({ phase, workspace })
  }

  const loop = startSyncLoop(workspace, transport, {
    isOnScreen: () => AppState.currentState !== 'background',
    onActivity: activity => useSyncStatus.setState(activity),
    onRefused: refusal => onRefused(refusal, owner)
  })
  const foreground = AppState.addEventListener('change', state => state === 'active' && loop.syncNow())
  const releases = [
    () => foreground.remove(),
    readAhead(workspace.records),
    watchConnectivity(owner.serverUrl, loop.syncNow),
    workspace.deliveryChanged.subscribe(publish),
    claimStores(workspace.name, () => void inTurn(() => closeActive('elsewhere')))
  ]
  active = {
    close() {
      for (const release of releases) release()

      return loop.stop()
    },
    name: workspace.name
  }
  useSyncStatus.setState({ lastSyncAt: workspace.local.get<number>(LAST_SYNC_KEY) ?? null, syncNow: loop.syncNow })
  publish()
}

async function erase(owner: WorkspaceOwner): Promise<void> {
  const hadData = await eraseWorkspace(owner, openKeyValue)
  await eraseAttachments(workspaceName(owner))
  await removeDownloads(workspaceName(owner))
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
    if (!wanted || active?.name !== workspaceName(wanted)) await closeActive('closed')
    for (const id of account?.removedFrom ?? []) if (id !== account?.companyId) await erase(ownerIn(id))
    if (wanted && !active) await open(wanted)
  }).catch((error: Error) => useWorkspaceState.setState({ failure: error.message, phase: 'failed' }))
}

/** Keeps the open workspace, and its sync, in step with the session. Returns the function that ends this. */
export function followSession(): () => void {
  const unsubscribe = useSession.subscribe(({ account }, before) => {
    if (account !== before.account) void openSessionWorkspace()
  })
  void openSessionWorkspace()

  return () => {
    unsubscribe()
    void inTurn(() => closeActive('closed'))
  }
}

/** For a user who has deleted their account, and so will never hear of a removal. */
export function eraseCompanyData(owner: WorkspaceOwner): Promise<void> {
  return inTurn(() => erase(owner))
}

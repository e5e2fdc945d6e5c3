import type { Workspace } from '@database/workspace'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspaceState } from '@modules/workspace/workspaceState'
import { LIMITS } from '@pli/domain/api/limits'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Repair } from '@pli/domain/repairs/records'
import { dispatchOf, takesRepairs } from '@pli/domain/repairs/status'
import pLimit from 'p-limit'

/** The number is the stored format's version. */
const OPENED_PREFIX = 'jobOpened:1:'

type Opening = { at: number; turnId: string | null }

const inTurn = pLimit(1)

/** A server that is too old to take receipts sends no `firstSeverity`. One for it would hold up the job's Start. */
function awaitsReceipt(repair: Repair): boolean {
  return !!repair.firstSeverity && !!dispatchOf(repair) && !repair.seenAt
}

async function sendReceipts({ issue, local, outbox, owner, records }: Workspace): Promise<void> {
  const wasRefused = outbox.parked().some(entry => entry.command.type === 'noteReceipts')
  if (wasRefused || !takesRepairs(records.get('members', owner.userId))) return
  const openings = local.keys(OPENED_PREFIX)
  const receipts = records
    .where('repairs', 'assigneeId', owner.userId)
    .filter(awaitsReceipt)
    .flatMap(repair => {
      const opening = local.get<Opening>(OPENED_PREFIX + repair.id)
      const openedAt = opening?.turnId === repair.turnId ? opening.at : null

      return openedAt || !repair.receivedAt ? { ...moveOn(repair), openedAt } : []
    })
  for (let from = 0; from < receipts.length; from += LIMITS.repairsPerCommand) {
    await issue('noteReceipts', { receipts: receipts.slice(from, from + LIMITS.repairsPerCommand) })
  }
  for (const key of openings) await local.set(key, undefined)
}

/** What fails here is tried again after the next sync. */
function report(workspace: Workspace): void {
  inTurn(() => sendReceipts(workspace)).catch(() => undefined)
}

/** With no signal it is only remembered, so that reading a job never counts as a change that waits to be sent. */
export function noteJobOpened(workspace: Workspace, repair: Repair): void {
  const { local, now, owner } = workspace
  const key = OPENED_PREFIX + repair.id
  if (repair.assigneeId !== owner.userId || !awaitsReceipt(repair)) return
  if (local.get<Opening>(key)?.turnId === repair.turnId) return
  local.set(key, { at: now(), turnId: repair.turnId }).catch(() => undefined)
  if (!useSyncStatus.getState().isOffline) report(workspace)
}

/** After each sync, on screen or off, tells the office which jobs have reached this phone and which were opened. */
export function reportReceiptsAfterSync(): void {
  useSyncStatus.subscribe((status, before) => {
    const { workspace } = useWorkspaceState.getState()
    if (workspace && status.lastSyncAt !== before.lastSyncAt) report(workspace)
  })
}

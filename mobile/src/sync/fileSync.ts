import { FileMissing, isOffline, Unreachable } from '@api/http'
import type { Transport } from '@api/transport'
import { RETRY_DELAYS, type UnsentFile } from '@database/uploads'
import type { Workspace } from '@database/workspace'
import { isRefusal } from '@pli/domain/api/errors'
import { isContentRefusal } from '@pli/domain/attachments/records'
import { MINUTE } from '@pli/domain/time'

import { mostUrgent } from './mostUrgent'

export type Transfer = { fraction: number; id: string }

/** A phone sends a whole file before it reads the refusal, so it asks seldom whether the server has room again. */
const HOLD_TIME = 10 * MINUTE

/**
 * Gives a function that uploads each file that is due, the most urgent and then the oldest first, and resolves to the
 * wait until the next retry, if there is one. Calls must not overlap.
 */
export function createFileSync(
  workspace: Workspace,
  transport: Transport,
  onTransfer: (transfer: Transfer | null) => void,
  onHold: (reason: string | null) => void = () => undefined
): () => Promise<number | undefined> {
  const { confirmed, outbox, uploads } = workspace
  const failedAt = new Map<string, number>()
  let heldAt = -Infinity

  function waitOf({ failures, id }: UnsentFile): number {
    const waited = workspace.now() - (failedAt.get(id) ?? -Infinity)
    const held = workspace.now() - heldAt
    if (held >= 0 && held < HOLD_TIME) return HOLD_TIME - held

    // A clock that was set back must not put a retry off for days.
    return waited < 0 ? 0 : Math.max(0, (RETRY_DELAYS[failures - 1] ?? 0) - waited)
  }

  /** The server takes a file only once it has the command that names it. A failed one waits for the user while it is wanted. */
  function ready(): UnsentFile[] {
    return uploads
      .unsent()
      .filter(({ entry }) => outbox.isAcknowledged(entry) && entry.ack!.counter <= confirmed.settledCursor())
      .filter(file => !file.hasFailed || !isWanted(file))
  }

  function isWanted({ id, kind }: UnsentFile): boolean {
    const record = confirmed.get(kind, id)
    if (record?.isUploaded) return false

    return kind === 'photos' || confirmed.needsCopy() || confirmed.get('documents', id)?.deletedAt === null
  }

  function deliver({ goneAs, id, kind }: UnsentFile): Promise<void> {
    return goneAs
      ? transport.reportFailure(kind, id, goneAs)
      : transport.upload(kind, id, fraction => onTransfer({ fraction, id }))
  }

  /** An attempt counts only if the cause is this file's. Resolves to false when the others must wait for the next sync. */
  async function attempt(file: UnsentFile): Promise<boolean> {
    const { id } = file
    const epoch = confirmed.epoch()
    try {
      if (isWanted(file)) await deliver(file)
    } catch (error) {
      if (isRefusal(error, 'storage_full') || isRefusal(error, 'too_many_attempts')) {
        heldAt = workspace.now()
        onHold(error.message)

        return true
      }
      // It was sent once, and made room since. The app may have died before it noted that.
      if (error instanceof FileMissing && file.settledAt !== undefined) {
        await uploads.release(id)

        return true
      }
      const isSignedOut = isRefusal(error, 'unauthenticated') || isRefusal(error, 'member_removed')
      if (isSignedOut || (error instanceof Unreachable && !(await transport.isReachable()))) return false
      failedAt.set(id, workspace.now())
      const message = isOffline(error) ? 'The upload broke off.' : (error as Error).message
      await uploads.fail(id, message, isContentRefusal(error))

      return true
    }
    await uploads.settle(id, epoch, workspace.now())
    onHold(null)

    return true
  }

  return async function syncFiles() {
    for (
      let file;
      (file = mostUrgent(
        confirmed,
        ready().filter(each => waitOf(each) === 0)
      ));
    ) {
      const isOnline = await attempt(file).finally(() => onTransfer(null))
      workspace.events.emit('deliveryChanged')
      if (!isOnline) return undefined
    }
    const waits = ready().map(waitOf)

    return waits.length > 0 ? Math.min(...waits) : undefined
  }
}

import { Unreachable } from '@api/http'
import type { Transport } from '@api/transport'
import { RETRY_DELAYS, type UnsentFile } from '@database/uploads'
import type { Workspace } from '@database/workspace'
import { isRefusal } from '@pli/domain/api/errors'

export type Transfer = { fraction: number; id: string }

/**
 * Gives a function that uploads each file that is due, oldest first, and resolves to the wait until the next retry,
 * if there is one. Calls must not overlap.
 */
export function createFileSync(
  workspace: Workspace,
  transport: Transport,
  onTransfer: (transfer: Transfer | null) => void
): () => Promise<number | undefined> {
  const { confirmed, outbox, uploads } = workspace
  const failedAt = new Map<string, number>()

  function waitOf({ failures, id }: UnsentFile): number {
    const waited = workspace.now() - (failedAt.get(id) ?? -Infinity)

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

  /** Resolves to false when the cause is not this file's, so that the attempt does not count and others can wait. */
  async function attempt(file: UnsentFile): Promise<boolean> {
    const { id, kind } = file
    const epoch = confirmed.epoch()
    try {
      if (isWanted(file)) await transport.upload(kind, id, fraction => onTransfer({ fraction, id }))
    } catch (error) {
      const isSignedOut = isRefusal(error, 'unauthenticated') || isRefusal(error, 'member_removed')
      if (isSignedOut || (error instanceof Unreachable && !(await transport.isReachable()))) return false
      failedAt.set(id, workspace.now())
      const message = error instanceof Unreachable ? 'The upload broke off.' : (error as Error).message
      await uploads.fail(id, message, isRefusal(error, 'unsupported_type') || isRefusal(error, 'too_large'))

      return true
    }
    await uploads.settle(id, epoch, workspace.now())

    return true
  }

  return async function syncFiles() {
    for (let file; (file = ready().find(each => waitOf(each) === 0));) {
      const isOnline = await attempt(file).finally(() => onTransfer(null))
      workspace.events.emit('deliveryChanged')
      if (!isOnline) return undefined
    }
    const waits = ready().map(waitOf)

    return waits.length > 0 ? Math.min(...waits) : undefined
  }
}

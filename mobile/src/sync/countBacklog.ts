import type { Workspace } from '@database/workspace'

/** What has yet to reach the server. It is counted from the outbox, so no failure can make it read as nothing. */
export type SyncBacklog = {
  /** From 0 to 1 while a fresh copy is being fetched. */
  copyProgress: number | null
  failedFiles: number
  /** Some of the waiting changes need a newer server. */
  isServerTooOld: boolean
  refusedChanges: number
  waitingChanges: number
  waitingFiles: number
}

export function countBacklog({ confirmed, outbox, uploads }: Workspace): SyncBacklog {
  const files = uploads.unsent()
  const failedFiles = files.filter(file => file.hasFailed).length
  const waiting = outbox.waiting()
  const copy = confirmed.incoming()

  return {
    copyProgress: copy ? 1 - copy.missingPages.length / copy.pageCount : null,
    failedFiles,
    isServerTooOld: waiting.some(entry => entry.isUnsupported),
    refusedChanges: outbox.parked().length,
    waitingChanges: waiting.length,
    waitingFiles: files.length - failedFiles
  }
}

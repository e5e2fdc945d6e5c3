import type { Workspace } from '@database/workspace'
import type { SyncBacklog } from '@stores/syncStatus'

export function countBacklog({ confirmed, outbox, uploads }: Workspace): SyncBacklog {
  const files = uploads.unsent()
  const failedFiles = files.filter(file => file.hasFailed).length
  const copy = confirmed.incoming()

  return {
    copyProgress: copy ? 1 - copy.missingPages.length / copy.pageCount : null,
    failedFiles,
    refusedChanges: outbox.parked().length,
    waitingChanges: outbox.waiting().length,
    waitingFiles: files.length - failedFiles
  }
}

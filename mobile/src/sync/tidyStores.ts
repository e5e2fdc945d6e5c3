import type { Workspace } from '@database/workspace'
import { DAY } from '@pli/domain/time'

/** Delivered commands and their files are kept this long, within these caps, in case the server is restored. */
const KEEP_DELIVERED = { commands: 5000, days: 7, files: 1000 }

function pruneOutbox(workspace: Workspace): Promise<void> {
  const { confirmed, outbox, uploads } = workspace
  const oldest = workspace.now() - KEEP_DELIVERED.days * DAY
  let files = 0
  const spent = outbox
    .all()
    .filter(entry => outbox.isAcknowledged(entry) && entry.ack!.counter <= confirmed.settledCursor())
    .filter(entry => uploads.unsentOf(entry).length === 0)
    .reverse()
    .filter((entry, newer) => {
      files += entry.attachments.length

      return uploads.deliveredAt(entry) < oldest || newer >= KEEP_DELIVERED.commands || files > KEEP_DELIVERED.files
    })

  return workspace.drop(spent)
}

/** Call it only between syncs and after a good one, when the acknowledgements are known to be of the current epoch. */
export async function tidyStores(workspace: Workspace, pause?: () => Promise<void>): Promise<void> {
  await workspace.confirmed.tidy(pause)
  await pruneOutbox(workspace)
}

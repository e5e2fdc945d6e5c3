import type { Workspace } from '@database/workspace'
import { DAY } from '@pli/domain/time'

/** Delivered commands and their files are kept this long, in case the server is restored. */
const KEEP_DELIVERED = 7 * DAY
/** Room for some days of new photos, which matter more than spare copies. */
const KEEP_FREE_BYTES = 500 * 1024 * 1024

function pruneOutbox(workspace: Workspace): Promise<void> {
  const { confirmed, outbox, uploads } = workspace
  const oldest = workspace.now() - KEEP_DELIVERED
  const spent = outbox
    .all()
    .filter(entry => outbox.isAcknowledged(entry) && entry.ack!.counter <= confirmed.settledCursor())
    .filter(entry => uploads.unsentOf(entry).length === 0 && uploads.deliveredAt(entry) < oldest)

  return workspace.drop(spent)
}

/** While space is short, removes the oldest files that the server has. Their commands stay. */
export async function makeRoom({ platform, uploads }: Workspace): Promise<void> {
  for (const id of uploads.kept()) {
    if ((await platform.freeBytes()) >= KEEP_FREE_BYTES) return
    // The file first, since a full disk has no room for the note.
    await platform.removeFile(id)
    await uploads.release(id)
  }
}

/** Call it only between syncs and after a good one, when the acknowledgements are known to be of the current epoch. */
export async function tidyStores(workspace: Workspace, pause?: () => Promise<void>): Promise<void> {
  await workspace.confirmed.tidy(pause)
  await pruneOutbox(workspace)
}

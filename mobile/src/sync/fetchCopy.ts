import type { Transport } from '@api/transport'
import type { Workspace } from '@database/workspace'
import { isRefusal } from '@pli/domain/api/errors'

const PAGES_IN_FLIGHT = 4

/** Fetches what the incoming copy still lacks, and then makes it the current one. It resumes where it stopped. */
export async function fetchCopy(workspace: Workspace, transport: Transport): Promise<void> {
  const { confirmed, owner } = workspace
  const { epoch, missingPages } = confirmed.incoming()!
  const queue = [...missingPages]
  const errors: unknown[] = []

  async function fetchPages(): Promise<void> {
    for (let page; errors.length === 0 && (page = queue.shift());) {
      const table = await transport.fetchPage({ ...page, companyId: owner.companyId, epoch, userId: owner.userId })
      await confirmed.addPage(page, table)
      workspace.refresh()
    }
  }

  // Every request ends before this does, so that no late page lands in the next copy.
  await Promise.all(Array.from({ length: PAGES_IN_FLIGHT }, () => fetchPages().catch(error => errors.push(error))))
  if (errors.some(error => isRefusal(error, 'copy_outdated'))) return confirmed.abandonCopy()
  if (errors.length > 0) throw errors[0]
  workspace.refresh(await confirmed.finishCopy())
}

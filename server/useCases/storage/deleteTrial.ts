import { KINDS } from '@pli/domain/sync/tables'

import type { Database } from '../../database/schema'
import { mediaKey } from '../../media/mediaKey'
import type { Services } from '../../services'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { findTrial } from './trials'

const FOLDERS = { documents: ['documents'], photos: ['photos', 'thumbnails'] } as const
const OTHER_TABLES = ['appliedCommands', 'counters', 'mailItems', 'restores', 'trials', 'writeTimes'] as const

function whileOnTrial(database: Database, companyId: string, work: (transaction: Database) => Promise<void>) {
  return withCompanyLock(database, companyId, async transaction => {
    if (!(await findTrial(transaction, companyId))) {
      throw new Error('No company on trial has that id. `power-line-inspection companies` lists them.')
    }
    await work(transaction)
  })
}

/** Deletes a company on trial for good. Its members keep their accounts, and no device is wiped. A retry finishes it. */
export async function deleteTrial(
  { database, media }: Pick<Services, 'database' | 'media'>,
  companyId: string
): Promise<void> {
  // Its members go first, so that nothing new arrives.
  await whileOnTrial(database, companyId, async transaction => {
    await transaction.updateTable('users').set({ companyId: null }).where('companyId', '=', companyId).execute()
    await transaction.deleteFrom('invites').where('companyId', '=', companyId).execute()
  })
  // Then files: a row that a crash leaves is found again, and a file without its row never would be.
  for (const kind of ['documents', 'photos'] as const) {
    for (const { id } of await database.selectFrom(kind).select('id').where('companyId', '=', companyId).execute()) {
      for (const folder of FOLDERS[kind]) await media.remove(mediaKey(companyId, folder, id))
    }
  }
  await whileOnTrial(database, companyId, async transaction => {
    for (const table of [...KINDS, ...OTHER_TABLES]) {
      await transaction.deleteFrom(table).where('companyId', '=', companyId).execute()
    }
  })
}

import { PURGE_AFTER_DAYS } from '@pli/domain/api/limits'
import type { DeletableKind } from '@pli/domain/sync/rules'
import { DAY } from '@pli/domain/time'

import { dialectOf } from '../database/dialects'
import { mediaKey } from '../media/mediaKey'
import type { Services, Store } from '../services'
import { withCompanyLock } from '../sync/withCompanyLock'
import { uncountFile } from './storage/room'

const DELETABLE_KINDS: readonly DeletableKind[] = ['documents', 'lines', 'poles', 'substations']

type Stores = Pick<Services, 'database' | 'media' | 'now'>

async function purgeKind({ database, media }: Stores, companyId: string, kind: DeletableKind, cutoff: number) {
  const expired = await database
    .selectFrom(kind)
    .select(['id', 'version'])
    .where('companyId', '=', companyId)
    .where('deletedAt', '<=', cutoff)
    .execute()
  const ids = expired.map(record => record.id)
  // Files go first: a row that a crash leaves is found again, and a file without its row never would be.
  if (kind === 'documents') {
    for (const id of ids) {
      await media.remove(mediaKey(companyId, kind, id))
      await uncountFile(database, companyId, `${kind}/${id}`)
    }
  }

  await withCompanyLock(database, companyId, async (transaction, counters) => {
    const purgeHorizon = expired.reduce((highest, { version }) => Math.max(highest, version), counters.purgeHorizon)
    await transaction
      .deleteFrom(kind)
      .where('companyId', '=', companyId)
      .where(dialectOf(database).isAmong('id', ids))
      .execute()
    await transaction.updateTable('counters').set({ purgeHorizon }).where('companyId', '=', companyId).execute()
  })
}

/**
 * Removes for good the lines, poles, substations and documents that were deleted long enough ago. Inspections, repairs
 * and photos stay. Any number of processes may run it at once.
 */
export async function purgeDeleted(stores: Stores): Promise<void> {
  const cutoff = stores.now() - PURGE_AFTER_DAYS * DAY
  for (const kind of DELETABLE_KINDS) {
    // Asked for distinct companies, SQLite would walk the whole table.
    const expired = await stores.database
      .selectFrom(kind)
      .select('companyId')
      .where('deletedAt', '<=', cutoff)
      .execute()
    for (const companyId of new Set(expired.map(row => row.companyId))) await purgeKind(stores, companyId, kind, cutoff)
  }
}

/** A lost phone may be found long after its session lapsed, and must still hear of a removal. */
const LAPSED_SESSIONS_KEPT = 730 * DAY

export async function dropExpired({ database, now }: Store): Promise<void> {
  for (const table of ['attempts', 'challenges', 'codes', 'trialFiles'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now()).execute()
  }
  await database
    .deleteFrom('sessions')
    .where('expiresAt', '<=', now() - LAPSED_SESSIONS_KEPT)
    .execute()
}

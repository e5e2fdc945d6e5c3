import type { SyncReply } from '@pli/domain/sync/protocol'

import type { Database } from '../database/schema'
import { findPageEnd, planCopy } from './planPages'
import type { SyncState } from './readSyncState'
import { readChanges } from './readTables'

export const NO_CHANGES = '{}'

/** `changes` is JSON text. */
export type Pull = Pick<SyncReply, 'copy' | 'cursor' | 'hasMore'> & { changes: string }

/** Reads one snapshot, so that the cursor and the records agree whatever is written or purged meanwhile. */
export function pull(database: Database, companyId: string, after: number | null): Promise<Pull> {
  const snapshot = database.transaction().setAccessMode('read only').setIsolationLevel('repeatable read')

  return snapshot.execute(async transaction => {
    const { counter, purgeHorizon } = await transaction
      .selectFrom('counters')
      .select(['counter', 'purgeHorizon'])
      .where('companyId', '=', companyId)
      .executeTakeFirstOrThrow()
    if (after === null || after < purgeHorizon) {
      return { changes: NO_CHANGES, copy: await planCopy(transaction, companyId), cursor: counter, hasMore: false }
    }
    const cursor = (await findPageEnd(transaction, companyId, after)) ?? counter

    return { changes: await readChanges(transaction, companyId, after, cursor), cursor, hasMore: cursor < counter }
  })
}

const lastPulls = new WeakMap<Database, { key: string; result: Promise<Pull> }>()

/** One change makes all of a company's open apps ask for the same records at once, so they are read once. */
export function sharedPull(database: Database, companyId: string, after: number, state: SyncState): Promise<Pull> {
  const key = [companyId, after, state.counter, state.epoch, state.purgeHorizon].join()
  const last = lastPulls.get(database)
  if (last?.key === key) return last.result
  const result = pull(database, companyId, after)
  lastPulls.set(database, { key, result })
  result.catch(() => lastPulls.delete(database))

  return result
}

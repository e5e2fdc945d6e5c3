import type { Database } from '../database/schema'
import type { Store } from '../services'

export async function readCounters({ database }: Store, companyIds: string[]) {
  const rows = await database
    .selectFrom('counters')
    .select(['companyId', 'counter', 'quietWrites'])
    .where('companyId', 'in', companyIds)
    .execute()

  return new Map(rows.map(row => [row.companyId, { counter: row.counter, news: row.counter - row.quietWrites }]))
}

/** The company that each session opens. One that has ended, or is from before a removal, is left out. */
export async function readOpenSessions({ database, now }: Store, tokenHashes: string[]) {
  const rows = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('removedSessions', 'removedSessions.tokenHash', 'sessions.tokenHash')
    .select(['sessions.tokenHash', 'companyId'])
    .where('sessions.tokenHash', 'in', tokenHashes)
    .where('removedSessions.tokenHash', 'is', null)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', now())
    .execute()

  return new Map(rows.map(row => [row.tokenHash, row.companyId]))
}

/** Call it in the transaction of a write that should wake no open app. They fetch it with the next change. */
export async function countQuietWrite(transaction: Database, companyId: string): Promise<void> {
  await transaction
    .updateTable('counters')
    .set(row => ({ quietWrites: row('quietWrites', '+', 1) }))
    .where('companyId', '=', companyId)
    .execute()
}

import type { Counters, Database } from '../database/schema'

/**
 * Runs work in a transaction, the caller's if it passes one, that holds the company's write lock. Writers thus commit
 * in the order of their counter values, and a cursor never passes a write that is still to become visible.
 */
export function withCompanyLock<T>(
  database: Database,
  companyId: string,
  work: (transaction: Database, counters: Counters) => Promise<T>
): Promise<T> {
  async function lockAndWork(transaction: Database): Promise<T> {
    const counters = await transaction
      .insertInto('counters')
      .values({ companyId, counter: 0, purgeHorizon: 0, repairNumber: 0 })
      .onConflict(conflict =>
        conflict.column('companyId').doUpdateSet(row => ({ counter: row.ref('counters.counter') }))
      )
      .returning(['counter', 'purgeHorizon', 'repairNumber'])
      .executeTakeFirstOrThrow()

    return work(transaction, counters)
  }

  return database.isTransaction ? lockAndWork(database) : database.transaction().execute(lockAndWork)
}

import type { Trial } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { megabytes, TRIAL_LIMITS } from '@pli/domain/api/limits'

import type { Database } from '../../database/schema'
import { readChanges } from '../../sync/readTables'
import { withCompanyLock } from '../../sync/withCompanyLock'

export async function startTrial(database: Database, companyId: string): Promise<void> {
  await database.insertInto('trials').values({ companyId, recordBytes: 0 }).execute()
}

/** The count of its files goes with the row. */
export async function endTrial(database: Database, companyId: string): Promise<void> {
  await withCompanyLock(database, companyId, transaction =>
    transaction.deleteFrom('trials').where('companyId', '=', companyId).execute()
  )
}

export function findTrial(database: Database, companyId: string): Promise<{ recordBytes: number } | undefined> {
  return database.selectFrom('trials').select('recordBytes').where('companyId', '=', companyId).executeTakeFirst()
}

/** Of one trial, or else of them all. */
export async function sumTrialFiles(database: Database, companyId?: string): Promise<number> {
  const all = database.selectFrom('trialFiles').select(row => row.fn.sum('bytes').as('bytes'))
  const { bytes } = await (companyId ? all.where('companyId', '=', companyId) : all).executeTakeFirstOrThrow()

  return Number(bytes)
}

/** Undefined for a company that is not on trial. */
export async function readTrial(database: Database, companyId: string): Promise<Trial | undefined> {
  const trial = await findTrial(database, companyId)

  return trial && { ...trial, fileBytes: await sumTrialFiles(database, companyId) }
}

/**
 * Counts what a trial has written since the counter value `after`, and refuses past its limit. Run it in the
 * transaction that wrote, so that a refusal undoes the writes and the phone keeps its commands queued.
 */
export async function chargeRecords(transaction: Database, companyId: string, after: number): Promise<void> {
  const trial = await findTrial(transaction, companyId)
  if (!trial) return
  const { counter } = await transaction
    .selectFrom('counters')
    .select('counter')
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow()
  if (counter === after) return
  // Even a command that writes nothing is remembered.
  const written = Buffer.byteLength(await readChanges(transaction, companyId, after, counter)) + 64 * (counter - after)
  const recordBytes = trial.recordBytes + written
  if (recordBytes > TRIAL_LIMITS.recordBytes) {
    throw new Refusal('storage_full', {
      message: `A company on trial can save ${megabytes(TRIAL_LIMITS.recordBytes)} of records. Your work stays on this device until the server's operator approves the company.`
    })
  }
  await transaction.updateTable('trials').set({ recordBytes }).where('companyId', '=', companyId).execute()
}

import type { Kind, RecordOf } from '@pli/domain/sync/records'
import type { Generated, Kysely } from 'kysely'

import type { AccountTables } from './accountTables'
import type { MailTables } from './mailTables'

/** Lists and flags read differently on the two databases, so they are left to `readRecords` and `upsertRows`. */
type PlainFields<T> = { [F in keyof T as T[F] extends number | string | null ? F : never]: T[F] }

type RecordTables = { [K in Kind]: PlainFields<RecordOf[K]> & { companyId: string } }

export type Counters = {
  /** The version of the company's latest write. Its row is the company's write lock. */
  counter: number
  /** The highest version that was purged. A device with an earlier cursor may have missed that deletion. */
  purgeHorizon: number
  repairNumber: number
}

type SyncTables = {
  appliedCommands: { companyId: string; counter: number; id: string; userId: string }
  /** `quietWrites` counts the writes that wake no open app. */
  counters: Counters & { companyId: string; quietWrites: Generated<number> }
  /** One row. A restore changes its id. */
  epoch: { id: string }
  migrations: { name: string | null; number: number }
  /**
   * A company's latest restore. Its members wait until the one whom the operator has named confirms them. `lostSince` is
   * the time of the last write that the backup had.
   */
  restores: { companyId: string; coordinatorId: string | null; isWaiting: 0 | 1; lostSince: number }
  /** When the counter values from this one up to the next row's were written. */
  writeTimes: { at: number; companyId: string; counter: number }
}

export type Schema = AccountTables & MailTables & RecordTables & SyncTables
export type Database = Kysely<Schema>

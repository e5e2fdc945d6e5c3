import type { Span } from '@pli/domain/sync/rules'
import { DAY } from '@pli/domain/time'

import type { Database } from '../database/schema'

async function findLostSince(database: Database, companyId: string): Promise<number | undefined> {
  const restore = await database
    .selectFrom('restores')
    .select('lostSince')
    .where('companyId', '=', companyId)
    .executeTakeFirst()

  return restore?.lostSince
}

/** Whether a write came back with the company's latest restore. What followed it may be lost. */
export async function isFromBackup(database: Database, companyId: string, version: number): Promise<boolean> {
  const lostSince = await findLostSince(database, companyId)
  if (lostSince === undefined) return false
  const write = await database
    .selectFrom('writeTimes')
    .select('at')
    .where('companyId', '=', companyId)
    .where('counter', '<=', version)
    .orderBy('counter', 'desc')
    .limit(1)
    .executeTakeFirst()

  return (write?.at ?? 0) <= lostSince
}

/** As long as phones wait for each other's part. */
const RESEND_FOR = 30 * DAY

/** From the backup's last write to the first one after the restore, for as long as phones may resend that work. */
export async function findLostSpan(database: Database, companyId: string, now: number): Promise<Span | undefined> {
  const from = await findLostSince(database, companyId)
  if (from === undefined) return undefined
  const { at } = await database
    .selectFrom('writeTimes')
    .select(row => row.fn.min<number | null>('at').as('at'))
    .where('companyId', '=', companyId)
    .where('at', '>', from)
    .executeTakeFirstOrThrow()
  const to = at ?? now

  return now - to < RESEND_FOR ? { from, to } : undefined
}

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

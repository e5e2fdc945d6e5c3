import type { Account } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'

import { isFromBackup } from '../../backup/lostSpan'
import { selectWaiting } from '../../backup/waiting'
import type { UserRow } from '../../database/accountTables'
import type { Database } from '../../database/schema'
import { readTrial } from '../storage/trials'

export async function readUser(database: Database, userId: string): Promise<UserRow> {
  const user = await database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst()
  if (!user) throw new Refusal('unauthenticated')

  return user
}

export function selectRemovals(database: Database, userId: string) {
  return database.selectFrom('members').select('companyId').where('id', '=', userId).where('removedAt', 'is not', null)
}

/** A removal wipes the device, so one that came back with a backup is left out: the user may have rejoined since. */
async function listSureRemovals(database: Database, userId: string): Promise<string[]> {
  const removals = await selectRemovals(database, userId)
    .select('version')
    .where('companyId', 'not in', selectWaiting(database).select('companyId'))
    .execute()
  const companyIds: string[] = []
  for (const { companyId, version } of removals) {
    if (!(await isFromBackup(database, companyId, version))) companyIds.push(companyId)
  }

  return companyIds
}

export async function readAccount(database: Database, userId: string): Promise<Account> {
  const { createdAt: _, ...user } = await readUser(database, userId)
  const trial = user.companyId ? await readTrial(database, user.companyId) : undefined

  return {
    ...user,
    ...(trial && { trial }),
    bgLocationEnabled: user.bgLocationEnabled === 1,
    isEmailConfirmed: user.isEmailConfirmed === 1,
    removedFrom: await listSureRemovals(database, userId)
  }
}

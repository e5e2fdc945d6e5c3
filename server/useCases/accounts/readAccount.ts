import type { Account } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'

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

export async function readAccount(database: Database, userId: string): Promise<Account> {
  const { createdAt: _, ...user } = await readUser(database, userId)
  // A removal wipes the device, and until the members are confirmed, the user may have rejoined since the backup.
  const removals = await selectRemovals(database, userId)
    .where('companyId', 'not in', selectWaiting(database).select('companyId'))
    .execute()
  const trial = user.companyId ? await readTrial(database, user.companyId) : undefined

  return {
    ...user,
    ...(trial && { trial }),
    bgLocationEnabled: user.bgLocationEnabled === 1,
    isEmailConfirmed: user.isEmailConfirmed === 1,
    removedFrom: removals.map(removal => removal.companyId)
  }
}

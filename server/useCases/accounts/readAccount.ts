import type { Account } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'

import type { UserRow } from '../../database/accountTables'
import type { Database } from '../../database/schema'
import { readTrial } from '../storage/trials'

export async function readUser(database: Database, userId: string): Promise<UserRow> {
  const user = await database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst()
  if (!user) throw new Refusal('unauthenticated')

  return user
}

export async function readAccount(database: Database, userId: string): Promise<Account> {
  const { createdAt: _, ...user } = await readUser(database, userId)
  const removals = await database
    .selectFrom('members')
    .select('companyId')
    .where('id', '=', userId)
    .where('removedAt', 'is not', null)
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

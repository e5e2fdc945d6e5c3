import { Refusal } from '@pli/domain/api/errors'

import type { UserRow } from '../database/accountTables'
import type { Database } from '../database/schema'
import { readUser } from '../useCases/accounts/readAccount'

// A restore loses the accounts that were made after the backup. Phones keep their work, and other people's commands
// their assignments, under the old id. So whoever comes back under the same proven address gets that id again.

export type Joiner = { joinedAt?: number; userId: string }

/** No account has this id, and no company knows it under another address. */
async function isLostId(database: Database, id: string, email: string): Promise<boolean> {
  const user = await database.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst()
  const members = await database.selectFrom('members').select('email').where('id', '=', id).execute()

  return !user && members.every(member => member.email === email)
}

/** The confirmed list says which id the address had. Failing that, the user's own device does. */
async function findLostId(database: Database, companyId: string, { email, id }: UserRow, formerId?: string) {
  if (!email) return undefined
  const known = await database
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', companyId)
    .where(row => row.or([row('id', '=', id), row('email', '=', email)]))
    .execute()
  if (known.some(member => member.id === id)) return undefined
  for (const candidate of [...known.map(member => member.id), formerId]) {
    if (candidate && (await isLostId(database, candidate, email))) return candidate
  }

  return undefined
}

async function moveAccount(transaction: Database, user: UserRow, id: string): Promise<void> {
  // Only one account at a time may have proved an address.
  await transaction.updateTable('users').set({ email: null }).where('id', '=', user.id).execute()
  await transaction
    .insertInto('users')
    .values({ ...user, id })
    .execute()
  for (const table of ['diagnostics', 'passkeys', 'sessions'] as const) {
    await transaction.updateTable(table).set({ userId: id }).where('userId', '=', user.id).execute()
  }
  await transaction.deleteFrom('users').where('id', '=', user.id).execute()
}

/** Gives a joining user back the id that a restore lost, if it did. Run it under the company's lock. */
export async function findJoiner(
  transaction: Database,
  companyId: string,
  userId: string,
  formerId?: string
): Promise<Joiner> {
  const restore = await transaction
    .selectFrom('restores')
    .selectAll()
    .where('companyId', '=', companyId)
    .executeTakeFirst()
  if (!restore) return { userId }
  const user = await readUser(transaction, userId)
  const lostId = await findLostId(transaction, companyId, user, formerId)
  if (lostId && !user.isEmailConfirmed) {
    throw new Refusal('forbidden', {
      message: 'Confirm your email address first, so that your work from before the server was restored comes back.'
    })
  }
  if (lostId) await moveAccount(transaction, user, lostId)

  // Their work would otherwise be moved up to today.
  return lostId || formerId === userId ? { joinedAt: restore.lostSince, userId: lostId ?? userId } : { userId }
}

import { newId } from '../database/newId'
import type { Database } from '../database/schema'

async function makeMembersWait(transaction: Database): Promise<void> {
  const companies = await transaction
    .selectFrom('members')
    .select('companyId')
    .distinct()
    .where('removedAt', 'is', null)
    .execute()
  await transaction.deleteFrom('restores').execute()
  for (const { companyId } of companies) {
    const { at } = await transaction
      .selectFrom('writeTimes')
      .select(row => row.fn.max<number | null>('at').as('at'))
      .where('companyId', '=', companyId)
      .executeTakeFirstOrThrow()
    await transaction
      .insertInto('restores')
      .values({ companyId, coordinatorId: null, isWaiting: 1, lostSince: at ?? 0 })
      .execute()
  }
}

/**
 * For a database that has gone back in time. Devices see the new epoch, take a fresh copy and resend their recent work.
 * Whatever had been withdrawn is back too: so sessions, codes and passkeys end, and members wait to be confirmed.
 */
export async function startEpoch(database: Database): Promise<void> {
  await database.transaction().execute(async transaction => {
    await transaction.updateTable('epoch').set({ id: newId() }).execute()
    for (const table of ['challenges', 'codes', 'invites'] as const) {
      await transaction.deleteFrom(table).execute()
    }
    // The rows stay, so that a later removal still reaches a lost phone.
    await transaction.updateTable('sessions').set({ endedAt: Date.now() }).where('endedAt', 'is', null).execute()
    // An account with no confirmed address has no other way in.
    const canUseCodes = transaction.selectFrom('users').select('id').where('isEmailConfirmed', '=', 1)
    await transaction.deleteFrom('passkeys').where('userId', 'in', canUseCodes).execute()
    await makeMembersWait(transaction)
  })
}

import { randomInt } from 'node:crypto'

import { INVITE_ALPHABET, INVITE_LENGTH, type MemberChanges } from '@pli/domain/api/accounts'
import { changeMember, removeMember } from '@pli/domain/members/membership'

import type { Database } from '../../database/schema'
import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { runServerRule } from '../../sync/runServerRule'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { requireCompany, requireMember } from '../requireMember'

/** The right is checked under the lock, so that two coordinators cannot remove each other. */
function asCoordinator<T>(
  { database }: Store,
  caller: Caller,
  work: (transaction: Database, companyId: string) => Promise<T>
): Promise<T> {
  return withCompanyLock(database, requireCompany(caller), async transaction => {
    const { companyId } = await requireMember({ database: transaction }, caller, 'manageCompany')

    return work(transaction, companyId)
  })
}

async function retireInvite(database: Database, companyId: string): Promise<void> {
  await database.deleteFrom('invites').where('companyId', '=', companyId).execute()
}

/** Frees a removed member to join another company, and retires the code that they know. */
export async function releaseUser(transaction: Database, companyId: string, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ companyId: null })
    .where('id', '=', userId)
    .where('companyId', '=', companyId)
    .execute()
  await retireInvite(transaction, companyId)
}

export function giveInviteCode(store: Store, caller: Caller, { isNew }: { isNew: boolean }): Promise<string> {
  return asCoordinator(store, caller, async (transaction, companyId) => {
    if (isNew) await retireInvite(transaction, companyId)
    const current = await transaction
      .selectFrom('invites')
      .select('code')
      .where('companyId', '=', companyId)
      .executeTakeFirst()
    if (current) return current.code
    const code = Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
      ''
    )
    await transaction.insertInto('invites').values({ code, companyId }).execute()

    return code
  })
}

export function editMember(store: Store, caller: Caller, memberId: string, changes: MemberChanges): Promise<void> {
  return asCoordinator(store, caller, (transaction, companyId) =>
    runServerRule(transaction, { actor: caller.userId, companyId, now: store.now() }, context =>
      changeMember(context, memberId, changes)
    )
  )
}

export function dismissMember(store: Store, caller: Caller, memberId: string): Promise<void> {
  return asCoordinator(store, caller, async (transaction, companyId) => {
    await runServerRule(transaction, { actor: caller.userId, companyId, now: store.now() }, context =>
      removeMember(context, memberId)
    )
    await releaseUser(transaction, companyId, memberId)
  })
}

import { randomInt } from 'node:crypto'

import { INVITE_ALPHABET, INVITE_LENGTH, type MemberChanges } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { changeMember, removeMember } from '@pli/domain/members/membership'

import { readRecord } from '../../database/readRecords'
import type { Database } from '../../database/schema'
import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { runServerRule } from '../../sync/runServerRule'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { signOutDevicesOf } from '../accounts/devices'
import { markSessionsRemoved } from '../accounts/sessions'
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

/** A secret that people pass on by hand. */
export function newTypedCode(): string {
  return Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('')
}

async function retireInvite(database: Database, companyId: string): Promise<void> {
  await database.deleteFrom('invites').where('companyId', '=', companyId).execute()
}

/** Frees a removed member to join another company, and retires the code that they know. */
export async function releaseUser(
  transaction: Database,
  companyId: string,
  userId: string,
  sparedHash?: string
): Promise<void> {
  await markSessionsRemoved(transaction, userId, sparedHash)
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
    const code = newTypedCode()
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

export function signOutMember(store: Store, caller: Caller, memberId: string): Promise<void> {
  return asCoordinator(store, caller, async (database, companyId) => {
    const member = await readRecord(database, companyId, 'members', memberId)
    if (!member) throw new Refusal('missing_record', { recordId: memberId })
    // A former member may be in another company by now.
    if (member.removedAt !== null) throw new Refusal('deleted', { message: 'This member has been removed.' })
    await signOutDevicesOf({ ...store, database }, caller, memberId)
  })
}

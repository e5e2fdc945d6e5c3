import type { Account, AccountChanges, CodeProof } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'

import { requireConfirmed } from '../../backup/waiting'
import type { UserRow } from '../../database/accountTables'
import type { Database } from '../../database/schema'
import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { runServerRule } from '../../sync/runServerRule'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { checkCode, spendCode } from './proveAddress'
import { requireRecentProof } from './proveIdentity'
import { readAccount, readUser } from './readAccount'

/** What the company sees of a user. An address that was only claimed could be anyone's, so it is left out. */
export function contactOf({ countryCode, email, isEmailConfirmed, name, phoneE164 }: UserRow) {
  return { countryCode, email: isEmailConfirmed ? email : null, name, phoneE164 }
}

/** Changes the user and the company's view of them together. */
function changeContact(
  { database, now }: Store,
  { companyId, userId }: Caller,
  findChanges: (transaction: Database) => Promise<Partial<UserRow>>
): Promise<void> {
  async function change(transaction: Database): Promise<void> {
    await transaction
      .updateTable('users')
      .set(await findChanges(transaction))
      .where('id', '=', userId)
      .execute()
    if (!companyId) return
    const contact = contactOf(await readUser(transaction, userId))
    await runServerRule(transaction, { actor: userId, companyId, now: now() }, context =>
      context.put('members', { ...context.actor, ...contact })
    )
  }

  return companyId ? withCompanyLock(database, companyId, change) : database.transaction().execute(change)
}

export async function changeAccount(
  store: Store,
  caller: Caller,
  { bgLocationEnabled, profile }: AccountChanges
): Promise<Account> {
  if (profile) {
    await changeContact(store, caller, async () => ({
      countryCode: profile.countryCode,
      name: profile.name,
      phoneE164: profile.phone
    }))
  }
  if (bgLocationEnabled !== undefined) {
    await store.database
      .updateTable('users')
      .set({ bgLocationEnabled: bgLocationEnabled ? 1 : 0 })
      .where('id', '=', caller.userId)
      .execute()
  }

  return readAccount(store.database, caller.userId)
}

export async function confirmEmail(store: Store, caller: Caller, proof: CodeProof): Promise<Account> {
  if (proof.email !== (await readUser(store.database, caller.userId)).email) {
    // A code sent to a new address says nothing of who holds the phone.
    requireRecentProof(store, caller)
    // After a restore, the address that opened this session may be one that its user had given up.
    if (caller.companyId) await requireConfirmed(store.database, caller.companyId)
  }
  await checkCode(store, proof)
  await changeContact(store, caller, async transaction => {
    const ownerId = await spendCode(transaction, proof)
    if (ownerId && ownerId !== caller.userId) {
      throw new Refusal('conflict', {
        message: 'This address already has an account. Use another, or sign out and sign in to that one with a code.'
      })
    }

    return { email: proof.email, isEmailConfirmed: 1 }
  })

  return readAccount(store.database, caller.userId)
}

import type { Verdict } from '@pli/domain/api/restores'
import type { Member } from '@pli/domain/members/records'

import type { Caller } from '../http/types'
import type { Store } from '../services'
import { runServerRule } from '../sync/runServerRule'
import { eraseAccount } from '../useCases/accounts/deleteAccount'
import { signOutDevicesOf } from '../useCases/accounts/devices'
import { requireCompany } from '../useCases/requireMember'

type Move = { email: string; member: Member }

/** Every account has a phone number, and only its deletion takes that off a member's record. */
function wasDeleted({ confirmedAs, remembered }: Verdict): boolean {
  return confirmedAs === 'removed' && !!remembered && remembered.removedAt !== null && remembered.phoneE164 === null
}

async function moveAddress(store: Store, caller: Caller, { email, member }: Move): Promise<void> {
  const { database, now } = store
  const { id } = member
  const owner = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('isEmailConfirmed', '=', 1)
    .executeTakeFirst()
  // The one who confirms has just used the old address, and the company would be shut without them.
  if (owner && id === caller.userId) return
  await runServerRule(database, { actor: member, companyId: requireCompany(caller), now: now() }, context =>
    context.put('members', { ...context.records.get('members', id)!, email })
  )
  if (owner) {
    // They have signed up again during the wait. Like a newcomer, they get this id back when they join.
    await database.deleteFrom('users').where('id', '=', id).execute()

    return
  }
  await database.updateTable('users').set({ email, isEmailConfirmed: 1 }).where('id', '=', id).execute()
  // Whoever holds the old address may have come in during the wait.
  await signOutDevicesOf(store, caller, id)
  await database.deleteFrom('passkeys').where('userId', '=', id).execute()
}

/**
 * Deletes the accounts, and changes the addresses, that the confirming device remembers as deleted or changed. Run it in
 * the confirmation's transaction, after the removals. It touches no account that is in another company.
 */
export async function updateAccounts(
  store: Store,
  caller: Caller,
  verdicts: readonly Verdict[],
  stored: ReadonlyMap<string, Member>
): Promise<void> {
  const { database } = store
  const moves: Move[] = []
  for (const verdict of verdicts) {
    const member = stored.get(verdict.id)
    if (!member || !verdict.remembered) continue
    const user = await database.selectFrom('users').selectAll().where('id', '=', member.id).executeTakeFirst()
    if (!user || (user.companyId !== null && user.companyId !== caller.companyId)) continue
    const email = verdict.remembered.email?.toLowerCase()
    if (wasDeleted(verdict)) await eraseAccount(store, member.id)
    else if (email && email !== member.email && member.removedAt === null) moves.push({ email, member })
  }
  // All are freed first, since one member may have taken the address that another gave up.
  for (const { member } of moves.filter(move => move.member.id !== caller.userId)) {
    await database.updateTable('users').set({ email: null }).where('id', '=', member.id).execute()
  }
  const ownFirst = moves.toSorted(
    (one, other) => Number(other.member.id === caller.userId) - Number(one.member.id === caller.userId)
  )
  for (const move of ownFirst) await moveAddress(store, caller, move)
}

import { Refusal } from '@pli/domain/api/errors'

import { findJoiner } from '../../backup/rejoin'
import type { Database } from '../../database/schema'
import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { requireSessionSinceRemoval } from '../accounts/proveIdentity'
import { countAttempt } from '../countAttempt'
import { admitUser } from './admitUser'

async function findInviter(database: Database, code: string): Promise<string> {
  const invite = await database.selectFrom('invites').select('companyId').where('code', '=', code).executeTakeFirst()
  if (!invite) throw new Refusal('bad_invite')

  return invite.companyId
}

/** Returns the user's id, which changes if they come back after a restore that lost their account. */
export async function joinCompany(
  store: Store,
  caller: Caller,
  { formerId, inviteCode: code }: { formerId?: string; inviteCode: string },
  network: string
): Promise<string> {
  if (caller.companyId) throw new Refusal('already_member')
  requireSessionSinceRemoval(caller)
  await countAttempt(store, 'invitesPerUser', caller.userId)
  await countAttempt(store, 'invitesPerNetwork', network)
  const companyId = await findInviter(store.database, code)

  return withCompanyLock(store.database, companyId, async database => {
    // The code may have been retired while this waited for the lock.
    await findInviter(database, code)
    const { joinedAt, userId } = await findJoiner(database, companyId, caller.userId, formerId)
    await admitUser({ ...store, database }, companyId, userId, 'inspector', joinedAt)

    return userId
  })
}

import { Refusal } from '@pli/domain/api/errors'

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

export async function joinCompany(store: Store, caller: Caller, code: string, network: string): Promise<void> {
  if (caller.companyId) throw new Refusal('already_member')
  requireSessionSinceRemoval(caller)
  await countAttempt(store, 'invitesPerUser', caller.userId)
  await countAttempt(store, 'invitesPerNetwork', network)
  const companyId = await findInviter(store.database, code)
  await withCompanyLock(store.database, companyId, async database => {
    // The code may have been retired while this waited for the lock.
    await findInviter(database, code)
    await admitUser({ ...store, database }, companyId, caller.userId, 'inspector')
  })
}

import { readRecord } from '../../database/readRecords'
import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { runServerRule } from '../../sync/runServerRule'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { withdrawFromCompany } from '../companies/leaveCompany'
import { requireRecentProof } from './proveIdentity'
import { selectRemovals } from './readAccount'

/** Contact details go from every company that the user was in. The name stays, on past work. A retry finishes it. */
export async function eraseAccount({ database, now }: Store, userId: string): Promise<void> {
  for (const { companyId: formerId } of await selectRemovals(database, userId).execute()) {
    await withCompanyLock(database, formerId, async transaction => {
      const actor = await readRecord(transaction, formerId, 'members', userId)
      if (!actor) return
      await runServerRule(transaction, { actor, companyId: formerId, now: now() }, context =>
        context.put('members', { ...actor, countryCode: null, email: null, phoneE164: null })
      )
    })
  }
  // Sessions, passkeys and error reports go with the row.
  await database.deleteFrom('users').where('id', '=', userId).execute()
}

export async function deleteAccount(store: Store, caller: Caller): Promise<void> {
  const { companyId, userId } = caller
  requireRecentProof(store, caller)
  if (companyId) await withdrawFromCompany(store, companyId, userId)
  await eraseAccount(store, userId)
}

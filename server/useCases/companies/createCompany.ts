import { DEFAULT_DUE_DAYS } from '@pli/domain/repairs/openRepair'

import { newId } from '../../database/newId'
import type { Store } from '../../services'
import { runServerRule } from '../../sync/runServerRule'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { admitUser } from './admitUser'

/** The founder becomes its first coordinator. */
export async function createCompany(
  { database, now }: Store,
  founderId: string,
  name: string,
  companyId = newId()
): Promise<void> {
  await withCompanyLock(database, companyId, async transaction => {
    await admitUser({ database: transaction, now }, companyId, founderId, 'tlc')
    await runServerRule(transaction, { actor: founderId, companyId, now: now() }, context =>
      context.put('companies', { ...DEFAULT_DUE_DAYS, createdAt: context.at, id: companyId, name })
    )
  })
}

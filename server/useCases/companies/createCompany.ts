import { DEFAULT_DUE_DAYS } from '@pli/domain/repairs/openRepair'

import { newId } from '../../database/newId'
import type { Caller } from '../../http/types'
import type { Services, Store } from '../../services'
import { isDeployed } from '../../settings'
import { runServerRule } from '../../sync/runServerRule'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { requireSessionSinceRemoval } from '../accounts/proveIdentity'
import { countAttempt } from '../countAttempt'
import { startTrial } from '../storage/trials'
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

/** Anyone can reach a deployed server, so a company that is made there starts on trial. */
export async function createOwnCompany(services: Services, caller: Caller, name: string): Promise<void> {
  requireSessionSinceRemoval(caller)
  if (!isDeployed(services.settings)) return createCompany(services, caller.userId, name)
  await countAttempt(services, 'companiesPerUser', caller.userId)
  const companyId = newId()
  await services.database.transaction().execute(async database => {
    await createCompany({ ...services, database }, caller.userId, name, companyId)
    await startTrial(database, companyId)
  })
  services.log.warn(`A new company is on trial. To lift its limits, run: power-line-inspection approve ${companyId}`)
}

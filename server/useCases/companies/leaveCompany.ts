import { removeMember } from '@pli/domain/members/membership'
import { ROLES } from '@pli/domain/members/rights'
import type { Context } from '@pli/domain/sync/rules'

import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { runServerRule } from '../../sync/runServerRule'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { requireRecentProof } from '../accounts/proveIdentity'
import { requireMember } from '../requireMember'
import { releaseUser } from './manageMembers'

/** The last coordinator must hand over first, unless there is nobody to hand over to. */
function leave(context: Context): void {
  const { actor, records } = context
  const members = ROLES.flatMap(role => records.where('members', 'role', role))
  if (members.some(member => member.id !== actor.id && member.removedAt === null)) removeMember(context, actor.id)
  else context.put('members', { ...actor, removedAt: context.at })
}

export function withdrawFromCompany(
  { database, now }: Store,
  companyId: string,
  userId: string,
  sparedHash?: string
): Promise<void> {
  return withCompanyLock(database, companyId, async transaction => {
    await runServerRule(transaction, { actor: userId, companyId, now: now() }, leave)
    await releaseUser(transaction, companyId, userId, sparedHash)
  })
}

/** The session that asks has just been proved, so it may go on to join another company. */
export async function leaveCompany(store: Store, caller: Caller): Promise<void> {
  const { companyId } = await requireMember(store, caller, 'manageCompany')
  requireRecentProof(store, caller)
  await withdrawFromCompany(store, companyId, caller.userId, caller.tokenHash)
}

import { removeMember } from '@pli/domain/members/membership'
import { ROLES } from '@pli/domain/members/rights'
import type { Context } from '@pli/domain/sync/rules'

import { readRecord } from '../../database/readRecords'
import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { runServerRule } from '../../sync/runServerRule'
import { withCompanyLock } from '../../sync/withCompanyLock'
import { releaseUser } from '../companies/manageMembers'
import { readAccount } from './readAccount'

/** The last coordinator must hand over first, unless there is nobody to hand over to. */
function leave(context: Context): void {
  const { actor, records } = context
  const members = ROLES.flatMap(role => records.where('members', 'role', role))
  if (members.some(member => member.id !== actor.id && member.removedAt === null)) removeMember(context, actor.id)
  else context.put('members', { ...actor, removedAt: context.at })
}

/** Contact details go from every company that the user was in. The name stays, on past work. A retry finishes it. */
export async function deleteAccount({ database, now }: Store, { companyId, userId }: Caller): Promise<void> {
  if (companyId) {
    await withCompanyLock(database, companyId, async transaction => {
      await runServerRule(transaction, { actor: userId, companyId, now: now() }, leave)
      await releaseUser(transaction, companyId, userId)
    })
  }
  for (const formerId of (await readAccount(database, userId)).removedFrom) {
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

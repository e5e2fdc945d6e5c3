import { Refusal } from '@pli/domain/api/errors'
import type { Member } from '@pli/domain/members/records'
import type { Role } from '@pli/domain/members/rights'

import { readRecord } from '../../database/readRecords'
import type { Store } from '../../services'
import { runServerRule } from '../../sync/runServerRule'
import { contactOf } from '../accounts/changeAccount'
import { closeRemovedSessions } from '../accounts/sessions'

/** Makes a user with no company a member of this one. Run it under the company's lock. */
export async function admitUser(
  { database, now }: Store,
  companyId: string,
  userId: string,
  role: Role,
  joinedAt = now()
): Promise<void> {
  const user = await database
    .updateTable('users')
    .set({ companyId })
    .where('id', '=', userId)
    .where('companyId', 'is', null)
    .returningAll()
    .executeTakeFirst()
  if (!user) throw new Refusal('already_member')
  await closeRemovedSessions(database, userId)
  const former = await readRecord(database, companyId, 'members', userId)
  const pastRoles = former ? [...former.pastRoles, { role: former.role, until: former.removedAt ?? now() }] : []
  const actor: Member = {
    ...contactOf(user),
    crew: null,
    id: userId,
    joinedAt: former?.joinedAt ?? joinedAt,
    lastSyncAt: null,
    pastRoles,
    removedAt: null,
    role,
    version: 0
  }
  // After a restore, a coordinator confirms the place of one who had joined since, before they are back to take it.
  const member = former?.removedAt === null ? { ...former, ...contactOf(user) } : actor
  await runServerRule(database, { actor, companyId, now: now() }, context => context.put('members', member))
}

import { Refusal } from '@pli/domain/api/errors'

import type { Database } from '../database/schema'

export type WaitingCompany = { coordinators: { email: string | null; id: string; name: string }[]; name: string }

/** Never `member_removed`, which would wipe the phones whose work the server is about to need. */
export function refuseWaiting(): never {
  throw new Refusal('unavailable', {
    message:
      'The server was restored from a backup, and a coordinator has yet to confirm the members. Your work stays on this device.'
  })
}

/** The companies whose members wait, each with the one who may confirm them, if the operator has named someone. */
export function selectWaiting(database: Database) {
  return database.selectFrom('restores').where('isWaiting', '=', 1)
}

export async function requireConfirmed(database: Database, companyId: string): Promise<void> {
  if (await selectWaiting(database).selectAll().where('companyId', '=', companyId).executeTakeFirst()) refuseWaiting()
}

/** With their coordinators as of the backup. */
export async function listWaiting(database: Database): Promise<WaitingCompany[]> {
  const companies = await selectWaiting(database)
    .innerJoin('companies', 'companies.id', 'restores.companyId')
    .select(['id', 'name'])
    .orderBy('name')
    .execute()
  const coordinators = await database
    .selectFrom('members')
    .select(['companyId', 'email', 'id', 'name'])
    .where('role', '=', 'tlc')
    .where('removedAt', 'is', null)
    .execute()

  return companies.map(({ id, name }) => ({
    coordinators: coordinators.flatMap(({ companyId, ...coordinator }) => (companyId === id ? coordinator : [])),
    name
  }))
}

/** Takes a confirmed address or an id. Any member will do, since they may have become a coordinator after the backup. */
export async function nameCoordinator(database: Database, who: string): Promise<{ company: string; name: string }> {
  const member = await selectWaiting(database)
    .innerJoin('users', 'users.companyId', 'restores.companyId')
    .innerJoin('companies', 'companies.id', 'restores.companyId')
    .select(['restores.companyId', 'companies.name as company', 'users.id', 'users.name'])
    .where(row => row.or([row('users.id', '=', who), row.and({ email: who.toLowerCase(), isEmailConfirmed: 1 })]))
    .executeTakeFirst()
  if (!member) throw new Error('Nobody with that address or id was in a waiting company at the time of the backup.')
  await database
    .updateTable('restores')
    .set({ coordinatorId: member.id })
    .where('companyId', '=', member.companyId)
    .execute()

  return member
}

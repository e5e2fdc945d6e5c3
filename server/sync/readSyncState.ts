import { Refusal } from '@pli/domain/api/errors'
import type { Owner } from '@pli/domain/sync/protocol'
import { sql } from 'kysely'

import type { Database } from '../database/schema'
import type { Caller } from '../http/types'

export type SyncState = {
  counter: number
  epoch: string
  lastSyncAt: number | null
  /** JSON text. */
  outdatedDevices: string | null
}

/** All that an idle sync needs, in one query. Refuses unless the data that the device holds is the caller's. */
export async function readSyncState(
  database: Database,
  caller: Caller,
  { companyId, userId }: Owner
): Promise<SyncState> {
  if (userId !== caller.userId) throw new Refusal('wrong_account')
  const state = await database
    .selectFrom('members')
    .innerJoin('counters', 'counters.companyId', 'members.companyId')
    .crossJoin('epoch')
    .select(['counter', 'epoch.id as epoch', 'lastSyncAt', 'removedAt'])
    .select(sql<string | null>`cast("outdatedDevices" as text)`.as('outdatedDevices'))
    .where('members.companyId', '=', companyId)
    .where('members.id', '=', userId)
    .executeTakeFirst()
  // This refusal wipes the device, so it rests on nothing but the company's own record of the removal.
  if (state && state.removedAt !== null) throw new Refusal('member_removed')
  if (!state || companyId !== caller.companyId) throw new Refusal('wrong_account')

  return state
}

import { Refusal } from '@pli/domain/errors'
import type { Owner } from '@pli/domain/protocol'

import type { Database } from '../database/schema'
import type { Caller } from '../http/types'

export type Standing = { counter: number; epoch: string; lastSyncAt: number | null; purgeHorizon: number }

/** All that an idle sync needs, in one query. Refuses unless the data that the device holds is the caller's. */
export async function readStanding(
  database: Database,
  caller: Caller,
  { companyId, userId }: Owner
): Promise<Standing> {
  if (userId !== caller.userId) throw new Refusal('wrong_account')
  const standing = await database
    .selectFrom('members')
    .innerJoin('counters', 'counters.companyId', 'members.companyId')
    .crossJoin('epoch')
    .select(['counter', 'epoch.id as epoch', 'lastSyncAt', 'purgeHorizon', 'removedAt'])
    .where('members.companyId', '=', companyId)
    .where('members.id', '=', userId)
    .executeTakeFirst()
  // This refusal wipes the device, so it rests on nothing but the company's own record of the removal.
  if (standing && standing.removedAt !== null) throw new Refusal('member_removed')
  if (!standing || companyId !== caller.companyId) throw new Refusal('wrong_account')

  return standing
}

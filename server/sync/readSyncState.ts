import { Refusal } from '@pli/domain/api/errors'
import type { Owner } from '@pli/domain/sync/protocol'
import { sql } from 'kysely'

import { isFromBackup } from '../backup/lostSpan'
import { refuseWaiting } from '../backup/waiting'
import type { Database } from '../database/schema'
import type { Caller } from '../http/types'

export type SyncState = {
  counter: number
  epoch: string
  lastSyncAt: number | null
  /** JSON text. */
  outdatedDevices: string | null
  purgeHorizon: number
}

/** All that an idle sync needs, in one query. Refuses unless the data that the device holds is the caller's. */
export async function readSyncState(
  database: Database,
  caller: Caller,
  { companyId, cursor, shape, userId }: Owner & { cursor?: number | null; shape?: number }
): Promise<SyncState> {
  if (userId !== caller.userId) throw new Refusal('wrong_account')
  const state = await database
    .selectFrom('members')
    .innerJoin('counters', 'counters.companyId', 'members.companyId')
    .leftJoin('restores', 'restores.companyId', 'members.companyId')
    .crossJoin('epoch')
    .select([
      'coordinatorId',
      'counter',
      'epoch.id as epoch',
      'isWaiting',
      'lastSyncAt',
      'purgeHorizon',
      'removedAt',
      'members.version'
    ])
    .select(sql<string | null>`cast("outdatedDevices" as text)`.as('outdatedDevices'))
    .where('members.companyId', '=', companyId)
    .where('members.id', '=', userId)
    .executeTakeFirst()
  // The first release sends no shape, and knows neither this code nor the screen that it calls for.
  if (state?.isWaiting && state.coordinatorId === userId && shape !== undefined)
    throw new Refusal('members_unconfirmed')
  if (state?.isWaiting) refuseWaiting()
  if (state && state.removedAt !== null) {
    // A device can be past its user's removal only if they rejoined, which a restore has lost.
    const isPastRemoval = !caller.isRemoved && (cursor ?? 0) >= state.version
    if (isPastRemoval && (await isFromBackup(database, companyId, state.version))) {
      throw new Refusal('unavailable', {
        message: 'The server was restored from a backup. Join the company again. Your work stays on this device.'
      })
    }
    // This refusal wipes the device, so it rests on nothing but the company's own record of the removal.
    throw new Refusal('member_removed')
  }
  if (!state || companyId !== caller.companyId) throw new Refusal('wrong_account')

  return state
}

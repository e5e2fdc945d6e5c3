import type { SyncReply, SyncRequest } from '@pli/domain/sync/protocol'
import { SHAPE } from '@pli/domain/sync/shape'

import type { Database } from '../database/schema'
import type { Caller } from '../http/types'
import type { Services } from '../services'
import { readSeenTimes } from './commandTimes'
import { executeCommands } from './executeCommands'
import { isNoteDue, noteSync } from './noteSync'
import { findPageEnd, planCopy } from './planPages'
import { readSyncState } from './readSyncState'
import { readChanges } from './readTables'

const NO_CHANGES = '{}'

/** `changes` is JSON text. */
type Pull = Pick<SyncReply, 'copy' | 'cursor' | 'hasMore'> & { changes: string }

/** Reads one snapshot, so that the cursor and the records agree whatever is written or purged meanwhile. */
function pull(database: Database, companyId: string, after: number | null): Promise<Pull> {
  const snapshot = database.transaction().setAccessMode('read only').setIsolationLevel('repeatable read')

  return snapshot.execute(async transaction => {
    const { counter, purgeHorizon } = await transaction
      .selectFrom('counters')
      .select(['counter', 'purgeHorizon'])
      .where('companyId', '=', companyId)
      .executeTakeFirstOrThrow()
    if (after === null || after < purgeHorizon) {
      return { changes: NO_CHANGES, copy: await planCopy(transaction, companyId), cursor: counter, hasMore: false }
    }
    const cursor = (await findPageEnd(transaction, companyId, after)) ?? counter

    return { changes: await readChanges(transaction, companyId, after, cursor), cursor, hasMore: cursor < counter }
  })
}

/** Applies a device's commands and tells it what changed. Returns the text of a `SyncReply`. */
export async function answerSync(services: Services, caller: Caller, request: SyncRequest): Promise<string> {
  const { database, log } = services
  const { commands, companyId, cursor } = request
  const now = services.now()
  const state = await readSyncState(database, caller, request)
  const { counter, epoch } = state
  // The device knows of work that this server has lost. It must resend that before anything that builds on it.
  const isFromLostHistory = (request.epoch !== null && request.epoch !== epoch) || (cursor ?? 0) > counter
  const isPushing = commands.length > 0 && !isFromLostHistory
  const isNoting = isNoteDue(state, request, now)

  const onFault = (err: unknown, command: string) => log.error({ command, err }, 'A rule failed')
  const seenTimes = isPushing ? await readSeenTimes(database, companyId, commands) : undefined
  const results = isPushing ? await executeCommands(database, { ...request, now, onFault, seenTimes }, commands) : []
  if (isNoting) await noteSync(services, request)

  const after = isFromLostHistory ? null : cursor
  const isIdle = after === counter && !isPushing && !isNoting
  const { changes, ...rest }: Pull = isIdle
    ? { changes: NO_CHANGES, cursor: counter, hasMore: false }
    : await pull(database, companyId, after)

  const shape = request.shape === undefined ? undefined : SHAPE

  // The records are JSON text already, so they are joined to the rest of the reply as they are.
  return JSON.stringify({ ...rest, epoch, results, shape }).replace('{', () => `{"changes":${changes},`)
}

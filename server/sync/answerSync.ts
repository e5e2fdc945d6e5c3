import type { Owner, SyncReply, SyncRequest } from '@pli/domain/sync/protocol'
import { MINUTE } from '@pli/domain/time'

import { isDiskFull } from '../database/isDiskFull'
import type { Database } from '../database/schema'
import type { Caller } from '../http/types'
import type { Services, Store } from '../services'
import { executeCommands } from './executeCommands'
import { findPageEnd, planCopy } from './planPages'
import { readSyncState } from './readSyncState'
import { readChanges } from './readTables'
import { runServerRule } from './runServerRule'

/** Each one is a write that every device then pulls. */
const NOTE_SYNC_EVERY = 5 * MINUTE
const NO_CHANGES = '{}'

/** `changes` is JSON text. */
type Pull = Pick<SyncReply, 'copy' | 'cursor' | 'hasMore'> & { changes: string }

async function noteSync({ database, now }: Store, { companyId, userId }: Owner): Promise<void> {
  try {
    await runServerRule(database, { actor: userId, companyId, now: now() }, context =>
      context.put('members', { ...context.actor, lastSyncAt: context.at })
    )
  } catch (error) {
    // Devices can still read from a server that cannot write.
    if (!isDiskFull(error)) throw error
  }
}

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
  const { counter, epoch, lastSyncAt } = await readSyncState(database, caller, request)
  // The device knows of work that this server has lost. It must resend that before anything that builds on it.
  const isFromLostHistory = (request.epoch !== null && request.epoch !== epoch) || (cursor ?? 0) > counter
  const isPushing = commands.length > 0 && !isFromLostHistory
  const isNoteDue = lastSyncAt === null || Math.abs(now - lastSyncAt) >= NOTE_SYNC_EVERY

  const onFault = (err: unknown, command: string) => log.error({ command, err }, 'A rule failed')
  const results = isPushing ? await executeCommands(database, { ...request, now, onFault }, commands) : []
  if (isNoteDue) await noteSync(services, request)

  const after = isFromLostHistory ? null : cursor
  const isIdle = after === counter && !isPushing && !isNoteDue
  const { changes, ...rest }: Pull = isIdle
    ? { changes: NO_CHANGES, cursor: counter, hasMore: false }
    : await pull(database, companyId, after)

  return `{"changes":${changes},${JSON.stringify({ ...rest, epoch, results }).slice(1)}`
}

import type { SyncRequest } from '@pli/domain/sync/protocol'
import { SHAPE } from '@pli/domain/sync/shape'

import type { Caller } from '../http/types'
import type { Services } from '../services'
import { readSeenTimes } from './commandTimes'
import { executeCommands } from './executeCommands'
import { isNoteDue, noteSync } from './noteSync'
import { NO_CHANGES, pull, sharedPull, type Pull } from './pull'
import { readSyncState } from './readSyncState'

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

  async function readNews(after: number | null): Promise<Pull> {
    if (after === null || isPushing || isNoting) return pull(database, companyId, after)
    if (after === counter) return { changes: NO_CHANGES, cursor: counter, hasMore: false }

    return sharedPull(database, companyId, after, state)
  }

  const { changes, ...rest } = await readNews(isFromLostHistory ? null : cursor)
  const shape = request.shape === undefined ? undefined : SHAPE

  // The records are JSON text already, so they are joined to the rest of the reply as they are.
  return JSON.stringify({ ...rest, epoch, results, shape }).replace('{', () => `{"changes":${changes},`)
}

import { send } from '@api/http'
import { watchReconnection } from '@device/connectivity'
import { isOnScreen } from '@device/onScreen'
import { forgetEndedSession, useSession, type EndedSession } from '@modules/session/session'
import { isRefusal } from '@pli/domain/api/errors'
import type { SyncRequest } from '@pli/domain/sync/protocol'
import { MINUTE } from '@pli/domain/time'
import { AppState } from 'react-native'

import { eraseCompanyData } from './followSession'

const ASK_EVERY = 5 * MINUTE

async function eraseIfRemoved(ended: EndedSession): Promise<void> {
  const { companyId, serverUrl, userId } = ended
  const body: SyncRequest = {
    commands: [],
    companyId,
    cursor: null,
    deviceId: userId,
    epoch: null,
    sentAt: Date.now(),
    userId
  }
  const answer = await send(ended, '/sync', { body }).catch((error: unknown) => error)
  // The user may have signed in again meanwhile, and then the data is that session's.
  if (!isRefusal(answer, 'member_removed') || !useSession.getState().endedSessions.includes(ended)) return
  await eraseCompanyData({ companyId, serverUrl, userId })
  await forgetEndedSession(ended)
}

function ask(): void {
  // Whatever fails is tried again the next time.
  for (const ended of useSession.getState().endedSessions) eraseIfRemoved(ended).catch(() => undefined)
}

function keepAsking(): () => void {
  const timer = setInterval(() => isOnScreen() && ask(), ASK_EVERY)
  const foreground = AppState.addEventListener('change', state => state === 'active' && ask())
  const stopWatching = watchReconnection(ask)
  ask()

  return () => {
    clearInterval(timer)
    foreground.remove()
    stopWatching()
  }
}

/** A lost phone is signed out first, and its member removed later. It has no sync by then, and must still be erased. */
export function watchForRemoval(): void {
  let stop: (() => void) | undefined
  useSession.subscribe(({ endedSessions }, before) => {
    if (endedSessions === before.endedSessions) return
    stop?.()
    stop = endedSessions.length > 0 ? keepAsking() : undefined
  })
}

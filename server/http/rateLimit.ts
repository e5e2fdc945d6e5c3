import { Refusal } from '@pli/domain/api/errors'
import { HOUR, MINUTE } from '@pli/domain/time'

import type { Services } from '../services'
import { isDeployed } from '../settings'
import type { Caller } from './types'

/** For one user. A week without signal leaves a few dozen syncs and a few thousand files. */
export const HOURLY_LIMITS = { syncs: 10_000, uploads: 30_000 } as const

/**
 * An `onRequest` hook for a deployed server. It counts in this process: `countAttempt` would make each idle sync a
 * write to the database.
 */
export function rateLimit({ now, settings }: Pick<Services, 'now' | 'settings'>, what: keyof typeof HOURLY_LIMITS) {
  const counts = new Map<string, number>()
  let endsAt = 0

  return async ({ caller }: { caller: Caller }): Promise<void> => {
    if (!isDeployed(settings)) return
    if (now() >= endsAt) {
      counts.clear()
      endsAt = now() + HOUR
    }
    const count = (counts.get(caller.userId) ?? 0) + 1
    counts.set(caller.userId, count)
    if (count <= HOURLY_LIMITS[what]) return
    const minutes = Math.ceil((endsAt - now()) / MINUTE)

    throw new Refusal('too_many_attempts', {
      message: `The limit is ${HOURLY_LIMITS[what]} ${what} an hour. Sending goes on in ${minutes} min.`
    })
  }
}

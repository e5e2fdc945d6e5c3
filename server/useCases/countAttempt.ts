import { Refusal } from '@pli/domain/api/errors'
import { DAY, HOUR, MINUTE } from '@pli/domain/time'
import { sql } from 'kysely'

import type { Store } from '../services'
import { hashSecret } from './accounts/hashSecret'

/** Limits per person are tight. Those per network address are wide, since a whole depot may share one. */
export const ATTEMPT_LIMITS = {
  codeRequestsPerEmail: { most: 10, period: HOUR, what: 'codes an hour for one email address' },
  codeRequestsPerNetwork: { most: 1000, period: HOUR, what: 'codes an hour from one network' },
  codeTriesPerEmail: { most: 50, period: DAY, what: 'wrong codes a day for one email address' },
  companiesPerUser: { most: 10, period: DAY, what: 'new companies a day' },
  diagnosticsPerUser: { most: 60, period: HOUR, what: 'error reports an hour' },
  invitesPerNetwork: { most: 1000, period: HOUR, what: 'invite codes an hour from one network' },
  invitesPerUser: { most: 10, period: HOUR, what: 'invite codes an hour' },
  passkeysPerNetwork: { most: 2000, period: HOUR, what: 'passkey attempts an hour from one network' },
  sampleCodesPerNetwork: { most: 20, period: HOUR, what: 'wrong sample codes an hour from one network' }
} as const

type LimitName = keyof typeof ATTEMPT_LIMITS

function keyOf(name: LimitName, subject: string): string {
  return hashSecret(`${name}:${subject}`)
}

/** Counts and checks in one statement, so that parallel requests and other servers cannot slip past the limit. */
export async function countAttempt({ database, now }: Store, name: LimitName, subject: string): Promise<void> {
  const { most, period, what } = ATTEMPT_LIMITS[name]
  const at = now()
  const hasLapsed = sql`attempts."expiresAt" <= ${at}`
  const { count, expiresAt } = await database
    .insertInto('attempts')
    .values({ count: 1, expiresAt: at + period, keyHash: keyOf(name, subject) })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        count: sql`case when ${hasLapsed} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${hasLapsed} then excluded."expiresAt" else attempts."expiresAt" end`
      })
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow()
  if (count <= most) return
  const minutes = Math.ceil((expiresAt - at) / MINUTE)
  const wait = minutes > 60 ? `${Math.ceil(minutes / 60)} h` : `${minutes} min`
  throw new Refusal('too_many_attempts', { message: `The limit is ${most} ${what}. Try again in ${wait}.` })
}

export async function forgetAttempts({ database }: Store, name: LimitName, subject: string): Promise<void> {
  await database.deleteFrom('attempts').where('keyHash', '=', keyOf(name, subject)).execute()
}

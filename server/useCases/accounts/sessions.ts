import { randomBytes } from 'node:crypto'

import type { Session } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { DAY } from '@pli/domain/time'

import { isDiskFull } from '../../database/isDiskFull'
import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { hashSecret } from './hashSecret'
import { readAccount } from './readAccount'

/** Counted from the last use. */
const SESSION_LIFE = 60 * DAY

export async function openSession({ database, now }: Store, userId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url')
  await database
    .insertInto('sessions')
    .values({ expiresAt: now() + SESSION_LIFE, tokenHash: hashSecret(token), userId })
    .execute()

  return { account: await readAccount(database, userId), token }
}

/** Removal from a company ends no session: the device has to get through to hear of it. */
export async function findCaller({ database, now }: Store, token: string): Promise<Caller> {
  const tokenHash = hashSecret(token)
  const session = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.companyId', 'sessions.expiresAt', 'sessions.userId'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst()
  if (!session || session.expiresAt <= now()) throw new Refusal('unauthenticated')
  const expiresAt = now() + SESSION_LIFE
  if (expiresAt - session.expiresAt > DAY) {
    const renewal = database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash)
    await renewal.execute().catch((error: unknown) => {
      // Reading must go on while the disk is full.
      if (!isDiskFull(error)) throw error
    })
  }

  return { companyId: session.companyId, tokenHash, userId: session.userId }
}

export async function closeSession({ database }: Store, { tokenHash }: Caller): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute()
}

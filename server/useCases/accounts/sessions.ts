import { randomBytes } from 'node:crypto'

import type { Session } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { DAY, HOUR } from '@pli/domain/time'

import { isDiskFull } from '../../database/isDiskFull'
import type { Database } from '../../database/schema'
import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { hashSecret } from './hashSecret'
import { readAccount } from './readAccount'

/** Counted from the last use. */
export const SESSION_LIFE = 60 * DAY

export async function openSession({ database, now }: Store, userId: string, device?: string | null): Promise<Session> {
  const token = randomBytes(32).toString('base64url')
  const at = now()
  await database
    .insertInto('sessions')
    .values({ createdAt: at, device, expiresAt: at + SESSION_LIFE, provedAt: at, tokenHash: hashSecret(token), userId })
    .execute()

  return { account: await readAccount(database, userId), token }
}

async function isRemovedSession(database: Database, tokenHash: string): Promise<boolean> {
  return !!(await database
    .selectFrom('removedSessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst())
}

export async function findCaller(
  { database, now }: Store,
  token: string,
  { tellsRemoval = false }: { tellsRemoval?: boolean } = {}
): Promise<Caller> {
  const tokenHash = hashSecret(token)
  const session = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('removedSessions', 'removedSessions.tokenHash', 'sessions.tokenHash')
    .select(['companyId', 'endedAt', 'expiresAt', 'provedAt', 'userId', 'removedSessions.tokenHash as removed'])
    .where('sessions.tokenHash', '=', tokenHash)
    .executeTakeFirst()
  if (!session || session.endedAt !== null || session.expiresAt <= now()) {
    const mustErase = tellsRemoval && (await isRemovedSession(database, tokenHash))

    throw new Refusal(mustErase ? 'member_removed' : 'unauthenticated')
  }
  const expiresAt = now() + SESSION_LIFE
  if (expiresAt - session.expiresAt > HOUR) {
    const renewal = database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash)
    await renewal.execute().catch((error: unknown) => {
      // Reading must go on while the disk is full.
      if (!isDiskFull(error)) throw error
    })
  }
  const { companyId, provedAt, removed, userId } = session

  return { companyId: removed ? null : companyId, isRemoved: !!removed, provedAt, tokenHash, userId }
}

export async function closeSession({ database }: Store, { tokenHash }: Caller): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute()
}

/** Marks all of a user's sessions, ended and lapsed ones too, so that each device erases its copy at its next sync. */
export async function markSessionsRemoved(database: Database, userId: string, sparedHash = ''): Promise<void> {
  await database
    .insertInto('removedSessions')
    .columns(['tokenHash'])
    .expression(
      database
        .selectFrom('sessions')
        .select('tokenHash')
        .where('userId', '=', userId)
        .where('tokenHash', '!=', sparedHash)
    )
    .onConflict(conflict => conflict.doNothing())
    .execute()
}

/** Once the user is in a company again, a session from before their removal is good only for hearing of it. */
export async function closeRemovedSessions(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', 'in', database.selectFrom('removedSessions').select('tokenHash'))
    .execute()
}

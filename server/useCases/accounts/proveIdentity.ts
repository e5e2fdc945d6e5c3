import { PROOF_MINUTES, type Session } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { MINUTE } from '@pli/domain/time'

import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import type { Assertion } from '../passkeys/credential'
import type { RelyingParty } from '../passkeys/relyingParty'
import { findPasskeyOwner } from '../passkeys/findPasskeyOwner'
import { checkCode, spendCode } from './proveAddress'
import { readUser } from './readAccount'
import { closeSession, openSession } from './sessions'

export function isRecentlyProved({ now }: Store, { provedAt }: Caller): boolean {
  return provedAt !== null && now() - provedAt <= PROOF_MINUTES * MINUTE
}

// Both refusals are `forbidden`, whose message every release of the app shows.

/** For changes with which whoever finds a phone could keep the account, or destroy it. */
export function requireRecentProof(store: Store, caller: Caller): void {
  if (isRecentlyProved(store, caller)) return

  throw new Refusal('forbidden', { message: `Sign in again first, and then do this within ${PROOF_MINUTES} minutes.` })
}

export function requireSessionSinceRemoval({ isRemoved }: Caller): void {
  if (isRemoved) throw new Refusal('forbidden', { message: 'Sign in again before you join or create a company.' })
}

/** A session from before a removal cannot be renewed, so it is replaced by the one that is returned. */
async function acceptProof(store: Store, caller: Caller): Promise<Session | null> {
  const session = await store.database
    .updateTable('sessions')
    .set({ provedAt: store.now() })
    .where('tokenHash', '=', caller.tokenHash)
    .returning('device')
    .executeTakeFirst()
  if (!caller.isRemoved) return null
  await closeSession(store, caller)

  return openSession(store, caller.userId, session?.device)
}

/** The code must have gone to the address that the account has confirmed. */
export async function proveWithCode(store: Store, caller: Caller, code: string): Promise<Session | null> {
  const { email, isEmailConfirmed } = await readUser(store.database, caller.userId)
  if (!email || !isEmailConfirmed) {
    throw new Refusal('bad_code', { message: 'Your email is not confirmed. Use your passkey.' })
  }
  await checkCode(store, { code, email })

  return store.database.transaction().execute(async database => {
    await spendCode(database, { code, email })

    return acceptProof({ ...store, database }, caller)
  })
}

export async function proveWithPasskey(
  store: Store,
  caller: Caller,
  party: RelyingParty,
  assertion: Assertion
): Promise<Session | null> {
  if ((await findPasskeyOwner(store, party, assertion)) !== caller.userId) {
    throw new Refusal('bad_passkey', { message: 'That passkey belongs to another account.' })
  }

  return acceptProof(store, caller)
}

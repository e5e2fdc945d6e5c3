import type { SignUp } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { MINUTE } from '@pli/domain/time'
import { generateAuthenticationOptions, generateRegistrationOptions } from '@simplewebauthn/server'
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers'

import type { AccountTables } from '../../database/accountTables'
import { newId } from '../../database/newId'
import type { Services, Store } from '../../services'
import { readUser } from '../accounts/readAccount'
import type { Assertion, Registration } from './credential'
import { passkeyHost } from './relyingParty'

type Challenge = AccountTables['challenges']

const CHALLENGE_LIFE = 5 * MINUTE

async function remember({ database, now }: Store, challenge: Omit<Challenge, 'expiresAt'>): Promise<void> {
  await database
    .insertInto('challenges')
    .values({ ...challenge, expiresAt: now() + CHALLENGE_LIFE })
    .execute()
}

async function offerNewPasskey(
  services: Services,
  user: { email: string | null; id: string; name: string },
  signUp?: SignUp
) {
  const { extensions: _, ...options } = await generateRegistrationOptions({
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    rpID: passkeyHost(services.settings),
    rpName: 'Power Line Inspection',
    timeout: CHALLENGE_LIFE,
    userDisplayName: user.name,
    userID: new TextEncoder().encode(user.id),
    userName: user.email ?? user.name
  })
  await remember(services, {
    challenge: options.challenge,
    signUp: signUp ? JSON.stringify(signUp) : null,
    userId: user.id
  })

  // Without the extensions, which nothing here reads and over which the app's library raises a browser alert.
  return options
}

/** Always for a new user, whoever else has the address: a passkey alone never attaches to an existing account. */
export function offerSignUp(services: Services, signUp: SignUp) {
  return offerNewPasskey(services, { email: signUp.email, id: newId(), name: signUp.profile.name }, signUp)
}

export async function offerAnotherPasskey(services: Services, userId: string) {
  return offerNewPasskey(services, await readUser(services.database, userId))
}

/** Names no account: the device lists the passkeys that it holds for this server. */
export async function offerSignIn(services: Services) {
  const options = await generateAuthenticationOptions({
    rpID: passkeyHost(services.settings),
    timeout: CHALLENGE_LIFE,
    userVerification: 'required'
  })
  await remember(services, { challenge: options.challenge, signUp: null, userId: null })

  return options
}

function challengeOf({ response }: Assertion | Registration): string {
  try {
    return /^[\w-]{1,100}$/.exec(decodeClientDataJSON(response.clientDataJSON).challenge)![0]
  } catch {
    throw new Refusal('bad_passkey')
  }
}

/** A challenge is answered once, rightly or wrongly. */
export async function spendChallenge(
  { database, now }: Store,
  credential: Assertion | Registration
): Promise<Challenge> {
  const challenge = await database
    .deleteFrom('challenges')
    .where('challenge', '=', challengeOf(credential))
    .returningAll()
    .executeTakeFirst()
  if (!challenge || challenge.expiresAt <= now())
    throw new Refusal('bad_passkey', { message: 'That took too long. Try the passkey again.' })

  return challenge
}

import type { Session, SignUp } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { verifyRegistrationResponse } from '@simplewebauthn/server'
import { decodeAttestationObject } from '@simplewebauthn/server/helpers'

import type { AccountTables } from '../../database/accountTables'
import type { Database } from '../../database/schema'
import type { Store } from '../../services'
import { createUser } from '../accounts/createUser'
import { openSession } from '../accounts/sessions'
import { spendChallenge } from './challenges'
import type { Registration } from './credential'
import type { RelyingParty } from './relyingParty'

type Passkey = AccountTables['passkeys']
type NewPasskey = { device?: string; registration: Registration }

const PASSKEYS_PER_USER = 20

async function verify(party: RelyingParty, response: Registration, expectedChallenge: string) {
  // No attestation was asked for, and checking a certificate would fetch whatever revocation address it names.
  const attestation = decodeAttestationObject(
    new Uint8Array(Buffer.from(response.response.attestationObject, 'base64url'))
  )
  const format = attestation.get('fmt')
  if (format !== 'none' && (format !== 'packed' || attestation.get('attStmt').get('x5c'))) return undefined

  return (await verifyRegistrationResponse({ ...party, expectedChallenge, response })).registrationInfo?.credential
}

async function readPasskey(store: Store, party: RelyingParty, { device, registration }: NewPasskey) {
  const { challenge, signUp, userId } = await spendChallenge(store, registration)
  const credential = await verify(party, registration, challenge).catch(() => undefined)
  if (!userId || credential?.id !== registration.id) throw new Refusal('bad_passkey')
  const publicKey = Buffer.from(credential.publicKey).toString('base64url')
  const { counter, id } = credential

  return { passkey: { counter, createdAt: store.now(), device: device ?? null, id, publicKey, userId }, signUp }
}

async function keep(database: Database, passkey: Passkey): Promise<void> {
  const kept = await database
    .insertInto('passkeys')
    .values(passkey)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!kept) throw new Refusal('bad_passkey')
}

export async function signUpWithPasskey(store: Store, party: RelyingParty, offered: NewPasskey): Promise<Session> {
  const { passkey, signUp } = await readPasskey(store, party, offered)
  if (!signUp) throw new Refusal('bad_passkey')

  return store.database.transaction().execute(async database => {
    const inside = { ...store, database }
    await createUser(inside, { ...(JSON.parse(signUp) as SignUp), id: passkey.userId, isEmailConfirmed: false })
    await keep(database, passkey)

    return openSession(inside, passkey.userId, offered.device)
  })
}

export async function addPasskey(
  store: Store,
  party: RelyingParty,
  offered: NewPasskey,
  userId: string
): Promise<void> {
  const { passkey } = await readPasskey(store, party, offered)
  if (passkey.userId !== userId) throw new Refusal('bad_passkey')
  const held = await store.database.selectFrom('passkeys').select('id').where('userId', '=', userId).execute()
  if (held.length >= PASSKEYS_PER_USER) {
    throw new Refusal('too_large', { message: `The limit is ${PASSKEYS_PER_USER} passkeys for one account.` })
  }
  await keep(store.database, passkey)
}

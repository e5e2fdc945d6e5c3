import { Refusal } from '@pli/domain/api/errors'
import { verifyAuthenticationResponse } from '@simplewebauthn/server'

import type { Store } from '../../services'
import { spendChallenge } from './challenges'
import type { Assertion } from './credential'
import type { RelyingParty } from './relyingParty'

/** Verifies an answer to a sign-in challenge, and gives the id of the user whose passkey made it. */
export async function findPasskeyOwner(store: Store, party: RelyingParty, response: Assertion): Promise<string> {
  const { challenge } = await spendChallenge(store, response)
  const passkey = await store.database
    .selectFrom('passkeys')
    .selectAll()
    .where('id', '=', response.id)
    .executeTakeFirst()
  if (!passkey) throw new Refusal('bad_passkey', { message: 'No account here has that passkey. Use a code instead.' })
  const credential = { ...passkey, publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')) }
  const result = await verifyAuthenticationResponse({
    ...party,
    credential,
    expectedChallenge: challenge,
    response
  }).catch(() => undefined)
  if (!result?.verified) throw new Refusal('bad_passkey')
  await store.database
    .updateTable('passkeys')
    .set({ counter: result.authenticationInfo.newCounter })
    .where('id', '=', passkey.id)
    .execute()

  return passkey.userId
}

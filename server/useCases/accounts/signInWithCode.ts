import type { CodeProof, Profile, Session } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'

import type { Store } from '../../services'
import { createUser } from './createUser'
import { checkCode, spendCode } from './proveAddress'
import { openSession } from './sessions'

export async function signInWithCode(
  store: Store,
  { device, profile, ...proof }: CodeProof & { device?: string; profile?: Profile }
): Promise<Session> {
  await checkCode(store, proof)

  return store.database.transaction().execute(async database => {
    const inside = { ...store, database }
    const userId = await spendCode(database, proof)
    if (userId) return { ...(await openSession(inside, userId, device)), ...(profile && { hadAccount: true }) }
    // Only the address's owner hears this, and the rollback leaves them the code to sign up with.
    if (!profile) throw new Refusal('missing_record', { message: 'No account uses this address yet.' })
    const newUserId = await createUser(inside, { email: proof.email, isEmailConfirmed: true, profile })

    return openSession(inside, newUserId, device)
  })
}

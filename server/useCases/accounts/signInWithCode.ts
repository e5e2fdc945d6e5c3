import type { CodeProof, Profile, Session } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'

import type { Store } from '../../services'
import { createUser } from './createUser'
import { checkCode, spendCode } from './proveAddress'
import { openSession } from './sessions'

export async function signInWithCode(
  store: Store,
  { profile, ...proof }: CodeProof & { profile?: Profile }
): Promise<Session> {
  await checkCode(store, proof)

  return store.database.transaction().execute(async database => {
    const inside = { ...store, database }
    const userId = await spendCode(database, proof)
    if (userId) return openSession(inside, userId)
    // Only the address's owner hears this, and the rollback leaves them the code to sign up with.
    if (!profile) throw new Refusal('missing_record', { message: 'No account uses this address yet.' })

    return openSession(inside, await createUser(inside, { email: proof.email, isEmailConfirmed: true, profile }))
  })
}

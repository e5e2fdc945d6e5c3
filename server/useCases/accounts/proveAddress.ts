import type { CodeProof } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'

import type { Database } from '../../database/schema'
import type { Store } from '../../services'
import { countAttempt, forgetAttempts } from '../countAttempt'
import { hashSecret } from './hashSecret'

const TRIES_PER_CODE = 5

/** Charges a try, outside any transaction so that it stays charged, and refuses a wrong code. */
export async function checkCode(store: Store, { code, email }: CodeProof): Promise<void> {
  const pending = await store.database
    .updateTable('codes')
    .set(row => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', store.now())
    .returning('codeHash')
    .executeTakeFirst()
  if (!pending) throw new Refusal('bad_code')
  await countAttempt(store, 'codeTriesPerEmail', email)
  if (pending.codeHash !== hashSecret(code)) throw new Refusal('bad_code')
  await forgetAttempts(store, 'codeTriesPerEmail', email)
  // A right code costs no try: it comes back with a profile if the address has no account.
  await store.database.updateTable('codes').set({ tries: 0 }).where('email', '=', email).execute()
}

/**
 * Uses up a checked code, takes the address from those who only claimed it, and returns the user who had already
 * proved it, if any. Run it in the transaction that acts on the proof.
 */
export async function spendCode(transaction: Database, { code, email }: CodeProof): Promise<string | undefined> {
  const spent = await transaction
    .deleteFrom('codes')
    .where('email', '=', email)
    .where('codeHash', '=', hashSecret(code))
    .executeTakeFirst()
  if (!spent.numDeletedRows) throw new Refusal('bad_code')
  await transaction
    .updateTable('users')
    .set({ email: null })
    .where('email', '=', email)
    .where('isEmailConfirmed', '=', 0)
    .execute()
  const owner = await transaction
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('isEmailConfirmed', '=', 1)
    .executeTakeFirst()

  return owner?.id
}

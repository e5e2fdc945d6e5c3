import { openKeyValue } from '@device/storage/keyValue'
import type { Account } from '@pli/domain/api/accounts'

// A restore of the server can lose an account. Its owner signs up again, and joins under the id that their work on this
// device is stored by. So the device remembers which id each proven address has had in a company.

const STORE = 'former-ids'
const keyOf = (serverUrl: string, { email }: Account) => `${serverUrl} ${email}`

export async function rememberId(serverUrl: string, account: Account): Promise<void> {
  const store = await openKeyValue(STORE)
  const key = keyOf(serverUrl, account)
  if (account.isEmailConfirmed && store.get(key) !== account.id) await store.set({ [key]: account.id })
}

export async function findFormerId(serverUrl: string, account: Account): Promise<string | undefined> {
  return (await openKeyValue(STORE)).get(keyOf(serverUrl, account))
}

export async function forgetId(id: string): Promise<void> {
  const store = await openKeyValue(STORE)
  const keys = store.keys().filter(key => store.get(key) === id)
  if (keys.length > 0) await store.remove(keys)
}

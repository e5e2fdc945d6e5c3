import type { Devices } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'

import type { Caller } from '../../http/types'
import type { Store } from '../../services'
import { hashSecret } from './hashSecret'
import { isRecentlyProved, requireRecentProof } from './proveIdentity'
import { SESSION_LIFE } from './sessions'

/** The ids are hashes: of a device's token, which is secret, and of a passkey's id, which can be too long for a path. */
export async function listDevices(store: Store, caller: Caller): Promise<Devices> {
  const { database, now } = store
  const { tokenHash, userId } = caller
  const sessions = await database
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', now())
    .orderBy('expiresAt', 'desc')
    .execute()
  const passkeys = await database
    .selectFrom('passkeys')
    .select(['createdAt', 'device as name', 'id'])
    .where('userId', '=', userId)
    .execute()

  return {
    devices: sessions.map(session => ({
      createdAt: session.createdAt,
      id: session.tokenHash,
      isCurrent: session.tokenHash === tokenHash,
      lastUsedAt: session.expiresAt - SESSION_LIFE,
      name: session.device
    })),
    isProved: isRecentlyProved(store, caller),
    passkeys: passkeys
      .map(passkey => ({ ...passkey, id: hashSecret(passkey.id) }))
      .sort((one, other) => (other.createdAt ?? 0) - (one.createdAt ?? 0))
  }
}

/** The rows stay, so that a later removal still reaches these devices. */
function signOut({ database, now }: Store, userId: string) {
  return database.updateTable('sessions').set({ endedAt: now() }).where('userId', '=', userId)
}

export async function signOutDevice(store: Store, { userId }: Caller, deviceId: string): Promise<void> {
  const ended = await signOut(store, userId).where('tokenHash', '=', deviceId).executeTakeFirst()
  if (!ended.numUpdatedRows) throw new Refusal('missing_record', { message: 'This device is not signed in.' })
}

/** All but the one that asks. */
export async function signOutDevicesOf(store: Store, caller: Caller, userId: string): Promise<void> {
  await signOut(store, userId).where('tokenHash', '!=', caller.tokenHash).execute()
}

export async function removePasskey(store: Store, caller: Caller, id: string): Promise<void> {
  requireRecentProof(store, caller)
  await store.database.transaction().execute(async transaction => {
    // A write that changes nothing, so that two removals at once take turns and cannot leave no way in.
    const user = await transaction
      .updateTable('users')
      .set(row => ({ name: row.ref('name') }))
      .where('id', '=', caller.userId)
      .returning('isEmailConfirmed')
      .executeTakeFirstOrThrow()
    const held = await transaction.selectFrom('passkeys').select('id').where('userId', '=', caller.userId).execute()
    const passkey = held.find(each => hashSecret(each.id) === id)
    if (!passkey) {
      throw new Refusal('missing_record', { message: 'Your account does not have this passkey.' })
    }
    if (held.length === 1 && !user.isEmailConfirmed) {
      throw new Refusal('conflict', { message: 'Only this passkey opens your account. Confirm your email first.' })
    }
    await transaction.deleteFrom('passkeys').where('id', '=', passkey.id).execute()
  })
}

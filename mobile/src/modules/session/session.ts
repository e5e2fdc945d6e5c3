import { storageIn } from '@device/persistedState'
import type { Account } from '@pli/domain/api/accounts'
import { Platform } from 'react-native'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { readToken, writeToken } from './tokenVault'

export type Session = {
  /** Null when signed out. */
  account: Account | null
  /** False until what the device had stored has been read. */
  isRestored: boolean
  /** Why the user is back at Sign in or Join, if it was not their own doing. */
  notice: 'expired' | 'removed' | null
  serverUrl: string
  /** Null when signed out, and while the keychain is locked. Requests get it through `currentConnection`. */
  token: string | null
}

/** A phone's is set when the app is built. The user can change it before signing in. */
const DEFAULT_SERVER = Platform.OS === 'web' ? location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? '')

export const useSession = create(
  persist((): Session => ({ account: null, isRestored: false, notice: null, serverUrl: DEFAULT_SERVER, token: null }), {
    name: 'session.v1',
    partialize: ({ account, serverUrl }) => ({ account, serverUrl }),
    skipHydration: true,
    storage: storageIn('session')
  })
)

/** Shows at once, and resolves once it is stored. */
async function change(changes: Partial<Session>): Promise<void> {
  await useSession.setState(changes)
}

/** Reads the stored session, without the network. The first screen and a sync with no screen both call it. */
export async function restoreSession(): Promise<void> {
  if (useSession.getState().isRestored) return
  await useSession.persist.rehydrate()
  const { account } = useSession.getState()
  // A locked keychain is not a sign-out: the app opens, and reads the token when it next needs it.
  const token = account ? readToken() : null
  // A full disk must not keep the app from opening.
  await change({ account: token === null ? null : account, isRestored: true, token: token ?? null }).catch(() => {})
}

export async function startSession({ account, token }: { account: Account; token: string }): Promise<void> {
  await writeToken(token)
  await change({ account, notice: null, token })
}

export function updateAccount(account: Account, notice: Session['notice'] = null): Promise<void> {
  return change({ account, notice })
}

/** Unsent work stays on the device for this user's next sign-in. */
export async function endSession(notice: Session['notice'] = null): Promise<void> {
  await Promise.all([change({ account: null, notice, token: null }), writeToken(null)])
}

export function setServerUrl(serverUrl: string): Promise<void> {
  return change({ serverUrl })
}

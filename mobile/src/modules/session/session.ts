import { storageIn } from '@device/storage/persistedState'
import type { Account } from '@pli/domain/api/accounts'
import { Platform } from 'react-native'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { readToken, writeToken } from './tokenVault'

/** A session that the server ended while this device held a company's data. Its token opens nothing any more. */
export type EndedSession = { companyId: string; serverUrl: string; token: string; userId: string }

export type Session = {
  /** Null when signed out. */
  account: Account | null
  /** Kept to ask whether their users have been removed since, and that data must be erased. */
  endedSessions: EndedSession[]
  /** False until what the device had stored has been read. */
  isRestored: boolean
  /** Why the user is back at Sign in or Join. After `expired` the device still holds their work, and after `ended` none. */
  notice: 'ended' | 'expired' | 'left' | 'removed' | null
  serverUrl: string
  /** Null when signed out, and while the keychain is locked. Requests get it through `currentConnection`. */
  token: string | null
}

/** A phone's is set when the app is built. The user can change it before signing in. */
const DEFAULT_SERVER = Platform.OS === 'web' ? location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? '')

export const useSession = create(
  persist(
    (): Session => ({
      account: null,
      endedSessions: [],
      isRestored: false,
      notice: null,
      serverUrl: DEFAULT_SERVER,
      token: null
    }),
    {
      name: 'session.v1',
      partialize: ({ account, endedSessions, notice, serverUrl }) => ({ account, endedSessions, notice, serverUrl }),
      skipHydration: true,
      storage: storageIn('session')
    }
  )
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
  const { endedSessions, serverUrl } = useSession.getState()
  const others = endedSessions.filter(ended => ended.serverUrl !== serverUrl || ended.userId !== account.id)
  await change({ account, endedSessions: others, notice: null, token })
}

export function updateAccount(account: Account, notice = useSession.getState().notice): Promise<void> {
  return change({ account, notice: account.companyId ? null : notice })
}

/** Unsent work stays on the device for this user's next sign-in. */
export async function endSession(notice: Session['notice'] = null): Promise<void> {
  await Promise.all([change({ account: null, notice, token: null }), writeToken(null)])
}

/** For when the server has refused the token. */
export async function expireSession(): Promise<void> {
  const { account, endedSessions, serverUrl, token: known } = useSession.getState()
  const token = known ?? readToken()
  if (!account?.companyId || !token) return endSession(account?.companyId ? 'expired' : 'ended')
  const ended = { companyId: account.companyId, serverUrl, token, userId: account.id }
  await Promise.all([change({ endedSessions: [...endedSessions, ended] }), endSession('expired')])
}

/** Once its data has been erased. */
export function forgetEndedSession(ended: EndedSession): Promise<void> {
  const { endedSessions, notice } = useSession.getState()

  return change({
    endedSessions: endedSessions.filter(each => each !== ended),
    notice: notice === 'expired' && ended === endedSessions.at(-1) ? 'ended' : notice
  })
}

export function setServerUrl(serverUrl: string): Promise<void> {
  return change({ serverUrl })
}

import { connect, tokenRefused } from '@api/client'
import { Unreachable, type Connection } from '@api/http'
import { readJson } from '@database/readJson'
import { openKeyValue } from '@device/keyValue'
import type { Account } from '@pli/domain/api/accounts'
import { create } from 'zustand'

import { defaultServerUrl } from './defaultServer'
import { readToken, writeToken } from './tokenVault'

export type Session = {
  /** Null when signed out. */
  account: Account | null
  /** False until what the device had stored has been read. */
  isRestored: boolean
  /** Why the user is back at Sign in or Join, if it was not their own doing. */
  notice: 'expired' | 'removed' | null
  serverUrl: string
  /** Null when signed out, and while the keychain is locked. */
  token: string | null
}

type Remembered = Pick<Session, 'account' | 'serverUrl'>

const KEY = 'session.v1'

export const useSession = create<Session>(() => ({
  account: null,
  isRestored: false,
  notice: null,
  serverUrl: defaultServerUrl(),
  token: null
}))

useSession.subscribe(({ serverUrl, token }) => connect({ serverUrl, token }))
tokenRefused.subscribe(() => void endSession('expired'))

async function change(changes: Partial<Session>): Promise<void> {
  const { account, serverUrl } = { ...useSession.getState(), ...changes }
  try {
    await (await openKeyValue('session')).set({ [KEY]: JSON.stringify({ account, serverUrl } satisfies Remembered) })
  } finally {
    useSession.setState(changes)
  }
}

/** Reads the stored session, without the network. */
export async function restoreSession(): Promise<void> {
  const remembered = readJson<Remembered>(await openKeyValue('session'), KEY)
  // A locked keychain is not a sign-out: the app opens, and reads the token when it next needs it.
  const token = remembered?.account ? await readToken().catch(() => undefined) : null
  const account = token === null ? null : remembered?.account
  useSession.setState({ ...remembered, account, isRestored: true, token: token ?? null })
}

export async function signedInConnection(): Promise<Connection> {
  const { account, serverUrl, token: known } = useSession.getState()
  const token = known ?? (account && (await readToken().catch(() => null)))
  if (!token) throw new Unreachable()
  if (!known) useSession.setState({ token })

  return { serverUrl, token }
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

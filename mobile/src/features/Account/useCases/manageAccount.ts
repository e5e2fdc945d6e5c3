import { deviceName } from '@device/deviceName'
import { findFormerId } from '@modules/session/formerIds'
import { send } from '@api/http'
import { useTracking } from '@modules/location/tracking/tracking'
import { currentConnection, request } from '@modules/session/request'
import { endSession, updateAccount, useSession } from '@modules/session/session'
import { eraseCompanyData } from '@modules/workspace/followSession'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import type { Account, CodeProof, Profile } from '@pli/domain/api/accounts'

import { makePasskey, type CreationOptions } from '../passkeys'

async function changeAccount(path: string, body: object, method: 'PATCH' | 'POST' = 'POST'): Promise<void> {
  const askedAs = useSession.getState().account?.id
  const account = await request<Account>(path, { body, method })
  if (useSession.getState().account?.id !== askedAs) return
  await updateAccount(account)
  useSyncStatus.getState().syncNow()
}

export async function refreshAccount(): Promise<void> {
  const before = useSession.getState().account
  if (!before) return
  const account = await request<Account>('/me')
  // A slow reply must not undo what happened meanwhile, such as joining a company or signing out.
  if (useSession.getState().account === before) await updateAccount(account)
}

export async function joinCompany(inviteCode: string): Promise<void> {
  const { account, serverUrl } = useSession.getState()
  await changeAccount('/companies/join', { formerId: await findFormerId(serverUrl, account!), inviteCode })
}

export function createCompany(name: string): Promise<void> {
  return changeAccount('/companies', { name })
}

export async function leaveCompany(): Promise<void> {
  await updateAccount(await request<Account>('/companies/leave', { method: 'POST' }), 'left')
}

export function saveProfile(profile: Profile): Promise<void> {
  return changeAccount('/me', { profile }, 'PATCH')
}

export function confirmEmail(proof: CodeProof): Promise<void> {
  return changeAccount('/me/email', proof)
}

export async function addPasskey(): Promise<void> {
  const options = await request<CreationOptions>('/me/passkeys/options', { method: 'POST' })
  await request('/me/passkeys', { body: { device: deviceName(), registration: await makePasskey(options) } })
}

async function closeSession(lastChanges?: object): Promise<void> {
  const connection = currentConnection()
  if (lastChanges) await send(connection, '/me', { body: lastChanges, method: 'PATCH' }).catch(() => undefined)
  await send(connection, '/auth/sign-out', { method: 'POST' })
}

/** Works with no signal: the device forgets its token, and the server's copy lapses by itself. */
export function signOut(): Promise<void> {
  const { consent, isUnreported } = useTracking.getState()
  // Signing out ends background location, and afterwards there is no token to say so with.
  const body = consent || isUnreported ? { bgLocationEnabled: false } : undefined
  closeSession(body).catch(() => undefined)

  return endSession()
}

export async function deleteAccount({ companyId, id: userId }: Account): Promise<void> {
  const { serverUrl } = useSession.getState()
  await request('/me', { method: 'DELETE' })
  await endSession()
  if (companyId) await eraseCompanyData({ companyId, serverUrl, userId })
}

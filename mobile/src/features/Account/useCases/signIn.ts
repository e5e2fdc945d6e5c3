import { request } from '@modules/session/request'
import { startSession } from '@modules/session/session'
import type { Profile, Session, SignUp } from '@pli/domain/api/accounts'
import type { Role } from '@pli/domain/members/rights'
import { create } from 'zustand'

import { makePasskey, presentPasskey, type CreationOptions, type RequestOptions } from '../passkeys'

export type PendingSignIn = {
  email: string
  profile?: Profile
  /** A right code for an address that turned out to have no account. */
  provenCode?: string
}

/** Passed between the steps here and not in the address bar, whose history would keep the contact details. */
export const usePendingSignIn = create<{ pending: PendingSignIn | null }>(() => ({ pending: null }))

async function enter(path: string, body: object): Promise<void> {
  await startSession(await request<Session>(path, { body }))
  usePendingSignIn.setState({ pending: null })
}

export function requestCode(email: string): Promise<void> {
  return request('/auth/otp/request', { body: { email } })
}

export async function beginCodeSignIn(pending: PendingSignIn): Promise<void> {
  await requestCode(pending.email)
  usePendingSignIn.setState({ pending })
}

export function signInWithCode({ email, profile }: PendingSignIn, code: string): Promise<void> {
  return enter('/auth/otp/verify', { code, email, profile })
}

export async function signUpWithPasskey(signUp: SignUp): Promise<void> {
  const options = await request<CreationOptions>('/auth/passkey/options', { body: { signUp } })
  await enter('/auth/passkey', { registration: await makePasskey(options) })
}

export async function signInWithPasskey(): Promise<void> {
  const options = await request<RequestOptions>('/auth/passkey/options', { body: {} })
  await enter('/auth/passkey', { assertion: await presentPasskey(options) })
}

export function enterSample(role: Role): Promise<void> {
  return enter('/sample/enter', { role })
}

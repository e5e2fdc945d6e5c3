import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { deviceName } from '@device/deviceName'
import { request } from '@modules/session/request'
import { startSession } from '@modules/session/session'
import type { Account, Profile, Session, SignUp } from '@pli/domain/api/accounts'
import { formatPhone } from '@pli/domain/members/phone'
import type { Role } from '@pli/domain/members/rights'
import { messageOf } from '@utils/messageOf'
import { create } from 'zustand'

import { makePasskey, presentPasskey, type CreationOptions, type RequestOptions } from '../passkeys'
import { saveProfile } from './manageAccount'

export type PendingSignIn = {
  email: string
  profile?: Profile
  /** A right code for an address that turned out to have no account. */
  provenCode?: string
}

/** Passed between the steps here and not in the address bar, whose history would keep the contact details. */
export const usePendingSignIn = create<{ pending: PendingSignIn | null }>(() => ({ pending: null }))

async function enter(path: string, body: object): Promise<Session> {
  const session = await request<Session>(path, { body: { ...body, device: deviceName() } })
  await startSession(session)
  usePendingSignIn.setState({ pending: null })

  return session
}

/** Tells someone who signed up that they were signed in instead, and lets them choose whose details stand. */
async function offerTypedDetails(account: Account, typed: Profile): Promise<void> {
  const [stored, entered] = [
    `${account.name}, ${formatPhone(account.phoneE164)}`,
    `${typed.name}, ${formatPhone(typed.phone)}`
  ]
  if (stored === entered) return showToast('This address already has an account, so you are signed in to it.')
  const isChosen = await askToConfirm({
    cancelLabel: 'Keep as it is',
    confirmLabel: 'Use what I typed',
    message: `You are signed in to it as:\n${stored}\n\nYou typed:\n${entered}`,
    title: 'This address already has an account'
  })
  if (!isChosen) return
  await saveProfile(typed).catch((error: unknown) =>
    showToast(`Your details were not changed: edit them in Profile. ${messageOf(error)}`, 'danger')
  )
}

export function requestCode(email: string): Promise<void> {
  return request('/auth/otp/request', { body: { email } })
}

export async function beginCodeSignIn(pending: PendingSignIn): Promise<void> {
  await requestCode(pending.email)
  usePendingSignIn.setState({ pending })
}

export async function signInWithCode({ email, profile }: PendingSignIn, code: string): Promise<void> {
  const { account, hadAccount } = await enter('/auth/otp/verify', { code, email, profile })
  if (hadAccount && profile) await offerTypedDetails(account, profile)
}

export async function signUpWithPasskey(signUp: SignUp): Promise<void> {
  const options = await request<CreationOptions>('/auth/passkey/options', { body: { signUp } })
  await enter('/auth/passkey', { registration: await makePasskey(options) })
}

export async function signInWithPasskey(): Promise<void> {
  const options = await request<RequestOptions>('/auth/passkey/options', { body: {} })
  await enter('/auth/passkey', { assertion: await presentPasskey(options) })
}

/** Shows the server that this session is still in its user's hands. */
async function prove(body: object): Promise<void> {
  const { session } = await request<{ session: Session | null }>('/me/proof', { body })
  if (session) await startSession(session)
}

export function proveWithCode(code: string): Promise<void> {
  return prove({ code })
}

export async function proveWithPasskey(): Promise<void> {
  const options = await request<RequestOptions>('/auth/passkey/options', { body: {} })
  await prove({ assertion: await presentPasskey(options) })
}

/** The code is needed on any machine but the server's own. */
export async function enterSample(role: Role, code?: string): Promise<void> {
  await enter('/sample/enter', { code, role })
}

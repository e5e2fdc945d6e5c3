import type { ServerInfo } from '@pli/domain/api/accounts'
import { Platform } from 'react-native'
import { create, get, isSupported } from 'react-native-passkeys'

export type CreationOptions = Parameters<typeof create>[0]
export type RequestOptions = Parameters<typeof get>[0]

export function canUsePasskeys({ host, platforms }: ServerInfo['passkeys'], serverUrl: string): boolean {
  return platforms.includes(Platform.OS) && new URL(serverUrl).hostname === host && isSupported()
}

/** Browsers do not tell a cancellation from a missing passkey, so one message serves for every failure. */
async function prompt<Credential>(asking: Promise<Credential | null>): Promise<Credential> {
  const credential = await asking.catch(() => null)
  if (!credential) throw new Error('The passkey was cancelled or is not available here. You can use a code instead.')

  // The phones' library gives null here for a hardware key, which the server would refuse. We use no extension.
  return { ...credential, clientExtensionResults: {} }
}

export function makePasskey(options: CreationOptions) {
  return prompt(create(options))
}

export function presentPasskey(options: RequestOptions) {
  return prompt(get(options))
}

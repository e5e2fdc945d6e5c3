import type { ServerInfo } from '@pli/domain/api/accounts'

import type { Settings } from '../../settings'

/** Whom a passkey is bound to, and the origins from which it may be used. */
export type RelyingParty = { expectedOrigin: string[]; expectedRPID: string }

export function passkeyHost({ PUBLIC_URL }: Settings): string {
  return PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'
}

export function describePasskeys(settings: Settings): ServerInfo['passkeys'] {
  const phones = settings.PUBLIC_URL ? [settings.APPLE_APP_ID && 'ios', settings.ANDROID_PACKAGE && 'android'] : []

  return { host: passkeyHost(settings), platforms: ['web', ...phones].filter(platform => platform !== undefined) }
}

/** A local server knows no address of its own, so it takes the port that the browser came by. */
export function relyingParty(settings: Settings, port: number | null): RelyingParty {
  const host = passkeyHost(settings)
  const browser = settings.PUBLIC_URL ?? (port ? `http://${host}:${port}` : `http://${host}`)
  const android = (settings.ANDROID_CERT_SHA256 ?? []).map(
    fingerprint => `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`
  )

  // iOS reports the bare host, with no port.
  return { expectedOrigin: [browser, `https://${host}`, ...android], expectedRPID: host }
}

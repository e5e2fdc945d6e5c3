import type { App } from '../http/types'
import type { Services } from '../services'

/** The files by which iOS and Android let the operator's build of the app use this host's passkeys. */
export function associationRoutes(app: App, { settings }: Services): void {
  const { ANDROID_CERT_SHA256 = [], ANDROID_PACKAGE, APPLE_APP_ID } = settings
  const config = { isPublic: true }

  app.get('/.well-known/apple-app-site-association', { config, schema: { summary: 'Name the iOS app' } }, () => ({
    webcredentials: { apps: APPLE_APP_ID ? [APPLE_APP_ID] : [] }
  }))

  app.get('/.well-known/assetlinks.json', { config, schema: { summary: 'Name the Android app' } }, () => {
    const relation = ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds']
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256.map(fingerprint => fingerprint.toUpperCase())
    }

    return ANDROID_PACKAGE ? [{ relation, target }] : []
  })
}

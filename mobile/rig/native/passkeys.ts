// react-native-passkeys: PasskeyModule.swift and ReactNativePasskeysModule.kt. The keys and signatures are real.

import { isIos, phone } from '../phone'
import { native } from '../process'
import { callServer } from '../server/callServer'
import { DEPLOYED } from '../server/company'

/** iOS names the domain, and Android the certificate that signed the app. */
function originFor(host) {
  const certificate = Buffer.from(DEPLOYED.ANDROID_CERT_SHA256.replaceAll(':', ''), 'hex')

  return isIos ? `https://${host}` : `android:apk-key-hash:${certificate.toString('base64url')}`
}

function prompt() {
  phone.prompts.push('passkey')
  if (phone.passkeys.isCancelled) throw new Error('UserCancelled')
}

/** The field is null for a hardware key on iOS, and on Android whenever the provider leaves it out. */
const asLibraryGives = credential => ({ ...credential, clientExtensionResults: null })

export const ReactNativePasskeys = {
  create: native(options => {
    prompt()
    const { credential, handle } = callServer({}, 'createPasskey', { options, origin: originFor(options.rp.id) })
    phone.passkeys.kept.push({ handle, host: options.rp.id })

    return asLibraryGives(credential)
  }),
  get: native(options => {
    prompt()
    const passkey = phone.passkeys.kept.findLast(({ host }) => host === options.rpId)
    if (!passkey) throw new Error('NoCredentials')

    return asLibraryGives(callServer({}, 'presentPasskey', { handle: passkey.handle, options }))
  }),
  isSupported: () => true
}

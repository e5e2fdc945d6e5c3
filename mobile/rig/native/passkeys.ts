// react-native-passkeys: ReactNativePasskeysModule and PasskeyOptions, each in Swift and Kotlin. The keys and
// signatures are real.

import { fault } from '../faults'
import { isIos, phone } from '../phone'
import { native } from '../process'
import { callServer } from '../server/callServer'
import { DEPLOYED } from '../server/company'

/** iOS names the domain, and Android the certificate that signed the app. */
function originFor(host) {
  const certificate = Buffer.from(DEPLOYED.ANDROID_CERT_SHA256.replaceAll(':', ''), 'hex')

  return isIos ? `https://${host}` : `android:apk-key-hash:${certificate.toString('base64url')}`
}

const IOS_TRANSPORTS = ['ble', 'hybrid', 'internal', 'nfc', 'smart-card', 'usb']

function checkOptions({ allowCredentials = [], challenge, excludeCredentials = [], rp, user }) {
  if (!isIos) return
  if (rp && !rp.id) fault('iOS crashed: a passkey was asked for with no rp.id.')
  if (!/^[\w-]+$/.test(challenge)) throw new Error('The provided challenge was invalid')
  if (user && !/^[\w-]+$/.test(user.id)) throw new Error('The provided userId was invalid')
  const transports = [...allowCredentials, ...excludeCredentials].flatMap(each => each.transports ?? [])
  if (transports.some(name => !IOS_TRANSPORTS.includes(name))) throw new Error('Not an AuthenticatorTransport')
}

function prompt(options) {
  checkOptions(options)
  phone.prompts.push('passkey')
  if (phone.passkeys.isCancelled) throw new Error('UserCancelled')
}

/** What WebAuthn would leave out, the library gives as null. */
function asLibraryGives({ response, ...credential }) {
  const isNew = 'attestationObject' in response
  const absent = isNew
    ? { authenticatorData: null, publicKey: null, publicKeyAlgorithm: null, transports: null }
    : { attestationObject: null, userHandle: null }

  return {
    ...credential,
    authenticatorAttachment: null,
    clientExtensionResults: null,
    response: { ...absent, ...response }
  }
}

export const ReactNativePasskeys = {
  create: native(options => {
    prompt(options)
    const { credential, handle } = callServer({}, 'createPasskey', { options, origin: originFor(options.rp.id) })
    phone.passkeys.kept.push({ handle, host: options.rp.id })

    return asLibraryGives(credential)
  }),
  get: native(options => {
    prompt(options)
    const passkey = phone.passkeys.kept.findLast(({ host }) => host === options.rpId)
    if (!passkey) throw new Error('NoCredentials')

    return asLibraryGives(callServer({}, 'presentPasskey', { handle: passkey.handle, options }))
  }),
  isSupported: () => true
}

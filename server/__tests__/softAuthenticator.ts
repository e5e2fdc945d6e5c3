import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto'

import { isoCBOR } from '@simplewebauthn/server/helpers'

const sha256 = data => createHash('sha256').update(data).digest()
const encode = data => Buffer.from(data).toString('base64url')
const PRESENT = 0x01
const VERIFIED = 0x04
const ATTESTED = 0x40

/** One ES256 passkey, answering as WebAuthn lays down. The browser tests use Chromium's own authenticator. */
export function createAuthenticator(usualOrigin, id = randomBytes(16)) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const { x, y } = publicKey.export({ format: 'jwk' })
  const coseKey = isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')]
    ])
  )
  const credential = response => ({ id: encode(id), rawId: encode(id), response, type: 'public-key' })
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])])

  return {
    id,
    create({ challenge, rp }, origin = usualOrigin) {
      const authData = Buffer.concat([
        header(rp.id, PRESENT | VERIFIED | ATTESTED),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        coseKey
      ])

      return credential({
        attestationObject: encode(
          isoCBOR.encode(
            new Map([
              ['fmt', 'none'],
              ['attStmt', new Map()],
              ['authData', authData]
            ])
          )
        ),
        clientDataJSON: encode(JSON.stringify({ challenge, origin, type: 'webauthn.create' }))
      })
    },
    get({ challenge, rpId }, { isVerified = true, origin = usualOrigin } = {}) {
      const clientData = JSON.stringify({ challenge, origin, type: 'webauthn.get' })
      const authData = header(rpId, isVerified ? PRESENT | VERIFIED : PRESENT)

      return credential({
        authenticatorData: encode(authData),
        clientDataJSON: encode(clientData),
        signature: encode(sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey))
      })
    }
  }
}

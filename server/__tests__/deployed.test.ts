import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { startMailServer } from '../testing/startMailServer'
import { startTestServer, TEST_PROFILE } from '../testing/startTestServer'
import { createTestClient } from '../testing/testUser'
import { createAuthenticator } from './softAuthenticator'

const FINGERPRINT = Array(32).fill('FB').join(':')
let mail, server

beforeAll(async () => {
  mail = await startMailServer()
  server = await startTestServer({
    env: {
      ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
      ANDROID_PACKAGE: 'com.example.lines',
      APPLE_APP_ID: 'ABCDE12345.com.example.lines',
      PUBLIC_URL: 'https://lines.example.com/',
      SMTP_URL: mail.url
    }
  })
})
afterAll(async () => {
  await server.close()
  await mail.close()
})

describe('a deployed server', () => {
  it('mails the code, and logs no code, token, contact detail or position', async () => {
    const email = 'crew.member@example.com'
    await server.call('POST', '/auth/otp/request', { email })
    expect(mail.messages).toMatchObject([{ from: 'no-reply@lines.example.com', to: [email] }])
    const code = mail.codeFor(email)
    const { token } = await server.call('POST', '/auth/otp/verify', { code, email, profile: TEST_PROFILE })
    const user = createTestClient(server.url, token)
    await user.call('POST', '/companies', { name: 'Logged' })
    for (const path of [
      '/reverse?lat=49.95666&lon=11.54828',
      '/tiles/14/8717/5559',
      '/nowhere/49.95666',
      '/%zz?49.95666'
    ])
      await user.send('GET', path)
    await expect(server.call('POST', '/auth/otp/request', { email: 'bounce@example.com' })).rejects.toThrow(
      'could not be mailed'
    )

    const log = JSON.stringify(server.printed.map(line => ({ ...JSON.parse(line), pid: 0, responseTime: 0, time: 0 })))
    expect(log).toContain('/auth/otp/verify')
    expect(log).toContain('EENVELOPE')
    for (const secret of [code, token, '@example.com', '5550123', '49.95666', '8717/', 'mail-secret'])
      expect(log).not.toContain(secret)
  })

  it('offers no sample, and passkeys on the platforms that are set up', async () => {
    expect(await server.call('GET', '/auth/info')).toEqual({
      codeDelivery: 'email',
      hasSample: false,
      hasTrials: true,
      passkeys: { host: 'lines.example.com', platforms: ['web', 'ios', 'android'] }
    })
    expect((await server.send('POST', '/sample/enter', { role: 'tlc' })).status).toBe(404)
  })

  it('vouches for the phone apps', async () => {
    expect(await server.call('GET', '/.well-known/apple-app-site-association')).toEqual({
      webcredentials: { apps: ['ABCDE12345.com.example.lines'] }
    })
    expect(await server.call('GET', '/.well-known/assetlinks.json')).toMatchObject([
      { target: { package_name: 'com.example.lines', sha256_cert_fingerprints: [FINGERPRINT] } }
    ])
  })

  it.each([
    ['https://lines.example.com', 200],
    [`android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`, 200],
    [`android:apk-key-hash:${Buffer.alloc(32, 0x01).toString('base64url')}`, 400],
    ['http://lines.example.com', 400]
  ])('answers a passkey from %s with %i', async (origin, status) => {
    const options = await server.call('POST', '/auth/passkey/options', {
      signUp: { email: 'phone@example.com', profile: TEST_PROFILE }
    })
    expect(
      (await server.send('POST', '/auth/passkey', { registration: createAuthenticator(origin).create(options) })).status
    ).toBe(status)
  })
})

import { describe, expect, it } from 'vitest'

import { isDeployed, readSettings } from '../settings'

describe('settings', () => {
  it('default to a local server on loopback, and treat an empty variable as unset', () => {
    const settings = readSettings({ HOST: '', PUBLIC_URL: '' })
    expect(settings).toMatchObject({ HOST: 'localhost', PORT: 3000, TRUST_PROXY: ['loopback'] })
    expect(isDeployed(settings)).toBe(false)
    expect(readSettings({ PORT: '0' }).PORT).toBe(0)
  })

  it.each([
    [{ PORT: '65536' }, 'PORT must be a whole number'],
    [{ PORT: 'http' }, 'PORT must be a whole number'],
    [{ DATABASE_URL: 'mysql://host/name' }, 'DATABASE_URL must be an address such as postgres://'],
    [{ PUBLIC_URL: 'lines.example.com' }, 'PUBLIC_URL must be an address'],
    [{ PUBLIC_URL: 'http://lines.example.com' }, 'PUBLIC_URL must start with https://'],
    [{ PUBLIC_URL: 'https://example.com/lines' }, 'PUBLIC_URL must have no path'],
    [{ PUBLIC_URL: 'https://lines.example.com' }, 'SMTP_URL must be set together with PUBLIC_URL'],
    [{ S3_URL: 'https://objects.example.com/bucket' }, 'S3_ACCESS_KEY_ID must be set together with S3_URL'],
    [{ ROADS_FILE: 'no-such.geojson' }, 'ROADS_FILE names a file that does not exist'],
    [{ DIRECTIONS: 'fixed' }, 'DIRECTIONS must be stand-in or unavailable'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses'],
    [{ ANDROID_PACKAGE: 'com.example.app' }, 'ANDROID_CERT_SHA256 must be set together with ANDROID_PACKAGE']
  ])('refuse %o', (env, message) => {
    expect(() => readSettings(env)).toThrow(message)
  })

  it('name every bad one, and none of their values', () => {
    expect(() => readSettings({ PORT: '-1', SMTP_URL: 'imap://user:hunter2@host' })).toThrow(
      /^PORT [^\n]*\nSMTP_URL (?!.*hunter2)/
    )
  })
})

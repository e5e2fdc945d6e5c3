import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const APP = join(__dirname, '../..')
const MODULES = join(APP, '../node_modules')

/** The Info.plist, entitlements and manifest that `expo prebuild` would write. */
function generate(settings) {
  const env = { APP_ID: '', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...settings }
  const printed = execFileSync(
    process.execPath,
    [join(MODULES, 'expo/bin/cli'), 'config', '--type=introspect', '--json'],
    {
      cwd: APP,
      encoding: 'utf8',
      env: { ...process.env, ...env },
      stdio: 'pipe'
    }
  )
  const { android, ios } = JSON.parse(printed)._internal.modResults
  const { manifest } = android.manifest

  return { ...ios, application: manifest.application[0].$, manifest }
}

/** Gradle merges in what each library declares, except what the app's manifest removes. */
function mergedPermissions(manifest) {
  const own = manifest['uses-permission'].map(({ $ }) => $)
  const fromLibraries = Object.keys(require('../../package.json').dependencies)
    .map(name => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(file => existsSync(file))
    .flatMap(file => [...readFileSync(file, 'utf8').matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g)])
    .map(match => match[1])
  const merged = new Set([...own.map(each => each['android:name']), ...fromLibraries])
  for (const each of own) if (each['tools:node'] === 'remove') merged.delete(each['android:name'])

  return [...merged].map(name => name.replace('android.permission.', '')).sort((one, other) => one.localeCompare(other))
}

describe('a build for a deployed server', () => {
  let built
  beforeAll(() => {
    built = generate({ APP_ID: 'org.example.lines', EXPO_PUBLIC_SERVER_URL: 'https://lines.example.org' })
  })

  it('gives iOS the location mode and the texts that it needs, and no others', () => {
    const texts = Object.entries(built.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))

    expect(built.infoPlist.UIBackgroundModes).toEqual(['location'])
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('evidence'),
      // The development client's, which its build phase strips from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('employer never sees it'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('distance'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('evidence')
    })
  })

  it('gives Android the permissions that it needs, and no others', () => {
    expect(mergedPermissions(built.manifest)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE'
    ])
  })

  it('keeps the app’s files out of Android’s backups and phone-to-phone transfers', () => {
    const name = built.application['android:dataExtractionRules'].replace('@', '')
    const rules = readFileSync(join(MODULES, 'expo-secure-store/android/src/main/res', `${name}.xml`), 'utf8')

    expect(built.application['android:allowBackup']).toBe('false')
    expect(rules.match(/<include domain="\w+"/g)).toEqual(Array(2).fill('<include domain="sharedpref"'))
  })

  it('ties passkeys to the server, and allows no plain HTTP to the internet', () => {
    expect(built.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:lines.example.org']
    })
    expect(built.manifest.$.package).toBe('org.example.lines')
    expect(built.application['android:usesCleartextTraffic']).toBe('false')
    expect(built.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
  })
})

it('allows plain HTTP only to a server on a private network', () => {
  const built = generate({ EXPO_PUBLIC_SERVER_URL: 'http://192.168.1.20:3000' })

  expect(built.application['android:usesCleartextTraffic']).toBe('true')
  expect(built.infoPlist.NSLocalNetworkUsageDescription).toContain('server is on this network')
  expect(built.entitlements).toEqual({})
  expect(() => generate({ EXPO_PUBLIC_SERVER_URL: 'http://lines.example.org' })).toThrow('must start with https://')
})

import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

const APP = join(import.meta.dirname, '../../mobile')
const MODULES = join(APP, '../node_modules')

function expo(args, settings = {}, cwd = APP) {
  const env = { APP_ID: '', CI: '1', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...settings }

  return execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, ...env },
    stdio: 'pipe'
  })
}

function readJson(file) {
  return JSON.parse(readFileSync(file, 'utf8'))
}

/** The Info.plist, entitlements and manifest that `expo prebuild` would write. */
function generate(settings) {
  const { android, ios } = JSON.parse(expo(['config', '--type=introspect', '--json'], settings))._internal.modResults
  const { manifest } = android.manifest

  return { ...ios, application: manifest.application[0].$, manifest }
}

/** Gradle merges in what each library declares, except what the app's manifest removes. */
function mergedPermissions(manifest) {
  const own = manifest['uses-permission'].map(({ $ }) => $)
  const fromLibraries = Object.keys(readJson(join(APP, 'package.json')).dependencies)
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

  it('gives iOS the background modes and the texts that it needs, and no others', () => {
    const texts = Object.entries(built.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))

    expect(built.infoPlist.UIBackgroundModes).toEqual(['location', 'processing'])
    expect(built.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing'])
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('evidence'),
      // The development client's, which its build phase strips from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('employer never sees it'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('distance'),
      // The app asks for neither, but the App Store wants a text for each framework that a library links.
      NSMotionUsageDescription: expect.stringContaining('does not read'),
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
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE'
    ])
    expect(built.manifest['uses-permission']).toContainEqual({
      $: {
        'android:maxSdkVersion': '28',
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'tools:replace': 'android:maxSdkVersion'
      }
    })
  })

  it('shows notifications with no push service and no exact alarm', () => {
    const gradleFiles = Object.keys(readJson(join(APP, 'package.json')).dependencies)
      .map(name => join(MODULES, name, 'android/build.gradle'))
      .filter(file => existsSync(file))
    const notifications = join(MODULES, 'react-native-notify-kit')

    expect(gradleFiles).toContain(join(notifications, 'android/build.gradle'))
    expect(gradleFiles.filter(file => readFileSync(file, 'utf8').includes('com.google.firebase'))).toEqual([])
    expect(readFileSync(join(notifications, 'RNNotifee.podspec'), 'utf8')).not.toMatch(/firebase/i)
    expect(JSON.stringify(built)).not.toMatch(/firebase|aps-environment|remote-notification/i)
    expect(mergedPermissions(built.manifest).filter(name => /ALARM|C2DM|POLICY/i.test(name))).toEqual([])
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

it('installs the versions that this Expo SDK names, but for the exceptions in package.json', () => {
  expect(expo(['install', '--check'])).toContain('up to date')
})

describe('the generated projects', () => {
  const root = mkdtempSync(join(tmpdir(), 'pli-prebuild-'))
  const app = join(root, 'mobile')
  const read = file => readFileSync(join(app, file), 'utf8')

  beforeAll(() => {
    for (const name of ['app.config.js', 'assets', 'package.json', 'plugins'])
      cpSync(join(APP, name), join(app, name), { recursive: true })
    // Drawing the icons would take most of the time.
    const { android, icon: _icon, plugins, ...config } = readJson(join(APP, 'app.json')).expo
    const quick = {
      ...config,
      android: { ...android, adaptiveIcon: undefined },
      plugins: plugins.filter(plugin => plugin[0] !== 'expo-splash-screen')
    }
    writeFileSync(join(app, 'app.json'), JSON.stringify({ expo: quick }))
    // The library that gets patched is a copy.
    cpSync(join(MODULES, 'react-native-pdf'), join(app, 'node_modules/react-native-pdf'), { recursive: true })
    symlinkSync(MODULES, join(root, 'node_modules'))
    expo(['prebuild', '--no-install'], {}, app)
  })

  afterAll(() => rmSync(root, { recursive: true }))

  it('start React Native on iOS from a scene, or with none after a launch for a task', () => {
    const delegate = read('ios/PowerLineInspection/AppDelegate.swift')
    const header = readFileSync(join(MODULES, 'react-native/Libraries/AppDelegate/RCTRootViewFactory.h'), 'utf8')

    expect(read('ios/PowerLineInspection/Info.plist')).toContain('EXExpoAppSceneDelegate')
    expect(delegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider')
    expect(delegate).not.toContain('startReactNative')
    expect(delegate).toMatch(/let factory = .*\.initializeReactHost\(.*return super.application\(application, did/s)
    expect(header).toMatch(/initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/)
  })

  it('let Android finish drawing a PDF before it is closed', () => {
    const library = 'node_modules/react-native-pdf/android'

    expect(read(`${library}/src/main/java/org/wonday/pdf/PdfView.java`)).toMatch(
      /void recycle\(\) \{\s+[\w.]+PdfRendering\.finish\(this\);\s+super\.recycle\(\);/
    )
    expect(read(`${library}/src/main/java/com/github/barteksc/pdfviewer/PdfRendering.java`)).toContain('void finish')
    // The patch reaches into this version. Check it against any other, which may no longer need it.
    expect(read(`${library}/build.gradle`)).toContain('AndroidPdfViewer:4.0.1')
  })
})

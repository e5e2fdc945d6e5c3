const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins')

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE'

/** Takes back what the libraries' own plugins allow for features that this app does not use. */
module.exports = function withOnlyWhatIsUsed(config, { allowsPlainHttp }) {
  withInfoPlist(config, mod => {
    // expo-task-manager adds "fetch", which neither task needs and App Review asks about.
    mod.modResults.UIBackgroundModes = ['location', 'processing']
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }

    return mod
  })

  return withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    // A debug build overrides this in its own manifest, to reach Metro.
    application.$['android:usesCleartextTraffic'] = String(allowsPlainHttp)
    // Up to Android 9, expo-image-picker opens the camera only with this permission. Nothing else uses it.
    const storage = mod.modResults.manifest['uses-permission'].find(({ $ }) => $['android:name'] === WRITE_STORAGE)
    Object.assign(storage.$, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' })

    return mod
  })
}

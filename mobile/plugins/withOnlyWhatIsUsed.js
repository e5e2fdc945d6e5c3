const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins')

/** Takes back what the libraries' own plugins allow for features that this app does not use. */
module.exports = function withOnlyWhatIsUsed(config, { allowsPlainHttp }) {
  withInfoPlist(config, mod => {
    // expo-task-manager adds "fetch", which a location task does not need and App Review asks about.
    mod.modResults.UIBackgroundModes = ['location']
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }

    return mod
  })

  return withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    // A debug build overrides this in its own manifest, to reach Metro.
    application.$['android:usesCleartextTraffic'] = String(allowsPlainHttp)

    return mod
  })
}

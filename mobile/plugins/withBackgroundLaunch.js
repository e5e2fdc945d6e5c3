const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')

// Does nothing if a scene has started React Native by then, as it has when the user opened the app.
// A development build is left alone, since its launcher chooses the bundle.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`

/**
 * With scene support, Expo starts React Native only when a scene connects, and iOS need not connect one when it
 * launches the app for a task. expo-task-manager would then queue the task's events for JavaScript that never runs.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      anchor: /reactNativeFactory = factory/,
      comment: '//',
      newSrc: START_WITHOUT_SCENE,
      offset: 1,
      src: mod.modResults.contents,
      tag: 'background-launch'
    }).contents

    return mod
  })
}

// Puts the fakes beneath the libraries. Expo's modules get a native module, under their own JavaScript.

const core = require('expo-modules-core')

const MODULES = {
  ExpoAsset: () => require('./asset').ExpoAsset,
  ExpoBackgroundTask: () => require('./taskManager').ExpoBackgroundTask,
  ExpoClipboard: () => require('./system').ExpoClipboard,
  ExpoCrypto: () => require('./system').ExpoCrypto,
  ExpoDocumentPicker: () => require('./documents').ExpoDocumentPicker,
  ExpoFetchModule: () => require('./fetch').ExpoFetchModule,
  ExpoImageManipulator: () => require('./imageManipulator').ExpoImageManipulator,
  ExpoLinking: () => require('./system').ExpoLinking,
  ExpoLocalization: () => require('./system').ExpoLocalization,
  ExpoLocation: () => require('./location').ExpoLocation,
  ExpoPrint: () => require('./print').ExpoPrint,
  ExpoSecureStore: () => require('./secureStore').ExpoSecureStore,
  ExpoSharing: () => require('./documents').ExpoSharing,
  ExpoTaskManager: () => require('./taskManager').ExpoTaskManager,
  ExponentConstants: () => require('./system').ExponentConstants,
  ExponentImagePicker: () => require('./imagePicker').ExponentImagePicker,
  FileSystem: () => require('./fileSystem').FileSystem,
  ReactNativePasskeys: () => require('./passkeys').ReactNativePasskeys
}

/** The rest keep jest-expo's inert stand-ins. Release builds have neither Expo Go nor updates. */
const ABSENT = ['ExpoGo', 'ExpoUpdates']
const { requireNativeViewManager, requireOptionalNativeModule } = core

function findModule(name) {
  if (ABSENT.includes(name)) return null
  if (!MODULES[name]) return requireOptionalNativeModule(name)
  const addListener = (event, listener) => require('../process').listen(`${name}.${event}`, listener)

  return Object.assign(MODULES[name](), { __expo_module_name__: name, addListener })
}

Object.assign(core, {
  requireNativeModule(name) {
    const found = findModule(name)
    if (!found) throw new Error(`Cannot find native module '${name}'`)

    return found
  },
  requireNativeViewManager: (name, ...rest) =>
    name === 'ExpoImage' ? require('./image').ExpoImage : requireNativeViewManager(name, ...rest),
  requireOptionalNativeModule: findModule
})

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./system').AppState
}))
jest.mock('react-native/Libraries/Linking/Linking', () => ({ __esModule: true, default: require('./system').Linking }))
jest.mock('react-native/Libraries/Modal/Modal', () => ({ __esModule: true, default: require('./modal').Modal }))
jest.mock('react-native/Libraries/PermissionsAndroid/NativePermissionsAndroid', () => ({
  __esModule: true,
  default: require('./system').NativePermissionsAndroid
}))
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({ AppRegistry: require('./system').AppRegistry }))
jest.mock('@react-native/assets-registry/registry', () => require('./asset').registry)
jest.mock('@maplibre/maplibre-react-native', () => require('./mapLibre'))
jest.mock('react-native-blob-util', () => ({ __esModule: true, default: require('./blobUtil').BlobUtil }))
jest.mock('react-native-keyboard-controller', () => require('./keyboard').keyboardController())
jest.mock('react-native-nitro-modules', () => ({ NitroModules: require('./mmkv').NitroModules }))
// Under Jest, the library would keep its values in memory.
jest.mock('react-native-mmkv/lib/isTest', () => ({ isTest: () => false }))
jest.mock('react-native-pdf', () => ({ __esModule: true, default: require('./pdf').Pdf }))

// Metro's part: it lists the routes, and adds these two to a development build.
jest.mock('expo-router/_ctx', () => ({
  ctx: require('expo-router/build/testing-library/require-context-ponyfill').default(`${__dirname}/../../src/app`)
}))
jest.mock('@expo/metro-runtime', () => ({}))
jest.mock('@expo/log-box/lib', () => ({ setupLogBox: () => undefined }))

// Nothing moves or is measured here.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = height => () => ({ height, width: require('../phone').phone.window.width, x: 0, y: 0 })

  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureFirstChildLayout: measure(0),
    measureItemLayout: measure(60),
    measureParentSize: measure(900)
  }
})

const { NativeModules, Platform } = require('react-native')

Object.defineProperty(NativeModules, 'NotifeeApiModule', { value: require('./notifications').NotifeeApiModule })
Object.defineProperty(NativeModules, 'RNCNetInfo', { value: require('./netInfo').RNCNetInfo })
Object.defineProperty(Platform, 'Version', { value: Platform.OS === 'android' ? 35 : '26.0' })

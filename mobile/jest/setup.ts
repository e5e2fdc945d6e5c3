import { resetDisk } from './fakes/mmkv'
import { resetKeychain } from './fakes/secureStore'
import { resetPhone } from './location/phone'
import { connectSystem } from './location/system'

// Stand-ins for the native modules that jest-expo does not cover. A test may replace any with its own `jest.mock`.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn(), isSupported: jest.fn(() => false) }))
jest.mock('expo-crypto', () => ({ getRandomBytes: count => require('node:crypto').randomBytes(count) }))
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-DE', regionCode: 'DE' }]) }))
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = height => () => ({ height, width: 390, x: 0, y: 0 })

  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureFirstChildLayout: measure(0),
    measureItemLayout: measure(60),
    measureParentSize: measure(900)
  }
})

connectSystem()

beforeEach(() => {
  resetDisk()
  resetKeychain()
  resetPhone()
})

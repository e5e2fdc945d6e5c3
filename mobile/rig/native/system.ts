// React Native's RCTAppState.mm, AppStateModule.kt, RCTLinkingManager.mm, IntentModule.kt and PermissionsModule.kt, and
// the modules of expo-clipboard, expo-constants, expo-crypto, expo-linking and expo-localization.

import { randomFillSync, randomUUID } from 'node:crypto'

import { expo } from '../../app.json'
import { isAndroid, isIos, phone } from '../phone'
import { listen, native } from '../process'

export const AppRegistry = {
  registerComponent(name, getRoot) {
    if (name === 'main' && phone.process) phone.process.getRoot = getRoot
  },
  registerHeadlessTask(name, getTask) {
    if (phone.process) (phone.process.headlessTasks ??= new Map()).set(name, getTask)
  }
}

export const AppState = {
  addEventListener: (event, listener) => listen(`AppState.${event}`, listener),
  get currentState() {
    return phone.isOnScreen ? 'active' : 'background'
  },
  isAvailable: true
}

export const Linking = {
  addEventListener: (event, listener) => listen(`Linking.${event}`, listener),
  getInitialURL: native(() => phone.process.initialUrl),
  openSettings: native(() => void phone.prompts.push('settings')),
  openURL: native(url => {
    if (!phone.hasAppForLinks || (isIos && url.startsWith('geo:'))) throw new Error(`Could not open URL '${url}'`)
    phone.openedLinks.push(url)

    return true
  }),
  sendIntent: native(action => {
    if (isIos) throw new Error('Unsupported')
    phone.prompts.push(action)
  })
}

function requireDeclared(permission) {
  if (permission !== 'android.permission.POST_NOTIFICATIONS' || !expo.android.permissions.includes(permission)) {
    throw new Error(`${permission} is not in the manifest, or not known to the rig.`)
  }
}

export const NativePermissionsAndroid = {
  checkPermission: native(permission => {
    requireDeclared(permission)

    return phone.notice === 'granted'
  }),
  requestPermission: native(permission => {
    requireDeclared(permission)
    if (phone.notice === 'denied') {
      phone.prompts.push('notice')
      phone.notice = phone.answers.notice
    }

    return phone.notice
  })
}

export const ExpoClipboard = {
  getStringAsync: native(() => phone.clipboard),
  setStringAsync: native(text => {
    if (isAndroid && typeof text !== 'string') throw new Error('Cannot cast to String')
    phone.clipboard = text

    return true
  })
}

export const ExponentConstants = {
  executionEnvironment: 'bare',
  manifest: isAndroid ? JSON.stringify(expo) : expo
}

export const ExpoCrypto = { getRandomValues: randomFillSync, randomUUID }

export const ExpoLinking = { getLinkingURL: () => phone.process?.initialUrl ?? null }

export const ExpoLocalization = {
  getCalendars: () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }],
  getLocales() {
    const languageTag = `en-${phone.region}`

    return [
      {
        decimalSeparator: (1.5).toLocaleString(languageTag)[1],
        languageCode: 'en',
        languageTag,
        regionCode: phone.region
      }
    ]
  }
}

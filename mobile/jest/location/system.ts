import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native'

import { phone } from './phone'

const listeners = { blur: new Set(), change: new Set(), focus: new Set(), memoryWarning: new Set() }

/** Puts React Native's own system calls on the fake phone. Call it once in each process, before the app's code. */
export function connectSystem() {
  Object.defineProperty(Platform, 'Version', { configurable: true, value: Platform.OS === 'android' ? 35 : '18.0' })
  Object.defineProperty(AppState, 'currentState', {
    configurable: true,
    get: () => (phone.isOnScreen ? 'active' : 'background')
  })
  AppState.addEventListener = (event, listener) => {
    listeners[event].add(listener)

    return { remove: () => listeners[event].delete(listener) }
  }
  PermissionsAndroid.check = async () => phone.notice === 'granted'
  PermissionsAndroid.request = async () => {
    if (phone.notice === 'denied') {
      phone.prompts.push('notice')
      phone.notice = phone.answers.notice
    }

    return phone.notice
  }
  Linking.openSettings = async () => void phone.prompts.push('settings')
  Linking.sendIntent = async action => void phone.prompts.push(action)
}

/** Lets every pending promise run. It needs Jest's fake timers. */
export function settle() {
  return jest.advanceTimersByTimeAsync(1)
}

export async function setOnScreen(isOnScreen) {
  phone.isOnScreen = isOnScreen
  for (const listener of new Set(listeners.change)) listener(AppState.currentState)
  await settle()
}

/** Android's quick settings take only the focus. iOS's Control Centre makes the app inactive and active again. */
export async function changeQuickSettings(changes) {
  Object.assign(phone, changes)
  for (const listener of new Set(listeners[Platform.OS === 'android' ? 'focus' : 'change'])) listener('active')
  await settle()
}

/** The user leaves the app, changes something in the system's settings, and comes back. */
export async function changeSettings(changes) {
  await setOnScreen(false)
  Object.assign(phone, changes)
  await setOnScreen(true)
}

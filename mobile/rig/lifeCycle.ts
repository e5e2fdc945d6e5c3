import { cpSync, mkdirSync, renameSync, rmSync } from 'node:fs'
import { join } from 'node:path'

import { act, cleanup, render } from '@testing-library/react-native'
import { createElement } from 'react'
import { DeviceEventEmitter, Dimensions } from 'react-native'

import { expo } from '../app.json'
import { dropTimers, happen, settle, wait } from './clock'
import { NETINFO_EVENT } from './native/netInfo'
import { NOTIFICATION_EVENTS } from './native/notifications'
import { itemsInBackup } from './native/secureStore'
import { sendTaskEvent } from './native/taskManager'
import { folders, isAndroid, isIos, newContainerPath, phone, swapPhone } from './phone'
import { emit, newProcess, setOnScreen } from './process'

/** The app, and the libraries that remember something outside React. The rest is loaded once for a test file. */
const DIES_WITH_PROCESS = new RegExp(
  [
    String.raw`/mobile/(index\.ts|src/)`,
    '/node_modules/expo-router/entry',
    '/node_modules/(expo-background-task|expo-location|expo-task-manager|react-native-mmkv|react-native-notify-kit)/',
    '/node_modules/@react-native-community/netinfo/'
  ].join('|')
)

const standardErrorHandler = ErrorUtils.getGlobalHandler()

/** A module of the app as its running process has it. One that a test imports at its top is a copy of its own. */
export function inApp(name) {
  return require(name)
}

/** A new process, in which nothing has run yet. */
export function startProcess() {
  outsideJest.forgetModules(DIES_WITH_PROCESS)
  ErrorUtils.setGlobalHandler(standardErrorHandler)
  Dimensions.set({ screen: phone.window, window: phone.window })
  phone.process = newProcess()
}

/** Runs the entry file, as the system does when it has only a task to run. */
export function startWithNoScreen() {
  startProcess()
  require('../index')
}

/** The system ends the process. It keeps the location task going only on an iPhone under "Always". */
export async function kill({ keepsTask = isIos && phone.permission === 'always' } = {}) {
  if (!phone.process) return
  dropTimers(phone.process)
  Object.assign(phone, { isOnScreen: false, keyboardHeight: 0, process: null })
  if (phone.permission === 'once') phone.permission = 'undetermined'
  if (phone.task) Object.assign(phone.task, { isRunning: keepsTask, lastTimestamp: 0 })
  for (const event of [NETINFO_EVENT, ...NOTIFICATION_EVENTS]) DeviceEventEmitter.removeAllListeners(event)
  // React must let go of the screens. What their clean-up asks of the system is ignored, since none would have run.
  await settle(cleanup)
}

/** Where the app is. */
const address = {
  getPathname: () => require('expo-router/build/global-state/router-store').store.getRouteInfo().pathname,
  getSearchParams: () => require('expo-router/build/global-state/router-store').store.getRouteInfo().params
}

/** The user taps the icon, or a link if `url` is given. A process that still lives is used again. */
export async function launch(url) {
  const link = url ? `${expo.scheme}://${url.slice(1)}` : null
  act(() => setOnScreen(true))
  if (!phone.process) startWithNoScreen()
  if (!phone.process.hasScreens) {
    Object.assign(phone.process, { hasScreens: true, initialUrl: link })
    // Before anything that the entry file began has finished, as on a phone.
    render(createElement(phone.process.getRoot()))
  } else if (link) act(() => emit('Linking.url', { url: link }))
  await wait(100)

  return address
}

/** The screen goes off. Android stops the app's timers, and iOS suspends it unless it is tracking. */
export async function pocket() {
  await happen(() => setOnScreen(false))
  await wait(1)
}

export const takeOut = () => launch()

/** Android unmounts the screens and leaves the process. iOS ends it. */
export async function swipeAway() {
  await pocket()
  if (isIos) return kill()
  phone.process.hasScreens = false
  await happen(cleanup)
}

/**
 * The system runs the background task if it may: when one is registered, the app is off screen and there is a
 * network. It starts the app if need be. Resolves to what the task returned, or to null if it did not run.
 */
export async function runBackgroundTask() {
  const tasks = [phone.backgroundTask, phone.wakeTask].filter(Boolean)
  if (tasks.length === 0 || phone.isOnScreen || !phone.link.hasSignal) return null

  return happen(async () => {
    if (!phone.process) startWithNoScreen()
    const [result] = await Promise.all(tasks.map(({ name }) => sendTaskEvent(name, { data: null, error: null })))

    return result
  })
}

/** A new version is installed. iOS moves the app's folder. */
export async function updateApp() {
  await kill()
  if (isAndroid) return
  folders()
  const moved = newContainerPath()
  renameSync(phone.container, moved)
  phone.container = moved
}

/** The system is short of space. */
export async function emptyCache() {
  await kill()
  rmSync(folders().cache, { recursive: true })
  mkdirSync(folders().cache)
}

/** Puts this phone aside, with its app killed, and picks up another. The first one is named 'first'. */
export async function takePhone(name) {
  await kill()
  swapPhone(name)
}

/** Picks up a new phone that was set up from this one's backup. */
export async function restoreOnto(name) {
  const { cache } = folders()
  const { backgroundTask, container, notBackedUp, task } = phone
  const leftOut = [cache, ...['tmp', ...notBackedUp].map(path => join(container, path))]
  const items = itemsInBackup()
  await takePhone(name)
  if (isAndroid && expo.android.allowBackup === false) return
  folders()
  cpSync(container, phone.container, {
    filter: path => !leftOut.includes(path),
    recursive: true
  })
  // expo-task-manager keeps its tasks in the app's preferences, which are backed up.
  Object.assign(phone, { backgroundTask, task: task && { ...task } })
  phone.keychain.items = items
}

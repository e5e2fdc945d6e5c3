import { Platform } from 'react-native'

// The system's side of expo-location and expo-task-manager, written from their Kotlin and Swift source. It lives on
// the global object, as it outlives the app's process: `jest.resetModules()` is a process death.

function freshPhone() {
  return {
    /** What the user will answer to each prompt. */
    answers: { always: true, location: 'whenInUse', notice: 'granted' },
    isOnScreen: true,
    isPrecise: true,
    isServiceOn: true,
    lastKnown: null,
    /** Android's notification permission: 'granted', 'denied' or 'never_ask_again'. */
    notice: 'denied',
    /** 'undetermined', 'denied', 'once', 'whenInUse' or 'always'. */
    permission: 'undetermined',
    prompts: [],
    /** The registered task: `{ isRunning, lastTimestamp, name, options }`. */
    task: null,
    /** These two die with the process. */
    executors: new Map(),
    watches: new Set()
  }
}

export const phone = (globalThis.fakePhone ??= freshPhone())

export function resetPhone(changes = {}) {
  Object.assign(phone, freshPhone(), changes)
}

export function isPermitted() {
  const isGranted = ['always', 'once', 'whenInUse'].includes(phone.permission)

  // iOS reports every app as denied while location services are off.
  return isGranted && (phone.isServiceOn || Platform.OS === 'android')
}

/** The system ends the process. It brings the task back only on an iPhone under "Always". */
export function killProcess({ keepsTask = phone.permission === 'always' } = {}) {
  phone.executors.clear()
  phone.watches.clear()
  phone.isOnScreen = false
  if (phone.permission === 'once') phone.permission = 'undetermined'
  if (phone.task) Object.assign(phone.task, { isRunning: keepsTask, lastTimestamp: 0 })
}

function toLocation({ accuracyM = 5, at = Date.now(), lat, lon }) {
  return {
    coords: { accuracy: phone.isPrecise ? accuracyM : 3000, latitude: lat, longitude: lon, speed: -1 },
    timestamp: Platform.OS === 'ios' ? at + 0.25 : at
  }
}

async function runTask(body) {
  const executor = phone.executors.get(phone.task.name)
  if (executor) await executor({ ...body, executionInfo: { eventId: 'event', taskName: phone.task.name } })
  // An event for a task that the app has not defined unregisters it.
  else phone.task = null
}

/** The receiver gets these fixes. Watches hear the last while the app is on screen, and the task hears them all. */
export async function receive(...fixes) {
  if (!phone.isServiceOn || !isPermitted()) return
  let locations = fixes.map(toLocation)
  phone.lastKnown = locations.at(-1)
  if (phone.isOnScreen) for (const watch of phone.watches) watch.onLocation(phone.lastKnown)

  const { task } = phone
  if (!task?.isRunning) return
  if (Platform.OS === 'android') {
    locations = locations.filter(({ timestamp }) => timestamp > task.lastTimestamp && (task.lastTimestamp = timestamp))
  }
  if (locations.length > 0) await runTask({ data: { locations }, error: null })
}

/** Core Location's failures reach the task as an error with no data, and end each watch. */
export async function failReceiver() {
  for (const watch of phone.watches) watch.onError?.('Location is unavailable')
  if (phone.task?.isRunning) await runTask({ data: null, error: { code: 1, message: 'kCLErrorDomain error 1' } })
}

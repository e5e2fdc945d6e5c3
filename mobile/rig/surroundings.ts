import { happen, wait } from './clock'
import { launch, pocket, startWithNoScreen } from './lifeCycle'
import { announceKeyboard } from './native/keyboard'
import { isPermitted, toLocation } from './native/location'
import { announceConnection } from './native/netInfo'
import { sendTaskEvent } from './native/taskManager'
import { isAndroid, phone } from './phone'
import { emit } from './process'

// What happens to a phone from outside the app.

async function setSignal(hasSignal) {
  phone.link.hasSignal = hasSignal
  await happen(announceConnection)
  await wait()
}

export const loseSignal = () => setSignal(false)
export const regainSignal = () => setSignal(true)

export const raiseKeyboard = (height = 300) => happen(() => announceKeyboard(height))
export const lowerKeyboard = () => happen(() => announceKeyboard(0))

function runLocationTask(body) {
  if (!phone.process) startWithNoScreen()

  return sendTaskEvent(phone.task.name, body)
}

/**
 * The receiver gets these fixes, each `{ accuracyM, at, lat, lon }`. Watches hear the last while the app is on screen.
 * The task hears them all, and the system starts the app for it if need be.
 */
export function receive(...fixes) {
  return happen(async () => {
    if (!phone.isServiceOn || !isPermitted()) return
    let locations = fixes.map(toLocation)
    phone.lastKnown = locations.at(-1)
    for (const watchId of phone.isOnScreen ? phone.process.watches.keys() : []) {
      emit('ExpoLocation.Expo.locationChanged', { location: phone.lastKnown, watchId })
    }

    const { task } = phone
    if (!task?.isRunning) return
    // LocationTaskConsumer.kt drops a fix that is not newer than the last.
    if (isAndroid) {
      locations = locations.filter(
        ({ timestamp }) => timestamp > task.lastTimestamp && (task.lastTimestamp = timestamp)
      )
    }
    if (locations.length > 0) void runLocationTask({ data: { locations }, error: null })
  })
}

/** Core Location's failures reach the task as an error with no data, and end each watch. */
export function failReceiver() {
  return happen(() => {
    for (const watchId of phone.process?.watches.keys() ?? []) {
      emit('ExpoLocation.Expo.locationError', { reason: 'Location is unavailable', watchId })
    }
    if (phone.task?.isRunning)
      void runLocationTask({ data: null, error: { code: 1, message: 'kCLErrorDomain error 1' } })
  })
}

const METRES_PER_DEGREE = 111_195

/** A place so many metres north of the yard. */
export function north(metres) {
  return { lat: 40 + metres / METRES_PER_DEGREE, lon: -77 }
}

/** Drives north at 600 m a minute, with a fix every 30 s. */
export async function drive(minutes, fromM = 0) {
  for (let step = 1; step <= minutes * 2; step += 1) {
    await wait(30_000)
    await receive(north(fromM + step * 300))
  }
}

/** Android's quick settings take only the focus. iOS's Control Centre makes the app inactive and active again. */
export async function changeQuickSettings(changes) {
  await happen(() => emit(isAndroid ? 'AppState.blur' : 'AppState.change', 'inactive'))
  Object.assign(phone, changes)
  await happen(() => emit(isAndroid ? 'AppState.focus' : 'AppState.change', 'active'))
  await wait()
}

/** The user leaves the app, changes something in the system's settings, and comes back. */
export async function changeSettings(changes) {
  await pocket()
  Object.assign(phone, changes)
  await launch()
}

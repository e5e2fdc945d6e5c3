import { colors } from '@constants/theme'
import { MOVED_M } from '@pli/domain/location/filter'
import type { Fix } from '@pli/domain/location/geo'
import { SECOND } from '@pli/domain/time'
import * as BackgroundTask from 'expo-background-task'
import * as Location from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { Linking, PermissionsAndroid, Platform } from 'react-native'

import type { TaskAccess } from '../locationAccess'
import { toFix } from '../systemLocation'

/** The system keeps this name across updates of the app. Renaming it unregisters the task on every phone. */
const TASK = 'location-pings'
const WAKE_TASK = 'location-deadlines'
/** The system has one worker for all background tasks, so this is the sync task's interval too. */
const WAKE_MINUTES = 15
const FIRST_ANDROID_THAT_ASKS_FOR_NOTICES = 33

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: MOVED_M,
  foregroundService: {
    killServiceOnDestroy: false,
    notificationBody: 'Your position stays on this phone. Tap to open the app.',
    notificationColor: colors.ink,
    notificationTitle: 'Background location is on'
  },
  // iOS would pause at the first long stop, and nothing resumes it.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Only a hint, which iOS ignores. The filter keeps pings a minute apart.
  timeInterval: 30 * SECOND
}

export const TRACKS_IN_BACKGROUND: boolean = true

/** An error comes with no data, and reaches `onFixes` as an empty batch. */
export function defineLocationTask(onFixes: (fixes: Fix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    onFixes(data?.locations?.map(toFix) ?? [])
  )
}

let waking: Promise<void> | undefined

/** Has the system run the wake task now and then. One that refuses leaves the work to the next fix. */
export function wakeRegularly(): Promise<void> {
  waking ??= BackgroundTask.registerTaskAsync(WAKE_TASK, { minimumInterval: WAKE_MINUTES }).catch(() => undefined)

  return waking
}

/** The task takes itself off the system's list once it is no longer wanted. */
export function defineWakeTask(work: () => Promise<void>, isWanted: () => boolean): void {
  async function leaveIfUnwanted(): Promise<void> {
    if (isWanted()) return
    waking = undefined
    await BackgroundTask.unregisterTaskAsync(WAKE_TASK)
  }

  TaskManager.defineTask(WAKE_TASK, async () => {
    await work()
    // Not awaited, so that the task ends first. Unregistering one that runs has Android cancel its worker.
    void leaveIfUnwanted()

    return BackgroundTask.BackgroundTaskResult.Success
  })
}

/** Registered, which is not to say delivering. */
export function isLocationTaskRegistered(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(TASK)
}

/** Starts the task, or starts it again. Android refuses unless the app is on screen. */
export function startLocationTask(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, OPTIONS)
}

export async function stopLocationTask(): Promise<void> {
  if (await isLocationTaskRegistered()) await Location.stopLocationUpdatesAsync(TASK)
}

export async function readTaskAccess(): Promise<TaskAccess> {
  if (Platform.OS === 'android') {
    const mustAsk = Platform.Version >= FIRST_ANDROID_THAT_ASKS_FOR_NOTICES
    const isNoticeBlocked = mustAsk && !(await PermissionsAndroid.check('android.permission.POST_NOTIFICATIONS'))

    return { canOfferAlways: false, isNoticeBlocked }
  }
  const { ios } = await Location.getForegroundPermissionsAsync()

  return { canOfferAlways: ios?.scope === 'whenInUse', isNoticeBlocked: false }
}

/** Resolves to false when Android no longer shows the prompt, and only its settings can allow the notice. */
export async function requestNotice(): Promise<boolean> {
  return (await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS')) !== 'never_ask_again'
}

/** For iOS only: Android's manifest lacks the permission on purpose, and would throw. */
export async function requestAlways(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync()
}

export function openBatterySettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS')
    : Linking.openSettings()
}

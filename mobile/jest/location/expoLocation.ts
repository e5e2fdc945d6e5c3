import { Platform } from 'react-native'

import { isPermitted, phone } from './phone'

const isAndroid = Platform.OS === 'android'

export const Accuracy = { Balanced: 3, High: 4 }

function requirePermission() {
  if (!isPermitted()) throw new Error('Not authorized to use location services')
}

export async function getForegroundPermissionsAsync() {
  const granted = isPermitted()
  const isUnasked = phone.permission === 'undetermined' && (isAndroid || phone.isServiceOn)
  const scope = phone.permission === 'always' ? 'always' : 'whenInUse'
  const details = isAndroid
    ? { android: { accuracy: granted ? (phone.isPrecise ? 'fine' : 'coarse') : 'none' } }
    : { ios: { accuracy: phone.isPrecise ? 'full' : 'reduced', scope: granted ? scope : 'none' } }

  return {
    ...details,
    canAskAgain: granted || isUnasked,
    expires: 'never',
    granted,
    status: granted ? 'granted' : isUnasked ? 'undetermined' : 'denied'
  }
}

export async function requestForegroundPermissionsAsync() {
  if ((await getForegroundPermissionsAsync()).status === 'undetermined') {
    phone.prompts.push('location')
    phone.permission = phone.answers.location
  }

  return getForegroundPermissionsAsync()
}

export async function requestBackgroundPermissionsAsync() {
  if (isAndroid) throw new Error('You need to add `ACCESS_BACKGROUND_LOCATION` to the AndroidManifest')
  // After "Allow Once" there is no prompt, and the request resolves as denied.
  if (phone.permission === 'whenInUse' && !phone.prompts.includes('always')) {
    phone.prompts.push('always')
    if (phone.answers.always) phone.permission = 'always'
  }
  const granted = phone.permission === 'always'

  return { canAskAgain: granted, expires: 'never', granted, status: granted ? 'granted' : 'denied' }
}

export async function hasServicesEnabledAsync() {
  return phone.isServiceOn
}

export async function getLastKnownPositionAsync() {
  requirePermission()

  return phone.lastKnown
}

export async function watchPositionAsync(options, onLocation, onError) {
  requirePermission()
  const watch = { onError, onLocation, options }
  phone.watches.add(watch)

  return { remove: () => phone.watches.delete(watch) }
}

export async function startLocationUpdatesAsync(name, options) {
  if (!isAndroid && !phone.isServiceOn) throw new Error('Location services are disabled')
  requirePermission()
  if (isAndroid && !options.foregroundService) throw new Error('Not authorized to use background location services')
  if (isAndroid && !phone.isOnScreen) {
    throw new Error('Foreground service cannot be started when the application is in the background')
  }
  // With location off, Android registers the task, requests nothing and reports success.
  phone.task = { lastTimestamp: 0, ...phone.task, isRunning: phone.isServiceOn, name, options }
}

export async function stopLocationUpdatesAsync(name) {
  if (phone.task?.name !== name) throw new Error(`Task '${name}' not found`)
  phone.task = null
}

export async function hasStartedLocationUpdatesAsync(name) {
  return phone.task?.name === name
}

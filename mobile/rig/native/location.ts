// expo-location: LocationModule.swift, LocationModule.kt and LocationTaskConsumer.kt.

import { isAndroid, isIos, phone } from '../phone'
import { native } from '../process'

export function isPermitted() {
  // iOS reports every app as denied while location services are off.
  return ['always', 'once', 'whenInUse'].includes(phone.permission) && (phone.isServiceOn || isAndroid)
}

export function toLocation({ accuracyM = 5, at = Date.now(), lat, lon }) {
  return {
    coords: { accuracy: phone.isPrecise ? accuracyM : 3000, latitude: lat, longitude: lon, speed: -1 },
    timestamp: isIos ? at + 0.25 : at
  }
}

function requirePermission() {
  if (!isPermitted()) throw new Error('Not authorized to use location services')
}

function foregroundPermission() {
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

export const ExpoLocation = {
  getForegroundPermissionsAsync: native(foregroundPermission),
  getLastKnownPositionAsync: native(({ maxAge = Infinity, requiredAccuracy = Infinity } = {}) => {
    requirePermission()
    const last = phone.lastKnown

    return last && Date.now() - last.timestamp <= maxAge && last.coords.accuracy <= requiredAccuracy ? last : null
  }),
  hasServicesEnabledAsync: native(() => phone.isServiceOn),
  hasStartedLocationUpdatesAsync: native(name => phone.task?.name === name),
  removeWatchAsync: native(id => void phone.process.watches.delete(id)),
  requestBackgroundPermissionsAsync: native(() => {
    if (isAndroid) throw new Error('You need to add `ACCESS_BACKGROUND_LOCATION` to the AndroidManifest')
    // After "Allow Once" there is no prompt, and the request resolves as denied.
    if (phone.permission === 'whenInUse' && !phone.prompts.includes('always')) {
      phone.prompts.push('always')
      if (phone.answers.always) phone.permission = 'always'
    }
    const granted = phone.permission === 'always'

    return { canAskAgain: granted, expires: 'never', granted, status: granted ? 'granted' : 'denied' }
  }),
  requestForegroundPermissionsAsync: native(() => {
    if (foregroundPermission().status === 'undetermined') {
      phone.prompts.push('location')
      phone.permission = phone.answers.location
    }

    return foregroundPermission()
  }),
  startLocationUpdatesAsync: native((name, options) => {
    if (isIos && !phone.isServiceOn) throw new Error('Location services are disabled')
    requirePermission()
    if (isAndroid && !options.foregroundService) throw new Error('Not authorized to use background location services')
    if (isAndroid && !phone.isOnScreen) {
      throw new Error('Foreground service cannot be started when the application is in the background')
    }
    // With location off, Android registers the task, requests nothing and reports success.
    phone.task = { lastTimestamp: 0, ...phone.task, isRunning: phone.isServiceOn, name, options }
  }),
  stopLocationUpdatesAsync: native(name => {
    if (phone.task?.name !== name) throw new Error(`Task '${name}' not found`)
    phone.task = null
  }),
  watchPositionImplAsync: native((id, options) => {
    requirePermission()
    // Unless told not to, Android asks the user to turn location on.
    if (isAndroid && !phone.isServiceOn && options.mayShowUserSettingsDialog !== false) {
      phone.prompts.push('locationSettings')
      throw new Error('Location request failed due to unsatisfied device settings')
    }
    phone.process.watches.set(id, options)
  })
}

import type { Fix } from '@pli/domain/location/geo'
import { SECOND } from '@pli/domain/time'
import * as Location from 'expo-location'
import { AppState, Linking, Platform } from 'react-native'

import type { LocationAccess } from './locationAccess'

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  // iOS dates fixes in fractions of a millisecond.
  return { accuracyM: coords.accuracy, at: Math.round(timestamp), lat: coords.latitude, lon: coords.longitude }
}

export async function readLocationAccess(): Promise<LocationAccess> {
  const [{ android, canAskAgain, ios, status }, isServiceOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.hasServicesEnabledAsync()
  ])

  return {
    canAsk: canAskAgain,
    isApproximate: android?.accuracy === 'coarse' || ios?.accuracy === 'reduced',
    isServiceOn,
    permission: status
  }
}

/** Android's quick settings switch location without the app ever leaving the front. */
export function onAccessMayHaveChanged(listener: () => void): void {
  if (Platform.OS === 'android') AppState.addEventListener('focus', listener)
}

export async function requestLocationPermission(): Promise<void> {
  await Location.requestForegroundPermissionsAsync()
}

/** Null where the app cannot open the place in which its permissions are changed. */
export const openLocationSettings: ((page: 'app' | 'service') => Promise<void>) | null = page =>
  page === 'service' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings()

/** What the system already knows, which costs no battery. */
export async function lastKnownFix(): Promise<Fix | null> {
  const location = await Location.getLastKnownPositionAsync()

  return location && toFix(location)
}

/** Runs the receiver until the returned function is called. After `onEnd`, no more fixes come. */
export async function watchFixes(onFix: (fix: Fix) => void, onEnd: () => void): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(
    // No distance filter, so that the position of someone standing at a pole stays fresh.
    {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
      timeInterval: 5 * SECOND
    },
    location => onFix(toFix(location)),
    onEnd
  )

  return () => subscription.remove()
}

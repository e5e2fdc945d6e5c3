import type { Point } from '@pli/domain/geo'
import { navigationLink } from '@utils/navigationLinks'
import { openURL } from 'expo-linking'
import { Platform } from 'react-native'

/** Rejects if the device has no navigation app. */
export async function openNavigationApp(to: Point): Promise<void> {
  await openURL(navigationLink(to, Platform.OS === 'ios'))
}

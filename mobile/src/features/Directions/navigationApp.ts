import type { Point } from '@pli/domain/location/geo'
import { openURL } from 'expo-linking'
import { Platform } from 'react-native'

import { navigationLink } from './utils/navigationLinks'

export const HAS_NAVIGATION_APP: boolean = true

/** Rejects if its user has removed the navigation app. */
export async function openNavigationApp(to: Point): Promise<void> {
  await openURL(navigationLink(to, Platform.OS === 'ios'))
}

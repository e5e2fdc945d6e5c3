import type { Point } from '@pli/domain/location/geo'

import { navigationLink } from './utils/navigationLinks'

const IS_APPLE = /iPhone|iPad|Macintosh/.test(navigator.userAgent)

/** Only where one comes with the system, since a browser does not tell whether an app took a link. */
export const HAS_NAVIGATION_APP: boolean = IS_APPLE || navigator.userAgent.includes('Android')

export async function openNavigationApp(to: Point): Promise<void> {
  // In a new window, since expo-linking would leave this page.
  window.open(navigationLink(to, IS_APPLE), '_blank', 'noopener')
}

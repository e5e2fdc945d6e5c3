import type { Point } from '@pli/domain/geo'
import { navigationLink } from '@utils/navigationLinks'

/** Rejects where no navigation app comes with the system, since a browser does not tell whether an app took a link. */
export async function openNavigationApp(to: Point): Promise<void> {
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent)
  if (!isApple && !navigator.userAgent.includes('Android')) throw new Error('No navigation app')
  // In a new window, since expo-linking would leave this page.
  window.open(navigationLink(to, isApple), '_blank', 'noopener')
}

import type { Point } from '@pli/domain/geo'
import { navigationLink } from '@utils/navigationLinks'

/** In a new window, since expo-linking would leave this page. A browser does not tell whether an app took the link. */
export async function openNavigationApp(to: Point): Promise<void> {
  window.open(navigationLink(to, /iPhone|iPad|Macintosh/.test(navigator.userAgent)), '_blank', 'noopener')
}

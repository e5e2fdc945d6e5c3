import { router, usePathname } from 'expo-router'
import { useEffect } from 'react'

import { useTappedLink } from './notifications'

/** Opens the screen of a tapped notification. After a launch it lets the home screen settle first, for Back to lead to. */
export function useOpenTappedNotification(): void {
  const link = useTappedLink()
  const pathname = usePathname()

  useEffect(() => {
    if (!link || pathname === '/') return
    useTappedLink.setState(null, true)
    // Pushed, so that a form in progress stays beneath it.
    if (link !== pathname) router.push(link)
  }, [link, pathname])
}

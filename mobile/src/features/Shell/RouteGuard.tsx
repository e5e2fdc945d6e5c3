import { router, useIsFocused } from 'expo-router'
import { useEffect, type ReactNode } from 'react'

import { AREA_HOMES, areaOfRoute, useArea } from './areas'

type RouteGuardProps = { children: ReactNode; routeName: string }

/** Shows a route only to those it is for, and sends anyone else to where they belong. */
export function RouteGuard({ children, routeName }: RouteGuardProps) {
  const area = useArea()
  const isFocused = useIsFocused()
  const isAllowed = areaOfRoute(routeName) === area

  useEffect(() => {
    if (isAllowed || !isFocused) return
    // Unwinding first leaves no way back into the area that was left.
    if (router.canDismiss()) router.dismissAll()
    else router.replace(AREA_HOMES[area])
  }, [area, isAllowed, isFocused])

  return isAllowed ? children : null
}

import { router, useIsFocused, useNavigation } from 'expo-router'
import { useEffect, type ReactNode } from 'react'

import { AREA_HOMES, areaOfRoute, useArea } from './areas'

type RouteGuardProps = { children: ReactNode; routeName: string }

/** Shows a route only to those it is for, and sends anyone else to where they belong. */
export function RouteGuard({ children, routeName }: RouteGuardProps) {
  const area = useArea()
  const isFocused = useIsFocused()
  const navigation = useNavigation()
  const isAllowed = areaOfRoute(routeName) === area

  useEffect(() => {
    if (isAllowed || !isFocused) return
    // Unwinding first leaves no way back into the area that was left.
    // The router's own `canDismiss` still sees the old stack at this point.
    if (navigation.getState()?.index) router.dismissAll()
    else router.replace(AREA_HOMES[area])
  }, [area, isAllowed, isFocused, navigation])

  return isAllowed ? children : null
}

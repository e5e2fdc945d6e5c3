import { EmptyState } from '@components/EmptyState'
import { Screen } from '@components/Screen'
import { useSteadyPosition } from '@modules/location/usePosition'
import { useIsLoaded } from '@modules/workspace/useRecords'

import { RouteView } from './RouteView'
import { useDestination, type Target } from './useDestination'
import { REROUTE_M } from './useDirections'

export function DirectionsScreen(target: Target) {
  const from = useSteadyPosition(REROUTE_M)
  const to = useDestination(target, from)
  const isLoaded = useIsLoaded('poles')

  return (
    <Screen isFullWidth isScrollable={false} subtitle={to?.title} title="Directions">
      {to && <RouteView from={from} to={to} />}
      {!to && !isLoaded && <EmptyState isLoading title="Fetching your lines" />}
      {!to && isLoaded && (
        <EmptyState
          icon="pin"
          message="It was deleted, or it is a line with no poles yet."
          title="This has no position"
        />
      )}
    </Screen>
  )
}

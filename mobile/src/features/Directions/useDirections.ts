import { queryClient } from '@api/queryClient'
import { request } from '@modules/session/request'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import type { Directions } from '@pli/domain/api/roads'
import type { Point } from '@pli/domain/location/geo'
import { SECOND } from '@pli/domain/time'
import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { coordinatePair } from './utils/navigationLinks'

/** How far the user moves before the route is asked for again. */
export const REROUTE_M = 150
/** On one bar of signal, the straight line now is worth more than a route in a minute. */
const PATIENCE_MS = 10 * SECOND

/** The route, asked for again as the user moves and when the connection comes or goes. It is never stored. */
export function useDirections(from: Point | null, to: Point) {
  const isOffline = useSyncStatus(status => status.isOffline)
  const path = from && `/route?from=${coordinatePair(from)}&to=${coordinatePair(to)}`
  const { data, isError, isFetching, refetch } = useQuery(
    {
      enabled: path !== null,
      gcTime: 0,
      placeholderData: keepPreviousData,
      queryFn: ({ signal }) => request<Directions>(path!, { signal, timeoutMs: PATIENCE_MS }),
      queryKey: [path, isOffline]
    },
    queryClient
  )
  const directions = isError || !from ? undefined : data

  return { directions, isFetching, isUnavailable: !directions && (isError || isOffline), retry: () => void refetch() }
}

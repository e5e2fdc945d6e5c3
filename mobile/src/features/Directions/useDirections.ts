import { isOffline as isLackOfSignal } from '@api/http'
import { queryClient } from '@api/queryClient'
import { useIsInFront } from '@hooks/useIsInFront'
import { request } from '@modules/session/request'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import type { Directions } from '@pli/domain/api/roads'
import { isRefusal } from '@pli/domain/api/errors'
import { distanceM, type Point } from '@pli/domain/location/geo'
import { SECOND } from '@pli/domain/time'
import { useQuery } from '@tanstack/react-query'
import { messageOf } from '@utils/messageOf'
import { useEffect, useId } from 'react'

import { coordinatePair } from './utils/navigationLinks'

/** How far the user moves before the route is asked for again. */
export const REROUTE_M = 150
/** A route that starts or ends this far from where it should is no longer the user's. */
const OUTDATED_M = 500
/** On one bar of signal, the straight line now is worth more than a route in a minute. */
const PATIENCE_MS = 10 * SECOND
const RETRY_MS = 20 * SECOND

/** A failure is an answer too, so that it stays on screen while the next attempt runs. */
type Answer = { cause?: string; directions?: Directions; from: Point; to: Point; wasOffline: boolean }

/** Nothing when the phone has no connection, which the screen's own message covers. */
function describeRouteFailure(error: unknown): string | undefined {
  if (isRefusal(error, 'unavailable')) return 'You have signal, but the server’s road service is not answering.'

  return isLackOfSignal(error) ? undefined : messageOf(error)
}

async function askForRoute(question: Answer, signal: AbortSignal): Promise<Answer> {
  const path = `/route?from=${coordinatePair(question.from)}&to=${coordinatePair(question.to)}`
  try {
    return { ...question, directions: await request<Directions>(path, { signal, timeoutMs: PATIENCE_MS }) }
  } catch (error) {
    return { ...question, cause: describeRouteFailure(error) }
  }
}

/**
 * The route, asked for again as the user moves and when the connection comes or goes, and only while the screen is in
 * front. It is never stored. Each request runs to its end: on a stalled link, one that gave way to the next would
 * never fail.
 */
export function useDirections(from: Point | null, to: Point) {
  const isOffline = useSyncStatus(status => status.isOffline)
  const mayAsk = useIsInFront() && from !== null
  const {
    data: answer,
    isFetching,
    refetch
  } = useQuery(
    {
      enabled: mayAsk,
      gcTime: 0,
      queryFn: ({ signal }) => askForRoute({ from: from!, to, wasOffline: isOffline }, signal),
      queryKey: ['route', useId()],
      refetchInterval: ({ state }) => (state.data?.directions ? false : RETRY_MS),
      staleTime: Infinity
    },
    queryClient
  )
  const driftM = answer && from ? Math.max(distanceM(answer.from, from), distanceM(answer.to, to)) : Infinity
  const isDue = mayAsk && !!answer && !isFetching && (driftM > 0 || answer.wasOffline !== isOffline)

  useEffect(() => {
    if (isDue) void refetch({ cancelRefetch: false })
  }, [answer, isDue, refetch])

  const directions = driftM < OUTDATED_M ? answer?.directions : undefined
  const hasFailed = !!answer && !answer.directions

  return {
    cause: answer?.cause,
    directions,
    isFetching,
    isUnavailable: !directions && (hasFailed || isOffline),
    retry: () => void refetch()
  }
}

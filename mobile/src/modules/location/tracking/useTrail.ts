import { useDerived } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { MapTrail } from '@modules/map/types'
import type { Pole } from '@pli/domain/assets/records'
import { trailOfShift } from '@pli/domain/location/trail'
import { useCallback, useMemo } from 'react'

import { useTracking } from './tracking'
import type { TrackingRecord } from './trackingRecord'

const NONE: Pole[] = []

export function useTruck(): TrackingRecord['journey']['truck'] {
  return useTracking(({ journey }) => journey.truck)
}

/** The shift's pings, the poles that the user inspected on it, and the truck. Empty while background location is off. */
export function useTrail(): Omit<MapTrail, 'inspected'> & { inspected: Pole[] } {
  const { userId } = useWorkspace().owner
  const pings = useTracking(state => state.filter.pings)
  const breaks = useTracking(state => state.journey.breaks)
  const truck = useTruck()
  const stretches = useMemo(() => trailOfShift(pings, breaks), [breaks, pings])
  const since = stretches[0]?.[0]?.at
  const inspected = useDerived(
    useCallback(
      records =>
        since === undefined
          ? NONE
          : records
              .where('inspections', 'inspectorId', userId)
              .flatMap(({ assetId, completedAt }) => (completedAt >= since && records.get('poles', assetId)) || []),
      [since, userId]
    )
  )

  return useMemo(() => ({ inspected, stretches, truck }), [inspected, stretches, truck])
}

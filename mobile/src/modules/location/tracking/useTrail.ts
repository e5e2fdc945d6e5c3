import { useNow } from '@hooks/useNow'
import type { Fix } from '@pli/domain/location/geo'
import dayjs from 'dayjs'
import { useMemo } from 'react'

import { useTracking } from './tracking'

/** Today's pings, oldest first. Empty while background location is off. */
export function useTrail(): Fix[] {
  const pings = useTracking(state => state.filter.pings)
  const midnight = dayjs(useNow()).startOf('day').valueOf()

  return useMemo(() => pings.filter(ping => ping.at >= midnight), [midnight, pings])
}

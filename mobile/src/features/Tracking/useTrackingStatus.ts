import { useNow } from '@hooks/useNow'
import { useTaskHealth } from '@modules/location/tracking/taskHealth'
import { useTracking } from '@modules/location/tracking/tracking'
import { useLocationAccess } from '@modules/location/usePosition'
import { SECOND } from '@pli/domain/time'

import { describeTracking } from './describeTracking'

export function useTrackingStatus(): ReturnType<typeof describeTracking> {
  return describeTracking({
    ...useTracking(),
    ...useTaskHealth(),
    access: useLocationAccess(),
    now: useNow(10 * SECOND)
  })
}

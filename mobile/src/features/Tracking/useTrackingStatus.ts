import { useNow } from '@hooks/useNow'
import { useLocationAccess } from '@hooks/usePosition'
import { SECOND } from '@pli/domain/time'
import { useTracking } from '@stores/tracking'

import { useTaskHealth } from './taskHealth'
import { describeTracking } from './utils/describeTracking'

export function useTrackingStatus(): ReturnType<typeof describeTracking> {
  return describeTracking({
    ...useTracking(),
    ...useTaskHealth(),
    access: useLocationAccess(),
    now: useNow(10 * SECOND)
  })
}

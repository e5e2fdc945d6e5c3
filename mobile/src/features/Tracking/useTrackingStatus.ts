import { useNow } from '@hooks/useNow'
import { usePositionStore } from '@modules/location/position'
import { holdReceiver } from '@modules/location/receiver'
import { useTaskHealth } from '@modules/location/tracking/taskHealth'
import { useTracking } from '@modules/location/tracking/tracking'
import { useLocationAccess } from '@modules/location/usePosition'
import { SECOND } from '@pli/domain/time'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'

import { describeTracking } from './describeTracking'

export function useTrackingStatus(): ReturnType<typeof describeTracking> {
  const record = useTracking()
  const isOn = !!record.consent
  // Only the screen's receiver tells a phone at rest from one that has lost GPS.
  useFocusEffect(useCallback(() => (isOn ? holdReceiver() : undefined), [isOn]))

  return describeTracking({
    ...record,
    ...useTaskHealth(),
    access: useLocationAccess(),
    now: useNow(10 * SECOND),
    position: usePositionStore(state => state.fix)
  })
}

import { distanceM, type Fix } from '@pli/domain/location/geo'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

import type { LocationAccess } from './locationAccess'
import { usePositionStore } from './position'
import { holdReceiver } from './receiver'

/** Runs the receiver while this screen is in front, without rendering again when a fix comes. */
export function useReceiver(): void {
  useFocusEffect(holdReceiver)
}

/** The user's position with its accuracy and time. It renders again on each fix, so call it in a small component. */
export function usePosition(): Fix | null {
  useReceiver()

  return usePositionStore(state => state.fix)
}

/**
 * A position that changes only once the user has moved by `stepM`, for ordering a list that should hold still. It waits
 * while the screen is behind another, so that a hidden list is not reordered all through a drive.
 */
export function useSteadyPosition(stepM: number): Fix | null {
  useReceiver()
  const [steady, setSteady] = useState(() => usePositionStore.getState().fix)
  useFocusEffect(
    useCallback(() => {
      const follow = () => {
        const { fix } = usePositionStore.getState()
        if (fix && steady ? distanceM(steady, fix) >= stepM : fix !== steady) setSteady(fix)
      }
      follow()

      return usePositionStore.subscribe(follow)
    }, [steady, stepM])
  )

  return steady
}

/** Null until the system has answered, which one of the hooks above has it do. */
export function useLocationAccess(): LocationAccess | null {
  return usePositionStore(state => state.access)
}

import { useIsInFront } from '@hooks/useIsInFront'
import { isPrecise } from '@pli/domain/location/fixes'
import { distanceM, type Fix } from '@pli/domain/location/geo'
import { useFocusEffect } from 'expo-router'
import { useState } from 'react'

import type { LocationAccess } from './locationAccess'
import { usePositionStore } from './position'
import { holdReceiver } from './receiver'

/** Runs the receiver while this screen is in front, without rendering again when a fix comes. */
export function useReceiver(): void {
  useFocusEffect(holdReceiver)
}

/**
 * A position that changes only once the user has moved by `stepM`, for ordering a list that should hold still.
 *
 * This is how every screen gets the position, and it stands still unless that screen is in front. So no route, address
 * or map tile follows the user from behind another screen or from a pocket, where background location goes on.
 */
export function useSteadyPosition(stepM: number): Fix | null {
  useReceiver()
  const isInFront = useIsInFront()
  const [held, setHeld] = useState<Fix | null>(null)
  const position = usePositionStore(({ fix }) => {
    if (!fix) return null
    const isNew = !held || distanceM(held, fix) >= stepM || isPrecise(held) !== isPrecise(fix)

    return isInFront && isNew ? fix : held
  })
  if (position !== held) setHeld(position)

  return position
}

/** The user's position with its accuracy and time. It renders again on each fix, so call it in a small component. */
export function usePosition(): Fix | null {
  return useSteadyPosition(0)
}

/** Null until the system has answered, which one of the hooks above has it do. */
export function useLocationAccess(): LocationAccess | null {
  return usePositionStore(state => state.access)
}

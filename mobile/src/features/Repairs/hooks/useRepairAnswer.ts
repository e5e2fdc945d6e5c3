import { useNow } from '@hooks/useNow'
import { useSteadyPosition } from '@modules/location/usePosition'
import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Point } from '@pli/domain/location/geo'
import { useMemo, useSyncExternalStore } from 'react'

import type { RepairFilter } from '../query/filter'
import { POSITION_STEP_M } from '../query/places'
import { needsPosition, openRepairQuery, type Answer } from '../query/repairQuery'

/** The repairs that pass a filter, kept up to date as records, time and the user's position change. */
export function useRepairAnswer(filter: RepairFilter): Answer & { now: number; position: Point | null } {
  const { records } = useWorkspace()
  const { crew, id, role } = useMe()
  const now = useNow()
  const fix = useSteadyPosition(POSITION_STEP_M)
  const position = needsPosition(filter) ? fix : null
  const read = useMemo(
    () => openRepairQuery(records, { filter, position, viewer: { crew, id, now, role } }),
    [crew, filter, id, now, position, records, role]
  )

  return { ...useSyncExternalStore(records.subscribe, read), now, position }
}

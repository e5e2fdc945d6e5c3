import { useDerived } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { groupRepairs } from '@pli/domain/repairs/reports/counts'
import { useDeferredValue, useMemo } from 'react'

import { useRepairAnswer } from '../hooks/useRepairAnswer'
import type { ChangeFilter } from '../hooks/useRepairFilter'
import { crewNames } from '../query/choices'
import { toggled, type RepairFilter } from '../query/filter'
import { ChipGroup } from './ChipGroup'

type CrewChipsProps = { filter: RepairFilter; onChange: ChangeFilter }

/** Each crew with the count that choosing it alone would list. */
export function CrewChips({ filter, onChange }: CrewChipsProps) {
  const { records } = useWorkspace()
  const crews = useDerived(crewNames)
  // The list answers first, and the counts follow.
  const counted = useDeferredValue(filter)
  const { repairs } = useRepairAnswer(
    useMemo<RepairFilter>(() => ({ ...counted, crews: [], sort: 'oldest' }), [counted])
  )
  const groups = groupRepairs(records, repairs, 'crew')
  if (crews.length === 0) return null

  return (
    <ChipGroup
      chosen={filter.crews}
      onToggle={crew => onChange({ crews: toggled(filter.crews, crew) })}
      options={crews.map(crew => ({ label: `${crew} (${groups.get(crew)?.length ?? 0})`, value: crew }))}
      title="Crew"
    />
  )
}

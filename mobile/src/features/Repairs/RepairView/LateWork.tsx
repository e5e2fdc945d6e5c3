import { Notice } from '@components/Notice'
import type { LiveRecords } from '@database/liveRecords'
import { useDerived } from '@modules/workspace/useRecords'
import { useMe } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { useCallback } from 'react'

import { repairTitle } from '../utils/wording'

function lateWorkOf(records: LiveRecords, userId: string): Repair[] {
  return records
    .all('repairs')
    .filter(
      repair =>
        repair.hasLateEvidence &&
        repair.assigneeId !== userId &&
        records.where('events', 'repairId', repair.id).some(event => event.isStale && event.actorId === userId)
    )
}

type LateWorkProps = { onOpen: (id: string) => void }

/** Says what became of a job that was finished offline and had been taken away meanwhile, until that is reviewed. */
export function LateWork({ onOpen }: LateWorkProps) {
  const { id } = useMe()
  const repairs = useDerived(useCallback((records: LiveRecords) => lateWorkOf(records, id), [id]))

  return repairs.map(repair => (
    <Notice
      icon="flag"
      key={repair.id}
      message={`${repairTitle(repair)} is no longer your job. What you sent is kept for the coordinator.`}
      onPress={() => onOpen(repair.id)}
    />
  ))
}

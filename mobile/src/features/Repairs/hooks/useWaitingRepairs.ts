import { useNow } from '@hooks/useNow'
import { useDerived } from '@modules/workspace/useRecords'
import { useMe } from '@modules/workspace/useWorkspace'
import { can } from '@pli/domain/members/rights'
import { queueTests } from '@pli/domain/repairs/reports/queues'
import { isInField } from '@pli/domain/repairs/status'
import { useCallback } from 'react'

/** The count on the Repairs tab: the user's own jobs, or for a coordinator whatever is to assign, decide or verify. */
export function useWaitingRepairs(): number {
  const { crew, id, role } = useMe()
  const now = useNow()

  return useDerived(
    useCallback(
      records => {
        if (!can(role, 'coordinateRepairs')) return records.where('repairs', 'assigneeId', id).filter(isInField).length
        const { assign, attention, verify } = queueTests(records, { crew, id, now, role })

        return records.all('repairs').filter(repair => assign(repair) || verify(repair) || attention(repair)).length
      },
      [crew, id, now, role]
    )
  )
}

import { useDerived } from '@modules/workspace/useRecords'
import { useMe } from '@modules/workspace/useWorkspace'
import { can } from '@pli/domain/members/rights'
import { isInField } from '@pli/domain/repairs/status'
import { useCallback } from 'react'

import { needsReview } from '../query/queues'

/** The count on the Repairs tab: the user's own jobs, or for a coordinator whatever is to assign or to verify. */
export function useWaitingRepairs(): number {
  const { id, role } = useMe()

  return useDerived(
    useCallback(
      records =>
        can(role, 'coordinateRepairs')
          ? records.all('repairs').filter(repair => repair.status === 'open' || needsReview(repair)).length
          : records.where('repairs', 'assigneeId', id).filter(isInField).length,
      [id, role]
    )
  )
}

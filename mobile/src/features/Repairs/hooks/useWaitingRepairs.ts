import type { LiveRecords } from '@database/liveRecords'
import { useDerived } from '@modules/workspace/useRecords'
import { useMe } from '@modules/workspace/useWorkspace'
import { useCallback } from 'react'

import { countWaiting } from '../query/queues'

/** The count on the Repairs tab. */
export function useWaitingRepairs(): number {
  const { id, role } = useMe()

  return useDerived(useCallback((records: LiveRecords) => countWaiting(records, { id, role }), [id, role]))
}

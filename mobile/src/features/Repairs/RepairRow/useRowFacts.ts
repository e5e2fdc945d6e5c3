import type { LiveRecords } from '@database/liveRecords'
import { useDerived, useRecord } from '@modules/workspace/useRecords'
import { useCan, useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { linesOf } from '@pli/domain/repairs/reports/facts'
import { useCallback } from 'react'

import { describeLine } from '../utils/wording'
import { describeDispatch, rowFlagOf } from './rowWords'

/** What a phone's row and a table's row both say, from the records around the repair. */
export function useRowFacts(repair: Repair, now: number) {
  const { records } = useWorkspace()
  const me = useMe()
  const isCoordinator = useCan('coordinateRepairs')
  const line = useRecord('lines', repair.lineId)
  const assignee = useRecord('members', repair.assigneeId)
  const flag = useDerived(useCallback((live: LiveRecords) => rowFlagOf(live, repair, me, now), [me, now, repair]))
  const person = assignee?.id === me.id ? null : assignee?.name
  const ends = repair.lineId === null ? linesOf(records, repair).map(each => each.name) : []

  return {
    dispatch: isCoordinator ? describeDispatch(repair, now) : null,
    flag,
    line: repair.lineId === null ? ends.join(', ') || 'Substation' : describeLine(repair, line),
    /** The crew that may start it, or else the assignee unless that is the user. */
    who: repair.isCrewJob && repair.status === 'assigned' ? repair.crew : person
  }
}

import { useRecord, useRecordsWhere } from '@modules/workspace/useRecords'
import { useCan, useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { linesOf } from '@pli/domain/repairs/reports/facts'

import { describeLine } from '../utils/wording'
import { describeDispatch, isLikelyRepeat, rowFlagOf } from './rowWords'

/** What a phone's row and a table's row both say, from the records around the repair. */
export function useRowFacts(repair: Repair, now: number) {
  const { records } = useWorkspace()
  const me = useMe()
  const isCoordinator = useCan('coordinateRepairs')
  const line = useRecord('lines', repair.lineId)
  const assignee = useRecord('members', repair.assigneeId)
  const atAsset = useRecordsWhere('repairs', 'assetId', isCoordinator ? repair.assetId : null)
  const person = assignee?.id === me.id ? 'You' : assignee?.name
  const isForCrew = repair.isCrewJob && repair.status === 'assigned'
  const ends = repair.lineId === null ? linesOf(records, repair).map(each => each.name) : []

  return {
    flag: rowFlagOf(records, repair, me, now),
    line: repair.lineId === null ? ends.join(', ') || 'Substation' : describeLine(repair, line),
    /** For the coordinator, beside the status. */
    remark: isCoordinator
      ? (describeDispatch(repair, now) ?? (isLikelyRepeat(repair, atAsset) ? 'likely a repeat' : null))
      : null,
    who: repair.assigneeId === null ? 'Unassigned' : isForCrew ? `${repair.crew} (${person})` : person
  }
}

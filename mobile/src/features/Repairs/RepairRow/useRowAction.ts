import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Member } from '@pli/domain/members/records'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Repair } from '@pli/domain/repairs/records'

import { callableCoordinators, callMember, isCallable } from '../useCases/callMember'
import { openFinishScreen } from '../utils/links'
import type { RowAction } from './rowActions'

const LOOKS = {
  assign: { icon: 'assign', label: 'Assign' },
  call: { icon: 'phone', label: 'Call a coordinator' },
  callCrew: { icon: 'phone', label: 'Call crew' },
  finish: { icon: 'check', label: 'Mark done' },
  review: { icon: 'checkCircle', label: 'Review' },
  start: { icon: 'play', label: 'Start' }
} as const

export type Row = { onAssign: (repairs: Repair[]) => void; onOpen: (id: string) => void; repair: Repair }

/** Takes the step that the repair is waiting for. Review only opens it: nobody verifies or decides on work unseen. */
export function useRowAction(action: RowAction, { onAssign, onOpen, repair }: Row) {
  const { issue, records } = useWorkspace()

  function call(member: Member | undefined): void {
    if (isCallable(member)) callMember(member)
    else onOpen(repair.id)
  }

  const { run } = useAction(
    {
      assign: () => onAssign([repair]),
      call: () => call(callableCoordinators(records.all('members'))[0]),
      callCrew: () => call(records.get('members', repair.assigneeId!)),
      finish: () => openFinishScreen(repair.id),
      review: () => onOpen(repair.id),
      start: () => issue('startRepair', moveOn(repair))
    }[action]
  )

  return { ...LOOKS[action], run }
}

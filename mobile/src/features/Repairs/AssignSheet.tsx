import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { Sheet } from '@components/Sheet'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { isInField, isUnfinished } from '@pli/domain/repairs/status'
import { formatCount } from '@utils/formatCount'

import { AssigneeList, type Assignee } from './sheets/AssigneeList'
import { describeStarted, isStarted } from './sheets/startedWork'
import { nameAssignee, useAssignment } from './sheets/useAssignment'
import { subjectOf, useRepairAction } from './sheets/useRepairAction'

type AssignSheetProps = { onAssigned?: () => void; onClose: () => void; repairs: readonly Repair[] }

export function AssignSheet({ onAssigned, onClose, repairs: given }: AssignSheetProps) {
  const { records } = useWorkspace()
  const { act, finish, repairs: opened } = useRepairAction({ onClose, onDone: onAssigned, repairs: given })
  const repairs = opened.filter(isUnfinished)
  const { assign, fields, isDirty, repairsFor } = useAssignment(repairs, act)

  const { run: assignTo } = useAction(async (assignee: Assignee) => {
    const chosen = repairsFor(assignee)
    if (chosen.length === 0) return showToast(`That changes nothing. ${assignee.member.name} has all that can move.`)
    const taken = chosen.filter(repair => isInField(repair) && repair.assigneeId !== assignee.member.id)
    const started = taken.filter(isStarted)
    const left =
      repairs.filter(each => isStarted(each) && each.assigneeId !== assignee.member.id).length - started.length
    const held = chosen.filter(repair => repair.holdReason).length
    const warnings = [
      taken.length > 0 && `This takes ${formatCount(taken.length, 'job')} from someone else.`,
      describeStarted(records, started),
      left > 0 && `It leaves out ${formatCount(left, 'started job')}.`,
      held > 0 && `${formatCount(held, 'job')} will stay on hold.`
    ]
    const question = {
      confirmLabel: `Assign ${formatCount(chosen.length, 'repair')}`,
      message: warnings.filter(Boolean).join(' ') || undefined,
      title: `Assign ${subjectOf(chosen)} to ${nameAssignee(assignee)}?`
    }
    if ((repairs.length > 1 || started.length > 0) && !(await askToConfirm(question))) return
    finish((await assign(chosen, assignee)) && `${subjectOf(chosen)} assigned to ${nameAssignee(assignee)}.`)
  })

  return (
    <Sheet isDirty={isDirty} onClose={onClose} subtitle={subjectOf(repairs)} title="Assign to">
      {fields}
      <AssigneeList onChoose={assignTo} onLeave={onClose} repairs={repairs} />
    </Sheet>
  )
}

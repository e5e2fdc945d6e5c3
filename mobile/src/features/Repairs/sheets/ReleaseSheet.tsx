import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { Notice } from '@components/Notice'
import { askToConfirm } from '@components/Overlays/overlays'
import { Section } from '@components/Section'
import { Segments } from '@components/Segments'
import { Sheet } from '@components/Sheet'
import { useAction } from '@hooks/useAction'
import { useNameOf } from '@modules/members/useNameOf'
import { useCan, useWorkspace } from '@modules/workspace/useWorkspace'
import { holdsOf } from '@pli/domain/repairs/holds'
import { HOLD_LABELS, type HoldReason, type Repair } from '@pli/domain/repairs/records'
import { isClosed, isUnfinished } from '@pli/domain/repairs/status'
import { formatCount } from '@utils/formatCount'
import { useState } from 'react'

import { joinFacts } from '../utils/wording'
import { AssigneeList, type Assignee } from './AssigneeList'
import { describeStarted, isStarted } from './startedWork'
import { nameAssignee, useAssignment } from './useAssignment'
import { subjectOf, useRepairAction, type RepairSheetProps } from './useRepairAction'

const NOT_A_CLEARANCE = 'Ending a hold is not a clearance. Treat the line as live until the control room gives one.'

type ReleaseSheetProps = RepairSheetProps & {
  /** The reason to begin with, such as the filter's. */
  reason?: HoldReason
}

/** Ends the holds of one reason that it lists. A coordinator can assign the same repairs with the same tap. */
export function ReleaseSheet(props: ReleaseSheetProps) {
  const { records } = useWorkspace()
  const nameOf = useNameOf()
  const isCoordinator = useCan('coordinateRepairs')
  const { act, finish, repairs: given } = useRepairAction(props)
  const unclosed = given.filter(repair => !isClosed(repair))
  const reasons = [...new Set(unclosed.flatMap(holdsOf).map(hold => hold.reason))].filter(
    each => isCoordinator || each !== 'outage'
  )
  const [reason, setReason] = useState(props.reason ?? (reasons.length === 1 ? reasons[0] : undefined))
  const listedOf = (repair: Repair) => holdsOf(repair).filter(hold => hold.reason === reason)
  const repairs = unclosed.filter(repair => listedOf(repair).length > 0)
  const listed = repairs.flatMap(listedOf)
  const stillHeld = repairs.filter(repair => holdsOf(repair).some(hold => hold.reason !== reason)).length
  const assignable = repairs.filter(isUnfinished)
  const { assign, fields, isDirty, repairsFor } = useAssignment(assignable, act)

  const release = useAction(async (assignee?: Assignee) => {
    const chosen = assignee ? repairsFor(assignee) : []
    const taken = chosen.filter(repair => isStarted(repair) && repair.assigneeId !== assignee?.member.id)
    const question = { confirmLabel: 'Take started work', message: describeStarted(records, taken), title: 'Reassign?' }
    if (taken.length > 0 && !(await askToConfirm(question))) return
    const isReleased = await act('releaseHolds', repairs, batch => ({
      reason: reason!,
      releases: batch.map(repair => ({ holdIds: listedOf(repair).map(hold => hold.id), repairId: repair.id }))
    }))
    const isAssigned = !assignee || (await assign(chosen, assignee))
    const assigned =
      chosen.length > 0 ? ` ${formatCount(chosen.length, 'job')} assigned to ${nameAssignee(assignee!)}.` : ''
    finish(isReleased && isAssigned && `Hold ended on ${subjectOf(repairs)}.${assigned}`)
  })

  const label = repairs.length > 1 ? `Release ${formatCount(repairs.length, 'repair')}` : 'End this hold'

  return (
    <Sheet
      footer={<Button isDisabled={repairs.length === 0} label={label} onPress={() => release.run()} />}
      isDirty={isDirty}
      onClose={props.onClose}
      subtitle={subjectOf(reason ? repairs : unclosed)}
      title={reason ? `End the hold for ${HOLD_LABELS[reason].toLowerCase()}` : 'Which hold ends?'}
    >
      {reasons.length > 1 && (
        <Block>
          <Segments
            label="Reason"
            onChange={setReason}
            options={reasons.map(value => ({ label: HOLD_LABELS[value], value }))}
            value={reason}
          />
        </Block>
      )}
      {reason === 'outage' && <Notice icon="warning" kind="warning" message={NOT_A_CLEARANCE} />}
      {[...new Map(listed.map(hold => [hold.id, hold])).values()].map(({ by, id, note }) => (
        <ListRow
          icon="pause"
          key={id}
          subtitle={joinFacts(by && `Held by ${nameOf(by)}`, note)}
          title={subjectOf(repairs.filter(repair => listedOf(repair).some(hold => hold.id === id)))}
        />
      ))}
      {stillHeld > 0 && (
        <Notice icon="info" message={`${formatCount(stillHeld, 'repair')} will stay on hold for another reason.`} />
      )}
      {isCoordinator && assignable.length > 0 && (
        <Section title="Or release and assign to">
          {fields}
          <AssigneeList onChoose={release.run} onLeave={props.onClose} repairs={assignable} />
        </Section>
      )}
    </Sheet>
  )
}

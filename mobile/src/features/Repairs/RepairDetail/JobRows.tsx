import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { Tile } from '@components/Tile'
import { useAction } from '@hooks/useAction'
import { useRecord } from '@modules/workspace/useRecords'
import { useCan, useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Repair } from '@pli/domain/repairs/records'
import { isUnfinished } from '@pli/domain/repairs/status'
import { formatMoment } from '@utils/formatTime'
import { useState } from 'react'

import { callMember, isCallable } from '../useCases/callMember'
import { joinFacts } from '../utils/wording'
import { DueDateSheet } from './DueDateSheet'
import { HoldSheet } from './HoldSheet'

type PersonRowProps = { memberId: string | null; part: string }

function PersonRow({ memberId, part }: PersonRowProps) {
  const me = useMe()
  const member = useRecord('members', memberId)
  if (!member) return null
  const call = member.id !== me.id && isCallable(member) && (
    <Tile icon="phone" label={`Call ${member.name}`} onPress={() => callMember(member)} />
  )

  return <ListRow actions={call} icon="user" subtitle={joinFacts(part, member.crew)} title={member.name} />
}

type JobRowsProps = { now: number; repair: Repair }

/** Who is on the job, when it is due, and whether it is waiting for something. */
export function JobRows({ now, repair }: JobRowsProps) {
  const { issue } = useWorkspace()
  const me = useMe()
  const isCoordinator = useCan('coordinateRepairs')
  const canHold = useCan('holdRepairs') && isUnfinished(repair) && (isCoordinator || repair.assigneeId === me.id)
  const [sheet, setSheet] = useState<'due' | 'hold'>()
  const resume = useAction(() => issue('holdRepair', { ...moveOn(repair), holdReason: null, note: '' }))
  const close = () => setSheet(undefined)

  return (
    <Section title="The job">
      <PersonRow memberId={repair.assigneeId} part="Assignee" />
      <PersonRow memberId={repair.reporterId} part="Reporter" />
      <ListRow
        icon="calendar"
        onPress={isCoordinator && repair.status !== 'verified' ? () => setSheet('due') : undefined}
        title="Due date"
        value={formatMoment(repair.dueAt, now)}
      />
      {canHold && !repair.holdReason && <ListRow icon="pause" onPress={() => setSheet('hold')} title="Put on hold" />}
      {canHold && repair.holdReason && (
        <ListRow hasChevron={false} icon="play" onPress={resume.run} title="End the hold" />
      )}
      {sheet === 'due' && <DueDateSheet onClose={close} repair={repair} />}
      {sheet === 'hold' && <HoldSheet onClose={close} repair={repair} />}
    </Section>
  )
}

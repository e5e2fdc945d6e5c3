import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { Tile } from '@components/Tile'
import { AccessNotes } from '@modules/assets/AccessNotes'
import { useRecord } from '@modules/workspace/useRecords'
import { useCan, useMe } from '@modules/workspace/useWorkspace'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import type { Repair } from '@pli/domain/repairs/records'
import { dispatchOf, isClosed, isInField, isJobOf, isUnfinished } from '@pli/domain/repairs/status'
import { formatDay, formatMoment } from '@utils/formatTime'
import { useState } from 'react'

import { RecordRow } from '../Export/RecordRow'
import { DueDateSheet } from '../sheets/DueDateSheet'
import { HoldSheet } from '../sheets/HoldSheet'
import { RegradeSheet } from '../sheets/RegradeSheet'
import { WithdrawSheet } from '../sheets/WithdrawSheet'
import { callMember, isCallable } from '../useCases/callMember'
import { openReportScreen } from '../utils/links'
import { joinFacts } from '../utils/wording'

const STAGE_LABELS = { on_phone: 'on their phone', seen: 'seen', sent: 'sent' }

type PersonRowProps = { memberId: string | null; part: string }

function PersonRow({ memberId, part }: PersonRowProps) {
  const me = useMe()
  const member = useRecord('members', memberId)
  if (!member) return null
  const call = member.id !== me.id && isCallable(member) && (
    <Tile icon="phone" label={`Call ${member.name}`} onPress={() => callMember(member)} />
  )

  return <ListRow actions={call} icon="user" subtitle={part} title={member.name} />
}

function describeAssignment(repair: Repair, now: number): string {
  const dispatch = dispatchOf(repair)
  const crew = repair.doneAt === null ? repair.crew : repair.doneCrew
  const part = dispatch && repair.isCrewJob ? `Lead of ${crew}, any of whom may start` : joinFacts('Assignee', crew)

  return joinFacts(part, dispatch && `${STAGE_LABELS[dispatch.stage]} ${formatMoment(dispatch.since, now)}`)
}

type JobRowsProps = { now: number; repair: Repair }

/** Who is on the job, when it is due, and what this user can do about it besides the next step. */
export function JobRows({ now, repair }: JobRowsProps) {
  const me = useMe()
  const isCoordinator = useCan('coordinateRepairs')
  const isOwn = useCan('workOnRepairs') && isJobOf(repair, me) && isInField(repair)
  const canPlan = isCoordinator && isUnfinished(repair)
  const canDecide = isCoordinator && !isClosed(repair)
  const [sheet, setSheet] = useState<'due' | 'hold' | 'regrade' | 'withdraw'>()
  const shared = { onClose: () => setSheet(undefined), repairs: [repair] }
  const { dueAt, firstDueAt, firstSeverity, severity } = repair
  const isRegraded = !!firstSeverity && firstSeverity !== severity

  return (
    <Section title="The job">
      <PersonRow memberId={repair.assigneeId} part={describeAssignment(repair, now)} />
      <PersonRow memberId={repair.reporterId} part="Reporter" />
      <AccessNotes assetId={repair.assetId} assetType={repair.assetType} />
      <ListRow
        icon="calendar"
        onPress={canPlan ? () => setSheet('due') : undefined}
        subtitle={firstDueAt && firstDueAt !== dueAt ? `First due ${formatDay(firstDueAt, now)}` : undefined}
        title="Due date"
        value={formatMoment(dueAt, now)}
      />
      {(canDecide || isRegraded) && (
        <ListRow
          icon="warning"
          onPress={canDecide ? () => setSheet('regrade') : undefined}
          subtitle={isRegraded ? `Found as ${RATING_LABELS[firstSeverity].toLowerCase()}` : undefined}
          title="Severity"
          value={RATING_LABELS[severity]}
        />
      )}
      {(canPlan || isOwn) && <ListRow icon="pause" onPress={() => setSheet('hold')} title="Put on hold" />}
      {isOwn && <ListRow icon="flag" onPress={() => openReportScreen(repair.id)} title="Report a problem" />}
      {canDecide && <ListRow icon="minus" onPress={() => setSheet('withdraw')} title="Withdraw" />}
      {isCoordinator && <RecordRow repairs={[repair]} />}
      {sheet === 'due' && <DueDateSheet {...shared} />}
      {sheet === 'hold' && <HoldSheet {...shared} />}
      {sheet === 'regrade' && <RegradeSheet {...shared} />}
      {sheet === 'withdraw' && <WithdrawSheet {...shared} />}
    </Section>
  )
}

import { Segments } from '@components/Segments'
import { Text } from '@components/Text'
import { moveOn } from '@pli/domain/repairs/moves'
import { HOLD_LABELS, HOLD_REASONS, type HoldReason } from '@pli/domain/repairs/records'
import { isUnfinished } from '@pli/domain/repairs/status'
import { useState } from 'react'

import { ReasonSheet } from './ReasonSheet'
import { repairIdsOf, subjectOf, useRepairAction, type RepairSheetProps } from './useRepairAction'

const OPTIONS = HOLD_REASONS.map(value => ({ label: HOLD_LABELS[value], value }))

export function HoldSheet(props: RepairSheetProps) {
  const { act, finish, repairs: given } = useRepairAction(props)
  const repairs = given.filter(isUnfinished)
  const [reason, setReason] = useState<HoldReason | null>(null)

  async function hold(note: string): Promise<void> {
    const isInTime = await (repairs.length === 1
      ? act('holdRepair', repairs, ([repair]) => ({ ...moveOn(repair!), holdReason: reason, note }))
      : act('holdRepairs', repairs, batch => ({ note, reason: reason!, repairIds: repairIdsOf(batch) })))
    finish(isInTime && `${subjectOf(repairs)} put on hold.`)
  }

  return (
    <ReasonSheet
      action="Put on hold"
      isDisabled={!reason || repairs.length === 0}
      isOptional
      label="Note (optional)"
      onClose={props.onClose}
      onSave={hold}
      subtitle={subjectOf(repairs)}
      title="What is it waiting for?"
    >
      <Segments isTall label="Reason" onChange={setReason} options={OPTIONS} value={reason} />
      {repairs.some(repair => repair.assigneeId) && (
        <Text color="muted" variant="caption">
          Others learn of a hold only when their phones sync. Call anyone who must stop now.
        </Text>
      )}
    </ReasonSheet>
  )
}

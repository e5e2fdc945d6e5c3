import { Segments } from '@components/Segments'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { moveOn } from '@pli/domain/repairs/moves'
import { HOLD_LABELS, HOLD_REASONS, type HoldReason, type Repair } from '@pli/domain/repairs/records'
import { useState } from 'react'

import { ReasonSheet } from './ReasonSheet'

const OPTIONS = HOLD_REASONS.map(value => ({ label: HOLD_LABELS[value], value }))

type HoldSheetProps = { onClose: () => void; repair: Repair }

export function HoldSheet({ onClose, repair }: HoldSheetProps) {
  const { issue } = useWorkspace()
  const [holdReason, setHoldReason] = useState<HoldReason | null>(null)

  return (
    <ReasonSheet
      action="Put on hold"
      isDisabled={!holdReason}
      isOptional
      label="Note (optional)"
      onClose={onClose}
      onSave={note => issue('holdRepair', { ...moveOn(repair), holdReason, note })}
      title="What is it waiting for?"
    >
      <Segments isTall label="Reason" onChange={setHoldReason} options={OPTIONS} value={holdReason} />
    </ReasonSheet>
  )
}

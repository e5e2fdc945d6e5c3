import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { useCan, useMe } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { isToVerify, isUnfinished } from '@pli/domain/repairs/status'
import { useState } from 'react'

import { AssignSheet } from '../AssignSheet'
import { useShortcuts } from '../hooks/useShortcuts'
import { NextButton } from '../RepairRow/NextButton'
import { openDirections } from '../utils/links'
import { nextActionOf } from '../utils/nextAction'
import { VerifyActions } from './VerifyActions'

type MainActionsProps = { onNext: (id: string | null) => void; repair: Repair }

/** Under the thumb: this user's next step, and the way there. */
export function MainActions({ onNext, repair }: MainActionsProps) {
  const isCoordinator = useCan('coordinateRepairs')
  const action = nextActionOf(repair, useMe())
  const [toAssign, setToAssign] = useState<Repair[]>()
  const canAssign = isCoordinator && isUnfinished(repair)
  const isOwnStep = action === 'start' || action === 'finish'
  useShortcuts(canAssign ? { 'Control+Enter': () => setToAssign([repair]) } : {})
  if (isCoordinator && isToVerify(repair)) return <VerifyActions onNext={onNext} repair={repair} />

  return (
    <>
      <ButtonRow>
        {isOwnStep && <NextButton action={action} onAssign={setToAssign} onOpen={onNext} repair={repair} />}
        {canAssign && (
          <Button
            icon="assign"
            isWide
            label={repair.assigneeId ? 'Reassign' : 'Assign'}
            onPress={() => setToAssign([repair])}
          />
        )}
        <Button
          icon="navigation"
          isWide={!isOwnStep && !canAssign}
          label="Directions"
          onPress={() => openDirections(repair)}
          variant="secondary"
        />
      </ButtonRow>
      {toAssign && <AssignSheet onClose={() => setToAssign(undefined)} repairs={toAssign} />}
    </>
  )
}

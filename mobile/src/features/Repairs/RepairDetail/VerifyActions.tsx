import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { showToast } from '@components/Overlays/overlays'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Repair } from '@pli/domain/repairs/records'
import { isToVerify } from '@pli/domain/repairs/status'
import { useEffect, useMemo, useState } from 'react'

import { useRepairAnswer } from '../hooks/useRepairAnswer'
import { useRepairFilter } from '../hooks/useRepairFilter'
import { useShortcuts } from '../hooks/useShortcuts'
import { repairTitle } from '../utils/wording'
import { ReasonSheet } from '../sheets/ReasonSheet'

/** The next repair's button appears where the last one's was, so a double tap would verify it unseen. */
const DOUBLE_TAP_MS = 400

type VerifyActionsProps = { onNext: (id: string | null) => void; repair: Repair }

/** Verifies or sends back, then moves on to the next done repair of the current filter. */
export function VerifyActions({ onNext, repair }: VerifyActionsProps) {
  const { issue } = useWorkspace()
  const [filter] = useRepairFilter()
  const { repairs } = useRepairAnswer(useMemo(() => ({ ...filter, queue: 'verify' }), [filter]))
  const [isArmed, setIsArmed] = useState(false)
  const [isSendingBack, setIsSendingBack] = useState(false)
  const at = repairs.findIndex(each => each.id === repair.id)
  const next = [...repairs.slice(at + 1), ...repairs].find(each => isToVerify(each) && each.id !== repair.id)

  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS)

    return () => clearTimeout(timer)
  }, [])

  function moveOnWith(outcome: string): void {
    showToast(`${repairTitle(repair)} ${outcome}.`)
    if (next) onNext(next.id)
  }

  const verify = useAction(async () => {
    await issue('verifyRepair', moveOn(repair))
    moveOnWith('verified')
  })

  async function sendBack(reason: string): Promise<void> {
    await issue('sendBackRepair', { ...moveOn(repair), reason })
    setIsSendingBack(false)
    moveOnWith('sent back')
  }

  useShortcuts(isArmed ? { 'Control+Enter': verify.run } : {})

  return (
    <>
      <ButtonRow>
        <Button label="Send back" onPress={() => setIsSendingBack(true)} variant="secondary" />
        <Button
          icon="check"
          isDisabled={!isArmed}
          isWide
          label={next ? 'Verify and next' : 'Verify'}
          onPress={verify.run}
        />
      </ButtonRow>
      {isSendingBack && (
        <ReasonSheet
          action="Send back"
          label="What is still wrong"
          onClose={() => setIsSendingBack(false)}
          onSave={sendBack}
          title="Send back to the crew"
        />
      )}
    </>
  )
}

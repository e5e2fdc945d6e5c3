import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import { useAction } from '@hooks/useAction'
import { useNameOf } from '@modules/members/useNameOf'
import { useRecord, useRecordsWhere } from '@modules/workspace/useRecords'
import { useCan, useWorkspace } from '@modules/workspace/useWorkspace'
import { WITHDRAWAL_LABELS, type Repair } from '@pli/domain/repairs/records'
import { isClosed } from '@pli/domain/repairs/status'
import { formatMoment } from '@utils/formatTime'
import { useState } from 'react'

import { MergeSheet } from '../sheets/MergeSheet'
import { likenessOf } from '../utils/relatedWork'
import { repairNumber } from '../utils/wording'

type WithdrawalNoticesProps = { now: number; onOpen: (id: string) => void; repair: Repair }

/** Why a repair was withdrawn, or else the likely repeat that it could be merged with. */
export function WithdrawalNotices({ now, onOpen, repair }: WithdrawalNoticesProps) {
  const { issue } = useWorkspace()
  const nameOf = useNameOf()
  const isCoordinator = useCan('coordinateRepairs')
  const standing = useRecord('repairs', repair.duplicateOfId)
  const repeat = useRecordsWhere('repairs', 'assetId', repair.assetId).find(
    other => other.id !== repair.id && likenessOf(repair, other) === 'repeat'
  )
  const [pair, setPair] = useState<Repair[]>()
  const bringBack = useAction(() => issue('bringBackRepair', { repairId: repair.id }))
  const { withdrawnAt, withdrawnBy, withdrawnNote, withdrawnReason } = repair

  return (
    <>
      {withdrawnReason && (
        <Notice
          icon="minus"
          kind="warning"
          message={
            `Withdrawn by ${nameOf(withdrawnBy)}, ${formatMoment(withdrawnAt!, now)}: ` +
            `${WITHDRAWAL_LABELS[withdrawnReason].toLowerCase()}.${withdrawnNote ? ` “${withdrawnNote}”` : ''}`
          }
        >
          <ButtonRow>
            {standing && (
              <Button
                isWide
                label={`Open ${repairNumber(standing) ?? 'the repair that stands'}`}
                onPress={() => onOpen(standing.id)}
                variant="secondary"
              />
            )}
            {isCoordinator && !repair.flags?.some(flag => flag.cause === 'work_on_withdrawn') && (
              <Button icon="undo" isWide label="Bring back" onPress={bringBack.run} variant="secondary" />
            )}
          </ButtonRow>
        </Notice>
      )}
      {isCoordinator && repeat && !isClosed(repair) && (
        <Notice icon="copy" message={`Likely a repeat of ${repairNumber(repeat) ?? 'another repair'}.`}>
          <Button label="Compare and merge" onPress={() => setPair([repair, repeat])} variant="secondary" />
        </Notice>
      )}
      {pair && <MergeSheet onClose={() => setPair(undefined)} repairs={pair} />}
    </>
  )
}

import { Button } from '@components/Button'
import type { IconName } from '@constants/icons'
import { useAction } from '@hooks/useAction'
import { useRecord } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { eventIdOf } from '@pli/domain/ids'
import type { Member } from '@pli/domain/members/records'
import type { Flag, Repair } from '@pli/domain/repairs/records'
import { isClosed, isUnfinished, isWithdrawn } from '@pli/domain/repairs/status'
import { useState, type ReactNode } from 'react'

import { AssignSheet } from '../AssignSheet'
import { RegradeSheet } from '../sheets/RegradeSheet'
import { WithdrawSheet } from '../sheets/WithdrawSheet'
import { callMember, isCallable } from '../useCases/callMember'
import { AcceptWorkSheet } from './AcceptWorkSheet'

const LOOKS = {
  accept: { icon: 'check', label: 'Accept the work' },
  assign: { icon: 'assign', label: 'Reassign' },
  bringBack: { icon: 'undo', label: 'Bring back' },
  call: { icon: 'phone', label: 'Call' },
  regrade: { icon: 'arrowUp', label: 'Regrade' },
  withdraw: { icon: 'minus', label: 'Withdraw' }
} satisfies Record<string, { icon: IconName; label: string }>

type Remedy = keyof typeof LOOKS

/** The one thing to do about a cause. Where there is none, it only needs reading. */
function remedyOf(repair: Repair, { cause }: Flag, isDoneWork: boolean, author: Member | undefined): Remedy | null {
  if (cause === 'unseen') return isCallable(author) ? 'call' : 'assign'
  if (cause === 'work_under_hold') return isCallable(author) && isUnfinished(repair) ? 'call' : null
  if (cause === 'work_on_withdrawn' && isWithdrawn(repair)) return 'bringBack'
  if (isClosed(repair)) return null
  if (cause === 'asset_deleted') return 'withdraw'
  if (cause === 'more_damage') return repair.severity === 'major' ? 'regrade' : null
  if (!isUnfinished(repair)) return null
  if (cause === 'cannot_do') return 'assign'

  return isDoneWork ? 'accept' : null
}

type AttentionButtonProps = {
  /** Drawn when the cause has no action of its own. */
  fallback?: ReactNode
  flag: Flag
  repair: Repair
}

/** The action that settles one cause of a repair's need for attention. */
export function AttentionButton({ fallback, flag, repair }: AttentionButtonProps) {
  const { issue } = useWorkspace()
  const author = useRecord('members', flag.by)
  const entry = useRecord('events', flag.cause === 'unseen' ? null : eventIdOf(repair.id, flag.id))
  const remedy = remedyOf(repair, flag, entry?.type === 'done', author)
  const [sheet, setSheet] = useState<Remedy>()
  const { run: settle } = useAction(
    () => flag.cause !== 'unseen' && issue('reviewFlags', { flagIds: [flag.id], repairId: repair.id })
  )
  const { run } = useAction(() => {
    if (remedy === 'call') return callMember(author!)

    return remedy === 'bringBack' ? issue('bringBackRepair', { repairId: repair.id }) : setSheet(remedy!)
  })
  const shared = { onClose: () => setSheet(undefined), repairs: [repair] }

  return (
    <>
      {!remedy && fallback}
      {remedy && (
        <Button
          icon={LOOKS[remedy].icon}
          isWide
          label={remedy === 'call' ? `Call ${author!.name}` : LOOKS[remedy].label}
          onPress={run}
        />
      )}
      {sheet === 'accept' && entry && <AcceptWorkSheet {...shared} flag={flag} work={entry} />}
      {sheet === 'assign' && <AssignSheet {...shared} onAssigned={settle} />}
      {sheet === 'regrade' && <RegradeSheet {...shared} onDone={settle} />}
      {sheet === 'withdraw' && <WithdrawSheet {...shared} reason="asset_retired" />}
    </>
  )
}

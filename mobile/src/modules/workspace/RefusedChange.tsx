import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import { askToConfirm } from '@components/Overlays/overlays'
import { findDependants } from '@database/dependants'
import type { Workspace } from '@database/workspace'
import { useAction } from '@hooks/useAction'
import type { Reason } from '@pli/domain/api/errors'
import { ID_LENGTH } from '@pli/domain/ids'
import { formatCount } from '@utils/formatCount'

import { useWorkspace } from './useWorkspace'

type RefusedChangeProps = { commandId: string; onCorrect?: () => void; reason: Reason }

/** All that goes with a change, and all that is left without it. */
function describeLoss({ confirmed, outbox }: Workspace, commandId: string): string {
  const entry = outbox.get(commandId)!
  const { edits, poles = edits } = (entry.command.input ?? {}) as { edits?: unknown[]; poles?: unknown[] }
  const { stranded } = findDependants(entry, outbox, confirmed)

  return [
    'It exists only on this device. It will be gone for good, with any notes and photos in it.',
    poles && poles.length > 1 && `It covers ${formatCount(poles.length, 'pole')}, and all of them go with it.`,
    stranded.length > 0 &&
      `${formatCount(stranded.length, 'later change')} cannot be saved without it, and will stay on the Sync screen.`
  ]
    .filter(Boolean)
    .join(' ')
}

/** The server's reason for refusing a change, with the two ways on: send it again, or give it up. */
export function RefusedChange({ commandId, onCorrect, reason: { code, message, recordId } }: RefusedChangeProps) {
  const workspace = useWorkspace()
  const retry = useAction(() => workspace.retry(commandId))
  const discard = useAction(async () => {
    const isSure = await askToConfirm({
      confirmLabel: 'Discard change',
      isDestructive: true,
      message: describeLoss(workspace, commandId),
      title: 'Discard this change?'
    })
    if (isSure) await workspace.discard(commandId)
  })
  const isKnockOn = code === 'missing_record' && !!workspace.outbox.get(recordId?.slice(0, ID_LENGTH) ?? '')?.refusal
  const cause = isKnockOn ? 'It builds on another change that was refused. Correct or discard that one first.' : message

  return (
    <Notice
      icon="alert"
      kind="danger"
      message={code === 'unreadable' ? message : `Not accepted by the server. ${cause}`}
    >
      <ButtonRow>
        <Button isWide label={onCorrect ? 'Correct it' : 'Try again'} onPress={onCorrect ?? retry.run} />
        <Button label="Discard" onPress={discard.run} variant="danger" />
      </ButtonRow>
    </Notice>
  )
}

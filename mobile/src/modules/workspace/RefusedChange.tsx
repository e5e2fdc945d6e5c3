import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import { askToConfirm } from '@components/Overlays/overlays'
import { useAction } from '@hooks/useAction'
import type { Reason } from '@pli/domain/api/errors'

import { useWorkspace } from './useWorkspace'

type RefusedChangeProps = { commandId: string; onCorrect?: () => void; reason: Reason }

/** The server's reason for refusing a change, with the two ways on: send it again, or give it up. */
export function RefusedChange({ commandId, onCorrect, reason: { code, message } }: RefusedChangeProps) {
  const workspace = useWorkspace()
  const retry = useAction(() => workspace.retry(commandId))
  const discard = useAction(async () => {
    const isSure = await askToConfirm({
      confirmLabel: 'Discard change',
      isDestructive: true,
      message: 'It exists only on this device. It will be gone for good, with any notes and photos in it.',
      title: 'Discard this change?'
    })
    if (isSure) await workspace.discard(commandId)
  })

  return (
    <Notice
      icon="alert"
      kind="danger"
      message={code === 'unreadable' ? message : `Not accepted by the server. ${message}`}
    >
      <ButtonRow>
        <Button isWide label={onCorrect ? 'Correct it' : 'Try again'} onPress={onCorrect ?? retry.run} />
        <Button label="Discard" onPress={discard.run} variant="danger" />
      </ButtonRow>
    </Notice>
  )
}

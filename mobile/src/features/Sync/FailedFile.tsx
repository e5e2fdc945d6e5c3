import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import type { UnsentFile } from '@database/uploads'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@hooks/useWorkspace'
import { askToConfirm } from '@stores/overlays'

type FailedFileProps = { file: UnsentFile }

export function FailedFile({ file }: FailedFileProps) {
  const workspace = useWorkspace()
  const retry = useAction(() => workspace.retryUpload(file.id))
  const giveUp = useAction(async () => {
    const isSure = await askToConfirm({
      confirmLabel: 'Give up',
      isDestructive: true,
      message: 'Nobody else will ever see this file, and it will be removed from this device.',
      title: 'Give up on this file?'
    })
    if (isSure) await workspace.giveUpUpload(file.id)
  })

  return (
    <Notice icon="alert" kind="danger" message={`Not sent after several tries. ${file.message}`}>
      <ButtonRow>
        <Button icon="refresh" isWide label="Retry" onPress={retry.run} />
        <Button label="Give up" onPress={giveUp.run} variant="danger" />
      </ButtonRow>
    </Notice>
  )
}

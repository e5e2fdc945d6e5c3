import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import { askToConfirm } from '@components/Overlays/overlays'
import type { UnsentFile } from '@database/uploads'
import { useAction } from '@hooks/useAction'
import { useCan, useWorkspace } from '@modules/workspace/useWorkspace'

type FailedFileProps = { file: UnsentFile }

export function FailedFile({ file }: FailedFileProps) {
  const workspace = useWorkspace()
  const canEdit = useCan('editAssets')
  const retry = useAction(() => workspace.retryUpload(file.id))
  const giveUp = useAction(async () => {
    const isSure = await askToConfirm({
      confirmLabel: 'Give up',
      isDestructive: true,
      message: 'Nobody else will ever see this file, and it will be removed from this device.',
      title: 'Give up on this file?'
    })
    if (!isSure) return
    // A document with no file would show to everyone as still uploading.
    if (file.kind === 'documents' && canEdit) await workspace.issue('deleteDocument', { documentId: file.id })
    await workspace.giveUpUpload(file.id)
  })

  return (
    <Notice icon="alert" kind="danger" message={`Upload failed. ${file.message}`}>
      <ButtonRow>
        <Button icon="refresh" isWide label="Retry" onPress={retry.run} />
        <Button label="Give up" onPress={giveUp.run} variant="danger" />
      </ButtonRow>
    </Notice>
  )
}

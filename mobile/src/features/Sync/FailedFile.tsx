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
  const isDeleting = file.kind === 'documents' && canEdit
  const retry = useAction(() => workspace.retryUpload(file.id))
  const giveUp = useAction(async () => {
    const isSure = await askToConfirm({
      confirmLabel: 'Give up file',
      isDestructive: true,
      message: `Nobody else will ever see this file, and it will be removed from this device. ${isDeleting ? 'The document is deleted.' : 'It shows to everyone as missing.'}`,
      title: 'Give up on this file?'
    })
    if (!isSure) return
    if (isDeleting) await workspace.issue('deleteDocument', { documentId: file.id })
    await workspace.giveUpUpload(file.id)
  })

  return (
    <Notice
      icon="alert"
      kind="danger"
      message={`${file.isRefused ? 'The server refused this file' : 'Upload failed'}. ${file.message}`}
    >
      <ButtonRow>
        {!file.isRefused && <Button icon="refresh" isWide label="Retry" onPress={retry.run} />}
        <Button label="Give up" onPress={giveUp.run} variant="danger" />
      </ButtonRow>
    </Notice>
  )
}

import { Button } from '@components/Button'
import { Failure } from '@components/Failure'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'

import { attachPickedFile } from './useCases/attachPickedFile'

type AttachButtonProps = { lineId: string }

export function AttachButton({ lineId }: AttachButtonProps) {
  const workspace = useWorkspace()
  const attach = useAction(() => attachPickedFile(workspace, lineId), { isInline: true })

  return (
    <>
      <Failure message={attach.error} />
      <Button icon="add" isBusy={attach.isBusy} label="Attach a document" onPress={attach.run} />
    </>
  )
}

import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { showToast } from '@components/Overlays/overlays'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { AssetType } from '@pli/domain/assets/records'

import { confirmDeletion } from '../useCases/confirmDeletion'

type DeleteButtonProps = { assetId: string; assetType: AssetType; name: string; onDeleted: () => void }

export function DeleteButton({ assetId, assetType, name, onDeleted }: DeleteButtonProps) {
  const { issue, records } = useWorkspace()
  const remove = useAction(async () => {
    if (!(await confirmDeletion(records, assetType, assetId, name))) return
    if (assetType === 'line') await issue('deleteLine', { lineId: assetId })
    else if (assetType === 'pole') await issue('deletePole', { poleId: assetId })
    else await issue('deleteSubstation', { substationId: assetId })
    showToast(`${name} deleted.`)
    onDeleted()
  })

  return (
    <Block>
      <Button icon="trash" label={`Delete ${assetType}`} onPress={remove.run} variant="danger" />
    </Block>
  )
}

import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { AssetType } from '@pli/domain/assets/records'
import { isClosed } from '@pli/domain/repairs/status'
import type { Records } from '@pli/domain/sync/records'
import { formatCount } from '@utils/formatCount'

type DeleteButtonProps = { assetId: string; assetType: AssetType; name: string; onDeleted: () => void }

const CONSEQUENCES: Record<AssetType, string> = {
  line: 'Its poles and documents go with it. Its inspection history stays.',
  pole: 'Its inspection history stays.',
  substation: 'Its inspection history stays, and so do the lines that end there.'
}

function confirmDeletion(records: Records, assetType: AssetType, assetId: string, name: string): Promise<boolean> {
  const repairs = records.where('repairs', assetType === 'line' ? 'lineId' : 'assetId', assetId)
  const unclosed = repairs.filter(repair => !isClosed(repair)).length
  const work =
    unclosed > 0 ? `It has ${formatCount(unclosed, 'unclosed repair')}, which can still be closed from Repairs. ` : ''

  return askToConfirm({
    confirmLabel: `Delete ${assetType}`,
    isDestructive: true,
    message: work + CONSEQUENCES[assetType],
    title: `Delete ${name}?`
  })
}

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

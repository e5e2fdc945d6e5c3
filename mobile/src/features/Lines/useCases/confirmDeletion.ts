import { askToConfirm } from '@components/Overlays/overlays'
import type { AssetType } from '@pli/domain/assets/records'
import type { Records } from '@pli/domain/sync/records'
import { formatCount } from '@utils/formatCount'

const CONSEQUENCES: Record<AssetType, string> = {
  line: 'Its poles and documents go with it. Its inspection history stays.',
  pole: 'Its inspection history stays.',
  substation: 'Its inspection history stays, and so do the lines that end there.'
}

export function confirmDeletion(
  records: Records,
  assetType: AssetType,
  assetId: string,
  name: string
): Promise<boolean> {
  const repairs = records.where('repairs', assetType === 'line' ? 'lineId' : 'assetId', assetId)
  const unclosed = repairs.filter(repair => repair.status !== 'verified').length
  const work =
    unclosed > 0 ? `It has ${formatCount(unclosed, 'unclosed repair')}, which can still be closed from Repairs. ` : ''

  return askToConfirm({
    confirmLabel: `Delete ${assetType}`,
    isDestructive: true,
    message: work + CONSEQUENCES[assetType],
    title: `Delete ${name}?`
  })
}

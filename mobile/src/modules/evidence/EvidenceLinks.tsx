import { ListRow } from '@components/ListRow'
import { useRecord } from '@modules/workspace/useRecords'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { AssetRef } from '@pli/domain/assets/records'
import { repairIdOf } from '@pli/domain/ids'
import { STATUS_LABELS } from '@pli/domain/repairs/records'
import { isWithdrawn } from '@pli/domain/repairs/status'
import { isLive } from '@pli/domain/sync/fields'
import { router } from 'expo-router'

type AssetLinkProps = { asset: AssetRef }
type RepairLinkProps = { sourceId: string }

/** The asset that an inspection or a hazard is about, which may have been deleted since. */
export function AssetLink({ asset }: AssetLinkProps) {
  const { assetId, assetType, lineName } = asset
  const record = useRecord(`${assetType}s`, assetId)
  const isThere = !!record && isLive(record)
  const open = () => router.push(assetType === 'line' ? `/line/${assetId}` : `/asset/${assetType}/${assetId}`)

  return (
    <ListRow
      icon={assetType}
      onPress={isThere ? open : undefined}
      subtitle={assetType === 'pole' ? (lineName ?? undefined) : undefined}
      title={assetLabel(asset)}
      value={isThere ? undefined : 'Deleted'}
    />
  )
}

/** The repair that a finding or a hazard created, if it did. */
export function RepairLink({ sourceId }: RepairLinkProps) {
  const repair = useRecord('repairs', repairIdOf(sourceId))
  if (!repair) return null

  return (
    <ListRow
      icon="wrench"
      onPress={() => router.push(`/repair/${repair.id}`)}
      title="Repair"
      value={isWithdrawn(repair) ? 'Withdrawn' : STATUS_LABELS[repair.status]}
    />
  )
}

import { ListRow } from '@components/ListRow'
import { SeverityTag } from '@components/SeverityTag'
import { useNow } from '@hooks/useNow'
import { assetLabel, ITEM_LABELS } from '@pli/domain/labels'
import type { AssetRef, Hazard } from '@pli/domain/records'
import { formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'

type HazardRowProps = { hazard: Hazard }

export function placeOn(asset: AssetRef): string {
  return asset.assetType === 'line' ? 'Whole line' : assetLabel(asset)
}

export function HazardRow({ hazard }: HazardRowProps) {
  return (
    <ListRow
      onPress={() => router.push(`/hazard/${hazard.id}`)}
      subtitle={`Reported ${formatMoment(hazard.createdAt, useNow())}`}
      title={`${placeOn(hazard)} · ${ITEM_LABELS[hazard.type]}`}
      trailing={<SeverityTag rating={hazard.severity} />}
    />
  )
}

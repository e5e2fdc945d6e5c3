import { ListRow } from '@components/ListRow'
import { useNow } from '@hooks/useNow'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { AssetRef } from '@pli/domain/assets/records'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Hazard } from '@pli/domain/inspections/records'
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

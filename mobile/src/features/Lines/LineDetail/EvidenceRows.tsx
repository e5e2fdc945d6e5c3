import { ListRow } from '@components/ListRow'
import { SeverityTag } from '@components/SeverityTag'
import { useNow } from '@hooks/useNow'
import { useRecord } from '@hooks/useRecords'
import { assetLabel, ITEM_LABELS } from '@pli/domain/labels'
import type { AssetRef, Hazard, Inspection } from '@pli/domain/records'
import { formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'

type InspectionRowProps = { inspection: Inspection }
type HazardRowProps = { hazard: Hazard }

function placeOn(asset: AssetRef): string {
  return asset.assetType === 'line' ? 'Whole line' : assetLabel(asset)
}

export function InspectionRow({ inspection }: InspectionRowProps) {
  const inspector = useRecord('members', inspection.inspectorId)
  const details = [
    formatMoment(inspection.completedAt, useNow()),
    inspector?.name,
    inspection.lat === null && 'no position'
  ]

  return (
    <ListRow
      onPress={() => router.push(`/inspection/${inspection.id}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      title={placeOn(inspection)}
      trailing={<SeverityTag rating={inspection.worst} />}
    />
  )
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

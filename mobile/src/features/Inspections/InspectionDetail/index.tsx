import { AssetLink } from '@components/EvidenceLinks'
import { ListRow } from '@components/ListRow'
import { RefusalNotice } from '@components/RefusalNotice'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { SeverityTag } from '@components/SeverityTag'
import { SyncBanner } from '@components/SyncBanner'
import { Unavailable } from '@components/Unavailable'
import { distanceUnit } from '@device/region'
import { useNow } from '@hooks/useNow'
import { useIsLoaded, useRecord, useRecordsWhere } from '@hooks/useRecords'
import { CHECKLISTS } from '@pli/domain/checklists'
import { distanceM } from '@pli/domain/geo'
import { assetLabel, ITEM_LABELS } from '@pli/domain/labels'
import type { Inspection } from '@pli/domain/records'
import { formatCoordinates } from '@utils/formatCoordinates'
import { formatDistance } from '@utils/formatDistance'
import { formatDuration, formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'

import { describeAccuracy } from '../describeAccuracy'
import { FindingRow } from './FindingRow'

type InspectionDetailProps = { id: string }

function describePosition(inspection: Inspection): { subtitle: string; title: string } {
  const { accuracyM, assetLat, assetLon, assetType, completedAt, lat, lon, positionAt } = inspection
  if (lat === null || lon === null) return { subtitle: 'The device had none when this was saved', title: 'No position' }
  const unit = distanceUnit()
  const isSite = assetType !== 'line' && assetLat !== null && assetLon !== null
  const parts = [
    isSite &&
      `${formatDistance(distanceM({ lat, lon }, { lat: assetLat, lon: assetLon }), unit)} from the ${assetType}`,
    positionAt !== null && `measured ${formatDuration(completedAt - positionAt)} before saving`
  ]

  return {
    subtitle: parts.filter(Boolean).join(' · '),
    title: `${formatCoordinates({ lat, lon })} ${describeAccuracy(accuracyM, unit)}`.trim()
  }
}

export function InspectionDetail({ id }: InspectionDetailProps) {
  const now = useNow()
  const inspection = useRecord('inspections', id)
  const inspector = useRecord('members', inspection?.inspectorId)
  const findings = useRecordsWhere('findings', 'inspectionId', id)
  const hazards = useRecordsWhere('hazards', 'inspectionId', id)
  const isLoaded = useIsLoaded('findings')
  if (!inspection)
    return (
      <Unavailable
        isLoading={!isLoaded}
        message="It may not have reached this device yet."
        title="Inspection not found"
      />
    )
  const ordered = CHECKLISTS[inspection.assetType].flatMap(item => findings.filter(finding => finding.item === item))

  return (
    <Screen
      actions={<SeverityTag rating={inspection.worst} />}
      banner={<SyncBanner />}
      subtitle={assetLabel(inspection)}
      title="Inspection"
    >
      <RefusalNotice recordId={id} />
      <AssetLink asset={inspection} />
      <ListRow
        icon="user"
        title={inspector?.name ?? 'A former member'}
        value={formatMoment(inspection.completedAt, now)}
      />
      <ListRow {...describePosition(inspection)} icon={inspection.lat === null ? 'locateOff' : 'locate'} />
      <Section empty={ordered.length === 0 && 'The findings are still syncing.'} title="Findings">
        {ordered.map(finding => (
          <FindingRow finding={finding} key={finding.id} />
        ))}
      </Section>
      {hazards.length > 0 && (
        <Section title="Hazards">
          {hazards.map(hazard => (
            <ListRow
              key={hazard.id}
              onPress={() => router.push(`/hazard/${hazard.id}`)}
              subtitle={hazard.description}
              title={ITEM_LABELS[hazard.type]}
              trailing={<SeverityTag rating={hazard.severity} />}
            />
          ))}
        </Section>
      )}
    </Screen>
  )
}

import { ListRow } from '@components/ListRow'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { Unavailable } from '@components/Unavailable'
import { useNow } from '@hooks/useNow'
import { AssetLink } from '@modules/evidence/EvidenceLinks'
import { InspectionTag } from '@modules/evidence/InspectionTag'
import { ReceiptNote } from '@modules/evidence/ReceiptNote'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatCoordinates } from '@modules/location/formatCoordinates'
import { formatDistance } from '@modules/location/formatDistance'
import { RefusalNotice } from '@modules/workspace/RefusalNotice'
import { SyncBanner } from '@modules/workspace/SyncBanner'
import { useIsLoaded, useRecord, useRecordsWhere } from '@modules/workspace/useRecords'
import { assetLabel } from '@pli/domain/assets/assetRef'
import { CHECKLISTS, ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Inspection } from '@pli/domain/inspections/records'
import { distanceM } from '@pli/domain/location/geo'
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
  const checklist: readonly string[] = CHECKLISTS[inspection.assetType]
  // An item from a newer release comes first, and is not hidden.
  const ordered = [...findings].sort((a, b) => checklist.indexOf(a.item) - checklist.indexOf(b.item))

  return (
    <Screen
      actions={<InspectionTag inspection={inspection} />}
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
      >
        <ReceiptNote madeAt={inspection.completedAt} record={inspection} />
      </ListRow>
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

import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Distance } from '@components/Distance'
import { ListRow } from '@components/ListRow'
import type { MapPin } from '@components/MapCanvas/types'
import { SeverityTag } from '@components/SeverityTag'
import { Panel } from '@components/Sheet/Panel'
import type { LiveRecords } from '@database/liveRecords'
import { openWorkAt } from '@database/queries/severity'
import { useNow } from '@hooks/useNow'
import { useDerived, useRecord, useRecordsWhere } from '@hooks/useRecords'
import { useCan } from '@hooks/useWorkspace'
import { assetLabel, ITEM_LABELS, STATUS_LABELS } from '@pli/domain/labels'
import { needsRepair } from '@pli/domain/ratings'
import { formatDay } from '@utils/formatTime'
import { router } from 'expo-router'
import { useCallback } from 'react'

type PinSheetProps = { onClose: () => void; pin: MapPin }

export function PinSheet({ onClose, pin }: PinSheetProps) {
  const { id, isSubstation, label = '', rating } = pin
  const type = isSubstation ? 'substation' : 'pole'
  const now = useNow()
  const canInspect = useCan('inspect')
  const line = useRecord('lines', useRecord('poles', id)?.lineId)
  const inspectedAt = Math.max(0, ...useRecordsWhere('inspections', 'assetId', id).map(each => each.completedAt))
  const { hazards, repairs } = useDerived(
    ['hazards', 'repairs'],
    useCallback((records: LiveRecords) => openWorkAt(records, id), [id])
  )
  // A worse hazard is listed as its repair.
  const minorHazards = hazards.filter(hazard => !needsRepair(hazard.severity))

  return (
    <Panel
      accessory={<SeverityTag rating={rating} />}
      footer={
        <ButtonRow>
          {canInspect ? (
            <Button icon="inspect" isWide label="Inspect" onPress={() => router.push(`/inspect/${type}/${id}`)} />
          ) : (
            <Button
              icon="navigation"
              isWide
              label="Directions"
              onPress={() => router.push({ params: { assetId: id, assetType: type }, pathname: '/directions' })}
            />
          )}
          <Button label="Details" onPress={() => router.push(`/asset/${type}/${id}`)} variant="secondary" />
        </ButtonRow>
      }
      onClose={onClose}
      subtitle={
        <>
          {line ? `${line.name} ${line.voltageKv} kV` : 'Substation'}
          <Distance color="muted" prefix=" · " to={pin} variant="caption" />
          {inspectedAt ? ` · inspected ${formatDay(inspectedAt, now)}` : ' · not inspected yet'}
        </>
      }
      title={assetLabel({ assetName: label, assetType: type })}
    >
      {repairs.map(repair => (
        <ListRow
          key={repair.id}
          onPress={() => router.push(`/repair/${repair.id}`)}
          subtitle={repair.note}
          title={ITEM_LABELS[repair.item]}
          value={STATUS_LABELS[repair.status]}
        />
      ))}
      {minorHazards.map(hazard => (
        <ListRow
          key={hazard.id}
          onPress={() => router.push(`/hazard/${hazard.id}`)}
          subtitle={hazard.description}
          title={ITEM_LABELS[hazard.type]}
          value="Minor hazard"
        />
      ))}
      {repairs.length + minorHazards.length === 0 && <ListRow icon="checkCircle" title="No open repairs or hazards" />}
    </Panel>
  )
}

import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Panel } from '@components/Sheet/Panel'
import { useNow } from '@hooks/useNow'
import { nameWithVoltage } from '@modules/assets/nameWithVoltage'
import { OpenWorkRows } from '@modules/evidence/OpenWorkRows'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { Distance } from '@modules/location/Distance'
import type { MapPin } from '@modules/map/types'
import { useRecord, useRecordsWhere } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import { formatDay } from '@utils/formatTime'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

type PinSheetProps = { children: ReactNode; onClose: () => void; pin: MapPin }

export function PinSheet({ children, onClose, pin }: PinSheetProps) {
  const { id, isSubstation, label = '', rating } = pin
  const type = isSubstation ? 'substation' : 'pole'
  const now = useNow()
  const canInspect = useCan('inspect')
  const line = useRecord('lines', useRecord('poles', id)?.lineId)
  const inspectedAt = Math.max(0, ...useRecordsWhere('inspections', 'assetId', id).map(each => each.completedAt))

  return (
    <Panel
      accessory={rating !== 'uninspected' && <SeverityTag rating={rating} />}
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
          {line ? nameWithVoltage(line.name, line.voltageKv) : 'Substation'}
          {inspectedAt ? `\nInspected ${formatDay(inspectedAt, now)}` : '\nNot inspected yet'}
          <Distance color="muted" prefix=" · " to={pin} variant="caption" />
        </>
      }
      title={label}
    >
      <OpenWorkRows assetId={id} />
      {children}
    </Panel>
  )
}

import { Button } from '@components/Button'
import { Panel } from '@components/Sheet/Panel'
import { nameWithVoltage } from '@modules/assets/nameWithVoltage'
import { OpenWorkRows } from '@modules/evidence/OpenWorkRows'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import type { MarkedLine } from '@modules/map/types'
import { useRecord } from '@modules/workspace/useRecords'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

type LineSheetProps = { children: ReactNode; line: MarkedLine; onClose: () => void }

/** The work on a line as a whole. */
export function LineSheet({ children, line: { id, rating }, onClose }: LineSheetProps) {
  const line = useRecord('lines', id)

  return (
    <Panel
      accessory={<SeverityTag rating={rating} />}
      footer={<Button label="Details" onPress={() => router.push(`/line/${id}`)} variant="secondary" />}
      onClose={onClose}
      subtitle="Whole line"
      title={line ? nameWithVoltage(line.name, line.voltageKv) : 'Line'}
    >
      <OpenWorkRows assetId={id} />
      {children}
    </Panel>
  )
}

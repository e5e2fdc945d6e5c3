import { ChoiceRow } from '@components/ChoiceRow'
import { ListRow } from '@components/ListRow'
import { useRecordsWhere } from '@modules/workspace/useRecords'
import type { Line } from '@pli/domain/assets/records'
import { isLive } from '@pli/domain/sync/fields'
import { formatCount } from '@utils/formatCount'
import { router } from 'expo-router'

import { AssetStatus } from './AssetStatus'

type LineRowProps = {
  /** Undefined unless lines are being selected. */
  isChecked: boolean | undefined
  line: Line
  onToggle: ((id: string) => void) | undefined
}

export function LineRow({ isChecked, line: { id, name, voltageKv }, onToggle }: LineRowProps) {
  const poleCount = useRecordsWhere('poles', 'lineId', id).filter(isLive).length
  const hazardCount = useRecordsWhere('hazards', 'lineId', id).filter(hazard => hazard.status === 'open').length
  const row = {
    isStrong: true,
    subtitle: `${voltageKv} kV · ${formatCount(poleCount, 'pole')} · ${formatCount(hazardCount, 'open hazard')}`,
    title: name,
    trailing: <AssetStatus assetId={id} isLine />
  }
  const toggle = onToggle && (() => onToggle(id))

  return toggle && isChecked !== undefined ? (
    <ChoiceRow {...row} isChecked={isChecked} onPress={toggle} />
  ) : (
    <ListRow {...row} onLongPress={toggle} onPress={() => router.push(`/line/${id}`)} />
  )
}

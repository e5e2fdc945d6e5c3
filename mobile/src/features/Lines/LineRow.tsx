import { ChoiceRow } from '@components/ChoiceRow'
import { ListRow } from '@components/ListRow'
import { Text } from '@components/Text'
import type { LiveRecords } from '@database/liveRecords'
import { useIsWide } from '@hooks/useIsWide'
import { useDerived, useRecordsWhere } from '@modules/workspace/useRecords'
import type { Line } from '@pli/domain/assets/records'
import { tallyOfLine } from '@pli/domain/repairs/reports/counts'
import { isLive } from '@pli/domain/sync/fields'
import { formatCount } from '@utils/formatCount'
import { router } from 'expo-router'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

import { AssetStatus } from './AssetStatus'
import { RepairLinks } from './RepairLinks'

type LineRowProps = {
  /** Undefined unless lines are being selected. */
  isChecked: boolean | undefined
  line: Line
  now: number
  onToggle: ((id: string) => void) | undefined
}

/** At a desk, the facts stand in columns. */
export function LineRow({ isChecked, line, now, onToggle }: LineRowProps) {
  const { id, name, voltageKv } = line
  const isWide = useIsWide()
  const poleCount = useRecordsWhere('poles', 'lineId', id).filter(isLive).length
  const hazardCount = useRecordsWhere('hazards', 'lineId', id).filter(hazard => hazard.status === 'open').length
  const tally = useDerived(useCallback((records: LiveRecords) => tallyOfLine(records, id, now), [id, now]))
  const facts = [`${voltageKv} kV · ${formatCount(poleCount, 'pole')}`, formatCount(hazardCount, 'open hazard')]
  const status = <AssetStatus assetId={id} isLine />
  const columns = (
    <>
      {facts.map(fact => (
        <Text color="muted" key={fact} style={styles.column} variant="caption">
          {fact}
        </Text>
      ))}
      <View style={styles.column}>{status}</View>
    </>
  )
  const row = isWide ? { trailing: columns } : { children: status, subtitle: facts.join(' · ') }
  const toggle = onToggle && (() => onToggle(id))

  return toggle && isChecked !== undefined ? (
    <ChoiceRow {...row} isChecked={isChecked} isStrong onPress={toggle} title={name} />
  ) : (
    <ListRow
      {...row}
      actions={(isWide || tally.unclosed > 0) && <RepairLinks line={line} tally={tally} />}
      isStrong
      onLongPress={toggle}
      onPress={() => router.push(`/line/${id}`)}
      title={name}
    />
  )
}

const styles = StyleSheet.create({
  column: { width: '19%' }
})

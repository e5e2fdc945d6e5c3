import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { Segments } from '@components/Segments'
import { Text } from '@components/Text'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { RATING_LABELS, type RepairSeverity } from '@pli/domain/inspections/ratings'
import type { Repair } from '@pli/domain/repairs/records'
import { groupRepairs, tallyOf, type Grouping, type Tally } from '@pli/domain/repairs/reports/counts'
import { useState } from 'react'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import { lineNameOf } from '../query/choices'
import type { RepairFilter } from '../query/filter'

const FIRST_SHOWN = 10
const GROUPINGS = [
  { label: 'Severity', value: 'severity' },
  { label: 'Line', value: 'line' },
  { label: 'Crew', value: 'crew' }
] as const

/** Rounded down, so that 100% means every one. */
function shareOf({ onTime, repaired }: Tally): string {
  return repaired === 0 ? '–' : `${Math.floor((100 * onTime) / repaired)}%`
}

function filterOf(by: Grouping, key: string): Partial<RepairFilter> {
  if (by === 'severity') return { severities: [key as RepairSeverity] }

  return by === 'line' ? { lines: [key] } : { crews: [key] }
}

type OnTimeTableProps = { now: number; onList: ChangeFilter; repairs: readonly Repair[] }

/** The share of verified repairs that were done by their due date. Groups with the most overdue work come first. */
export function OnTimeTable({ now, onList, repairs }: OnTimeTableProps) {
  const { records } = useWorkspace()
  const [by, setBy] = useState<Grouping>('severity')
  const [isWhole, setIsWhole] = useState(false)
  const groups = [...groupRepairs(records, repairs, by)]
    .map(([key, group]) => ({ key, tally: tallyOf(group, now) }))
    .sort((a, b) => b.tally.overdue - a.tally.overdue || a.key.localeCompare(b.key))

  function nameOf(key: string): string {
    if (by === 'severity') return RATING_LABELS[key as RepairSeverity]

    return by === 'line' ? lineNameOf(records, key) : key
  }

  return (
    <Section title="Closed on time">
      <Block>
        <Segments label="Closed on time by" onChange={setBy} options={GROUPINGS} value={by} />
        {groups.length === 0 && <Text color="muted">No repairs to count.</Text>}
      </Block>
      {(isWhole ? groups : groups.slice(0, FIRST_SHOWN)).map(({ key, tally }) => (
        <ListRow
          key={key}
          onPress={() => onList({ ...filterOf(by, key), queue: 'history' })}
          subtitle={`${tally.onTime} of ${tally.repaired} on time · ${tally.unclosed} open · ${tally.overdue} overdue`}
          title={nameOf(key)}
          trailing={<Text variant="heading">{shareOf(tally)}</Text>}
        />
      ))}
      {!isWhole && groups.length > FIRST_SHOWN && (
        <Button label={`Show all ${groups.length}`} onPress={() => setIsWhole(true)} variant="quiet" />
      )}
    </Section>
  )
}

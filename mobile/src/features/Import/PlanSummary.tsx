import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { formatCount } from '@utils/formatCount'
import { useState } from 'react'

import { changesVoltage, type Changes, type ImportPlan, type LinePlan } from './useCases/planImport'

type PlanSummaryProps = { plan: ImportPlan }

const PAGE = 10

function describe({ added, moved, unchangedCount }: Changes, thing: string): string {
  const farthest = moved.reduce((most, each) => Math.max(most, each.distanceM), 0)
  const parts = [
    added.length > 0 && formatCount(added.length, `new ${thing}`),
    moved.length > 0 &&
      `${formatCount(moved.length, thing)} moved by up to ${formatDistance(farthest, distanceUnit())}`,
    unchangedCount > 0 && `${formatCount(unchangedCount, thing)} unchanged`
  ]

  return parts.filter(Boolean).join(' · ')
}

function voltageOf(line: LinePlan): string | undefined {
  if (line.voltageKv === null) return undefined

  return changesVoltage(line) ? `${line.existing!.voltageKv} to ${line.voltageKv} kV` : `${line.voltageKv} kV`
}

export function PlanSummary({ plan: { lines, substations } }: PlanSummaryProps) {
  const [shown, setShown] = useState(PAGE)
  if (lines.length === 0)
    return <ListRow icon="substation" isStrong subtitle={describe(substations, 'substation')} title="Substations" />

  return (
    <Section title={formatCount(lines.length, 'line')}>
      {lines.slice(0, shown).map((line, index) => (
        <ListRow
          icon="line"
          key={index}
          subtitle={`${line.existing ? 'Existing line' : 'New line'} · ${describe(line, 'pole')}`}
          title={line.name || 'No name yet'}
          value={voltageOf(line)}
        />
      ))}
      {lines.length > shown && <Button label="Show more lines" onPress={() => setShown(shown * 4)} variant="quiet" />}
    </Section>
  )
}

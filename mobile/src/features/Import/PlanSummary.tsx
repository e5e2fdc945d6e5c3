import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import type { Differences } from '@pli/domain/assets/importing/compareSites'
import { lineChangesOf, type ImportPlan, type LinePlan } from '@pli/domain/assets/importing/planImport'
import { distanceM } from '@pli/domain/location/geo'
import { formatCount } from '@utils/formatCount'
import { Fragment, useState } from 'react'

import { DifferenceRows, type Ticks } from './DifferenceRows'

type PlanSummaryProps = Ticks & { plan: ImportPlan }

const PAGE = 10

function describe({ added, edits, missing, unchangedCount }: Differences, thing: string, reorderedCount = 0): string[] {
  const moves = edits.flatMap(({ place, stored }) => (place ? distanceM(stored, place) : []))
  const farthest = formatDistance(
    moves.reduce((most, each) => Math.max(most, each), 0),
    distanceUnit()
  )
  const counts: [number, string][] = [
    [edits.filter(edit => edit.label).length, thing === 'pole' ? 'renumbered' : 'renamed'],
    [moves.length, `moved by up to ${farthest}`],
    [edits.filter(edit => edit.utilityId).length, 'with a new asset ID'],
    [reorderedCount, 'reordered'],
    [missing.length, 'missing'],
    [unchangedCount, reorderedCount > 0 ? 'otherwise unchanged' : 'unchanged']
  ]

  return [
    ...(added.length > 0 ? [formatCount(added.length, `new ${thing}`)] : []),
    ...counts.filter(([count]) => count > 0).map(([count, what]) => `${formatCount(count, thing)} ${what}`)
  ]
}

function describeLine(line: LinePlan): string {
  const kind = lineChangesOf(line).name
    ? `Renamed from ${line.existing!.name}`
    : line.existing
      ? 'Existing line'
      : 'New line'

  return [kind, ...describe(line, 'pole', line.reordered.length)].join(' · ')
}

function voltageOf(line: LinePlan): string | undefined {
  if (line.voltageKv === null) return undefined

  return lineChangesOf(line).voltageKv ? `${line.existing!.voltageKv} to ${line.voltageKv} kV` : `${line.voltageKv} kV`
}

function isUntouched(line: LinePlan): boolean {
  return (
    line.unchangedCount === line.path.length &&
    line.missing.length + line.runs.length === 0 &&
    Object.keys(lineChangesOf(line)).length === 0
  )
}

export function PlanSummary({ plan: { lines, substations }, ...ticks }: PlanSummaryProps) {
  const [shown, setShown] = useState(PAGE)
  if (substations) {
    return (
      <>
        <ListRow
          icon="substation"
          isStrong
          subtitle={describe(substations, 'substation').join(' · ')}
          title="Substations"
        />
        <DifferenceRows {...ticks} differences={substations} thing="substation" />
      </>
    )
  }
  // Of 200 lines, the one that differs must not be on the last page.
  const sorted = [...lines.filter(line => !isUntouched(line)), ...lines.filter(isUntouched)]

  return (
    <Section title={formatCount(lines.length, 'line')}>
      {sorted.slice(0, shown).map(line => (
        <Fragment key={line.name}>
          <ListRow
            icon="line"
            isStrong
            subtitle={describeLine(line)}
            title={line.name || 'No name yet'}
            value={voltageOf(line)}
          />
          {line.existing && <DifferenceRows {...ticks} differences={line} thing="pole" />}
        </Fragment>
      ))}
      {lines.length > shown && <Button label="Show more lines" onPress={() => setShown(shown * 4)} variant="quiet" />}
    </Section>
  )
}

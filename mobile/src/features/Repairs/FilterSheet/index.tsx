import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Sheet } from '@components/Sheet'
import { distanceUnit } from '@modules/location/distanceUnit'
import { METRES_PER } from '@modules/location/formatDistance'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { byName } from '@modules/members/byName'
import { useAllRecords } from '@modules/workspace/useRecords'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import { REPAIR_STATUSES, STATUS_LABELS } from '@pli/domain/repairs/records'
import { takesRepairs } from '@pli/domain/repairs/status'
import { isLive } from '@pli/domain/sync/fields'
import { formatCount } from '@utils/formatCount'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import {
  countCriteria,
  NO_CRITERIA,
  REPAIR_SEVERITIES,
  SORT_LABELS,
  toggled,
  UNASSIGNED,
  type RepairFilter,
  type Sort
} from '../query/filter'
import { QUEUE_LABELS, type Queue } from '../query/queues'
import { ChipGroup } from './ChipGroup'

const RADII = [1, 5, 10, 25, 50]
const SORTS: Sort[] = ['priority', 'nearest', 'oldest', 'line']

function named(records: readonly { id: string; name: string }[]) {
  return [...records].sort(byName).map(({ id, name }) => ({ label: name, value: id }))
}

function labelled<Value extends string>(values: readonly Value[], labels: Record<Value, string>) {
  return values.map(value => ({ label: labels[value], value }))
}

type FilterSheetProps = {
  count: number
  /** Where the matches are, when the queue has none. */
  elsewhere: { count: number; queue: Queue } | undefined
  filter: RepairFilter
  onChange: ChangeFilter
  onClose: () => void
}

/** Each choice applies at once, so closing the sheet by any means loses nothing. */
export function FilterSheet({ count, elsewhere, filter, onChange, onClose }: FilterSheetProps) {
  const lines = useAllRecords('lines')
  const members = useAllRecords('members')
  const unit = distanceUnit()
  const shown = formatCount(elsewhere?.count ?? count, 'repair')

  function show(): void {
    if (elsewhere) onChange({ queue: elsewhere.queue })
    onClose()
  }

  const footer = (
    <ButtonRow>
      <Button
        isDisabled={countCriteria(filter) === 0}
        label="Clear"
        onPress={() => onChange(NO_CRITERIA)}
        variant="secondary"
      />
      <Button isWide label={`Show ${shown}${elsewhere ? ` in ${QUEUE_LABELS[elsewhere.queue]}` : ''}`} onPress={show} />
    </ButtonRow>
  )

  return (
    <Sheet footer={footer} onClose={onClose} title="Filter and sort">
      <PositionPrompt purpose="to filter and sort by distance" />
      <Block>
        <ChipGroup
          chosen={[filter.sort]}
          onToggle={sort => onChange({ sort })}
          options={labelled(SORTS, SORT_LABELS)}
          title="Sort by"
        />
        <ChipGroup
          chosen={filter.severities}
          onToggle={value => onChange({ severities: toggled(filter.severities, value) })}
          options={labelled(REPAIR_SEVERITIES, RATING_LABELS)}
          title="Severity"
        />
        <ChipGroup
          chosen={filter.statuses}
          onToggle={value => onChange({ statuses: toggled(filter.statuses, value) })}
          options={labelled(REPAIR_STATUSES, STATUS_LABELS)}
          title="Status"
        />
        <ChipGroup
          chosen={filter.withinM ? [filter.withinM] : []}
          onToggle={value => onChange({ withinM: value === filter.withinM ? null : value })}
          options={RADII.map(radius => ({ label: `${radius} ${unit}`, value: Math.round(radius * METRES_PER[unit]) }))}
          title="Within"
        />
        <ChipGroup
          chosen={filter.lines}
          onToggle={value => onChange({ lines: toggled(filter.lines, value) })}
          options={named(lines.filter(isLive))}
          title="Line"
        />
        <ChipGroup
          chosen={filter.assignees}
          onToggle={value => onChange({ assignees: toggled(filter.assignees, value) })}
          options={[{ label: 'Unassigned', value: UNASSIGNED }, ...named(members.filter(takesRepairs))]}
          title="Assignee"
        />
      </Block>
    </Sheet>
  )
}

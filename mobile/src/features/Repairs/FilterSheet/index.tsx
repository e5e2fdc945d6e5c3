import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import { Sheet } from '@components/Sheet'
import { distanceUnit } from '@modules/location/distanceUnit'
import { METRES_PER } from '@modules/location/formatDistance'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { useDerived } from '@modules/workspace/useRecords'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import { REPAIR_STATUSES, STATUS_LABELS } from '@pli/domain/repairs/records'
import { QUEUE_LABELS, type Queue } from '@pli/domain/repairs/reports/queues'
import { formatCount } from '@utils/formatCount'
import { useState } from 'react'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import { assigneeChoices, lineChoices } from '../query/choices'
import {
  countCriteria,
  HOLD_CHOICES,
  holdChoiceLabel,
  NO_CRITERIA,
  REPAIR_SEVERITIES,
  SORT_LABELS,
  toggled,
  type RepairFilter,
  type Sort
} from '../query/filter'
import { describeExclusion } from '../query/queues'
import { ChipGroup } from './ChipGroup'
import { CrewChips } from './CrewChips'
import { DueChoice } from './DueChoice'
import { SaveFilterSheet } from './SaveFilterSheet'

const RADII = [1, 5, 10, 25, 50]
/** The others are the table's columns. */
const SORTS: Sort[] = ['priority', 'nearest', 'due', 'oldest', 'line']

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
  queue: Queue
}

/** Each choice applies at once, so closing the sheet by any means loses nothing. */
export function FilterSheet({ count, elsewhere, filter, onChange, onClose, queue }: FilterSheetProps) {
  const lines = useDerived(lineChoices)
  const assignees = useDerived(assigneeChoices)
  const [isSaving, setIsSaving] = useState(false)
  const exclusion = describeExclusion(queue, filter.statuses)
  const unit = distanceUnit()
  const shown = formatCount(elsewhere?.count ?? count, 'repair')

  function show(): void {
    if (elsewhere) onChange({ queue: elsewhere.queue })
    onClose()
  }

  if (isSaving) return <SaveFilterSheet filter={filter} onClose={onClose} />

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
    <Sheet
      accessory={
        <Button accessibilityLabel="Save this filter" label="Save" onPress={() => setIsSaving(true)} variant="quiet" />
      }
      footer={footer}
      onClose={onClose}
      title="Filter and sort"
    >
      <PositionPrompt purpose="to filter and sort by distance" />
      <Block>
        <ChipGroup
          chosen={[filter.sort]}
          onToggle={sort => onChange({ isReversed: false, sort })}
          options={labelled([...new Set([...SORTS, filter.sort])], SORT_LABELS)}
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
        {exclusion && <Notice icon="info" message={exclusion} />}
        <ChipGroup
          chosen={filter.lines}
          onToggle={value => onChange({ lines: toggled(filter.lines, value) })}
          options={lines}
          title="Line"
        />
        <ChipGroup
          chosen={filter.holds}
          onToggle={value => onChange({ holds: toggled(filter.holds, value) })}
          options={HOLD_CHOICES.map(value => ({ label: holdChoiceLabel(value), value }))}
          title="Hold"
        />
        <DueChoice due={filter.due} onChange={due => onChange({ due })} />
        <CrewChips filter={filter} onChange={onChange} />
        <ChipGroup
          chosen={filter.assignees}
          onToggle={value => onChange({ assignees: toggled(filter.assignees, value) })}
          options={assignees}
          title="Assignee"
        />
        <ChipGroup
          chosen={filter.withinM ? [filter.withinM] : []}
          onToggle={value => onChange({ withinM: value === filter.withinM ? null : value })}
          options={RADII.map(radius => ({ label: `${radius} ${unit}`, value: Math.round(radius * METRES_PER[unit]) }))}
          title="Within"
        />
      </Block>
    </Sheet>
  )
}

import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { Sheet } from '@components/Sheet'
import { Tile } from '@components/Tile'
import type { LiveRecords } from '@database/liveRecords'
import { useAction } from '@hooks/useAction'
import { useDerived } from '@modules/workspace/useRecords'
import { useCan, useMe } from '@modules/workspace/useWorkspace'
import { HOLD_LABELS } from '@pli/domain/repairs/records'
import { holdGroupsOf } from '@pli/domain/repairs/reports/counts'
import { QUEUE_LABELS } from '@pli/domain/repairs/reports/queues'
import { useState } from 'react'

import { Backlog } from '../Backlog'
import { DueDaysSheet } from '../DueDaysSheet'
import type { ChangeFilter } from '../hooks/useRepairFilter'
import { useSavedFilters } from '../hooks/useSavedFilters'
import { filterFromParams, NO_CRITERIA, type RepairFilter } from '../query/filter'
import { QUEUE_CONTENTS, queuesOf } from '../query/queues'
import type { Answer } from '../query/repairQuery'

const MOST_HOLD_GROUPS = 5

function allHoldGroups(records: LiveRecords) {
  return holdGroupsOf(records, records.all('repairs'))
}

type MoreSheetProps = {
  counts: Answer['counts']
  filter: RepairFilter
  onChange: ChangeFilter
  onClose: () => void
  onExport: () => void
}

/** The further queues, the saved filters, and the coordinator's tools. */
export function MoreSheet({ counts, filter, onChange, onClose, onExport }: MoreSheetProps) {
  const { more } = queuesOf(useMe().role)
  const isCoordinator = useCan('coordinateRepairs')
  const { remove, saved } = useSavedFilters()
  const holdGroups = useDerived(allHoldGroups)
  const [page, setPage] = useState<'backlog' | 'days'>()
  const removal = useAction(remove)

  function show(changes: Partial<RepairFilter>): void {
    onChange(changes)
    onClose()
  }

  const showOnly = (criteria: Partial<RepairFilter>) => show({ ...NO_CRITERIA, ...criteria, queue: 'all', search: '' })

  if (page === 'days') return <DueDaysSheet onClose={onClose} />
  if (page === 'backlog') {
    return (
      <Sheet onClose={onClose} subtitle="Unclosed repairs by age. Choose a bar to list them." title="Backlog">
        <Backlog filter={filter} onChange={show} />
      </Sheet>
    )
  }

  return (
    <Sheet onClose={onClose} title="More">
      {more.map(queue => (
        <ListRow
          icon={queue === 'closed' ? 'checkCircle' : 'list'}
          key={queue}
          onPress={() => show({ queue })}
          subtitle={QUEUE_CONTENTS[queue].words.replace(/^./, first => first.toUpperCase())}
          title={QUEUE_LABELS[queue]}
          value={counts[queue]?.toLocaleString('en-US')}
        />
      ))}
      {isCoordinator && (
        <>
          <ListRow icon="chart" onPress={() => setPage('backlog')} title="Backlog" value="Age, and share on time" />
          <ListRow icon="download" onPress={onExport} title="Export" value="CSV, GeoJSON, record" />
          <ListRow icon="calendar" onPress={() => setPage('days')} title="Days to repair" value="Sets due dates" />
        </>
      )}
      {saved.length > 0 && (
        <Section title="Saved filters">
          {saved.map(({ name, params }) => (
            <ListRow
              actions={<Tile icon="trash" isBare label={`Delete ${name}`} onPress={() => removal.run(name)} />}
              icon="filter"
              key={name}
              onPress={() => show(filterFromParams(params))}
              title={name}
            />
          ))}
        </Section>
      )}
      {isCoordinator && holdGroups.length > 0 && (
        <Section title="On hold">
          {holdGroups.slice(0, MOST_HOLD_GROUPS).map(({ count, lineId, lineName, reason }) => (
            <ListRow
              icon="pause"
              key={`${reason} ${lineId}`}
              onPress={() => showOnly({ holds: [reason], lines: [lineId] })}
              title={`${HOLD_LABELS[reason]} · ${lineName}`}
              value={count.toLocaleString('en-US')}
            />
          ))}
          <ListRow icon="list" onPress={() => showOnly({ holds: ['any'] })} title="All that is on hold" />
        </Section>
      )}
    </Sheet>
  )
}

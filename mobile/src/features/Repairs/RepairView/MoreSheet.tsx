import { ListRow } from '@components/ListRow'
import { Sheet } from '@components/Sheet'
import { useCan, useMe } from '@modules/workspace/useWorkspace'
import { formatCount } from '@utils/formatCount'
import { useState } from 'react'

import { BacklogChart } from '../BacklogChart'
import { DueDaysSheet } from '../DueDaysSheet'
import type { ChangeFilter } from '../hooks/useRepairFilter'
import type { RepairFilter } from '../query/filter'
import { QUEUE_LABELS, queuesOf, type Queue } from '../query/queues'
import type { Answer } from '../query/repairQuery'

const ABOUT: Partial<Record<Queue, string>> = {
  all: 'Every repair that is not closed',
  closed: 'Verified by a coordinator',
  history: 'Every repair, closed or not'
}

type MoreSheetProps = {
  answer: Answer
  filter: RepairFilter
  onChange: ChangeFilter
  onClose: () => void
  onExport: () => void
}

/** The further queues, and the coordinator's tools. */
export function MoreSheet({ answer, filter, onChange, onClose, onExport }: MoreSheetProps) {
  const { more } = queuesOf(useMe().role)
  const isCoordinator = useCan('coordinateRepairs')
  const [page, setPage] = useState<'backlog' | 'days'>()

  function show(changes: Partial<RepairFilter>): void {
    onChange(changes)
    onClose()
  }

  if (page === 'days') return <DueDaysSheet onClose={onClose} />
  if (page === 'backlog') {
    return (
      <Sheet onClose={onClose} subtitle="Unclosed repairs by age. Choose a bar to list them." title="Backlog">
        <BacklogChart filter={filter} onChange={show} />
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
          subtitle={ABOUT[queue]}
          title={QUEUE_LABELS[queue]}
          value={answer.counts[queue]?.toLocaleString('en-US')}
        />
      ))}
      {isCoordinator && (
        <>
          <ListRow icon="chart" onPress={() => setPage('backlog')} subtitle="By age and severity" title="Backlog" />
          <ListRow
            disabled={answer.repairs.length === 0}
            icon="download"
            onPress={onExport}
            subtitle={`${formatCount(answer.repairs.length, 'repair')} in this list`}
            title="Export as CSV"
          />
          <ListRow icon="calendar" onPress={() => setPage('days')} subtitle="Sets due dates" title="Days to repair" />
        </>
      )}
    </Sheet>
  )
}

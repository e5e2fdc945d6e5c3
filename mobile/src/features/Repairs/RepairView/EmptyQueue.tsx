import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { useIsLoaded } from '@modules/workspace/useRecords'
import { QUEUE_LABELS, type Queue } from '@pli/domain/repairs/reports/queues'
import { formatCount } from '@utils/formatCount'

import type { ChangeFilter } from '../hooks/useRepairFilter'
import { isNarrowed, NO_CRITERIA, type RepairFilter } from '../query/filter'
import { describeExclusion, describeQueue } from '../query/queues'

const NO_REPAIRS = ['No repairs are needed', 'A major or critical finding or hazard becomes a repair here.'] as const

const WORDS: Record<Queue, readonly [title: string, message: string]> = {
  all: NO_REPAIRS,
  assign: ['Nothing to assign', NO_REPAIRS[1]],
  attention: ['Nothing needs attention', 'A crew’s report, late work or a critical job left unseen appears here.'],
  closed: ['Nothing closed yet', 'A repair is closed when a coordinator verifies or withdraws it.'],
  crew: ['No jobs for your crew', 'Jobs assigned to you or anyone in your crew appear here.'],
  field: ['Nothing in the field', 'Repairs that you assign stay here until they are done.'],
  found: ['Nothing of yours is open', 'Your major and critical findings stay here until their repair is verified.'],
  history: NO_REPAIRS,
  mine: ['No jobs for you', 'When a coordinator assigns you a repair, it appears here.'],
  overdue: ['Nothing is overdue', 'Unfinished repairs appear here once their due date has passed.'],
  verify: ['Nothing to verify', 'Repairs come here when a crew marks them done.'],
  withdrawn: ['Nothing is withdrawn', 'A duplicate or a false finding comes here, and can be brought back.']
}

type EmptyQueueProps = {
  elsewhere: { count: number; queue: Queue } | undefined
  filter: RepairFilter
  onChange: ChangeFilter
  queue: Queue
}

export function EmptyQueue({ elsewhere, filter, onChange, queue }: EmptyQueueProps) {
  const isLoaded = useIsLoaded('repairs')
  if (!isLoaded) return <EmptyState isLoading title="Fetching repairs" />
  if (!isNarrowed(filter)) return <EmptyState icon="checkCircle" message={WORDS[queue][1]} title={WORDS[queue][0]} />
  const reason = describeExclusion(queue, filter.statuses) ?? (elsewhere && describeQueue(queue))

  return (
    <EmptyState icon="search" message={reason} title={`Nothing in ${QUEUE_LABELS[queue]} matches`}>
      {elsewhere && (
        <Button
          label={`Show ${formatCount(elsewhere.count, 'repair')} in ${QUEUE_LABELS[elsewhere.queue]}`}
          onPress={() => onChange({ queue: elsewhere.queue })}
        />
      )}
      <Button
        label="Clear search and filters"
        onPress={() => onChange({ ...NO_CRITERIA, search: '' })}
        variant="secondary"
      />
    </EmptyState>
  )
}

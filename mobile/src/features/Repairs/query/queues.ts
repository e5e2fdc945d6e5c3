import { can, type Role } from '@pli/domain/members/rights'
import { REPAIR_STATUSES, STATUS_LABELS, type RepairStatus } from '@pli/domain/repairs/records'
import { QUEUE_LABELS, type Queue } from '@pli/domain/repairs/reports/queues'

const UNCLOSED: RepairStatus[] = ['open', 'assigned', 'in_progress', 'done']
const GIVEN_OUT: RepairStatus[] = ['assigned', 'in_progress', 'done']

/** What each queue holds, in words, and the statuses that it is limited to. */
export const QUEUE_CONTENTS: Record<Queue, { statuses?: RepairStatus[]; words: string }> = {
  all: { statuses: UNCLOSED, words: 'repairs that are not closed' },
  assign: { statuses: ['open'], words: 'open repairs, which nobody has yet' },
  attention: { words: 'repairs that wait for a coordinator’s decision' },
  closed: { words: 'repairs that were verified or withdrawn' },
  crew: { statuses: GIVEN_OUT, words: 'your crew’s jobs that are not closed' },
  field: { statuses: ['assigned', 'in_progress'], words: 'repairs that are assigned or in progress' },
  found: { statuses: UNCLOSED, words: 'your findings that are not closed' },
  history: { words: 'every repair, closed or not' },
  mine: { statuses: GIVEN_OUT, words: 'your own jobs that are not closed' },
  overdue: { statuses: ['open', 'assigned', 'in_progress'], words: 'unfinished repairs past their due date' },
  verify: { statuses: ['done'], words: 'repairs that are marked done' },
  withdrawn: { words: 'duplicates, false findings and retired assets' }
}

/** A role's tabs, of which it opens on the first, and the queues that are one step further away. */
export function queuesOf(role: Role): { more: Queue[]; tabs: [Queue, ...Queue[]] } {
  if (can(role, 'coordinateRepairs')) {
    return {
      more: ['all', 'closed', 'withdrawn', 'history'],
      tabs: ['assign', 'attention', 'field', 'overdue', 'verify']
    }
  }
  const more: Queue[] = ['closed', 'withdrawn', 'history']

  return can(role, 'workOnRepairs') ? { more, tabs: ['mine', 'crew', 'all'] } : { more, tabs: ['all', 'found'] }
}

/** The chosen queue if the role has it, since a link may come from a colleague in another role. */
export function queueFor(role: Role, chosen: Queue | null): Queue {
  const { more, tabs } = queuesOf(role)

  return chosen && [...tabs, ...more].includes(chosen) ? chosen : tabs[0]
}

export function describeQueue(queue: Queue): string {
  return `${QUEUE_LABELS[queue]} holds only ${QUEUE_CONTENTS[queue].words}.`
}

/** Says which of the chosen statuses the queue can never show, and why. Null if it can show them all. */
export function describeExclusion(queue: Queue, chosen: readonly RepairStatus[]): string | null {
  const { statuses = REPAIR_STATUSES } = QUEUE_CONTENTS[queue]
  const excluded = chosen.filter(status => !statuses.includes(status)).map(status => STATUS_LABELS[status])

  return excluded.length > 0 ? `${describeQueue(queue)} None of them is ${excluded.join(' or ')}.` : null
}

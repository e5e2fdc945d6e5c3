import type { RepairSeverity } from '@pli/domain/inspections/ratings'
import { HOLD_LABELS, HOLD_REASONS, REPAIR_STATUSES } from '@pli/domain/repairs/records'
import { AGE_BANDS, type Criteria, type HoldChoice } from '@pli/domain/repairs/reports/criteria'
import { QUEUE_LABELS, type Queue } from '@pli/domain/repairs/reports/queues'
import dayjs from 'dayjs'

export const REPAIR_SEVERITIES = ['critical', 'major'] as const satisfies RepairSeverity[]
export const HOLD_CHOICES: HoldChoice[] = [...HOLD_REASONS, 'any', 'none']

export const SORT_LABELS = {
  assignee: 'Assignee',
  due: 'Due date',
  finding: 'Finding',
  line: 'Along the line',
  nearest: 'Nearest',
  number: 'Number',
  oldest: 'Oldest',
  priority: 'Priority',
  severity: 'Severity',
  status: 'Status'
}

export type Sort = keyof typeof SORT_LABELS

/** Counted from today, so that a saved filter moves with the calendar. Each includes what was due earlier. */
export const DUE_SPANS = [
  { days: null, id: 'overdue', label: 'Overdue' },
  { days: 0, id: 'today', label: 'Due by tonight' },
  { days: 7, id: 'week', label: 'Due within 7 days' },
  { days: 30, id: 'month', label: 'Due within 30 days' }
] as const

export type RepairFilter = Omit<Criteria, 'dueBy'> & {
  /** The id of a span, or the last day as YYYY-MM-DD. */
  due: string | null
  isReversed: boolean
  /** Null is the role's first. */
  queue: Queue | null
  search: string
  sort: Sort
  withinM: number | null
}

export const NO_CRITERIA = {
  age: null,
  assignees: [],
  crews: [],
  due: null,
  holds: [],
  lines: [],
  severities: [],
  statuses: [],
  withinM: null
} satisfies Partial<RepairFilter>

export const DEFAULT_FILTER: RepairFilter = {
  ...NO_CRITERIA,
  isReversed: false,
  queue: null,
  search: '',
  sort: 'priority'
}

export function holdChoiceLabel(choice: HoldChoice): string {
  if (choice === 'any') return 'On any hold'

  return choice === 'none' ? 'Not on hold' : `${HOLD_LABELS[choice]} hold`
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && dayjs(text).format('YYYY-MM-DD') === text
}

export function dueByOf(due: string | null, now: number): Criteria['dueBy'] {
  if (due === null || due === 'overdue') return due
  const span = DUE_SPANS.find(each => each.id === due)

  return (span ? dayjs(now).add(span.days ?? 0, 'day') : dayjs(due)).endOf('day').valueOf()
}

export function countCriteria(filter: RepairFilter): number {
  return (Object.keys(NO_CRITERIA) as (keyof typeof NO_CRITERIA)[]).map(part => filter[part] ?? []).flat().length
}

export function toggled<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? values.filter(each => each !== value) : [...values, value]
}

export type FilterParams = Record<string, string | string[] | undefined>

/** The filter as it stands in the address. What is left open is undefined, which takes it out of the address. */
export function filterToParams(filter: RepairFilter): Record<string, string | undefined> {
  return {
    age: filter.age ?? undefined,
    assignee: filter.assignees.join() || undefined,
    // A crew's name may hold a comma, but no line break.
    crew: filter.crews.join('\n') || undefined,
    due: filter.due ?? undefined,
    hold: filter.holds.join() || undefined,
    line: filter.lines.join() || undefined,
    order: filter.isReversed ? 'reversed' : undefined,
    q: filter.search || undefined,
    queue: filter.queue ?? undefined,
    severity: filter.severities.join() || undefined,
    sort: filter.sort === DEFAULT_FILTER.sort ? undefined : filter.sort,
    status: filter.statuses.join() || undefined,
    within: filter.withinM?.toString()
  }
}

/** Reads an address that anyone may have edited: what it cannot use is left open. */
export function filterFromParams(params: FilterParams): RepairFilter {
  const text = (name: string) => [params[name] ?? []].flat().join()
  const list = (name: string, separator = ',') => [...new Set(text(name).split(separator))].filter(Boolean)
  const known = <T extends string>(name: string, values: readonly T[]) =>
    list(name).filter((value): value is T => values.includes(value as T))
  const withinM = Number(text('within'))
  const due = text('due')

  return {
    age: AGE_BANDS.find(band => band.id === text('age'))?.id ?? null,
    assignees: list('assignee'),
    crews: list('crew', '\n'),
    due: isDay(due) || DUE_SPANS.some(span => span.id === due) ? due : null,
    holds: known('hold', HOLD_CHOICES),
    isReversed: text('order') === 'reversed',
    lines: list('line'),
    queue: known('queue', Object.keys(QUEUE_LABELS) as Queue[])[0] ?? null,
    search: text('q'),
    severities: known('severity', REPAIR_SEVERITIES),
    sort: known('sort', Object.keys(SORT_LABELS) as Sort[])[0] ?? DEFAULT_FILTER.sort,
    statuses: known('status', REPAIR_STATUSES),
    withinM: withinM > 0 && Number.isFinite(withinM) ? withinM : null
  }
}

export function isNarrowed(filter: RepairFilter): boolean {
  return filter.search.trim() !== '' || countCriteria(filter) > 0
}

import type { RepairSeverity } from '@pli/domain/inspections/ratings'
import { REPAIR_STATUSES, type RepairStatus } from '@pli/domain/repairs/records'
import { DAY } from '@pli/domain/time'

import { QUEUE_LABELS, type Queue } from './queues'

export const REPAIR_SEVERITIES = ['critical', 'major'] as const satisfies RepairSeverity[]
export const SORT_LABELS = { line: 'Along the line', nearest: 'Nearest', oldest: 'Oldest', priority: 'Priority' }
export const UNASSIGNED = 'nobody'

/** From young to old: a repair is in the first band whose limit it has not reached. */
export const AGE_BANDS = [
  { id: 'week', label: 'Under 7 days', limit: 7 * DAY },
  { id: 'month', label: '7 to 29 days', limit: 30 * DAY },
  { id: 'quarter', label: '30 to 89 days', limit: 90 * DAY },
  { id: 'older', label: '90 days or more', limit: Infinity }
] as const

export type AgeBand = (typeof AGE_BANDS)[number]['id']
export type Sort = keyof typeof SORT_LABELS

/** An empty list or a null leaves that part open. */
export type RepairFilter = {
  age: AgeBand | null
  assignees: string[]
  lines: string[]
  /** Null is the role's first. */
  queue: Queue | null
  search: string
  severities: RepairSeverity[]
  sort: Sort
  statuses: RepairStatus[]
  withinM: number | null
}

export const NO_CRITERIA = {
  age: null,
  assignees: [],
  lines: [],
  severities: [],
  statuses: [],
  withinM: null
} satisfies Partial<RepairFilter>

export const DEFAULT_FILTER: RepairFilter = { ...NO_CRITERIA, queue: null, search: '', sort: 'priority' }

export function ageBandOf(age: number): AgeBand {
  for (const band of AGE_BANDS) if (age < band.limit) return band.id

  return 'older'
}

export function countCriteria({ age, assignees, lines, severities, statuses, withinM }: RepairFilter): number {
  return [assignees, lines, severities, statuses, age ?? [], withinM ?? []].flat().length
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
    line: filter.lines.join() || undefined,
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
  const list = (name: string) => [...new Set(text(name).split(','))].filter(Boolean)
  const known = <T extends string>(name: string, values: readonly T[]) =>
    list(name).filter((value): value is T => values.includes(value as T))
  const withinM = Number(text('within'))

  return {
    age: AGE_BANDS.find(band => band.id === text('age'))?.id ?? null,
    assignees: list('assignee'),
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

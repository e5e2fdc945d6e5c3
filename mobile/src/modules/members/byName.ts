import { isLive } from '@pli/domain/sync/fields'

/** "Line 9" comes before "Line 10". */
const NAME_ORDER = new Intl.Collator('en', { numeric: true })

export function byName(one: { name: string }, other: { name: string }): number {
  return NAME_ORDER.compare(one.name, other.name)
}

export function liveByName<T extends { deletedAt: number | null; name: string }>(records: readonly T[]): T[] {
  return records.filter(isLive).sort(byName)
}

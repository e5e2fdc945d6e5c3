import { isLive } from '@pli/domain/records'
import { foldText } from '@pli/domain/text'

/** "Line 9" comes before "Line 10". */
const NAME_ORDER = new Intl.Collator('en', { numeric: true })

export function liveByName<T extends { deletedAt: number | null; name: string }>(records: readonly T[]): T[] {
  return records.filter(isLive).sort((a, b) => NAME_ORDER.compare(a.name, b.name))
}

/** Those whose text has every word of the search. A typed hyphen also finds a dash. */
export function matching<T>(items: readonly T[], search: string, textOf: (item: T) => string): readonly T[] {
  const words = foldText(search).match(/[^\s\u2013-]+/g)

  return words ? items.filter(item => words.every(word => foldText(textOf(item)).includes(word))) : items
}

import { foldText } from '@pli/domain/text'

/** Those whose text has every word of the search. A typed hyphen also finds a dash. */
export function matching<T>(items: readonly T[], search: string, textOf: (item: T) => string): readonly T[] {
  const words = foldText(search).match(/[^\s\u2013-]+/g)

  return words ? items.filter(item => words.every(word => foldText(textOf(item)).includes(word))) : items
}

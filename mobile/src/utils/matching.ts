import { foldText } from '@pli/domain/text'

// How every search in the app reads what was typed: it is split into words, and each word must be found.

/** Spaces, "#" and dashes all count as one space. Names often hold a dash that no phone keyboard offers. */
const SEPARATORS = /[\s#\u2010-\u2015-]+/g
const LEADING_ZEROS = /(^|\D)0+(?=\d)/g
/** "ridge-valley" is two words, but a pole number such as "12-3" or "AC-100" is one. */
const DASH_BETWEEN_LETTERS = /(\D)[\u2010-\u2015-](?=\D)/g

/** Works on each distinct text once. Pole numbers, line names and stock phrases repeat over thousands of records. */
function memoized(convert: (text: string) => string): (text: string) => string {
  const results = new Map<string, string>()

  return text => {
    const known = results.get(text)
    if (known !== undefined) return known
    const result = convert(text)
    results.set(text, result)

    return result
  }
}

/** Stored or typed text, in the form in which the two are compared. */
export const searchText = memoized(text => foldText(text).replace(SEPARATORS, ' ').replace(LEADING_ZEROS, '$1').trim())

/** The same with each number in brackets, so that it only matches whole: "41" finds 41, 41A and 041, but not 141. */
export const withWholeNumbers = memoized(text => searchText(text).replace(/\d+/g, '<$&>'))

/** The words of a search. "pole 41" stays together, so that it does not also find the poles of line 41. */
export function searchWords(search: string): string[] {
  const words = search.replace(DASH_BETWEEN_LETTERS, '$1 ').match(/pole[\s#]+\d\S*|\S+/gi) ?? []

  return words.map(searchText).filter(word => word !== '')
}

/** "41" for both "41" and "pole 41". */
export function poleNumberIn(word: string): string {
  return word.replace(/^pole /, '')
}

/** The items whose text has every word of the search. */
export function matching<T>(items: readonly T[], search: string, textOf: (item: T) => string): readonly T[] {
  const words = searchWords(search)

  return items.filter(item => words.every(word => searchText(textOf(item)).includes(word)))
}

/** Whether a word of a search names this voltage. Only whole, or "3" would find every 138 kV line. */
export function isVoltage(word: string, voltageKv: number): boolean {
  return word === `${voltageKv}` || word === `${voltageKv}kv` || word === 'kv'
}

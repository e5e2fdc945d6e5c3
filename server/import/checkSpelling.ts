import type { Columns } from '@pli/domain/api/imports'

import { cellsOf } from './chooseColumns'
import { quote, type Table } from './table'

const ACCENTED = '[ÁÄÅÉÓÖÚÜßàáäåéíóôöúü]'

/**
 * What has one sensible reading, whichever of Excel's older encodings the file is in. The rest has several: the same
 * bytes are Rivière and Rivičre, or ВЛ and ÂË.
 */
const UNAMBIGUOUS = new RegExp(
  [
    '[ -~°]',
    `(?<=[A-Za-z])${ACCENTED}{1,2}|${ACCENTED}(?=[a-z])`,
    'ñ[aeiouáéíóú]|ç[aou]|ç?ão',
    // Among small letters, these could be a Mac's ñ, ó and í.
    '[–—’](?=[^a-z–—]|s\\b)'
  ].join('|'),
  'g'
)

/** What the ß, õ and accented capitals of an MS-DOS file turn into: Straáe, Camäes, LÖNEA, LEàN. */
const FROM_DOS = /[aeiou]á|äe|[A-Z]Ö|(^| |[A-Z]{2})[àåé]|[àåé][A-Z]/

/** For text whose encoding is a guess: the question, if a name that would be saved depends on that guess. */
export function checkSpelling(table: Table, { line, name, number }: Columns): string | undefined {
  const assets = { ...table, rows: table.rows.filter(row => !row.fault) }
  const texts = [line, name, number].flatMap(header => (header ? cellsOf(assets, header) : []))
  const doubtful = texts.find(text => text.replace(UNAMBIGUOUS, '') !== '' || FROM_DOS.test(text))

  return (
    doubtful &&
    `The file does not name its encoding, so ${quote(doubtful)} can be read in several ways. Choose the encoding, or save the file as CSV UTF-8.`
  )
}

import type { Assets } from './readAssets'
import { quote } from './table'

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

/** For text whose encoding is a guess: the question, if a name that would be saved depends on that guess. */
export function checkSpelling({ lines, substations }: Assets): string | undefined {
  const points = [...lines.flatMap(line => line.poles), ...substations]
  const names = [...lines.map(line => line.name ?? ''), ...points.map(([label]) => label)]
  const doubtful = names.find(name => name.replace(UNAMBIGUOUS, '') !== '')

  return (
    doubtful &&
    `The file does not name its encoding, so ${quote(doubtful)} can be read in several ways. Choose the encoding, or save the file as CSV UTF-8.`
  )
}

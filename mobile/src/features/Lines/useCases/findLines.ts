import { hasUtilityId } from '@pli/domain/assets/poleRules'
import type { Line } from '@pli/domain/assets/records'
import { isLive } from '@pli/domain/sync/fields'
import type { Records } from '@pli/domain/sync/records'
import { matching, poleNumberIn, searchText, searchWords } from '@utils/matching'

/**
 * The lines that fit a search by name or voltage. If none does, "ridge #14" finds the Ridge line that has a pole 14, and
 * a pole's asset ID finds its line.
 */
export function findLines(records: Records, lines: readonly Line[], search: string): readonly Line[] {
  const textOf = ({ name, voltageKv }: Line) => `${name} ${voltageKv} kV ${voltageKv}kV`
  const named = matching(lines, search, textOf)
  const words = searchWords(search)
  const number = poleNumberIn(words.pop() ?? '')
  if (named.length > 0) return named
  const registered = lines.filter(line =>
    records.where('poles', 'lineId', line.id).some(pole => isLive(pole) && hasUtilityId(pole, search))
  )
  if (registered.length > 0 || !/\d/.test(number)) return registered

  return matching(lines, words.join(' '), textOf).filter(line =>
    records.where('poles', 'lineId', line.id).some(pole => isLive(pole) && searchText(pole.number) === number)
  )
}

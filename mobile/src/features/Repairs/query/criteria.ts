import type { LiveRecords } from '@database/liveRecords'
import { assetLabel } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Repair } from '@pli/domain/repairs/records'
import { onLines, testsOf } from '@pli/domain/repairs/reports/criteria'
import type { RepairTest } from '@pli/domain/repairs/reports/queues'
import { isVoltage, searchWords, withWholeNumbers } from '@utils/matching'

import { dueByOf, type RepairFilter } from './filter'

export type DistanceOf = (repair: Repair) => number

/** "R-1042", "r1042" or "1042", as `searchWords` gives it. */
const REPAIR_NUMBER = /^(?:r ?)?(\d+)$/

/** Kept from one keystroke to the next. A changed repair is a new object, so its text is made again. */
const searchedTexts = new WeakMap<Repair, string>()

function searchedTextOf(repair: Repair): string {
  let text = searchedTexts.get(repair)
  if (text === undefined) {
    const place = `${withWholeNumbers(assetLabel(repair))}\n${withWholeNumbers(repair.lineName ?? '')}`
    const notes = `${withWholeNumbers(repair.note)}\n${withWholeNumbers(repair.doneNote ?? '')}`
    text = `${place}\n${withWholeNumbers(ITEM_LABELS[repair.item])}\n${notes}`
    searchedTexts.set(repair, text)
  }

  return text
}

/** A word of a search is the repair's number or its line's voltage, or stands in its asset, line, finding or notes. */
function hasWord(records: LiveRecords, word: string): RepairTest {
  const number = Number(REPAIR_NUMBER.exec(word)?.[1])
  const wanted = withWholeNumbers(word)
  const isInText: RepairTest = repair => repair.number === number || searchedTextOf(repair).includes(wanted)
  const lineIds = records
    .all('lines')
    .filter(line => isVoltage(word, line.voltageKv))
    .map(line => line.id)
  if (lineIds.length === 0) return isInText
  const hasVoltage = onLines(records, lineIds)

  return repair => hasVoltage(repair) || isInText(repair)
}

/** The tests that a repair must pass, the cheapest first. With no position, the radius is left out. */
export function criteriaOf(
  records: LiveRecords,
  filter: RepairFilter,
  now: number,
  distanceOf: DistanceOf | null
): RepairTest[] {
  const { due, search, withinM } = filter
  const tests = testsOf(records, { ...filter, dueBy: dueByOf(due, now) }, now)
  for (const word of searchWords(search)) tests.push(hasWord(records, word))
  if (withinM && distanceOf) tests.push(repair => distanceOf(repair) <= withinM)

  return tests
}

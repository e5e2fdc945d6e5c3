import { assetLabel } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Repair } from '@pli/domain/repairs/records'
import { searchWords, withWholeNumbers } from '@utils/matching'

import type { RepairTest } from './queues'

/** "R-1042", "r1042" or "1042", as `searchWords` gives it. */
const REPAIR_NUMBER = /^(?:r ?|#)?(\d+)$/

/** Kept from one keystroke to the next. A changed repair is a new object, so its text is made again. */
const texts = new WeakMap<Repair, string>()

function textOf(repair: Repair): string {
  let text = texts.get(repair)
  if (text === undefined) {
    const { doneNote, item, lineName, note } = repair
    const parts = [assetLabel(repair), lineName ?? '', ITEM_LABELS[item], note, doneNote ?? '']
    text = parts.map(withWholeNumbers).join('\n')
    texts.set(repair, text)
  }

  return text
}

/** Every word must be found: in the asset, line, finding or notes, or as the repair's number. */
export function searchTests(search: string): RepairTest[] {
  return searchWords(search).map(word => {
    const number = Number(REPAIR_NUMBER.exec(word)?.[1])
    const wanted = withWholeNumbers(word)

    return repair => repair.number === number || textOf(repair).includes(wanted)
  })
}

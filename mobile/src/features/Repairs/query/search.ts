import { assetLabel } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Repair } from '@pli/domain/repairs/records'
import { foldText } from '@pli/domain/text'

import type { RepairTest } from './queues'

const texts = new WeakMap<Repair, string>()

/** Line names often hold a dash that no phone keyboard offers. */
function fold(text: string): string {
  return foldText(text).replace(/[–—]/g, '-')
}

/** Names and stock phrases repeat over thousands of repairs, and folding is the dear part of a first search. */
function memoisedFold(): (text: string | null) => string {
  const folded = new Map<string | null, string>([[null, '']])

  return text => folded.get(text) ?? folded.set(text, fold(text!)).get(text)!
}

function isDigit(character: string | undefined): boolean {
  return character !== undefined && character >= '0' && character <= '9'
}

/** A number matches whole, so that "41" finds pole 41, 41A and 041, but not 141 or 410. */
function hasTerm(text: string, term: string): boolean {
  for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + 1)) {
    let before = at - 1
    while (text[before] === '0') before--
    const runsOn = isDigit(term[term.length - 1]) && isDigit(text[at + term.length])
    if (!runsOn && !(isDigit(term[0]) && isDigit(text[before]))) return true
  }

  return false
}

/** Every word must be found: in the asset, line, finding or notes, or as the repair's number ("R-1042", "1042"). */
export function searchTests(search: string): RepairTest[] {
  const foldPart = memoisedFold()

  function textOf(repair: Repair): string {
    let text = texts.get(repair)
    if (text === undefined) {
      const place = `${foldPart(assetLabel(repair))}\n${foldPart(repair.lineName)}`
      text = `${place}\n${foldPart(ITEM_LABELS[repair.item])}\n${foldPart(repair.note)}\n${foldPart(repair.doneNote)}`
      texts.set(repair, text)
    }

    return text
  }

  // "pole 41" stays one term, or it would also find any pole on a 41 kV line.
  return (fold(search).match(/pole [1-9]\S*|\S+/g) ?? []).map(term => {
    const number = Number(/^(?:r-?|#)?(\d+)$/.exec(term)?.[1])

    return repair => repair.number === number || hasTerm(textOf(repair), term)
  })
}

import type { ImportChoices, Overruling, Preview } from '@pli/domain/api/imports'

import type { Assets, ReadLine, Site } from '../readAssets'
import { quote } from '../table'
import { findFarPoints, type FarPoint } from './farPoints'
import { betterOrder, spansOf } from './poleOrder'

type Options = Pick<ImportChoices, 'far' | 'order'> & { isNumbered: boolean; rowWord: Preview['rowWord'] }

const LISTED = 5
/** No span is this long, so such a jump joins two lines or follows a long branch. */
const JUMP_M = 100_000

function kilometres(metres: number): string {
  return `${Math.round(metres / 1000).toLocaleString('en-US')} km`
}

function firstFew(notes: string[], rest: string): string[] {
  return notes.length > LISTED ? [...notes.slice(0, LISTED), `${notes.length - LISTED} more ${rest}.`] : notes
}

function describeFar({ distanceM, point, slip }: FarPoint<Site>): string {
  return `Pole ${quote(point.label)} is far from its neighbours: ${kilometres(distanceM)} from the rest of its line. ${slip ?? 'Check its position.'}`
}

/** Holds each line against its own shape: puts its poles in order, and leaves out or names those that are far off. */
export function believeGeometry(
  assets: Assets,
  { far, isNumbered, order, rowWord }: Options
): Assets & { overrulings: Overruling[] } {
  const overrulings = new Set<Overruling>()
  const problems = [...assets.problems]
  const [farNotes, jumpNotes, reordered]: [string[], string[], ReadLine[]] = [[], [], []]

  function check(line: ReadLine): ReadLine {
    const isStated = line.poles.every(pole => Number.isFinite(pole.order))
    const stated = line.poles.toSorted((a, b) => (isStated ? a.order - b.order : 0))
    const better = isStated || !isNumbered ? undefined : betterOrder(stated)
    const farPoints = findFarPoints(better ?? stated)
    const leftOut = new Set<Site>()
    for (const each of farPoints) {
      if (each.isWrong) overrulings.add('far')
      if (each.isWrong && far !== 'keep') {
        leftOut.add(each.point)
        problems.push({ message: describeFar(each), row: each.point.row })
      } else farNotes.push(`${rowWord} ${each.point.row}: ${describeFar(each)}`)
    }

    const kept = stated.filter(pole => !leftOut.has(pole))
    const sorted = leftOut.size > 0 && isNumbered && !isStated ? betterOrder(kept) : better
    if (sorted) reordered.push(line)
    const poles = order === 'file' ? kept : (sorted ?? kept)
    const spans = farPoints.length > leftOut.size ? [] : spansOf(poles)
    const jump = spans.findIndex(span => span > JUMP_M)
    if (jump >= 0) {
      const [from, to] = [poles[jump]!, poles[jump + 1]!]
      jumpNotes.push(
        `${rowWord} ${to.row}: Pole ${quote(to.label)} is ${kilometres(spans[jump]!)} from pole ${quote(from.label)} before it. Check their positions, and that they are on one line.`
      )
    }

    return { ...line, poles }
  }

  const lines = assets.lines.map(check)
  const notes = [
    ...assets.notes,
    ...firstFew(farNotes, 'poles are far from their neighbours'),
    ...firstFew(jumpNotes, 'lines have such a jump')
  ]
  if (reordered.length > 0) {
    const name = reordered[0]!.name
    const which = reordered.length > 1 ? ` of ${reordered.length} lines` : name ? ` of ${quote(name)}` : ''
    overrulings.add('order')
    notes.push(
      order === 'file'
        ? `The poles${which} are joined in the file's order, though that zigzags.`
        : `The poles${which} are joined in the order of their numbers, since the file's order zigzags.`
    )
  }

  return { ...assets, lines, notes, overrulings: [...overrulings], problems }
}

import { byName } from '@modules/members/byName'
import type { Line } from '@pli/domain/assets/records'
import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'

import type { DistanceOf } from './criteria'
import type { Sort } from './filter'

/** A repair with its place in one sort, worked out once and not in each comparison. */
export type Ranked = { rank: number | string; repair: Repair }

/** Larger than any time, so that a band and a time fit in one number. */
const BAND = 2 ** 48

/** A rank along the line starts with this many digits for the line. */
const PREFIX_LENGTH = 6

/** Work that remains, critical first, held jobs after the others, by due date; then done; then the latest closed. */
function priorityOf(repair: Repair): number {
  if (repair.status === 'verified') return 9 * BAND - repair.verifiedAt!
  const band = (repair.status === 'done' ? 4 : 0) + (repair.severity === 'critical' ? 0 : 2)

  return (band + (repair.holdReason ? 1 : 0)) * BAND + repair.dueAt
}

/** Line by line: whole-line work, the first substation, the poles in order, the last substation. */
function alongLines(records: Records, lines: readonly Line[]): (repair: Repair) => string {
  const prefixes = new Map<string | null, string>()
  const sorted = [...lines].sort(byName)
  sorted.forEach(({ endSubstationId, id, startSubstationId }, index) => {
    const prefix = String(index).padStart(PREFIX_LENGTH, '0')
    prefixes.set(id, prefix)
    if (!prefixes.has(startSubstationId)) prefixes.set(startSubstationId, `${prefix}!`)
    if (!prefixes.has(endSubstationId)) prefixes.set(endSubstationId, `${prefix}~`)
  })

  return repair => {
    const prefix = prefixes.get(repair.lineId ?? repair.assetId) ?? '~'

    return repair.assetType === 'pole' ? prefix + (records.get('poles', repair.assetId)?.position ?? '}') : prefix
  }
}

/** Nearest needs a position, and falls back to priority without one. */
export function rankerOf(
  records: Records,
  sort: Sort,
  lines: readonly Line[],
  distanceOf: DistanceOf | null
): (repair: Repair) => Ranked['rank'] {
  if (sort === 'oldest') return repair => repair.createdAt
  if (sort === 'line') return alongLines(records, lines)

  return sort === 'nearest' && distanceOf ? distanceOf : priorityOf
}

/** Ties go by id, which unlike the number is there before the server has seen the repair. */
function byRank(a: Ranked, b: Ranked): number {
  if (a.rank !== b.rank) return a.rank < b.rank ? -1 : 1

  return a.repair.id < b.repair.id ? -1 : 1
}

/** In the order of `byRank`. Text is left to the engine's own comparison, which an interpreter runs far faster. */
export function sortRanked(rows: Ranked[]): Ranked[] {
  if (typeof rows[0]?.rank !== 'string') return rows.sort(byRank)
  // A space sorts before every character of a rank or an id.
  const keys = rows.map((row, index) => `${row.rank} ${row.repair.id} ${index}`)

  return keys.sort().map(key => rows[Number(key.slice(key.lastIndexOf(' ') + 1))]!)
}

/** Where a row stands, or would stand, among sorted rows. */
export function positionAmong(rows: readonly Ranked[], row: Ranked): number {
  let [low, high] = [0, rows.length]
  while (low < high) {
    const middle = (low + high) >>> 1
    if (byRank(rows[middle]!, row) < 0) low = middle + 1
    else high = middle
  }

  return low
}

export function byPriority(a: Repair, b: Repair): number {
  return byRank({ rank: priorityOf(a), repair: a }, { rank: priorityOf(b), repair: b })
}

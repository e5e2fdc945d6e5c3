import { byName } from '@modules/members/byName'
import type { Line } from '@pli/domain/assets/records'
import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'

import type { DistanceOf } from './criteria'
import type { Sort } from './filter'

/**
 * A repair with its place in one sort: by `group`, then by `value`. It is worked out once for each repair, since
 * doing so in each comparison makes a sort of 10,000 take 39 ms in place of 10 (docs/performance.md).
 */
export type Ranked = { group: number; repair: Repair; value: number | string }

/** The order within one line. */
const ALONG = { endSubstation: 4, pole: 2, purgedPole: 3, startSubstation: 1, wholeLine: 0 }
const GROUPS_PER_LINE = Object.keys(ALONG).length

/** Work that remains, critical first, held jobs after the others, by due date; then done; then the latest closed. */
function rankByPriority(repair: Repair): Ranked {
  if (repair.status === 'verified') return { group: Infinity, repair, value: -repair.verifiedAt! }
  const group =
    (repair.status === 'done' ? 4 : 0) + (repair.severity === 'critical' ? 0 : 2) + (repair.holdReason ? 1 : 0)

  return { group, repair, value: repair.dueAt }
}

/** Line by line, in the order of their names. A substation goes with the first line that ends there. */
function rankAlong(records: Records, lines: readonly Line[]): (repair: Repair) => Ranked {
  const groups = new Map<string | null, number>()
  for (const [index, line] of [...lines].sort(byName).entries()) {
    const first = index * GROUPS_PER_LINE
    groups.set(line.id, first + ALONG.wholeLine)
    if (!groups.has(line.startSubstationId)) groups.set(line.startSubstationId, first + ALONG.startSubstation)
    if (!groups.has(line.endSubstationId)) groups.set(line.endSubstationId, first + ALONG.endSubstation)
  }

  return repair => {
    const group = groups.get(repair.lineId ?? repair.assetId) ?? lines.length * GROUPS_PER_LINE
    if (repair.assetType !== 'pole') return { group, repair, value: '' }
    const pole = records.get('poles', repair.assetId)

    return { group: group + (pole ? ALONG.pole : ALONG.purgedPole), repair, value: pole?.position ?? '' }
  }
}

/** Nearest needs a position, and falls back to priority without one. */
export function rankerOf(
  records: Records,
  sort: Sort,
  lines: readonly Line[],
  distanceOf: DistanceOf | null
): (repair: Repair) => Ranked {
  if (sort === 'oldest') return repair => ({ group: 0, repair, value: repair.createdAt })
  if (sort === 'line') return rankAlong(records, lines)
  if (sort === 'nearest' && distanceOf) return repair => ({ group: 0, repair, value: distanceOf(repair) })

  return rankByPriority
}

/** Ties go by id, which unlike the number is there before the server has seen the repair. */
export function byRank(a: Ranked, b: Ranked): number {
  if (a.group !== b.group) return a.group < b.group ? -1 : 1
  if (a.value !== b.value) return a.value < b.value ? -1 : 1

  return a.repair.id < b.repair.id ? -1 : 1
}

/** Where a row would stand among sorted rows, by binary search. */
export function positionAmong(rows: readonly Ranked[], row: Ranked): number {
  let [low, high] = [0, rows.length]
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (byRank(rows[middle]!, row) < 0) low = middle + 1
    else high = middle
  }

  return low
}

export function byPriority(a: Repair, b: Repair): number {
  return byRank(rankByPriority(a), rankByPriority(b))
}

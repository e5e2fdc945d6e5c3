import type { LiveRecords } from '@database/liveRecords'
import { byName } from '@modules/members/byName'
import type { Line } from '@pli/domain/assets/records'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { REPAIR_STATUSES, type Repair } from '@pli/domain/repairs/records'
import { isClosed, isWithdrawn } from '@pli/domain/repairs/status'
import type { Records } from '@pli/domain/sync/records'

import type { DistanceOf } from './criteria'
import type { Sort } from './filter'

/**
 * A repair with its place in one sort: by `rank`, then along a line by its pole's `position`. This is worked out once
 * for each repair. Doing it in each comparison, a sort of 10,000 takes 39 ms in place of 10 (docs/performance.md).
 */
export type Ranked = { position?: string; rank: number; repair: Repair }

/** Larger than any time, so that `group * GROUP + time` orders by group first and by time second. */
const GROUP = 2 ** 48
const CLOSED_GROUP = 9

/** The order within one line. */
const ALONG = { endSubstation: 4, pole: 2, purgedPole: 3, startSubstation: 1, wholeLine: 0 }
const RANKS_PER_LINE = Object.keys(ALONG).length

/** Work that remains, critical first, held jobs after the others, by due date; then done; then the latest closed. */
function rankByPriority(repair: Repair): Ranked {
  if (isClosed(repair)) return { rank: CLOSED_GROUP * GROUP - (repair.withdrawnAt ?? repair.verifiedAt!), repair }
  const group =
    (repair.status === 'done' ? 4 : 0) + (repair.severity === 'critical' ? 0 : 2) + (repair.holdReason ? 1 : 0)

  return { rank: group * GROUP + repair.dueAt, repair }
}

/** Line by line, in the order of their names. A substation goes with the first line that ends there. */
function rankAlong(records: Records, lines: readonly Line[]): (repair: Repair) => Ranked {
  const ranks = new Map<string | null, number>()
  for (const [index, line] of [...lines].sort(byName).entries()) {
    const first = index * RANKS_PER_LINE
    ranks.set(line.id, first + ALONG.wholeLine)
    if (!ranks.has(line.startSubstationId)) ranks.set(line.startSubstationId, first + ALONG.startSubstation)
    if (!ranks.has(line.endSubstationId)) ranks.set(line.endSubstationId, first + ALONG.endSubstation)
  }

  return repair => {
    const rank = ranks.get(repair.lineId ?? repair.assetId) ?? lines.length * RANKS_PER_LINE
    if (repair.assetType !== 'pole') return { rank, repair }
    const pole = records.get('poles', repair.assetId)

    return pole
      ? { position: pole.position, rank: rank + ALONG.pole, repair }
      : { rank: rank + ALONG.purgedPole, repair }
  }
}

/** Group by group in the order of `keys`, with any other last, and by due date within each. */
function rankByGroup(keys: readonly string[], keyOf: (repair: Repair) => string | null): (repair: Repair) => Ranked {
  const groups = new Map<string | null, number>(keys.map((key, at) => [key, at]))

  return repair => ({ rank: (groups.get(keyOf(repair)) ?? keys.length) * GROUP + repair.dueAt, repair })
}

function idsByName(named: readonly { id: string; name: string }[]): string[] {
  return [...named].sort(byName).map(each => each.id)
}

/** Nearest needs a position, and falls back to priority without one. */
export function rankerOf(
  records: LiveRecords,
  sort: Sort,
  lines: readonly Line[],
  distanceOf: DistanceOf | null
): (repair: Repair) => Ranked {
  if (sort === 'oldest') return repair => ({ rank: repair.createdAt, repair })
  if (sort === 'due') return repair => ({ rank: repair.dueAt, repair })
  if (sort === 'number') return repair => ({ rank: repair.number ?? Infinity, repair })
  if (sort === 'severity') return rankByGroup(['critical', 'major'], repair => repair.severity)
  if (sort === 'status') return rankByGroup(REPAIR_STATUSES, repair => (isWithdrawn(repair) ? null : repair.status))
  if (sort === 'assignee') return rankByGroup(idsByName(records.all('members')), repair => repair.assigneeId)
  if (sort === 'finding') {
    const items = Object.entries(ITEM_LABELS).map(([id, name]) => ({ id, name }))

    return rankByGroup(idsByName(items), repair => repair.item)
  }
  if (sort === 'line') return rankAlong(records, lines)
  if (sort === 'nearest' && distanceOf) return repair => ({ rank: distanceOf(repair), repair })

  return rankByPriority
}

/** Ties go by id, which unlike the number is there before the server has seen the repair. */
export function byRank(a: Ranked, b: Ranked): number {
  if (a.rank !== b.rank) return a.rank < b.rank ? -1 : 1
  if (a.position !== b.position) return a.position! < b.position! ? -1 : 1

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

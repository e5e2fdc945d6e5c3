import type { LiveRecords } from '@database/liveRecords'
import type { Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import { queueTests, type Queue, type Viewer } from '@pli/domain/repairs/reports/queues'
import { isUnassignedTooLong } from '@pli/domain/repairs/status'

import { criteriaOf } from './criteria'
import type { RepairFilter } from './filter'
import { distanceFrom } from './places'
import { queueFor, queuesOf } from './queues'
import { byRank, positionAmong, rankerOf } from './sorting'

type Question = { filter: RepairFilter; position: Point | null; viewer: Viewer }

export type Answer = {
  /** How many repairs pass the filter in each of the role's queues, and how many of them carry the red badge. */
  counts: Readonly<Partial<Record<Queue | 'alerts', number>>>
  /** The chosen queue, sorted. */
  repairs: readonly Repair[]
}

/** Past this many changes at once, starting over is quicker than moving rows one by one. */
const MOST_PATCHED = 200

/** Filters, counts and sorts all repairs. The list can then move a changed repair without looking at the others. */
function listRepairs(records: LiveRecords, { filter, position, viewer }: Question) {
  const distanceOf = position && distanceFrom(records, position)
  const criteria = criteriaOf(records, filter, viewer.now, distanceOf)
  const chosenLines = filter.lines.flatMap(id => records.get('lines', id) ?? [])
  const rankOf = rankerOf(records, filter.sort, chosenLines.length > 0 ? chosenLines : records.all('lines'), distanceOf)
  const tests = { ...queueTests(records, viewer), alerts: (repair: Repair) => isUnassignedTooLong(repair, viewer.now) }
  const { more, tabs } = queuesOf(viewer.role)
  const counted = [...tabs, ...more, 'alerts' as const]
  const isInQueue = tests[queueFor(viewer.role, filter.queue)]

  const passing = criteria.reduce((left, test) => left.filter(test), records.all('repairs'))
  const counts = Object.fromEntries(counted.map(name => [name, passing.filter(tests[name]).length]))
  const rows = passing.filter(isInQueue).map(rankOf).sort(byRank)
  const repairs = rows.map(row => row.repair)
  // Made at the first change, since most answers give way to the next question before any comes.
  let passingById: Map<string, Repair> | undefined

  function count(repair: Repair, step: number): void {
    for (const name of counted) if (tests[name](repair)) counts[name]! += step
  }

  function remove(repair: Repair): void {
    passingById!.delete(repair.id)
    count(repair, -1)
    if (!isInQueue(repair)) return
    const at = repairs.indexOf(repair)
    rows.splice(at, 1)
    repairs.splice(at, 1)
  }

  function add(repair: Repair): void {
    passingById!.set(repair.id, repair)
    count(repair, 1)
    if (!isInQueue(repair)) return
    const row = rankOf(repair)
    const at = positionAmong(rows, row)
    rows.splice(at, 0, row)
    repairs.splice(at, 0, repair)
  }

  return {
    answer: (): Answer => ({
      counts: { ...counts },
      repairs: filter.isReversed ? [...repairs].reverse() : [...repairs]
    }),
    update(id: string): void {
      passingById ??= new Map(passing.map(repair => [repair.id, repair]))
      const [before, after] = [passingById.get(id), records.get('repairs', id)]
      if (before) remove(before)
      if (after && criteria.every(test => test(after))) add(after)
    }
  }
}

export function needsPosition({ sort, withinM }: RepairFilter): boolean {
  return sort === 'nearest' || withinM !== null
}

/**
 * Gives a function that returns the current answer. When only a few repairs changed, it moves just those: under 1 ms
 * with 10,000 repairs, where listing them again takes 10 to 50 ms (docs/performance.md).
 */
export function openRepairQuery(records: LiveRecords, question: Question): () => Answer {
  let list: ReturnType<typeof listRepairs>

  return records.derive(
    () => {
      list = listRepairs(records, question)

      return list.answer()
    },
    changes => {
      const ids = changes.get('repairs')
      if (changes.size > 1 || !ids || ids === 'all' || ids.size > MOST_PATCHED) return undefined
      for (const id of ids) list.update(id)

      return list.answer()
    }
  )
}

import type { Changes, LiveRecords } from '@database/liveRecords'
import type { Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import { isUnassignedTooLong } from '@pli/domain/repairs/status'
import type { Kind } from '@pli/domain/sync/records'

import { criteriaOf } from './criteria'
import type { RepairFilter } from './filter'
import { distanceFrom } from './places'
import { queueFor, queuesOf, queueTests, type Queue, type Viewer } from './queues'
import { byRank, positionAmong, rankerOf } from './sorting'

export type Question = { filter: RepairFilter; position: Point | null; viewer: Viewer }

export type Answer = {
  /** How many repairs pass the filter in each of the role's queues, and how many of them carry the red badge. */
  counts: Readonly<Partial<Record<Queue | 'alerts', number>>>
  /** The chosen queue, sorted. */
  repairs: readonly Repair[]
}

/** Past this many changes at once, starting over is quicker than moving rows one by one. */
const MOST_PATCHED = 200

/** Answers a question, and keeps what it needs to take in a changed repair without looking at the others. */
function answerAfresh(records: LiveRecords, { filter, position, viewer }: Question) {
  const distanceOf = position && distanceFrom(records, position)
  const criteria = criteriaOf(records, filter, viewer.now, distanceOf)
  const chosenLines = filter.lines.flatMap(id => records.get('lines', id) ?? [])
  const rankOf = rankerOf(records, filter.sort, chosenLines.length > 0 ? chosenLines : records.all('lines'), distanceOf)
  const tests = { ...queueTests(records, viewer), alerts: (repair: Repair) => isUnassignedTooLong(repair, viewer.now) }
  const { more, tabs } = queuesOf(viewer.role)
  const tallies = [...tabs, ...more, 'alerts' as const]
  const isListed = tests[queueFor(viewer.role, filter.queue)]

  const passing = criteria.reduce((left, test) => left.filter(test), records.all('repairs'))
  const counts = Object.fromEntries(tallies.map(tally => [tally, passing.filter(tests[tally]).length]))
  const rows = passing.filter(isListed).map(rankOf).sort(byRank)
  const repairs = rows.map(row => row.repair)
  // Made at the first change, since most answers give way to the next question before any comes.
  let passed: Map<string, Repair> | undefined

  function count(repair: Repair, step: number): void {
    for (const tally of tallies) if (tests[tally](repair)) counts[tally]! += step
  }

  function remove(repair: Repair): void {
    passed!.delete(repair.id)
    count(repair, -1)
    if (!isListed(repair)) return
    const at = repairs.indexOf(repair)
    rows.splice(at, 1)
    repairs.splice(at, 1)
  }

  function add(repair: Repair): void {
    passed!.set(repair.id, repair)
    count(repair, 1)
    if (!isListed(repair)) return
    const row = rankOf(repair)
    const at = positionAmong(rows, row)
    rows.splice(at, 0, row)
    repairs.splice(at, 0, repair)
  }

  return {
    snapshot: (): Answer => ({ counts: { ...counts }, repairs: [...repairs] }),
    storeReply(id: string): void {
      passed ??= new Map(passing.map(repair => [repair.id, repair]))
      const [before, after] = [passed.get(id), records.get('repairs', id)]
      if (before) remove(before)
      if (after && criteria.every(test => test(after))) add(after)
    }
  }
}

export function needsPosition({ sort, withinM }: RepairFilter): boolean {
  return sort === 'nearest' || withinM !== null
}

/** A live answer, in the shape that `useSyncExternalStore` takes. It does no work until it is read. */
export function openRepairQuery(records: LiveRecords, question: Question) {
  const readsPoles = question.filter.sort === 'line' || needsPosition(question.filter)
  const kinds: Kind[] = ['repairs', 'lines', 'members', ...(readsPoles ? (['poles'] as const) : [])]
  let state: { answer: Answer; revision: number; table: ReturnType<typeof answerAfresh> } | undefined

  function read(): Answer {
    const revision = records.revision(kinds)
    if (state?.revision !== revision) {
      const table = answerAfresh(records, question)
      state = { answer: table.snapshot(), revision, table }
    }

    return state.answer
  }

  /** Only when repairs alone changed, and nothing was missed before: otherwise the next read starts over. */
  function patch(changes: Changes): void {
    const [ids, revision] = [changes.get('repairs'), records.revision(kinds)]
    if (state?.revision !== revision - 1 || !ids || ids === 'all' || ids.size > MOST_PATCHED) return
    for (const id of ids) state.table.storeReply(id)
    state = { answer: state.table.snapshot(), revision, table: state.table }
  }

  function subscribe(onChange: () => void): () => void {
    return records.subscribe(changes => {
      patch(changes)
      onChange()
    })
  }

  return { read, subscribe }
}

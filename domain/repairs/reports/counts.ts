import type { RepairSeverity } from '../../inspections/ratings'
import type { Records } from '../../sync/records'
import { holdsOf } from '../holds'
import type { HoldReason, Repair } from '../records'
import { isClosed, isOverdue } from '../status'
import { AGE_BANDS, ageBandOf, isWaitingOnHold, type AgeBand } from './criteria'
import { crewOf, isRepaired, linesOf } from './facts'

/** `onTime` is of the `repaired`: done by their due date. A withdrawn repair is in none of these. */
export type Tally = { onTime: number; overdue: number; repaired: number; unclosed: number }
export type Grouping = 'crew' | 'line' | 'severity'
export type HoldGroup = { count: number; lineId: string; lineName: string; reason: HoldReason }

type Backlog = {
  /** Repairs that are not closed. */
  byAge: Record<AgeBand, number>
  /** From found to verified. Null while none is repaired. */
  medianToClose: number | null
  repaired: number
}

export function tallyOf(repairs: readonly Repair[], now: number): Tally {
  const tally = { onTime: 0, overdue: 0, repaired: 0, unclosed: 0 }
  for (const repair of repairs) {
    if (!isClosed(repair)) tally.unclosed++
    if (isOverdue(repair, now)) tally.overdue++
    if (!isRepaired(repair)) continue
    tally.repaired++
    if (repair.doneAt! <= repair.dueAt) tally.onTime++
  }

  return tally
}

/** By severity, line id or crew name. A substation's repair counts under each line that ends there. */
export function groupRepairs(records: Records, repairs: readonly Repair[], by: Grouping): Map<string, Repair[]> {
  const groups = new Map<string, Repair[]>()

  function add(key: string | null, repair: Repair): void {
    if (key === null) return
    const group = groups.get(key)
    if (group) group.push(repair)
    else groups.set(key, [repair])
  }

  for (const repair of repairs) {
    if (by === 'severity') add(repair.severity, repair)
    else if (by === 'crew') add(crewOf(records, repair), repair)
    else if (repair.lineId !== null) add(repair.lineId, repair)
    else for (const line of linesOf(records, repair)) add(line.id, repair)
  }

  return groups
}

/** Counts the same repairs that a filter by this line lists. */
export function tallyOfLine(records: Records, lineId: string, now: number): Tally {
  const line = records.get('lines', lineId)
  const ends = [...new Set([line?.startSubstationId, line?.endSubstationId])]
  const atEnds = ends.flatMap(id => (id ? records.where('repairs', 'assetId', id) : []))

  return tallyOf([...records.where('repairs', 'lineId', lineId), ...atEnds], now)
}

/** What waits for what on which line, the largest group first. */
export function holdGroupsOf(records: Records, repairs: readonly Repair[]): HoldGroup[] {
  const groups = new Map<string, HoldGroup>()
  for (const repair of repairs.filter(isWaitingOnHold)) {
    for (const reason of new Set(holdsOf(repair).map(hold => hold.reason))) {
      for (const { id: lineId, name: lineName } of linesOf(records, repair)) {
        const key = `${reason} ${lineId}`
        groups.set(key, { count: (groups.get(key)?.count ?? 0) + 1, lineId, lineName, reason })
      }
    }
  }

  return [...groups.values()].sort((a, b) => b.count - a.count)
}

function medianOf(values: readonly number[]): number | null {
  if (values.length === 0) return null
  // Unlike a plain array, a typed one sorts as numbers.
  const sorted = Float64Array.from(values).sort()
  const middle = (sorted.length - 1) / 2

  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2
}

export function backlogOf(repairs: readonly Repair[], now: number): Record<RepairSeverity, Backlog> {
  function figuresOf(severity: RepairSeverity): Backlog {
    const byAge = Object.fromEntries(AGE_BANDS.map(band => [band.id, 0])) as Record<AgeBand, number>
    const timesToClose: number[] = []
    for (const repair of repairs) {
      if (repair.severity !== severity) continue
      if (!isClosed(repair)) byAge[ageBandOf(now - repair.createdAt)]++
      else if (isRepaired(repair)) timesToClose.push(Math.max(0, repair.verifiedAt! - repair.createdAt))
    }

    return { byAge, medianToClose: medianOf(timesToClose), repaired: timesToClose.length }
  }

  return { critical: figuresOf('critical'), major: figuresOf('major') }
}

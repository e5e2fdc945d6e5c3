import type { Line } from '../../assets/records'
import { isLive } from '../../sync/fields'
import type { Records } from '../../sync/records'
import { DAY } from '../../time'
import { WITHDRAWAL_LABELS, type Repair } from '../records'
import { isUnfinished, isWithdrawn } from '../status'

// What every count, export and record says of a repair, so that they agree.

/** Null until the server has numbered it. */
export function repairNumber({ number }: Repair): string | null {
  return number === null ? null : `R-${number}`
}

/** The crew that did the work, or else the one that has it. Past work never takes a member's present crew. */
export function crewOf(records: Records, repair: Repair): string | null {
  if (repair.doneAt !== null) return repair.doneCrew ?? null
  if (repair.crew || repair.assigneeId === null || !isUnfinished(repair)) return repair.crew ?? null

  return records.get('members', repair.assigneeId)?.crew ?? null
}

export function doerOf(repair: Repair): string | null {
  return repair.doneAt === null ? null : (repair.doneBy ?? repair.assigneeId)
}

/** A pole's line, or the lines that end at a substation. A purged line has left only its name on the repair. */
export function linesOf(records: Records, repair: Repair): (Pick<Line, 'id' | 'name'> & { voltageKv?: number })[] {
  const { assetId, lineId, lineName } = repair
  if (lineId !== null) return [records.get('lines', lineId) ?? { id: lineId, name: lineName ?? '' }]
  const ends = (['startSubstationId', 'endSubstationId'] as const).flatMap(end => records.where('lines', end, assetId))

  return [...new Set(ends)].filter(isLive)
}

/** Where a whole line's defect was found if that is known, and otherwise the asset's position. */
export function positionOf(repair: Repair): { lat: number | null; lon: number | null } {
  return { lat: repair.foundLat ?? repair.assetLat, lon: repair.foundLon ?? repair.assetLon }
}

export function isRepaired(repair: Repair): boolean {
  return repair.status === 'verified' && !isWithdrawn(repair)
}

/** Null while it is not closed. */
export function endOf(repair: Repair): string | null {
  if (!isWithdrawn(repair)) return isRepaired(repair) ? 'Repaired' : null

  return repair.withdrawnReason ? `Withdrawn: ${WITHDRAWAL_LABELS[repair.withdrawnReason].toLowerCase()}` : 'Withdrawn'
}

/** To a tenth, rounded up, so that no time at all is the only thing that reads as 0. */
export function inDays(ms: number): number {
  return Math.ceil((Math.max(0, ms) * 10) / DAY) / 10
}

/** From a due date until the work was done, or until now. A withdrawn repair is neither late nor on time. */
export function daysLate(repair: Repair, dueAt: number | null, now: number): number | null {
  return !dueAt || isWithdrawn(repair) ? null : inDays((repair.doneAt ?? now) - dueAt)
}

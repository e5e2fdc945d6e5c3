import type { RepairSeverity } from '@pli/domain/inspections/ratings'
import type { Repair } from '@pli/domain/repairs/records'

import { AGE_BANDS, ageBandOf, type AgeBand } from '../query/filter'

type Backlog = Record<
  RepairSeverity,
  {
    /** Repairs that are not verified yet. */
    byAge: Record<AgeBand, number>
    closed: number
    /** From found to verified. Null while none is closed. */
    medianToClose: number | null
  }
>

function medianOf(values: readonly number[]): number | null {
  if (values.length === 0) return null
  // Unlike a plain array, a typed one sorts as numbers.
  const sorted = Float64Array.from(values).sort()
  const middle = (sorted.length - 1) / 2

  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2
}

export function backlogOf(repairs: readonly Repair[], now: number): Backlog {
  function figuresOf(severity: RepairSeverity): Backlog[RepairSeverity] {
    const byAge = Object.fromEntries(AGE_BANDS.map(band => [band.id, 0])) as Record<AgeBand, number>
    const timesToClose: number[] = []
    for (const repair of repairs) {
      if (repair.severity !== severity) continue
      if (repair.verifiedAt === null) byAge[ageBandOf(now - repair.createdAt)]++
      else timesToClose.push(Math.max(0, repair.verifiedAt - repair.createdAt))
    }

    return { byAge, closed: timesToClose.length, medianToClose: medianOf(timesToClose) }
  }

  return { critical: figuresOf('critical'), major: figuresOf('major') }
}

import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'

import { ageBandOf, UNASSIGNED, type RepairFilter } from './filter'
import type { RepairTest } from './queues'
import { searchTests } from './search'

export type DistanceOf = (repair: Repair) => number

/** A substation's repairs are listed under the lines that end there. */
function onLines(records: Records, lineIds: readonly string[]): RepairTest {
  const ids = new Set(
    lineIds.flatMap(id => {
      const line = records.get('lines', id)

      return [id, line?.startSubstationId, line?.endSubstationId]
    })
  )

  return repair => ids.has(repair.lineId ?? repair.assetId)
}

/** What a repair must pass, the cheapest first. Without a position there is no distanceOf, and the radius is left out. */
export function criteriaOf(
  records: Records,
  filter: RepairFilter,
  now: number,
  distanceOf: DistanceOf | null
): RepairTest[] {
  const { age, assignees, lines, search, severities, statuses, withinM } = filter
  const tests: RepairTest[] = []
  if (statuses.length > 0) tests.push(repair => statuses.includes(repair.status))
  if (severities.length > 0) tests.push(repair => severities.includes(repair.severity))
  if (assignees.length > 0) tests.push(repair => assignees.includes(repair.assigneeId ?? UNASSIGNED))
  if (lines.length > 0) tests.push(onLines(records, lines))
  if (age) tests.push(repair => ageBandOf(now - repair.createdAt) === age)
  tests.push(...searchTests(search))
  if (withinM && distanceOf) tests.push(repair => distanceOf(repair) <= withinM)

  return tests
}

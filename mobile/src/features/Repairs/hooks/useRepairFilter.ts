import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useMemo } from 'react'

import { filterFromParams, filterToParams, type FilterParams, type RepairFilter } from '../query/filter'

export type ChangeFilter = (changes: Partial<RepairFilter>) => void

/** Equal for equal filters. */
export function filterKey(filter: RepairFilter): string {
  return JSON.stringify(filterToParams(filter))
}

/** The remembered filter. It is stored in its address form, which reads safely whatever release wrote it. */
export function useRepairFilter(): [RepairFilter, ChangeFilter] {
  const [params, setParams] = useLocalValue<FilterParams>('repairFilter:1', {})
  const filter = useMemo(() => filterFromParams(params), [params])

  function change(changes: Partial<RepairFilter>): void {
    // A filter that cannot be stored still applies; it is only forgotten at the next start.
    setParams(current => filterToParams({ ...filterFromParams(current), ...changes })).catch(() => undefined)
  }

  return [filter, change]
}

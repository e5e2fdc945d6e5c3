import { useLocalValue } from '@modules/workspace/useLocalValue'
import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent, useMemo, useRef } from 'react'

import { filterFromParams, filterToParams, type FilterParams, type RepairFilter } from '../query/filter'

export type ChangeFilter = (changes: Partial<RepairFilter>) => void

const NO_PARAMS = '{}'

/** Safari refuses more than 100 changes of address in 10 seconds, and a search changes with each key. */
const ADDRESS_DELAY_MS = 150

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

/** Keeps the address in step with the filter. An address that brings a filter of its own replaces the remembered one. */
export function useFilterInAddress(filter: RepairFilter, change: ChangeFilter): void {
  const isFocused = useIsFocused()
  const inAddress = filterKey(filterFromParams(useLocalSearchParams()))
  const current = filterKey(filter)
  const lastWritten = useRef<string>(undefined)
  const adopt = useEffectEvent((key: string) => change(filterFromParams(JSON.parse(key) as FilterParams)))

  useEffect(() => {
    if (inAddress !== NO_PARAMS && inAddress !== lastWritten.current) adopt(inAddress)
  }, [inAddress])

  useEffect(() => {
    if (!isFocused || inAddress === current) return undefined
    const timer = setTimeout(() => {
      lastWritten.current = current
      router.setParams(filterToParams(filter))
    }, ADDRESS_DELAY_MS)

    return () => clearTimeout(timer)
  }, [current, filter, inAddress, isFocused])
}

import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { filterFromParams, filterToParams, type FilterParams, type RepairFilter } from '../query/filter'
import { filterKey, type ChangeFilter } from './useRepairFilter'

const NO_PARAMS = '{}'

/** Safari refuses more than 100 changes of address in 10 seconds, and a search or a held arrow key makes more. */
const ADDRESS_DELAY_MS = 150

/**
 * Keeps the filter and the open repair in the address, so that a link, Back and a reload show the same. An address that
 * brings a filter of its own replaces the remembered one. Returns the open repair's id and its setter.
 */
export function useAddress(filter: RepairFilter, change: ChangeFilter): [string | null, (id: string | null) => void] {
  const isFocused = useIsFocused()
  const params = useLocalSearchParams()
  const inAddress = filterKey(filterFromParams(params))
  const openInAddress = typeof params.open === 'string' ? params.open : null
  const current = filterKey(filter)
  const [openId, setOpenId] = useState(openInAddress)
  const written = useRef<{ key: string; openId: string | null }>(undefined)
  const adopt = useEffectEvent((key: string) => change(filterFromParams(JSON.parse(key) as FilterParams)))

  useEffect(() => {
    if (inAddress !== NO_PARAMS && inAddress !== written.current?.key) adopt(inAddress)
  }, [inAddress])

  useEffect(() => {
    if (openInAddress && openInAddress !== written.current?.openId) setOpenId(openInAddress)
  }, [openInAddress])

  useEffect(() => {
    if (!isFocused || (inAddress === current && openInAddress === openId)) return undefined
    const timer = setTimeout(() => {
      written.current = { key: current, openId }
      router.setParams({ ...filterToParams(filter), open: openId ?? undefined })
    }, ADDRESS_DELAY_MS)

    return () => clearTimeout(timer)
  }, [current, filter, inAddress, isFocused, openId, openInAddress])

  return [openId, setOpenId]
}

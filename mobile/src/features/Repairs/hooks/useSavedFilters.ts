import { byName } from '@modules/members/byName'
import { useLocalValue } from '@modules/workspace/useLocalValue'

import { filterToParams, type FilterParams, type RepairFilter } from '../query/filter'

export type SavedFilter = { name: string; params: FilterParams }

/** The user's named filters on this device. Like the remembered one, they are stored in their address form. */
export function useSavedFilters() {
  const [saved, setSaved] = useLocalValue<SavedFilter[]>('savedRepairFilters:1', [])
  const without = (filters: SavedFilter[], name: string) => filters.filter(each => each.name !== name)

  return {
    remove: (name: string) => setSaved(current => without(current, name)),
    save: (name: string, filter: RepairFilter) =>
      setSaved(current => [...without(current, name), { name, params: filterToParams(filter) }].sort(byName)),
    saved
  }
}

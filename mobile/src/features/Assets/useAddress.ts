import { useStoredQuery } from '@modules/workspace/useStoredQuery'
import type { Reverse } from '@pli/domain/api/roads'
import type { Point } from '@pli/domain/location/geo'

type Address = { status: 'known'; text: string } | { status: 'loading' | 'none' | 'offline'; text: null }

/** An asset's address: the one that was typed for it, or else the nearest road, which is remembered for offline. */
export function useAddress({ address: typed, lat, lon }: Point & { address: string | null }): Address {
  const { data: answer, isFetching } = useStoredQuery<Reverse>(`/reverse?lat=${lat}&lon=${lon}`, !typed)
  const text = typed || answer?.address
  if (text) return { status: 'known', text }
  if (answer) return { status: 'none', text: null }

  return { status: isFetching ? 'loading' : 'offline', text: null }
}

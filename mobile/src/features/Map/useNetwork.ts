import type { LiveRecords } from '@database/liveRecords'
import { pathsOfAllLines } from '@modules/assets/places'
import { worstOpenRating } from '@modules/evidence/severity'
import type { MapPin } from '@modules/map/types'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Rating } from '@pli/domain/inspections/ratings'
import { isLive } from '@pli/domain/sync/fields'
import { useIsFocused } from 'expo-router'
import { useMemo, useState, useSyncExternalStore } from 'react'

function readPins(records: LiveRecords): MapPin[] {
  // Only assets that have ever had work are looked up, which is few of a company's poles.
  const ratings = new Map<string, Rating>()
  for (const { assetId } of [...records.all('repairs'), ...records.all('hazards')]) {
    if (!ratings.has(assetId)) ratings.set(assetId, worstOpenRating(records, assetId))
  }

  const pins: MapPin[] = []
  for (const { id, lat, lon, name } of records.all('substations').filter(isLive)) {
    pins.push({ id, isSubstation: true, label: name, lat, lon, rating: ratings.get(id) ?? 'ok' })
  }
  for (const { id, lat, lon, number } of records.all('poles').filter(isLive)) {
    pins.push({ id, isSubstation: false, label: number, lat, lon, rating: ratings.get(id) ?? 'ok' })
  }

  return pins
}

/**
 * Like `useDerived`, but keeps its last result while another screen is in front. The Map tab stays mounted there, and
 * each changed repair would cost it 43 ms for a large company's pins (docs/performance.md).
 */
function useDerivedWhileFocused<T extends object>(query: (records: LiveRecords) => T): T {
  const { records } = useWorkspace()
  const isFocused = useIsFocused()
  const read = useMemo(() => records.derive(query), [query, records])
  const [kept, setKept] = useState(read)
  const result = useSyncExternalStore(records.subscribe, () => (isFocused ? read() : kept))
  if (result !== kept) setKept(result)

  return result
}

/** The company's lines and assets, as the map draws them. */
export function useNetwork() {
  return { paths: useDerivedWhileFocused(pathsOfAllLines), pins: useDerivedWhileFocused(readPins) }
}

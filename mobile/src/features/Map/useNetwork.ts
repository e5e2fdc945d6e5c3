import type { LiveRecords } from '@database/liveRecords'
import { pathsOfAllLines } from '@modules/assets/places'
import { allMarkedLines, allPins } from '@modules/map/network'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { useIsFocused } from 'expo-router'
import { useMemo, useState, useSyncExternalStore } from 'react'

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
  return {
    markedLines: useDerivedWhileFocused(allMarkedLines),
    paths: useDerivedWhileFocused(pathsOfAllLines),
    pins: useDerivedWhileFocused(allPins)
  }
}

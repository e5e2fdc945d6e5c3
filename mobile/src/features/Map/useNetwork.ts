import type { LiveRecords } from '@database/liveRecords'
import { pathOfLine, pathsOfAllLines } from '@modules/assets/places'
import { allPins, severitiesOfLines } from '@modules/map/network'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { useIsFocused } from 'expo-router'
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react'

/**
 * Like `useDerived`, but keeps its last result while another screen is in front. The Map tab stays mounted there, and
 * each changed repair would cost it a pass over every pole.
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
  // In two steps, so that a repair which changes no line's colour sends no path to the renderer again.
  const severities = useDerivedWhileFocused(severitiesOfLines)
  const markedLines = useDerivedWhileFocused(
    useCallback(
      (records: LiveRecords) =>
        Object.entries(severities).map(([id, rating]) => ({ id, points: pathOfLine(records, id), rating })),
      [severities]
    )
  )

  return { markedLines, paths: useDerivedWhileFocused(pathsOfAllLines), pins: useDerivedWhileFocused(allPins) }
}

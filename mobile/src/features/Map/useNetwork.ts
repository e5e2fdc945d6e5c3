import type { LiveRecords } from '@database/liveRecords'
import { pathsOfAllLines } from '@modules/assets/places'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Kind } from '@pli/domain/sync/records'
import { useIsFocused } from 'expo-router'
import { useMemo, useSyncExternalStore } from 'react'

import { readPins } from './useCases/readNetwork'

const PATH_KINDS: Kind[] = ['lines', 'poles', 'substations']
const PIN_KINDS: Kind[] = ['hazards', 'poles', 'repairs', 'substations']

function createReader<T>(records: LiveRecords, kinds: Kind[], read: (records: LiveRecords) => T) {
  let last: { revision: number; value: T } | undefined

  return (isFollowing: boolean): T => {
    const revision = records.revision(kinds)
    if (!last || (isFollowing && last.revision !== revision)) last = { revision, value: read(records) }

    return last.value
  }
}

/** The tab stays mounted behind the others, where a change to one repair must not cost a pass over every pole. */
function useWhileFocused<T>(kinds: Kind[], read: (records: LiveRecords) => T): T {
  const { records } = useWorkspace()
  const isFocused = useIsFocused()
  const reader = useMemo(() => createReader(records, kinds, read), [kinds, read, records])

  return useSyncExternalStore(records.subscribe, () => reader(isFocused))
}

/** The company's lines and assets, as the map draws them. */
export function useNetwork() {
  return { paths: useWhileFocused(PATH_KINDS, pathsOfAllLines), pins: useWhileFocused(PIN_KINDS, readPins) }
}

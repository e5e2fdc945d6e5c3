import type { LiveRecords } from '@database/liveRecords'
import type { Kind, RecordOf, TextField } from '@pli/domain/sync/records'
import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { shallow } from 'zustand/shallow'

import { useWorkspace } from './useWorkspace'

const NONE: readonly never[] = []

function cachedReader<T>(records: LiveRecords, kinds: readonly Kind[], select: (records: LiveRecords) => T): () => T {
  let last: { revision: number; value: T } | undefined

  return () => {
    const revision = records.revision(kinds)
    if (last?.revision !== revision) {
      const value = select(records)
      last = { revision, value: last && shallow(last.value, value) ? last.value : value }
    }

    return last.value
  }
}

/** A value worked out from the records, again whenever one of `kinds` or the selector changes. */
export function useDerived<T>(kinds: readonly Kind[], select: (records: LiveRecords) => T): T {
  const { records } = useWorkspace()
  const kindList = kinds.join()
  const read = useMemo(() => cachedReader(records, kindList.split(',') as Kind[], select), [records, kindList, select])

  return useSyncExternalStore(records.subscribe, read)
}

export function useRecord<K extends Kind>(kind: K, id: string | null | undefined): RecordOf[K] | undefined {
  return useDerived(
    [kind],
    useCallback(records => (id ? records.get(kind, id) : undefined), [kind, id])
  )
}

export function useRecordsWhere<K extends Kind>(
  kind: K,
  field: TextField<K>,
  value: string | null | undefined
): readonly RecordOf[K][] {
  return useDerived(
    [kind],
    useCallback(records => (value ? records.where(kind, field, value) : NONE), [kind, field, value])
  )
}

export function useAllRecords<K extends Kind>(kind: K): readonly RecordOf[K][] {
  const { records } = useWorkspace()

  return useSyncExternalStore(records.subscribe, () => records.all(kind))
}

/** False while the first sync is still bringing this kind, when an empty list does not yet mean that there are none. */
export function useIsLoaded(kind: Kind): boolean {
  const { records } = useWorkspace()

  return useSyncExternalStore(records.subscribe, () => records.isLoaded(kind))
}

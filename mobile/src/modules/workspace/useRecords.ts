import type { LiveRecords } from '@database/liveRecords'
import type { Kind, RecordOf, TextField } from '@pli/domain/sync/records'
import { useCallback, useMemo, useSyncExternalStore } from 'react'

import { useWorkspace } from './useWorkspace'

const NONE: readonly never[] = []

/** A value worked out from the records, again whenever the selector or a kind that it read changes. */
export function useDerived<T>(select: (records: LiveRecords) => T): T {
  const { records } = useWorkspace()
  const read = useMemo(() => records.derive(select), [records, select])

  return useSyncExternalStore(records.subscribe, read)
}

export function useRecord<K extends Kind>(kind: K, id: string | null | undefined): RecordOf[K] | undefined {
  return useDerived(useCallback(records => (id ? records.get(kind, id) : undefined), [kind, id]))
}

export function useRecordsWhere<K extends Kind>(
  kind: K,
  field: TextField<K>,
  value: string | null | undefined
): readonly RecordOf[K][] {
  return useDerived(useCallback(records => (value ? records.where(kind, field, value) : NONE), [kind, field, value]))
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

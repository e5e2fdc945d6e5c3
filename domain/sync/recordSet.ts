type Identified = { id: string }
type Index<T> = Map<unknown, readonly T[]>

const NONE: readonly never[] = []

export type RecordSet<T extends Identified> = ReturnType<typeof createRecordSet<T>>

/**
 * Records of one kind by id, with an index on each field that is asked for. A list that it has handed out is never
 * changed, and stays the same object until one of its records changes.
 */
export function createRecordSet<T extends Identified>() {
  const byId = new Map<string, T>()
  const indexes = new Map<keyof T, Index<T>>()

  function group(records: Iterable<T>, field: keyof T): Map<unknown, T[]> {
    const groups = new Map<unknown, T[]>()
    for (const record of records) {
      const members = groups.get(record[field])
      if (members) members.push(record)
      else groups.set(record[field], [record])
    }

    return groups
  }

  /** Takes records with distinct ids. */
  function put(records: readonly T[]): void {
    for (const [field, index] of indexes) {
      const replaced = new Set(records.flatMap(record => byId.get(record.id) ?? []))
      for (const value of group(replaced, field).keys()) {
        index.set(
          value,
          index.get(value)!.filter(record => !replaced.has(record))
        )
      }
      for (const [value, added] of group(records, field)) index.set(value, [...(index.get(value) ?? NONE), ...added])
    }
    for (const record of records) byId.set(record.id, record)
  }

  function where(field: keyof T, value: string): readonly T[] {
    if (!indexes.has(field)) indexes.set(field, group(byId.values(), field))

    return indexes.get(field)!.get(value) ?? NONE
  }

  return { byId: byId as ReadonlyMap<string, T>, put, where }
}

import type { FieldType } from '@pli/domain/sync/fields'
import type { Kind } from '@pli/domain/sync/records'
import { FIELDS } from '@pli/domain/sync/tables'

export type Column = readonly [name: string, type: FieldType]

/** What devices receive. */
export function syncedColumns(kind: Kind): Column[] {
  return Object.entries(FIELDS[kind])
}

/** What rules read and write. */
export function storedColumns(kind: Kind): Column[] {
  return [...syncedColumns(kind), ['stamps', 'json']]
}

import type { Kind, RecordOf, TextField } from '@pli/domain/sync/records'
import { fromTable } from '@pli/domain/sync/tables'
import { sql, type RawBuilder } from 'kysely'

import { storedColumns, type Column } from './columns'
import { dialectOf } from './dialects'
import type { Database } from './schema'

export type RowFilter = { columns: readonly Column[]; companyId: string; condition: RawBuilder<unknown>; kind: Kind }

/**
 * A subquery that gives a company's matching rows as one JSON text, or null for none. The database writes JSON several
 * times faster than a driver builds rows, and both databases then give lists and flags alike.
 */
export function jsonRowsOf(database: Database, { columns, companyId, condition, kind }: RowFilter) {
  const rows = sql.raw(dialectOf(database).jsonRows(columns))

  return sql<string | null>`(select ${rows} from ${sql.id(kind)} where "companyId" = ${companyId} and ${condition})`
}

/** The records, with their stamps, whose field has one of the values. */
export async function readRecords<K extends Kind>(
  database: Database,
  companyId: string,
  kind: K,
  field: TextField<K> | 'id',
  values: readonly string[]
): Promise<RecordOf[K][]> {
  const columns = storedColumns(kind)
  const condition = dialectOf(database).isAmong(field, values)
  const { rows } = await database
    .selectNoFrom(jsonRowsOf(database, { columns, companyId, condition, kind }).as('rows'))
    .executeTakeFirstOrThrow()

  return rows ? fromTable(kind, { fields: columns.map(([name]) => name), rows: JSON.parse(rows) }) : []
}

export async function readRecord<K extends Kind>(
  database: Database,
  companyId: string,
  kind: K,
  id: string
): Promise<RecordOf[K] | undefined> {
  const [record] = await readRecords(database, companyId, kind, 'id', [id])

  return record
}

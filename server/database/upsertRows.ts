import type { FieldType } from '@pli/domain/sync/fields'
import { CompiledQuery } from 'kysely'

import type { Column } from './columns'
import { dialectOf } from './dialects'
import type { Database, Schema } from './schema'

const MOST_ROWS_PER_STATEMENT = 128

export type Destination = { columns: readonly Column[]; companyId: string; table: keyof Schema }

const statements = new Map<string, string>()

/** Plain text, since the query builder takes longer over each value than the database does. */
function statementFor(database: Database, { columns, table }: Destination, rowCount: number): string {
  const dialect = dialectOf(database)
  const key = [table, rowCount, dialect.placeholder(0)].join()
  if (!statements.has(key)) {
    const names = ['companyId', ...columns.map(([name]) => name)].map(name => `"${name}"`)
    const rows = Array.from({ length: rowCount }, (_, row) =>
      names.map((_name, column) => dialect.placeholder(row * names.length + column)).join()
    )
    const updates = columns.filter(([name]) => name !== 'id').map(([name]) => `"${name}" = excluded."${name}"`)
    statements.set(
      key,
      `insert into "${table}" (${names.join()}) values (${rows.join('),(')})
       on conflict ("companyId", "id") do update set ${updates.join()}`
    )
  }

  return statements.get(key)!
}

function toParameter(value: unknown, type: FieldType): unknown {
  if (value === null || value === undefined) return null
  if (type === 'json') return JSON.stringify(value)

  return type === 'boolean' ? Number(value) : value
}

/** Writes rows with distinct ids into a table that is keyed by company and id. */
export async function upsertRows(
  database: Database,
  destination: Destination,
  rows: readonly Record<string, unknown>[]
): Promise<void> {
  for (let start = 0; start < rows.length;) {
    // Powers of two, so that a few prepared statements serve any number of rows.
    const count = 2 ** Math.floor(Math.log2(Math.min(rows.length - start, MOST_ROWS_PER_STATEMENT)))
    const parameters: unknown[] = []
    for (const row of rows.slice(start, start + count)) {
      parameters.push(destination.companyId)
      for (const [name, type] of destination.columns) parameters.push(toParameter(row[name], type))
    }
    await database.executeQuery(CompiledQuery.raw(statementFor(database, destination, count), parameters))
    start += count
  }
}

import type { FieldType } from '@pli/domain/sync/fields'
import { PostgresAdapter, sql, type Kysely, type RawBuilder } from 'kysely'

import { POSTGRES_TYPES, SQLITE_TYPES, type ColumnTypes } from './columnTypes'

/** All that the queries need to say differently on the two databases. */
type Dialect = {
  afterMigration: RawBuilder<unknown>[]
  /** Ends a `create table` whose rows are read by ranges of their key. */
  clustered: RawBuilder<unknown>
  /** Takes one parameter, however many values there are. */
  isAmong(column: string, values: readonly string[]): RawBuilder<boolean>
  /** Aggregates the rows into the text of a JSON array of arrays, or null if there are none. */
  jsonRows(columns: readonly (readonly [name: string, type: FieldType])[]): string
  /** Makes other processes that migrate wait for this transaction. */
  migrationLock: RawBuilder<unknown>
  placeholder(index: number): string
  types: ColumnTypes
}

const POSTGRES: Dialect = {
  afterMigration: [],
  clustered: sql``,
  isAmong: (column, values) => sql`${sql.id(column)} = any(${values})`,
  jsonRows: columns => `json_agg(json_build_array(${columns.map(([name]) => `"${name}"`).join()}))::text`,
  migrationLock: sql`select pg_advisory_xact_lock(hashtext('power-line-inspection migrations'))`,
  placeholder: index => `$${index + 1}`,
  types: POSTGRES_TYPES
}

function sqliteJsonValue([name, type]: readonly [string, FieldType]): string {
  if (type === 'boolean') return `json(iif("${name}", 'true', 'false'))`
  // SQLite may round a number to 15 digits in JSON. Those that need more get all 17, and the rest stay short.
  if (type === 'real')
    return `iif(round("${name}" * 1e9) / 1e9 <> "${name}", json(printf('%!.17g', "${name}")), "${name}")`

  return type === 'json' ? `json("${name}")` : `"${name}"`
}

/**
 * With no statistics SQLite takes a company for ten rows, and scans it rather than use an index. These fixed ones say
 * that a company is large and its indexes selective, and unlike measured ones they hold from the first import on.
 */
const SQLITE_STATISTICS = [
  sql`analyze sqlite_schema`,
  sql`delete from sqlite_stat1`,
  sql`insert into sqlite_stat1
    select tables.name, iif(indexes.origin = 'pk', tables.name, indexes.name),
      iif(indexes."unique", '100000 100000 1', '100000 100000 10')
    from pragma_table_list as tables, pragma_index_list(tables.name) as indexes, pragma_index_info(indexes.name) as columns
    where columns.seqno = 0 and columns.name = 'companyId' and tables.wr`,
  sql`analyze sqlite_schema`
]

const SQLITE: Dialect = {
  afterMigration: SQLITE_STATISTICS,
  clustered: sql`without rowid`,
  isAmong: (column, values) => sql`${sql.id(column)} in (select value from json_each(${JSON.stringify(values)}))`,
  jsonRows: columns => `nullif(json_group_array(json_array(${columns.map(sqliteJsonValue).join()})), '[]')`,
  // Every write transaction holds the file's lock from its start.
  migrationLock: sql`select 1`,
  placeholder: () => '?',
  types: SQLITE_TYPES
}

export function dialectOf<Tables>(database: Kysely<Tables>): Dialect {
  return database.getExecutor().adapter instanceof PostgresAdapter ? POSTGRES : SQLITE
}

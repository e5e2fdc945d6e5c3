import { sql, type Expression } from 'kysely'

/** For migrations. An `id` sorts byte by byte whatever the database's locale, since copies read ranges of ids. */
export type ColumnTypes = Record<'boolean' | 'id' | 'integer' | 'json' | 'real' | 'text', Expression<unknown>>

export const POSTGRES_TYPES: ColumnTypes = {
  boolean: sql`boolean`,
  id: sql`text collate "C"`,
  integer: sql`bigint`,
  json: sql`json`,
  real: sql`double precision`,
  text: sql`text`
}

export const SQLITE_TYPES: ColumnTypes = {
  boolean: sql`integer`,
  id: sql`text`,
  integer: sql`integer`,
  json: sql`text`,
  real: sql`real`,
  text: sql`text`
}

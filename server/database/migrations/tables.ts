import type { Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'
import { dialectOf } from '../dialects'

// Released migrations call these, so what they make must never change.

/** Column names by type, and the columns that rules look records up by. */
export type RecordTable = Partial<Record<keyof ColumnTypes | 'lookups', string[]>>

export function companyTable(database: Kysely<unknown>, types: ColumnTypes, name: string) {
  return database.schema
    .createTable(name)
    .addColumn('companyId', types.id, column => column.notNull())
    .addColumn('id', types.id, column => column.notNull())
    .addPrimaryKeyConstraint(`${name}_key`, ['companyId', 'id'])
    .modifyEnd(dialectOf(database).clustered)
}

export async function createRecordTables(
  database: Kysely<unknown>,
  types: ColumnTypes,
  tables: Record<string, RecordTable>
): Promise<void> {
  const { schema } = database
  for (const [name, { lookups = [], ...columns }] of Object.entries(tables)) {
    let table = companyTable(database, types, name).addColumn('version', types.integer, column => column.notNull())
    for (const [type, names] of Object.entries(columns)) {
      for (const column of names) table = table.addColumn(column, types[type as keyof ColumnTypes])
    }
    await table.addColumn('stamps', types.json).execute()
    for (const column of ['version', ...lookups]) {
      await schema.createIndex(`${name}_${column}`).on(name).columns(['companyId', column]).execute()
    }
    if (columns.integer?.includes('deletedAt')) {
      await schema
        .createIndex(`${name}_deleted`)
        .on(name)
        .column('deletedAt')
        .where('deletedAt', 'is not', null)
        .execute()
    }
  }
}

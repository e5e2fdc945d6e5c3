import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'

const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey()
const required = (column: ColumnDefinitionBuilder) => column.notNull()

export async function addTrials(database: Kysely<unknown>, { id, integer }: ColumnTypes): Promise<void> {
  const { schema } = database
  await schema
    .createTable('trials')
    .addColumn('companyId', id, key)
    .addColumn('recordBytes', integer, required)
    .execute()
  await schema
    .createTable('trialFiles')
    .addColumn('companyId', id, column => column.notNull().references('trials.companyId').onDelete('cascade'))
    .addColumn('id', id, required)
    .addColumn('bytes', integer, required)
    .addColumn('expiresAt', integer)
    .addPrimaryKeyConstraint('trialFiles_key', ['companyId', 'id'])
    .execute()
  await schema.createTable('roadHeirs').addColumn('companyId', id, key).addColumn('isKept', integer, required).execute()
  await sql`insert into "roadHeirs" ("companyId", "isKept") select id, 0 from companies`.execute(database)
}

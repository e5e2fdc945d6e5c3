import { sql, type Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'
import { dialectOf } from '../dialects'

export async function addReceipts(database: Kysely<unknown>, { id, integer, text }: ColumnTypes): Promise<void> {
  const { schema } = database
  for (const table of ['events', 'hazards', 'inspections', 'photos', 'repairs']) {
    await schema.alterTable(table).addColumn('serverReceivedAt', integer).execute()
  }
  for (const table of ['documents', 'photos']) await schema.alterTable(table).addColumn('fileFailure', text).execute()
  await schema.alterTable('members').addColumn('joinedAt', integer).execute()
  await sql`update members set "joinedAt" = (select "createdAt" from users where users.id = members.id)`.execute(
    database
  )
  await schema
    .createTable('writeTimes')
    .addColumn('companyId', id, column => column.notNull())
    .addColumn('counter', integer, column => column.notNull())
    .addColumn('at', integer, column => column.notNull())
    .addPrimaryKeyConstraint('writeTimes_key', ['companyId', 'counter'])
    .modifyEnd(dialectOf(database).clustered)
    .execute()
}

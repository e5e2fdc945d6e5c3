import { sql, type Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'

export async function addDevices(database: Kysely<unknown>, { id, integer, text }: ColumnTypes): Promise<void> {
  const { schema } = database
  for (const table of ['sessions', 'passkeys']) {
    await schema.alterTable(table).addColumn('createdAt', integer).execute()
    await schema.alterTable(table).addColumn('device', text).execute()
  }
  await schema.alterTable('sessions').addColumn('endedAt', integer).execute()
  await schema.alterTable('sessions').addColumn('provedAt', integer).execute()
  await schema
    .createTable('removedSessions')
    .addColumn('tokenHash', id, column => column.notNull().primaryKey())
    .execute()
  // These sessions have no date, so any of them may be from before the removal.
  await sql`insert into "removedSessions" ("tokenHash")
    select "tokenHash" from sessions join users on users.id = sessions."userId"
    where users."companyId" is null and users.id in (select id from members)`.execute(database)
}

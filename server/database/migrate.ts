import type { Kysely } from 'kysely'

import type { ColumnTypes } from './columnTypes'
import { dialectOf } from './dialects'
import { createRecords } from './migrations/001_records'
import { createAccounts } from './migrations/002_accounts'
import type { Database } from './schema'

type Migration = (database: Kysely<unknown>, types: ColumnTypes) => Promise<void>

/** Append only: a released migration never changes. */
const MIGRATIONS: readonly Migration[] = [createRecords, createAccounts]

/** Kysely's own migrator takes no lock and no transaction on SQLite. Here all that is due runs, or none of it. */
export async function migrate(database: Database): Promise<void> {
  const { afterMigration, migrationLock, types } = dialectOf(database)
  await database.transaction().execute(async transaction => {
    await migrationLock.execute(transaction)
    await transaction.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('number', 'integer', column => column.primaryKey())
      .execute()
    const { length: done } = await transaction.selectFrom('migrations').select('number').execute()
    if (done > MIGRATIONS.length) {
      throw new Error(
        `The database is from a newer release (format ${done}; this one reads up to ${MIGRATIONS.length}). ` +
          'Upgrade this server, or restore a backup made by this release.'
      )
    }
    for (let number = done + 1; number <= MIGRATIONS.length; number++) {
      await MIGRATIONS[number - 1]!(transaction as unknown as Kysely<unknown>, types)
      await transaction.insertInto('migrations').values({ number }).execute()
      for (const statement of afterMigration) await statement.execute(transaction)
    }
  })
}

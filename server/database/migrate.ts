import type { Kysely } from 'kysely'

import type { ColumnTypes } from './columnTypes'
import { dialectOf } from './dialects'
import * as migrations from './migrations'
import type { Database } from './schema'

type Migration = (database: Kysely<unknown>, types: ColumnTypes) => Promise<void>

/** They run in the order of their names and are remembered by name, so two may share a number. */
const MIGRATIONS: Record<string, Migration> = migrations
const NAMES = Object.keys(MIGRATIONS).sort()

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
    const rows = await transaction.selectFrom('migrations').selectAll().execute()
    // The first release kept only numbers. It refuses a database with more than its two rows.
    if (!rows.some(row => 'name' in row)) {
      await transaction.schema.alterTable('migrations').addColumn('name', 'text').execute()
    }
    const done = rows.map(({ name, number }) => name ?? NAMES[number - 1] ?? String(number))
    const unknown = done.filter(name => !NAMES.includes(name))
    if (unknown.length > 0) {
      throw new Error(
        `The database is from a newer release (this one lacks migration ${unknown.join(', ')}). ` +
          'Upgrade this server, or restore a backup made by this release.'
      )
    }
    let lastNumber = Math.max(0, ...rows.map(row => row.number))
    for (const name of NAMES.filter(each => !done.includes(each))) {
      await MIGRATIONS[name]!(transaction as unknown as Kysely<unknown>, types)
      await transaction.insertInto('migrations').values({ name, number: ++lastNumber }).execute()
      for (const statement of afterMigration) await statement.execute(transaction)
    }
  })
}

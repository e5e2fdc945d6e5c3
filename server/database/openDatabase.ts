import { Kysely } from 'kysely'

import { migrate } from './migrate'
import { connectPostgres } from './postgres'
import type { Database, Schema } from './schema'
import { connectSqlite } from './sqlite'

export type DatabaseSettings = { dataDir: string; databaseUrl?: string }

/** PostgreSQL if it has an address, else SQLite in the data folder; migrated either way. Close it with `destroy`. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseSettings): Promise<Database> {
  const database = new Kysely<Schema>({ dialect: databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(dataDir) })
  try {
    await migrate(database)
  } catch (error) {
    await database.destroy()
    throw error
  }

  return database
}

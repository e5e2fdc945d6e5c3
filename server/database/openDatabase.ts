import { Kysely } from 'kysely'

import { describeFailure } from '../describeFailure'
import { migrate } from './migrate'
import { connectPostgres, MIGRATION_LIMITS } from './postgres'
import { requireChosenTls } from './requireChosenTls'
import type { Database, Schema } from './schema'
import { connectSqlite } from './sqlite'

export type DatabaseSettings = { dataDir: string; databaseUrl?: string }

async function openPostgres(url: string): Promise<Database> {
  const migrating = new Kysely<Schema>({ dialect: connectPostgres(url, MIGRATION_LIMITS) })
  try {
    await requireChosenTls(url)
    await migrate(migrating)
  } catch (error) {
    throw new Error(`DATABASE_URL cannot be used: ${describeFailure(error)}`, { cause: error })
  } finally {
    await migrating.destroy()
  }

  return new Kysely<Schema>({ dialect: connectPostgres(url) })
}

/** PostgreSQL if it has an address, else SQLite in the data folder; migrated either way. Close it with `destroy`. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseSettings): Promise<Database> {
  if (databaseUrl) return openPostgres(databaseUrl)
  const database = new Kysely<Schema>({ dialect: connectSqlite(dataDir) })
  try {
    await migrate(database)
  } catch (error) {
    await database.destroy()
    throw error
  }

  return database
}

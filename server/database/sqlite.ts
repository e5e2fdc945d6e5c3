import { mkdirSync } from 'node:fs'
import { join } from 'node:path'

import Sqlite from 'better-sqlite3'
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type TransactionSettings
} from 'kysely'

const KEPT_STATEMENTS = 500
const BUSY_TIMEOUT_MS = 30_000

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'database.sqlite')
}

/** Kysely compiles a statement at every use, which costs more than most of ours take to run. */
function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>()

  return {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction
    },
    prepare(text) {
      if (statements.size >= KEPT_STATEMENTS) statements.clear()
      if (!statements.has(text)) statements.set(text, file.prepare(text))

      return statements.get(text)!
    }
  }
}

/** A transaction that read first would fail at its first write, not wait, if another process wrote meanwhile. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'))
  }
}

export function isBusy(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')
}

/** Of two processes that switch a new file at once, SQLite fails one without waiting. */
function switchToWal(file: Sqlite.Database): void {
  for (const deadline = Date.now() + BUSY_TIMEOUT_MS; ;) {
    try {
      file.pragma('journal_mode = WAL')

      return
    } catch (error) {
      if (!isBusy(error) || Date.now() > deadline) throw error
    }
  }
}

export function connectSqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { mode: 0o700, recursive: true })
  const file = new Sqlite(sqlitePath(dataDir), { timeout: BUSY_TIMEOUT_MS })
  switchToWal(file)
  // A commit is on the disk before a device is told so.
  file.pragma('synchronous = FULL')
  // Else each statement of many rows keeps its undo log in a temporary file.
  file.pragma('temp_store = MEMORY')
  file.pragma('foreign_keys = ON')
  // 40 MB. At the default of 4 MB every large push would write its pages twice before its reply.
  file.pragma('wal_autocheckpoint = 10000')
  const config = { database: withStatementCache(file) }

  return Object.assign(new SqliteDialect(config), { createDriver: () => new LockingDriver(config) })
}

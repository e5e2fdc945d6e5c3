import { PostgresDialect, type Dialect } from 'kysely'
import pg from 'pg'

const CONNECT_TIMEOUT_MS = 10_000
const ABANDONED_AFTER_MS = 60_000

function ignore(): void {}

export function connectPostgres(url: string): Dialect {
  const types = new pg.TypeOverrides()
  // Times and counters are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number)
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Frees a company's lock if the machine that holds it vanishes.
    idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
    types
  })
  // A broken connection fails its own query and is replaced. Unheard, its error event would end the process.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore))

  return new PostgresDialect({ pool })
}

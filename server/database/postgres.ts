import type { Socket } from 'node:net'

import { SECOND } from '@pli/domain/time'
import {
  CompiledQuery,
  PostgresDialect,
  PostgresDriver,
  type DatabaseConnection,
  type Dialect,
  type TransactionSettings
} from 'kysely'
import pg from 'pg'

/** In milliseconds. Zero is no limit. */
export type TimeLimits = {
  /** The database ends a transaction whose process is silent for so long, which frees its company's lock. */
  abandoned: number
  lock: number
  /** This process drops a connection that is silent for so long. It also bounds statements outside a transaction. */
  silence: number
  statement: number
}

const REQUEST_LIMITS: TimeLimits = {
  abandoned: 30 * SECOND,
  lock: 20 * SECOND,
  silence: 35 * SECOND,
  statement: 30 * SECOND
}

/** A migration takes as long as the data needs, and the other processes wait for it. */
export const MIGRATION_LIMITS: TimeLimits = { ...REQUEST_LIMITS, lock: 0, silence: 0, statement: 0 }

const CONNECT_TIMEOUT = 10 * SECOND
const KEEPALIVE_DELAY = 10 * SECOND

function ignore(): void {}

/** PgBouncer refuses limits as start-up parameters and shares sessions, so each transaction sets its own. */
class TimeLimitedDriver extends PostgresDriver {
  readonly #setLimits: string

  constructor(pool: pg.Pool, { abandoned, lock, statement }: TimeLimits) {
    super({ pool })
    this.#setLimits = `set local lock_timeout = ${lock}; set local statement_timeout = ${statement};
      set local idle_in_transaction_session_timeout = ${abandoned}`
  }

  override async beginTransaction(connection: DatabaseConnection, settings: TransactionSettings): Promise<void> {
    const isolation = settings.isolationLevel ? `isolation level ${settings.isolationLevel}` : ''
    await connection.executeQuery(
      CompiledQuery.raw(`begin ${isolation} ${settings.accessMode ?? ''}; ${this.#setLimits}`)
    )
  }

  /** A connection that cannot roll back is discarded. Its error would hide the one that ended the transaction. */
  override rollbackTransaction(connection: Parameters<PostgresDriver['rollbackTransaction']>[0]): Promise<void> {
    return super.rollbackTransaction(connection).catch(ignore)
  }
}

export function connectPostgres(url: string, limits = REQUEST_LIMITS): Dialect {
  const types = new pg.TypeOverrides()
  // Times and counters are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number)
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY,
    types
  })
  // A broken connection fails its own query and is replaced. Unheard, its error event would end the process.
  pool.on('error', ignore).on('connect', client => {
    client.on('error', ignore)
    // pg's own query_timeout would hand the dead connection to the next request.
    const socket = client.connection.stream as Socket
    socket.setTimeout(limits.silence, () =>
      socket.destroy(new Error(`PostgreSQL did not answer for ${limits.silence / SECOND} s.`))
    )
  })

  return Object.assign(new PostgresDialect({ pool }), { createDriver: () => new TimeLimitedDriver(pool, limits) })
}

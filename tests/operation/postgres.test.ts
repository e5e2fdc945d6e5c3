import { Kysely, sql } from 'kysely'
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest'

import { createTestDatabase } from '../../server/database/__tests__/testDatabase'
import { openDatabase } from '../../server/database/openDatabase'
import { connectPostgres } from '../../server/database/postgres'
import { describeFailure } from '../../server/describeFailure'
import { newLine, outcomesOf, recordsIn } from '../../server/sync/__tests__/field'
import { withCompanyLock } from '../../server/sync/withCompanyLock'
import { prepareCompany, requireServices, runCli } from './processes'
import { startRelay } from './relay'

const NO_LIMITS = { abandoned: 0, lock: 0, silence: 0, statement: 0 }

beforeAll(requireServices)

const changed = (url, changes) => Object.assign(new URL(url), changes).href

async function newDatabase(changes = {}) {
  const { databaseUrl, drop } = await createTestDatabase()
  onTestFinished(drop)

  return changed(databaseUrl, changes)
}

async function open(databaseUrl) {
  const database = await openDatabase({ databaseUrl })
  onTestFinished(() => database.destroy())

  return database
}

function connectWith(url, limits) {
  const database = new Kysely({ dialect: connectPostgres(url, { ...NO_LIMITS, ...limits }) })
  onTestFinished(() => database.destroy())

  return database
}

describe.each([
  ['directly', {}],
  ['behind PgBouncer', { port: process.env.TEST_PGBOUNCER_PORT }]
])('%s', (_name, route) => {
  test('the server migrates, signs people in and syncs', async () => {
    const { inspector, tlc } = await prepareCompany({ DATABASE_URL: await newDatabase(route) })
    const replies = await Promise.all([1, 2, 3, 4].map(() => tlc.sync([newLine()])))

    expect(replies.flatMap(reply => outcomesOf(reply))).toEqual(Array(4).fill('applied'))
    expect(recordsIn(await inspector.sync(), 'lines')).toHaveLength(4)
  })

  test('every transaction has time limits, and keeps its isolation', async () => {
    const database = await open(await newDatabase(route))
    const { rows } = await database
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
      .execute(transaction =>
        sql`select current_setting(name) as value from unnest(array['lock_timeout', 'statement_timeout',
          'idle_in_transaction_session_timeout', 'transaction_isolation', 'transaction_read_only']) as name`.execute(
          transaction
        )
      )

    expect(rows.map(row => row.value)).toEqual(['20s', '30s', '30s', 'repeatable read', 'on'])
  })

  test("a write gives up on a company's lock that stays taken", async () => {
    const url = await newDatabase(route)
    const waiter = connectWith(url, { lock: 200 })
    await withCompanyLock(await open(url), 'company', async () => {
      await expect(withCompanyLock(waiter, 'company', async () => {})).rejects.toThrow('lock timeout')
    })

    expect(await withCompanyLock(waiter, 'company', async () => 'written')).toBe('written')
  })

  test('a dead link fails its request by name, frees the company, and is not used again', async () => {
    const url = await newDatabase(route)
    const other = await open(url)
    const relay = await startRelay(url)
    const database = connectWith(relay.url, { abandoned: 3000, silence: 3000 })
    const writing = withCompanyLock(database, 'company', transaction => {
      relay.goSilent()

      return sql`select 1`.execute(transaction)
    })

    await expect(writing).rejects.toThrow('PostgreSQL did not answer for 3 s.')
    expect(await withCompanyLock(other, 'company', async () => 'written')).toBe('written')
    relay.restore()
    expect(await withCompanyLock(database, 'company', async () => 'written')).toBe('written')
  })
})

test('a refused connection and a missing database are named at start', async () => {
  // Nothing listens on the port of a server that has closed.
  const { server } = await prepareCompany()
  const { DATABASE_URL, DATA_DIR } = server.storage
  const closed = changed(DATABASE_URL, { hostname: 'localhost', port: new URL(server.url).port })
  const start = url => runCli({ DATABASE_URL: url, DATA_DIR })

  await server.restart({
    whileStopped: () => expect(start(closed)).rejects.toThrow('DATABASE_URL cannot be used: connect ECONNREFUSED')
  })
  await expect(start(changed(DATABASE_URL, { pathname: 'absent' }))).rejects.toThrow('"absent" does not exist')
  expect(describeFailure(new AggregateError([new Error('IPv6 refused'), new Error('IPv4 refused')]))).toBe(
    'IPv6 refused, IPv4 refused'
  )
})

test('sslmode=require verifies the certificate and the host name, and without sslmode there is no TLS', async () => {
  const url = await newDatabase()
  const trusted = `sslmode=require&sslrootcert=${process.env.TEST_DATABASE_CERT}`
  async function usesTls(hostname, search) {
    const database = await open(changed(url, { hostname, search }))

    return (await sql`select ssl from pg_stat_ssl where pid = pg_backend_pid()`.execute(database)).rows[0].ssl
  }

  expect(await usesTls('localhost', '')).toBe(false)
  expect(await usesTls('localhost', trusted)).toBe(true)
  expect(await usesTls('localhost', 'sslmode=no-verify')).toBe(true)
  await expect(usesTls('localhost', 'sslmode=require')).rejects.toThrow('self-signed certificate')
  await expect(usesTls('127.0.0.1', trusted)).rejects.toThrow('does not match')
})

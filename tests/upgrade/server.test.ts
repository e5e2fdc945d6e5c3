import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import Sqlite from 'better-sqlite3'
import pg from 'pg'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { createTestDatabase } from '../../server/database/__tests__/testDatabase'
import { DEFAULT_STORAGE, startTestServer } from '../../server/testing/startTestServer'
import facts from './fixture/facts.json'
import exchanges from './fixture/requests.json'
import { replay } from './replay.js'

// Today's server on the data that the first release left, answering that release's app.

const FIXTURE = join(import.meta.dirname, 'fixture')
const dataDir = mkdtempSync(join(tmpdir(), 'pli-upgrade-'))
const before: Record<string, Record<string, unknown>[]> = {}
let server, postgres

/** That release's schema, filled with the fixture's rows. */
async function fillPostgres(databaseUrl) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  await client.query(readFileSync(join(FIXTURE, 'postgres.sql'), 'utf8'))
  for (const [table, rows] of Object.entries(before)) {
    for (const row of rows) {
      const [columns, values] = [Object.keys(row).map(name => `"${name}"`), Object.values(row)]
      await client.query(
        `insert into "${table}" (${columns.join()}) values (${values.map((_, index) => `$${String(index + 1)}`).join()})`,
        values
      )
    }
  }
  await client.end()
}

beforeAll(async () => {
  cpSync(join(FIXTURE, 'server'), dataDir, { recursive: true })
  const sqlite = new Sqlite(join(dataDir, 'database.sqlite'))
  const tables = sqlite.prepare("select name from sqlite_schema where type = 'table' and name not like 'sqlite%'")
  for (const table of tables.pluck().all() as string[]) before[table] = sqlite.prepare(`select * from "${table}"`).all()
  sqlite.close()
  postgres = await createTestDatabase()
  if (postgres.databaseUrl) await fillPostgres(postgres.databaseUrl)
  const env = { ...DEFAULT_STORAGE, DATABASE_URL: postgres.databaseUrl ?? '', DATA_DIR: dataDir }
  server = await startTestServer({ env, now: () => facts.madeAt })
})

afterAll(async () => {
  await server.close()
  await postgres.drop()
  rmSync(dataDir, { recursive: true })
})

/** What that app reads of a reply: each field with its type, and the words that it acts on. */
function outline(value, key = '') {
  if (['code', 'outcome'].includes(key)) return value
  if (key === 'fields' || key === 'copy') return expect.arrayContaining(value)
  if (key === 'rows') return expect.toSatisfy(rows => rows.length >= value.length)
  if (Array.isArray(value)) return value.map(each => outline(each))
  if (value === null) return expect.toSatisfy(today => today !== undefined)
  if (typeof value !== 'object') return expect.any(value.constructor)

  return Object.fromEntries(Object.entries(value).map(([name, inner]) => [name, outline(inner, name)]))
}

test('every row and file is still there', async () => {
  // The two databases give flags and lists in forms of their own.
  const plain = value =>
    typeof value === 'boolean' ? Number(value) : value && typeof value === 'object' ? JSON.stringify(value) : value
  for (const table of Object.keys(before).filter(name => name !== 'attempts')) {
    const rows = await server.services.database.selectFrom(table).selectAll().execute()
    const today = rows.map(row => Object.fromEntries(Object.entries(row).map(([name, value]) => [name, plain(value)])))

    expect(today, table).toEqual(expect.arrayContaining(before[table].map(row => expect.objectContaining(row))))
  }
  const { id } = before.photos.find(photo => photo.isUploaded)
  const served = await server.send('GET', `/photos/${id}`, undefined, { authorization: `Bearer ${facts.tlcToken}` })

  expect(served.headers.get('content-type')).toBe('image/jpeg')
})

test('that app’s requests deliver its work, and get replies and error codes that it can read', async () => {
  for (const { reply, request } of exchanges) {
    // Its phones named the part after the file, which its own server refused.
    const wanted = request.part ? { status: 204 } : { ...outline(reply), status: reply.status }

    expect(await replay(server.url, request), `${request.method} ${request.path}`).toMatchObject(wanted)
  }
  const { database } = server.services
  const notes = (await database.selectFrom('repairs').select('note').execute()).map(repair => repair.note)

  expect(notes).toEqual(expect.arrayContaining(['Queued in the browser', 'Queued on android', 'Queued on ios']))
})

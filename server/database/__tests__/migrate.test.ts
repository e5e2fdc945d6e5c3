import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { FIELDS, KINDS } from '@pli/domain/sync/tables'
import { sql } from 'kysely'
import { afterEach, beforeEach, expect, test } from 'vitest'

import { storedColumns } from '../columns'
import { dialectOf } from '../dialects'
import * as migrations from '../migrations'
import { openDatabase } from '../openDatabase'
import { readRecords } from '../readRecords'
import { upsertRows } from '../upsertRows'
import { createTestDatabase } from './testDatabase'

let settings, database
beforeEach(async () => {
  settings = { dataDir: await mkdtemp(join(tmpdir(), 'pli-test-')), ...(await createTestDatabase()) }
  database = await openDatabase(settings)
})
afterEach(async () => {
  await database.destroy()
  await settings.drop()
  await rm(settings.dataDir, { recursive: true })
})

test('the migrations give each field of each kind a column that keeps its values', async () => {
  const samples = { boolean: true, integer: 2 ** 52 + 1, json: ['é', { a: 1 }], real: 0.1 + 0.2, text: '007' }
  for (const kind of KINDS) {
    const record = Object.fromEntries(Object.entries(FIELDS[kind]).map(([field, type]) => [field, samples[type]]))
    const records = Array.from({ length: 131 }, (_, index) => ({ ...record, id: `r${index}`, stamps: { index } }))
    await upsertRows(database, { columns: storedColumns(kind), companyId: 'c', table: kind }, records)
    const read = await readRecords(
      database,
      'c',
      kind,
      'id',
      records.map(each => each.id)
    )

    expect(read.toSorted((a, b) => a.stamps.index - b.stamps.index)).toEqual(records)
  }
})

test.each([
  ['repairs', 'assetId'],
  ['poles', 'lineId'],
  ['events', 'repairId']
])('SQLite finds %s by the index on %s, and not by scanning the company', async (table, column) => {
  const sqlite = await openDatabase({ dataDir: join(settings.dataDir, 'sqlite') })
  const { rows } = await sql`explain query plan select * from ${sql.id(table)}
    where "companyId" = 'c' and ${dialectOf(sqlite).isAmong(column, ['a'])}`.execute(sqlite)
  await sqlite.destroy()

  expect(rows[0].detail).toContain(`USING INDEX ${table}_${column}`)
})

test('each file of a migration is listed under its own name', async () => {
  const files = (await readdir(join(import.meta.dirname, '../migrations'))).filter(file => /^\d/.test(file))

  expect(
    Object.keys(migrations)
      .map(name => `${name}.ts`)
      .sort()
  ).toEqual(files.sort())
})

test('a migration is known by its name, and runs wherever that is missing', async () => {
  await database.schema.alterTable('members').dropColumn('outdatedDevices').execute()
  await database.deleteFrom('migrations').where('name', '=', '003_outdated_devices').execute()
  await database.destroy()
  database = await openDatabase(settings)

  expect(await readRecords(database, 'c', 'members', 'id', ['a'])).toEqual([])
})

test('opening again changes nothing', async () => {
  const readEpoch = () => database.selectFrom('epoch').selectAll().execute()
  const before = await readEpoch()
  await database.destroy()
  database = await openDatabase(settings)

  expect(await readEpoch()).toEqual(before)
})

test('a database from a newer release is refused', async () => {
  await database.insertInto('migrations').values({ number: 999 }).execute()

  await expect(openDatabase(settings)).rejects.toThrow('newer release')
})

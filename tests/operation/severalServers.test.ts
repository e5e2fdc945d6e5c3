import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { sql } from 'kysely'
import { beforeAll, expect, onTestFinished, test } from 'vitest'

import { createTestDatabase } from '../../server/database/__tests__/testDatabase'
import { newLine, outcomesOf, recordsIn } from '../../server/sync/__tests__/field'
import { confirmAsProposed } from '../../server/testing/confirmAsProposed'
import { createCrew, through } from './crew'
import { prepareCompany, requireServices, runCli, spawnServer } from './processes'

beforeAll(requireServices)

test('two processes share PostgreSQL and S3, and killing one loses nothing acknowledged', async () => {
  const { inspector, server, tlc } = await prepareCompany()
  const [victim, survivor] = await Promise.all(
    ['a', 'b'].map(name => spawnServer({ ...server.storage, DATA_DIR: join(server.dataDir, name) }))
  )
  const crew = createCrew(inspector)
  const watcher = through(survivor, tlc)
  const seen = new Set()
  const watch = async () => recordsIn(await watcher.sync(), 'repairs').forEach(repair => seen.add(repair.id))
  await crew.workDuring([victim, survivor, survivor], async () => {
    while (seen.size < 60) await watch()
    await victim.stop('SIGKILL')
    while (seen.size < 100) await watch()
  })

  await crew.expectAcknowledgedKept(survivor)
  await crew.resend(survivor)
  expect(await crew.expectWhole(survivor)).toBe(crew.jobs.length)
  await watch()
  expect(seen.size).toBe(crew.jobs.length)
  expect(await survivor.stop()).toBe(0)
})

test.each([
  ['PostgreSQL', process.env.TEST_DATABASE_URL],
  ['SQLite', '']
])('four processes can start at once on an empty %s database', async (_, serverUrl) => {
  const { databaseUrl, drop } = await createTestDatabase(serverUrl)
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'pli-test-'))
  onTestFinished(() => Promise.all([drop(), rm(DATA_DIR, { recursive: true })]))
  const servers = await Promise.all([1, 2, 3, 4].map(() => spawnServer({ DATABASE_URL: databaseUrl, DATA_DIR })))

  for (const { url } of servers) expect((await fetch(`${url}/health`)).status).toBe(204)
})

test('a server outlives the loss of its database connections', async () => {
  const { server, tlc } = await prepareCompany()
  const user = through(await spawnServer({ ...server.storage, PGAPPNAME: 'dropped' }), tlc)
  await user.sync([newLine()])
  const { rows } = await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where application_name = 'dropped' and datname = current_database()`.execute(server.services.database)

  expect(rows).not.toEqual([])
  expect(outcomesOf(await user.sync([newLine()]))).toEqual(['applied'])
})

test('new-epoch ends sessions on PostgreSQL and sends devices for a copy', async () => {
  const { server, tlc } = await prepareCompany()
  const { cursor, epoch } = await tlc.sync()
  expect(await runCli(server.storage, 'new-epoch')).toContain('Started a new epoch')

  await expect(tlc.sync()).rejects.toMatchObject({ code: 'unauthenticated' })
  const again = await server.signUp({ email: tlc.account.email })
  await expect(again.sync()).rejects.toMatchObject({ code: 'unavailable' })
  await runCli(server.storage, 'name-coordinator', tlc.account.email)
  await confirmAsProposed(again)
  expect(await again.sync([newLine()], { cursor, epoch })).toMatchObject({ copy: expect.any(Array), results: [] })
})

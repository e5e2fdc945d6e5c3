import pg from 'pg'

import { newId } from '../newId'

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** A fresh database on the PostgreSQL server that TEST_DATABASE_URL names. Without one, tests run on SQLite. */
export async function createTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL
): Promise<{ databaseUrl: string | undefined; drop: () => Promise<void> }> {
  if (!serverUrl) return { databaseUrl: undefined, drop: async () => {} }
  const name = `test_${newId()}`
  await administer(serverUrl, `create database ${name}`)

  return {
    databaseUrl: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`)
  }
}

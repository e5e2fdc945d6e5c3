import { mkdtemp, rm } from 'node:fs/promises'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { createApp } from '../app'
import { createTestDatabase } from '../database/__tests__/testDatabase'
import { createTestBucket } from '../media/__tests__/testBucket'
import { readSettings } from '../settings'
import { createTestAccounts, findPrintedCode } from './testAccounts'

export { TEST_PROFILE } from './testAccounts'

type Options = { env?: Record<string, string>; now?: () => number }

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** As `env`, keeps a server on SQLite and a folder whatever the other tests run on. */
export const DEFAULT_STORAGE = { DATABASE_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '', S3_URL: '' }

/**
 * The real server on a free port and a temporary folder, or on TEST_DATABASE_URL and TEST_S3_URL if set. It
 * needs no test runner, so the simulation and the benchmarks use it too.
 */
export async function startTestServer({ env, now = Date.now }: Options = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pli-test-'))
  const testDatabase = await createTestDatabase()
  const storage = { DATABASE_URL: testDatabase.databaseUrl, DATA_DIR: dataDir, ...(await createTestBucket()) }
  const printed: string[] = []

  async function listen(port: number, changes?: Options['env']) {
    const settings = readSettings({ ...storage, ...env, ...changes })
    const started = await createApp(settings, { now, output: { write: line => printed.push(line) } })
    await started.app.listen({ host: '127.0.0.1', port })

    return started
  }

  let running = await listen(0)
  const { port } = running.app.server.address() as AddressInfo
  const url = `http://127.0.0.1:${port}`

  return {
    ...createTestAccounts(url, async email => findPrintedCode(printed, email), now),
    get app() {
      return running.app
    },
    async close(): Promise<void> {
      await running.app.close()
      await testDatabase.drop()
      await rm(dataDir, { force: true, recursive: true })
    },
    dataDir,
    /** The terminal's lines: the log and the codes. */
    printed,
    /** On the same port and data. `whileStopped` may restore a backup, and `env` changes settings for this run. */
    async restart(options: { env?: Options['env']; whileStopped?: () => Promise<unknown> } = {}): Promise<void> {
      await running.app.close()
      await options.whileStopped?.()
      running = await listen(port, options.env)
      // Lets fetch see that its kept connections have closed.
      await fetch(`${url}/health`).catch(() => undefined)
    },
    get services() {
      return running.services
    },
    /** The settings with which another process shares this server's data. */
    storage: { ...storage, ...env },
    url
  }
}

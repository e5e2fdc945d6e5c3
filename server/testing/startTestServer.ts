import { mkdtemp, rm } from 'node:fs/promises'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join as joinPath } from 'node:path'

import type { Account, Session } from '@pli/domain/accounts'
import type { Role } from '@pli/domain/rights'

import { createApp } from '../app'
import { createTestDatabase } from '../database/__tests__/testDatabase'
import { newId } from '../database/newId'
import { createTestBucket } from '../media/__tests__/testBucket'
import { readSettings } from '../settings'
import { createTestClient, createTestUser, type TestUser } from './testUser'

type Options = { env?: Record<string, string>; now?: () => number }

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** As `env`, keeps a server on SQLite and a folder whatever the other tests run on. */
export const DEFAULT_STORAGE = { DATABASE_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '', S3_URL: '' }

export const TEST_PROFILE = { countryCode: 'US', name: 'Test User', phone: '201 555 0123' }

/**
 * The real server on a free port and a temporary folder, or on TEST_DATABASE_URL and TEST_S3_URL if set. It
 * needs no test runner, so the simulation and the benchmarks use it too.
 */
export async function startTestServer({ env, now = Date.now }: Options = {}) {
  const dataDir = await mkdtemp(joinPath(tmpdir(), 'pli-test-'))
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
  const anonymous = createTestClient(url)

  /** Asks for a code and reads it from the terminal. */
  async function requestCode(email: string): Promise<string> {
    await anonymous.call('POST', '/auth/otp/request', { email })
    const line = printed.findLast(each => each.startsWith(`Sign-in code for ${email}: `))
    if (!line) throw new Error(`No code was printed for ${email}.`)

    return line.trim().split(' ').at(-1)!
  }

  /** Signs in, if the address has an account already. */
  async function signUp({ email = `${newId()}@example.com`, name = TEST_PROFILE.name } = {}): Promise<TestUser> {
    const proof = { code: await requestCode(email), email, profile: { ...TEST_PROFILE, name } }

    return createTestUser(url, await anonymous.call<Session>('POST', '/auth/otp/verify', proof), now)
  }

  return {
    ...anonymous,
    async close(): Promise<void> {
      await running.app.close()
      await testDatabase.drop()
      await rm(dataDir, { force: true, recursive: true })
    },
    /** Returns its coordinator. */
    async createCompany(name = 'Test Power'): Promise<TestUser> {
      const tlc = await signUp({ name: 'Coordinator A' })
      tlc.companyId = (await tlc.call<Account>('POST', '/companies', { name })).companyId!

      return tlc
    },
    dataDir,
    /** Adds a new user to the coordinator's company. */
    async join(tlc: TestUser, role: Role = 'inspector', name = `Test ${role}`): Promise<TestUser> {
      const user = await signUp({ name })
      await user.call('POST', '/companies/join', await tlc.call('GET', '/companies/invite'))
      user.companyId = tlc.companyId
      if (role !== 'inspector') await tlc.call('PATCH', `/members/${user.id}`, { role })

      return user
    },
    /** The terminal's lines: the log and the codes. */
    printed,
    requestCode,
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
    signUp,
    /** The settings with which another process shares this server's data. */
    storage: { ...storage, ...env },
    url
  }
}

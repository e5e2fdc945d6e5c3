import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { request } from 'node:http'
import { join } from 'node:path'

import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest'

import { version } from '../../package.json'
import { newId } from '../database/newId'
import { startMailServer } from '../testing/startMailServer'
import { startTestServer } from '../testing/startTestServer'

let server

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

function launch(args, env = {}) {
  const { DATABASE_URL, DATA_DIR } = server.services.settings
  const child = spawn(process.execPath, ['--import', 'tsx', join(import.meta.dirname, '../cli/main.ts'), ...args], {
    env: { DATABASE_URL, DATA_DIR, ...env }
  })
  const printed = { stderr: '', stdout: '' }
  for (const stream of ['stderr', 'stdout']) child[stream].on('data', chunk => (printed[stream] += chunk))
  onTestFinished(() => void child.kill('SIGKILL'))

  return { child, ended: once(child, 'close').then(([status]) => ({ ...printed, status })), printed }
}

describe('the command', () => {
  it('prints its version and its help', async () => {
    const [first, second] = await Promise.all([launch(['--version']).ended, launch(['--help']).ended])
    expect(first).toMatchObject({ status: 0, stdout: `${version}\n` })
    expect(second).toMatchObject({ status: 0, stdout: expect.stringContaining('PUBLIC_URL') })
  })

  it('names a bad setting or a port in use, and exits', async () => {
    const taken = { HOST: '127.0.0.1', PORT: new URL(server.url).port }
    const [first, second] = await Promise.all([launch([], { PORT: 'eighty' }).ended, launch([], taken).ended])
    expect(first).toMatchObject({ status: 1, stderr: 'PORT must be a whole number from 0 to 65535.\n' })
    expect(second).toMatchObject({ status: 1, stderr: expect.stringContaining(`PORT=${taken.PORT}`) })
  })

  it('prints its real address, and on SIGTERM finishes the request under way', async ({ skip }) => {
    skip(process.platform === 'win32', 'Windows has no SIGTERM: it ends the process at once.')
    const { child, ended, printed } = launch([], { PORT: '0' })
    const url = await vi.waitUntil(() => /is at (\S+)/.exec(printed.stdout)?.[1], { timeout: 100_000 })
    const headers = { 'content-type': 'application/json', expect: '100-continue' }
    const slow = request(`${url}/auth/otp/request`, { headers, method: 'POST' })
    await once(slow, 'continue')
    child.kill('SIGTERM')
    await vi.waitUntil(
      () =>
        fetch(`${url}/health`).then(
          () => false,
          () => true
        ),
      { timeout: 20_000 }
    )

    slow.end('{"email":"late@example.com"}')
    const [reply] = await once(slow, 'response')
    expect([reply.statusCode, reply.headers.connection]).toEqual([204, 'close'])
    expect(await ended).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('Sign-in code for late@example.com')
    })
  })

  it('says at start that it cannot send mail, and serves all the same', async () => {
    const mail = await startMailServer()
    onTestFinished(mail.close)
    const SMTP_URL = mail.url.replace('mail-secret', 'wrong-secret')
    const { printed } = launch([], { PORT: '0', PUBLIC_URL: 'https://lines.example.com', SMTP_URL })
    await vi.waitUntil(() => printed.stderr && printed.stdout.includes(' is at '), { timeout: 100_000 })

    expect(printed.stderr).toMatch(/^Sign-in codes cannot be mailed through SMTP_URL: Invalid login/)
    expect(printed.stderr).not.toContain('wrong-secret')
    expect((await fetch(`${/is at (\S+)/.exec(printed.stdout)[1]}/ready`)).status).toBe(204)
  })

  it("prints a user's error reports", async () => {
    const [user, other] = [await server.signUp({ name: 'Lineman A' }), await server.signUp()]
    const entry = { appVersion: '0.1.0', at: 0, id: newId(), message: 'TypeError', platform: 'android', stack: '' }
    for (const each of [user, other]) await each.call('POST', '/diagnostics', { entries: [entry] })
    const { stdout } = await launch(['diagnostics', '--email', user.account.email]).ended
    expect(JSON.parse(stdout)).toMatchObject({
      at: '1970-01-01T00:00:00.000Z',
      message: 'TypeError',
      name: 'Lineman A'
    })
  })
})

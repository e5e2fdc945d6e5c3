import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'

import { expect } from '@playwright/test'

import { createTestAccounts, findPrintedCode } from '../../../server/testing/testAccounts'

const MAIN = join(import.meta.dirname, '../../../dist/server/main.js')

export type Server = Awaited<ReturnType<typeof launchServer>>

/** The built server in a process of its own, on a free port and a temporary folder. `env` holds its settings. */
export async function launchServer(env: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pli-e2e-'))
  const child = spawn(process.execPath, [MAIN], {
    env: { DATA_DIR: dataDir, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit']
  })
  const ended = once(child, 'close')
  const printed: string[] = []
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      printed.push(line)
      const address = /^Power Line Inspection is at (\S+)/.exec(line)?.[1]
      if (address) resolve(address)
    })
    void ended.then(() => reject(new Error('The server did not start.')))
  })
  const readUpTo = new Map<string, number>()

  /** Waits for a code for this address that has not been read yet. */
  async function readCode(email: string): Promise<string> {
    const find = () => findPrintedCode(printed.slice(readUpTo.get(email)), email)
    await expect.poll(find, { intervals: [10, 50], message: `a code for ${email}` }).toBeDefined()
    const code = find()!
    readUpTo.set(email, printed.length)

    return code
  }

  return {
    ...createTestAccounts(url, readCode),
    async close() {
      child.kill('SIGKILL')
      await ended
      await rm(dataDir, { force: true, recursive: true })
    },
    dataDir,
    /** The terminal's lines. With LOG_LEVEL=info they include every request. */
    printed,
    readCode,
    url
  }
}

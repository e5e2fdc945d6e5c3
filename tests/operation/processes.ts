import { execFile, execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'
import { promisify } from 'node:util'

import { onTestFinished } from 'vitest'

import { startTestServer } from '../../server/testing/startTestServer'

const ROOT = resolve(import.meta.dirname, '../..')
const CLI = [process.execPath, 'dist/server/main.js']

// Test files run side by side, so they take turns at the build.
execFileSync('flock', ['scripts', process.execPath, 'scripts/build.js', 'server'], { cwd: ROOT })

const optionsFor = env => ({ cwd: ROOT, env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...env } })

export async function runCli(env, ...args) {
  return (await promisify(execFile)(CLI[0], [...CLI.slice(1), ...args], optionsFor(env))).stdout
}

/** A server in a process of its own, which ends with the test. `wrapper` is a command that goes on to run it. */
export async function spawnServer(env, wrapper = []) {
  const [program, ...args] = [...wrapper, ...CLI]
  const child = spawn(program, args, optionsFor(env))
  const exit = once(child, 'exit')
  let output = ''
  const url = await new Promise<string>((resolveUrl, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk
        const found = /is at (\S+)\n/.exec(output)
        if (found) resolveUrl(found[1])
      })
    }
    exit.then(() => reject(new Error(`The server ended: ${output}`)), reject)
  })

  /** Resolves to the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal)

    return (await exit)[0]
  }
  onTestFinished(() => stop('SIGKILL'))

  return { output: () => output, pid: child.pid, stop, url }
}

/** A server in this process with a company of two: it prepares the data, and checks it afterwards. */
export async function prepareCompany(env) {
  const server = await startTestServer({ env })
  onTestFinished(() => server.close())
  const tlc = await server.createCompany()

  return { inspector: await server.join(tlc), server, tlc }
}

export function requireServices() {
  if (
    !['TEST_DATABASE_URL', 'TEST_DATABASE_CERT', 'TEST_PGBOUNCER_PORT', 'TEST_S3_URL'].every(name => process.env[name])
  ) {
    throw new Error('Run "source .ci/services" first.')
  }
}

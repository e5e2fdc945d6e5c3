import { fork } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { request } from 'node:http'
import { availableParallelism, tmpdir } from 'node:os'
import { text } from 'node:stream/consumers'
import { inspect, parseArgs } from 'node:util'

/** Linux's folder in memory. The server flushes every commit, and no power fails here. */
const MEMORY_FOLDER = '/dev/shm'
const WORKER = '--as-worker'

/** As `fetch`, for what the transport needs of a sync. Web streams and compression take a quarter of a seed's time. */
async function plainFetch(url, { body, headers, method }) {
  const [response] = await once(request(url, { headers, method }).end(body), 'response')
  const content = await text(response)

  return {
    json: () => JSON.parse(content),
    ok: response.statusCode < 300,
    status: response.statusCode,
    text: () => content
  }
}

/** A worker is this same file. It is sent one seed at a time. */
async function work() {
  const fullFetch = globalThis.fetch
  globalThis.fetch = (url, options) => (url.includes('/sync') ? plainFetch : fullFetch)(url, options)
  const { simulate } = await import('./simulate')
  process.on('message', seed =>
    simulate(seed).then(
      tally => process.send({ tally }),
      error => process.send({ failure: `${error.message}\n${inspect(error.cause ?? error)}` })
    )
  )
  process.send('ready')
}

function readOptions() {
  const { values } = parseArgs({
    options: {
      bail: { default: false, type: 'boolean' },
      from: { default: '1', type: 'string' },
      seeds: { default: '50', type: 'string' },
      workers: { default: String(availableParallelism()), type: 'string' }
    }
  })
  const [from, seeds, workers] = [values.from, values.seeds, values.workers].map(Number)
  if (![from, seeds, workers].every(Number.isInteger) || seeds < 1 || workers < 1) {
    console.error('Usage: npm run test:sim -- [--seeds N] [--from SEED] [--workers N] [--bail]')
    process.exit(2)
  }

  return { bail: values.bail, from, seeds, workers }
}

async function lead({ bail, from, seeds, workers }) {
  const env = { ...process.env, TMPDIR: existsSync(MEMORY_FOLDER) ? MEMORY_FOLDER : tmpdir() }
  const totals: Record<string, number> = {}
  let [next, passed, failed] = [from, 0, 0]

  async function feedWorker() {
    const worker = fork(import.meta.filename, [WORKER], { env })
    let seed
    worker.on('exit', (code, signal) => {
      if (code !== 0) throw new Error(`A worker died (${signal ?? code}) on seed ${seed}.`)
    })
    await once(worker, 'message')
    while (next < from + seeds && !(bail && failed > 0)) {
      worker.send((seed = next++))
      const [{ failure, tally = {} }] = await once(worker, 'message')
      for (const [name, count] of Object.entries<number>(tally)) totals[name] = (totals[name] ?? 0) + count
      if (failure) console.error(failure)
      if (failure) failed++
      else passed++
    }
    worker.disconnect()
  }

  await Promise.all(Array.from({ length: Math.min(workers, seeds) }, feedWorker))
  const counts = Object.entries(totals).map(([name, count]) => `${name} ${count}`)
  console.log(`${counts.sort().join(', ')}\n${passed} passed, ${failed} failed`)
  process.exitCode = failed > 0 ? 1 : 0
}

await (process.argv.includes(WORKER) ? work() : lead(readOptions()))

import { Worker } from 'node:worker_threads'

import { Refusal } from '@pli/domain/api/errors'

import type { Methods, MethodCall } from './roadWorker'
import type { TileSource, Closable, Router, RoadSource } from './types'

const MAX_WAITING = 500

type Waiter = { reject: (error: unknown) => void; resolve: (answer: never) => void }

function startWorker(workerData: RoadSource): Worker {
  if (!import.meta.url.endsWith('.ts')) return new Worker(new URL('roadWorker.js', import.meta.url), { workerData })

  // Run from source. A thread does not inherit the loader that reads TypeScript.
  const entry = JSON.stringify(new URL('roadWorker.ts', import.meta.url).href)
  const script = `require('node:module').createRequire(${entry})('tsx/cjs/api').require(${entry}, ${entry})`

  return new Worker(script, { eval: true, execArgv: [], workerData })
}

/** Roads in a thread of their own. It starts with the first call, and again with the next if it has died. */
export function openRoadThread(source: () => RoadSource): TileSource & Closable & Router {
  // The thread answers in the order of asking.
  let running: { waiting: Waiter[]; worker: Worker } | undefined

  function start() {
    const worker = startWorker(source())
    const waiting: Waiter[] = []
    let cause: unknown = new Refusal('unavailable')
    worker.on('message', answer => waiting.shift()?.resolve(answer as never))
    worker.on('error', error => (cause = error))
    worker.on('exit', () => {
      running = undefined
      for (const waiter of waiting) waiter.reject(cause)
    })

    return { waiting, worker }
  }

  function ask<Q extends MethodCall>(...call: Q): Promise<ReturnType<Methods[Q[0]]>> {
    return new Promise((resolve, reject) => {
      running ??= start()
      if (running.waiting.length >= MAX_WAITING) {
        throw new Refusal('unavailable', { message: `The limit is ${MAX_WAITING} map requests at once. Try again.` })
      }
      running.waiting.push({ reject, resolve })
      running.worker.postMessage(call)
    })
  }

  return {
    close: async () => running?.worker.terminate(),
    reverse: point => ask('reverse', point),
    route: (from, to) => ask('route', from, to),
    tile: address => ask('tile', address),
    tileSet: () => ask('tileSet')
  }
}

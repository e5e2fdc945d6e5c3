import { request as httpRequest } from 'node:http'
import { URL } from 'node:url'

import { sleep, track } from '../clock'
import { fault } from '../faults'
import { isAndroid, phone } from '../phone'
import { holdToApi } from './contract'

/** The one name that resolves. It leads to the real server, on a loopback port. */
export const SERVER_URL = 'https://server.test'

const TICK_MS = 1000

export const network = {}

export function resetNetwork() {
  for (const stream of network.streams ?? []) stream.cut?.()
  Object.assign(network, {
    /** Each time that the app used the radio, as its route, whether or not it got through. */
    attempts: [],
    /** By route, what answers in the server's place. */
    proxies: new Map(),
    /** Each request that got through, as `{ body, query, route, status }`. */
    requests: [],
    /** `{ api, port, prepare }`, once a test has a company. */
    server: null,
    /** Each stream that the app asked for. These are not among the attempts and requests. */
    streams: []
  })
}
resetNetwork()

function askServer({ body, headers, method }, url) {
  network.server.prepare()

  return new Promise((resolve, reject) => {
    const target = { agent: false, host: '127.0.0.1', path: url.pathname + url.search, port: network.server.port }
    httpRequest({ ...target, headers: { ...headers, ...(body && { 'content-length': body.length }) }, method })
      .on('error', reject)
      .on('response', reply => {
        const whole = chunks => ({ body: Buffer.concat(chunks), headers: reply.headers, status: reply.statusCode })
        reply.toArray().then(whole).then(resolve, reject)
      })
      .end(body)
  }).finally(network.server.prepare)
}

/** Both systems take only text for a header, and Android's OkHttp only ASCII. */
function checkHeaders(headers) {
  for (const [name, value] of Object.entries(headers ?? {})) {
    if (typeof value !== 'string' || (isAndroid && /[^\t\x20-\x7e]/.test(value))) {
      throw new Error(`Unexpected value of the header ${name}`)
    }
  }
}

function fromProxy({ body = '', headers = {}, status = 200 }) {
  return { body: Buffer.from(typeof body === 'string' ? body : JSON.stringify(body)), headers, status }
}

/**
 * Carries a request and its reply over the phone's link. `signal` cancels it, `silenceLimitMs` is the client's time
 * limit between bytes, and `waitsForSignal` is for iOS's background sessions, which never fail for want of a network.
 */
export async function exchange(request, options = {}) {
  const { onReceived, onSent, signal, silenceLimitMs = Infinity, waitsForSignal = false } = options
  const { link } = phone
  checkHeaders(request.headers)
  const url = new URL(request.url)
  if (url.origin !== SERVER_URL) fault(`The app called a host that is not its server: ${url.origin}`)
  if (url.origin !== SERVER_URL || !network.server) throw new Error(`Unable to resolve host "${url.hostname}"`)
  const seen = holdToApi(network.server.api, request, url)
  network.attempts.push(seen.route)

  async function carry(total, onMoved, silenceMs) {
    let [moved, silentFor] = [0, 0]
    for (;;) {
      if (signal?.aborted) throw new Error('The request was cancelled.')
      if (!link.hasSignal && !waitsForSignal) throw new Error('The network connection was lost.')
      if (silentFor >= silenceLimitMs) throw new Error('timeout')
      if (!link.hasSignal || link.isStalled || (moved === 0 && silentFor < silenceMs)) silentFor += TICK_MS
      else {
        moved = Math.min(total, moved + link.bytesPerSecond)
        silentFor = 0
        onMoved?.(moved, total)
        if (moved === total) return
      }
      await Promise.race([sleep(TICK_MS), cancelled])
    }
  }

  const cancelled = new Promise(resolve => signal?.addEventListener('abort', resolve))
  await carry(request.body?.length ?? 0, onSent, 0)
  network.requests.push(seen)
  const standIn = await (network.proxies.get(seen.route) ?? network.proxies.get('*'))?.(seen)
  const reply = standIn ? fromProxy(standIn) : await track(askServer(request, url))
  seen.status = reply.status
  if (phone.process) phone.process.awakeAt = null
  await carry(reply.body.length, moved => onReceived?.(reply, moved), link.silenceMs)

  return reply
}

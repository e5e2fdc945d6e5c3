import { EventEmitter, once } from 'node:events'
import { request as httpRequest } from 'node:http'

import { settle, track } from '../clock'
import { phone } from '../phone'
import { holdToApi } from './contract'
import { network } from './link'

// A reply that stays open is no work under way, so the app is at rest while it listens. What the server says lies here
// until a test calls `hearServer`, since the server's own timers keep real time.

/** Gives the stream once its headers have come. A link that does not carry streams holds them back, as some proxies do. */
export async function openStream({ headers, method, url: address }, signal) {
  const url = new URL(address)
  const { route } = holdToApi(network.server.api, { headers, method }, url)
  if (!phone.link.hasSignal) throw new Error('The network connection was lost.')
  const stream = Object.assign(new EventEmitter(), { isOpen: true, owner: phone.process, unheard: [] })
  network.streams.push(stream)
  const cancelled = once(signal, 'abort').then(() => {
    stream.isOpen = false
    throw new Error('The request was cancelled.')
  })
  cancelled.catch(() => undefined)
  if (!phone.link.carriesStreams) return cancelled

  const standIn = await network.proxies.get(route)?.({ route })
  if (standIn) return Object.assign(stream, { headers: {}, isOpen: false, status: standIn.status })
  network.server.prepare()
  const target = { agent: false, host: '127.0.0.1', path: url.pathname, port: network.server.port }
  const request = httpRequest({ ...target, headers, method }).end()
  stream.cut = () => request.destroy()
  signal.addEventListener('abort', stream.cut)
  request.on('error', () => undefined)
  const [reply] = await track(once(request, 'response'))
  const arrive = chunk => stream.emit('arrived', stream.unheard.push(chunk))
  reply.on('data', arrive).on('close', () => arrive(null))

  return Object.assign(stream, { headers: reply.headers, status: reply.statusCode })
}

/** The streams that the running app holds open. */
export function openStreams() {
  return network.streams.filter(stream => stream.isOpen && stream.owner === phone.process)
}

/** Waits for the server's next word on the open stream, or its end, and lets the app catch up. No phone time passes. */
export async function hearServer() {
  const [stream] = openStreams()
  network.server.prepare()
  if (stream.unheard.length === 0) await once(stream, 'arrived')
  const chunk = stream.unheard.shift()
  if (!chunk) stream.isOpen = false
  await settle(() => void stream.emit('heard', chunk))
}

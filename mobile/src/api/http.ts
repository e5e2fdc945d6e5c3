import { Refusal } from '@pli/domain/api/errors'
import { reasonBodySchema } from '@pli/domain/sync/protocol'
import { SECOND } from '@pli/domain/time'

import { startTimeLimit } from './timeLimit'

export type RawReply = { body: string; status: number }

export type RequestOptions = {
  /** Sent as JSON, unless it is bytes. */
  body?: unknown
  /** POST if there is a body, else GET. */
  method?: 'DELETE' | 'GET' | 'PATCH' | 'POST'
  signal?: AbortSignal
  timeoutMs?: number
}

export type Upload = {
  headers: Record<string, string>
  id: string
  onProgress: (fraction: number) => void
  signal: AbortSignal
  url: string
}

export type Connection = { serverUrl: string; token: string | null }

/** No answer came from our server: there is no signal, or a proxy or a captive portal answered in its place. */
export class Unreachable extends Error {
  constructor(message = 'The server cannot be reached. Check your connection and try again.') {
    super(message)
  }
}

/** The device has a connection, and a proxy answered with an error in our server's place. */
export class ProxyFailure extends Unreachable {
  constructor(status: number) {
    const cause = status >= 500 ? 'The server is not answering' : 'A proxy refused to pass this on to the server'
    super(`${cause} (error ${status}). Your connection works.`)
  }
}

/** What a captive portal answers, if it does not pass its page off as a success. */
const NETWORK_SIGN_IN = 511

/** Whether the cause is the device's connection. Any other error's message names its own cause. */
export function isOffline(error: unknown): boolean {
  return error instanceof Unreachable && !(error instanceof ProxyFailure)
}

function answeredByOther(status: number): Unreachable {
  return status >= 400 && status !== NETWORK_SIGN_IN ? new ProxyFailure(status) : new Unreachable()
}

export class FileMissing extends Error {
  constructor() {
    super('The file is no longer on this device.')
  }
}

export function bearerHeaders({ token }: Connection): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {}
}

/** A status alone is never believed: only our server's own words sign a user out or erase their data. */
export function readReply<T>({ body, status }: RawReply): T {
  if (status === 204) return undefined as T
  let parsed: unknown
  try {
    parsed = JSON.parse(body)
  } catch {
    throw answeredByOther(status)
  }
  if (status >= 200 && status < 300) return parsed as T
  const reason = reasonBodySchema.safeParse(parsed).data

  throw reason ? new Refusal(reason.code, reason) : answeredByOther(status)
}

export async function send<T>(connection: Connection, path: string, options: RequestOptions = {}): Promise<T> {
  const { body, method = body === undefined ? 'GET' : 'POST', signal, timeoutMs = 30 * SECOND } = options
  const isBytes = body instanceof Uint8Array
  const contentType = isBytes ? 'application/octet-stream' : 'application/json'
  const limit = startTimeLimit(timeoutMs, signal)

  const reply = await fetch(connection.serverUrl + path, {
    body: isBytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
    headers: { ...bearerHeaders(connection), ...(body !== undefined && { 'content-type': contentType }) },
    method,
    signal: limit.signal
  })
    .then(async response => ({ body: await response.text(), status: response.status }))
    .catch(() => Promise.reject(new Unreachable()))
    .finally(limit.clear)

  return readReply(reply)
}

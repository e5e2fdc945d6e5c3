import { openAsBlob } from 'node:fs'
import { Readable } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'

import { Refusal } from '@pli/domain/api/errors'
import { SECOND } from '@pli/domain/time'
import { AwsClient } from 'aws4fetch'

import { describeFailure } from '../describeFailure'
import type { Media } from './types'

const TIMEOUT = 15 * SECOND
/** An upload gets a second more for each of these. */
const SLOWEST_BYTES_PER_SECOND = 500_000
const RETRY_DELAYS = [100, 500, 1500]
/** S3 answers 409 while another conditional write to the key is under way, and asks for a retry. */
const RETRIED_STATUSES = [409, 429, 500, 502, 503, 504]

export type S3Settings = { accessKeyId: string; region: string; secretAccessKey: string; url: string }

/** Aborts the request if this step of it takes too long. */
function within<T>(time: number, request: AbortController, step: Promise<T>): Promise<T> {
  const timer = setTimeout(() => request.abort(new Error(`no answer in ${Math.round(time / SECOND)} s`)), time)

  return step.finally(() => clearTimeout(timer))
}

export function s3Media({ url, ...credentials }: S3Settings, timeout = TIMEOUT): Media {
  const client = new AwsClient({ ...credentials, service: 's3' })

  /** Every request here may be repeated. aws4fetch's own retries leave out 409 and broken connections. */
  async function fetchWithRetries(key: string, init: RequestInit, signal: AbortSignal): Promise<Response> {
    const attempt = async () => fetch(await client.sign(`${url.replace(/\/$/, '')}/${key}`, init), { signal })
    for (const delay of RETRY_DELAYS) {
      const response = await attempt().catch(() => signal.throwIfAborted())
      if (response && !RETRIED_STATUSES.includes(response.status)) return response
      await response?.body?.cancel()
      await sleep(delay)
    }

    return attempt()
  }

  /** Undefined if the store answers with the `expected` failure. */
  async function send(key: string, init: RequestInit & { body?: Blob }, expected: string) {
    const request = new AbortController()
    const time = timeout + ((init.body?.size ?? 0) / SLOWEST_BYTES_PER_SECOND) * SECOND
    const response = await within(time, request, fetchWithRetries(key, init, request.signal)).catch(error => {
      throw new Error(`The object store cannot be reached: ${describeFailure(error)}.`, { cause: error })
    })
    if (response.ok) return { request, response }
    const code = /<Code>(\w+)</.exec(await within(timeout, request, response.text()))?.[1]
    if (code === expected) return undefined
    if (response.status === 507) throw new Refusal('storage_full')
    throw new Error(`The object store answered ${response.status} ${code ?? response.statusText}.`)
  }

  async function read(key: string) {
    const found = await send(key, { method: 'GET' }, 'NoSuchKey')
    if (!found) return undefined
    const reader = found.response.body!.getReader()
    // The limit is on each piece, since a phone on a weak signal may take many minutes over the whole.
    const body = new ReadableStream({
      cancel: () => reader.cancel(),
      async pull(stream) {
        const { done, value } = await within(timeout, found.request, reader.read())
        if (done) stream.close()
        else stream.enqueue(value)
      }
    })

    return { bytes: Number(found.response.headers.get('content-length')), content: Readable.fromWeb(body) }
  }

  return {
    // Only a bucket that exists, and that this key may list, says that a file is missing.
    check: async () => void (await read('checks/missing'))?.content.destroy(),
    read,
    async remove(key) {
      await send(key, { method: 'DELETE' }, 'NoSuchKey')
    },
    async write(key, path) {
      const init = { body: await openAsBlob(path), headers: { 'if-none-match': '*' }, method: 'PUT' }
      await send(key, init, 'PreconditionFailed')
    }
  }
}

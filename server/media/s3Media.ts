import { openAsBlob } from 'node:fs'
import { Readable } from 'node:stream'

import { Refusal } from '@pli/domain/api/errors'
import { AwsClient } from 'aws4fetch'

import type { Media } from './types'

const RETRIES = 2

export type S3Settings = { accessKeyId: string; region: string; secretAccessKey: string; url: string }

export function s3Media({ url, ...credentials }: S3Settings): Media {
  const client = new AwsClient({ ...credentials, retries: RETRIES, service: 's3' })

  /** Undefined if the store answers with the `expected` failure. */
  async function send(key: string, init: RequestInit, expected: string): Promise<Response | undefined> {
    const response = await client.fetch(`${url.replace(/\/$/, '')}/${key}`, init)
    if (response.ok) return response
    const code = /<Code>(\w+)</.exec(await response.text())?.[1]
    if (code === expected) return undefined
    if (response.status === 507) throw new Refusal('storage_full')
    throw new Error(`The object store answered ${response.status} ${code ?? response.statusText}.`)
  }

  return {
    async read(key) {
      const response = await send(key, { method: 'GET' }, 'NoSuchKey')

      return (
        response && { bytes: Number(response.headers.get('content-length')), content: Readable.fromWeb(response.body!) }
      )
    },
    async remove(key) {
      await send(key, { method: 'DELETE' }, 'NoSuchKey')
    },
    async write(key, path) {
      const init = { body: await openAsBlob(path), headers: { 'if-none-match': '*' }, method: 'PUT' }
      await send(key, init, 'PreconditionFailed')
    }
  }
}

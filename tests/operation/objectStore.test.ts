import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { createServer, request } from 'node:http'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'

import { beforeAll, expect, onTestFinished, test } from 'vitest'

import { s3Media } from '../../server/media/s3Media'
import { storeBytes } from '../../server/media/partialFiles'
import { newDocument, newLine, pdfOf, upload } from '../../server/sync/__tests__/field'
import { through } from './crew'
import { prepareCompany, requireServices, runCli, spawnServer } from './processes'
import { startRelay } from './relay'

beforeAll(requireServices)

function bucketAt(url, { storage }, timeout) {
  const keys = { accessKeyId: storage.S3_ACCESS_KEY_ID, secretAccessKey: storage.S3_SECRET_ACCESS_KEY }

  return s3Media({ ...keys, region: 'us-east-1', url }, timeout)
}

test('a wrong key, a missing bucket or a store that is down stops the start, by name', async () => {
  const { storage } = (await prepareCompany()).server
  const relay = await startRelay(storage.S3_URL)
  relay.cut()

  for (const { cause, ...changes } of [
    { S3_SECRET_ACCESS_KEY: 'mistyped', cause: 'answered 403 SignatureDoesNotMatch' },
    { S3_URL: `${storage.S3_URL}-absent`, cause: 'answered 404 NoSuchBucket' },
    { S3_URL: relay.url, cause: 'cannot be reached' }
  ]) {
    await expect(runCli({ ...storage, ...changes })).rejects.toThrow(`S3_URL cannot be used: The object store ${cause}`)
  }
})

test('a write is retried after a 409, a 503 and a broken connection', async () => {
  const { server } = await prepareCompany()
  const bucket = new URL(server.storage.S3_URL)
  const faults = [409, 503, 'hang up']
  const proxy = createServer((incoming, reply) => {
    const fault = faults.shift()
    const { headers, method, url } = incoming
    if (fault === 'hang up') incoming.destroy()
    else if (fault) incoming.resume().on('end', () => reply.writeHead(fault).end())
    else
      incoming.pipe(
        request(bucket.origin + url, { headers, method }, answer => answer.pipe(reply.writeHead(answer.statusCode)))
      )
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void proxy.close())
  const media = bucketAt(`http://127.0.0.1:${proxy.address().port}${bucket.pathname}`, server)
  await storeBytes({ ...server.services, media }, 'photo', Buffer.from('evidence'))

  expect(faults).toEqual([])
  expect(String(await buffer((await server.services.media.read('photo')).content))).toBe('evidence')
})

test('a store that goes silent fails a download under way, and each kind of request', async () => {
  const { server } = await prepareCompany()
  await storeBytes(server.services, 'large', Buffer.alloc(2_000_000))
  const relay = await startRelay(server.storage.S3_URL)
  const media = bucketAt(relay.url, server, 3000)
  relay.goSilentAfter(500_000)
  const { content } = await media.read('large')

  await expect(buffer(content)).rejects.toThrow('no answer in 3 s')
  await Promise.all(
    [
      media.read('large'),
      media.remove('large'),
      storeBytes({ ...server.services, media }, 'new', Buffer.from('x'))
    ].map(asking => expect(asking).rejects.toThrow('no answer in 3 s'))
  )
})

test('SIGTERM ends a server whose upload waits for a silent store', async () => {
  const { server, tlc } = await prepareCompany()
  const line = newLine()
  const document = newDocument(line.id)
  await tlc.sync([line, document])
  const relay = await startRelay(server.storage.S3_URL)
  const stuck = await spawnServer({ ...server.storage, S3_URL: relay.url })
  relay.goSilent()
  const sending = upload(through(stuck, tlc), 'documents', document.id, pdfOf(20_000_000)).catch(error => error)
  await expect.poll(() => readdirSync(join(server.dataDir, 'partial')), { timeout: 60_000 }).toHaveLength(1)

  expect(await stuck.stop('SIGTERM')).toBe(0)
  // The process left without waiting for the store, or it would have cleared its file away.
  expect(readdirSync(join(server.dataDir, 'partial'))).toHaveLength(1)
  expect(await sending).toBeInstanceOf(Error)
})

test.each([
  ['DATABASE_URL', 'database'],
  ['S3_URL', 'media store']
])('/ready follows %s, and /health does not', async (setting, name) => {
  const { server } = await prepareCompany()
  const relay = await startRelay(server.storage[setting])
  const { url } = await spawnServer({ ...server.storage, [setting]: relay.url })
  const statusOf = async path => (await fetch(url + path)).status

  for (const fail of [relay.cut, relay.goSilent]) {
    relay.restore()
    await expect.poll(() => statusOf('/ready'), { timeout: 60_000 }).toBe(204)
    fail()
    const reply = await fetch(`${url}/ready`)
    expect([reply.status, await reply.json()]).toEqual([
      503,
      { code: 'unavailable', message: `The ${name} is unavailable.` }
    ])
    expect(await statusOf('/health')).toBe(204)
  }
})

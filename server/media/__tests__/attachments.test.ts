import { once } from 'node:events'
import { readdir } from 'node:fs/promises'
import { request } from 'node:http'
import { join } from 'node:path'

import { LIMITS } from '@pli/domain/api/limits'
import fc from 'fast-check'
import contentDisposition from 'content-disposition'
import sharp from 'sharp'
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'

import { newId } from '../../database/newId'
import {
  command,
  download,
  newDocument,
  newInspection,
  newLine,
  pdfOf,
  pictureOf,
  recordsIn,
  upload
} from '../../sync/__tests__/field'
import { startTestServer } from '../../testing/startTestServer'

const FORM_TYPE = 'multipart/form-data; boundary=edge'
const FORM_START = '--edge\r\ncontent-disposition: form-data; name="file"; filename="../../a"\r\n\r\n'

const line = newLine()
let server, tlc, inspector
beforeAll(async () => {
  server = await startTestServer()
  tlc = await server.createCompany()
  inspector = await server.join(tlc)
  await tlc.sync([line])
})
const partialFiles = () => readdir(join(server.dataDir, 'partial')).catch(() => [])
afterEach(() => expect.poll(partialFiles, { timeout: 30_000 }).toEqual([]))
afterAll(() => server.close())

async function addPhoto() {
  const id = newId()
  await inspector.sync([newInspection({ photoIds: [id] })])

  return id
}

async function addDocument(title) {
  const document = newDocument(line.id, title)
  await tlc.sync([document])

  return document.id
}

/** An upload that the test writes piece by piece, and need not finish. */
function beginUpload(id, headers = {}) {
  const sending = request(`${server.url}/documents?id=${id}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${tlc.token}`, 'content-type': FORM_TYPE, ...headers }
  })
  sending.on('error', () => {}).write(FORM_START)

  return sending
}

test.each(['jpeg', 'png', 'webp'])('a %s photo is kept as sent, and others learn of it by sync', async format => {
  const [id, photo] = [await addPhoto(), await pictureOf().toFormat(format).toBuffer()]
  await tlc.sync()
  expect((await download(tlc, `/photos/${id}`)).status).toBe(404)
  await upload(inspector, 'photos', id, photo)

  expect(recordsIn(await tlc.sync(), 'photos')).toMatchObject([{ id, isUploaded: true }])
  const { bytes, headers } = await download(tlc, `/photos/${id}`)
  expect(bytes.equals(photo)).toBe(true)
  expect(headers.get('content-type')).toBe(`image/${format}`)
})

test('a thumbnail is small, upright and free of tags', async () => {
  const id = await addPhoto()
  await upload(inspector, 'photos', id, await pictureOf(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer())
  const { exif, ...thumbnail } = await sharp((await download(tlc, `/photos/${id}/thumbnail`)).bytes).metadata()

  expect(thumbnail).toMatchObject({ format: 'jpeg', width: 300, height: 400 })
  expect(exif).toBeUndefined()
})

test('an upload can be repeated, also at once, and never replaces the file', async () => {
  const [id, first] = [await addDocument(), pdfOf(2_000_000)]
  await Promise.all([1, 2, 3].map(() => upload(tlc, 'documents', id, first)))
  const { cursor } = await tlc.sync()
  await upload(tlc, 'documents', id, pdfOf(2_000_000))

  expect((await download(inspector, `/documents/${id}`)).bytes.equals(first)).toBe(true)
  expect(await tlc.sync()).toMatchObject({ cursor })
})

test('only its author uploads a file, after its command, and only the company reads it', async () => {
  const [id, photo] = [await addPhoto(), await pictureOf().jpeg().toBuffer()]
  const [stranger, leaver] = [await server.createCompany(), await server.join(tlc)]
  await tlc.call('DELETE', `/members/${leaver.id}`)

  await expect(upload(inspector, 'photos', newId(), photo)).rejects.toMatchObject({ code: 'missing_record' })
  await expect(upload(inspector, 'photos', '../../escape', photo)).rejects.toMatchObject({ code: 'invalid' })
  await expect(upload(tlc, 'photos', id, photo)).rejects.toMatchObject({ code: 'forbidden' })
  await expect(upload(stranger, 'photos', id, photo)).rejects.toMatchObject({ code: 'missing_record' })
  await upload(inspector, 'photos', id, photo)
  for (const path of [`/photos/${id}`, `/photos/${id}/thumbnail`]) {
    const replies = await Promise.all([tlc, stranger, leaver, server].map(user => download(user, path)))
    expect(replies.map(reply => reply.status)).toEqual([200, 404, 403, 401])
  }
})

test('files are judged by content, and a refusal leaves room for the right file', async () => {
  const [photoId, documentId] = [await addPhoto(), await addDocument()]
  const photo = await pictureOf(2000, 2000).jpeg().toBuffer()
  for (const text of ['', '<html><script>1</script>', '<svg xmlns="http://www.w3.org/2000/svg"/>']) {
    await expect(upload(inspector, 'photos', photoId, text)).rejects.toMatchObject({ code: 'unsupported_type' })
    await expect(upload(tlc, 'documents', documentId, text)).rejects.toMatchObject({ code: 'unsupported_type' })
  }
  await expect(upload(inspector, 'photos', photoId, pdfOf())).rejects.toMatchObject({ code: 'unsupported_type' })
  await expect(upload(inspector, 'photos', photoId, photo.subarray(0, photo.length / 2))).rejects.toThrow('damaged')
  await expect(upload(inspector, 'photos', photoId, await pictureOf(10_001, 5000).png().toBuffer())).rejects.toThrow(
    '50 megapixels'
  )

  await upload(inspector, 'photos', photoId, photo)
  await upload(tlc, 'documents', documentId, photo)
  expect(recordsIn(await tlc.sync(), 'documents')).toMatchObject([{ mimeType: 'image/jpeg', sizeBytes: photo.length }])
})

test('a document is a download that cannot run, whatever its title, until it is deleted', async () => {
  const title = 'Plän 1/2 "A"\r\nx-extra: 1; (😀).pdf'
  const id = await addDocument(title)
  await upload(tlc, 'documents', id, pdfOf(5000))
  const { headers } = await download(inspector, `/documents/${id}`)

  expect(headers.get('content-disposition')).toMatch(/^[ -~]+$/)
  expect(contentDisposition.parse(headers.get('content-disposition'))).toMatchObject({
    parameters: { filename: title.replace('/', '_') },
    type: 'attachment'
  })
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-length': '5000',
    'content-security-policy': "default-src 'none'; sandbox",
    'content-type': 'application/pdf',
    'x-content-type-options': 'nosniff'
  })
  await tlc.sync([command('deleteDocument', { documentId: id })])
  expect((await download(inspector, `/documents/${id}`)).status).toBe(404)
})

test('a file at the limit is taken, and one byte more is refused by name', async () => {
  const id = await addDocument()
  await expect(upload(tlc, 'documents', id, pdfOf(LIMITS.documentBytes + 1))).rejects.toThrow('25 MB')
  await expect(upload(inspector, 'photos', await addPhoto(), Buffer.alloc(LIMITS.photoBytes + 1))).rejects.toThrow(
    '15 MB'
  )
  await upload(tlc, 'documents', id, pdfOf(LIMITS.documentBytes))

  expect((await download(tlc, `/documents/${id}`)).bytes.length).toBe(LIMITS.documentBytes)
})

test.each([
  ['that states its length', { 'content-length': 2 ** 30 }, 100],
  ['that does not', {}, LIMITS.documentBytes + 100_000]
])('an endless upload %s is refused before it ends', async (_, headers, bytes) => {
  const sending = beginUpload(await addDocument(), headers)
  sending.write(pdfOf(bytes))
  const [response] = await once(sending, 'response')
  sending.destroy()

  expect(response.statusCode).toBe(413)
})

test('an upload that is cut off leaves nothing, and can be sent again', async () => {
  const [id, whole] = [await addDocument(), pdfOf(500_000)]
  const sending = beginUpload(id)
  sending.write(whole.subarray(0, 200_000))
  await expect.poll(partialFiles, { timeout: 30_000 }).toHaveLength(1)
  sending.destroy()
  await expect.poll(partialFiles, { timeout: 30_000 }).toEqual([])
  expect((await download(tlc, `/documents/${id}`)).status).toBe(404)

  await upload(tlc, 'documents', id, whole)
  expect((await download(tlc, `/documents/${id}`)).bytes.equals(whole)).toBe(true)
})

test('a malformed form or a mangled photo is never a server error', async () => {
  const photo = await pictureOf(64, 64).jpeg().toBuffer()
  const form = Buffer.concat([Buffer.from(FORM_START), photo, Buffer.from('\r\n--edge--\r\n')])
  const types = fc.constantFrom(FORM_TYPE, FORM_TYPE, FORM_TYPE, 'multipart/form-data', 'image/jpeg', 'text/plain')
  const property = fc.asyncProperty(
    types,
    fc.nat(form.length),
    fc.nat(200),
    fc.uint8Array(),
    async (type, at, cut, noise) => {
      const response = await fetch(`${server.url}/photos?id=${await addPhoto()}`, {
        method: 'POST',
        headers: { authorization: `Bearer ${inspector.token}`, 'content-type': type },
        body: Buffer.concat([form.subarray(0, at), noise, form.subarray(at + cut)])
      })
      expect([204, 400, 413, 415, 422]).toContain(response.status)
    }
  )

  await fc.assert(property, { numRuns: 150, seed: 1 })
})

import { afterAll, beforeAll, expect, test } from 'vitest'

import { newId } from '../../database/newId'
import { newDocument, newInspection, newLine, pdfOf, pictureOf, takeCopy, upload } from '../../sync/__tests__/field'
import { startTestServer } from '../../testing/startTestServer'
import { mediaKey } from '../mediaKey'
import { storeBytes } from '../partialFiles'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

test('a refused file says so on its record until a good one arrives, which nothing then marks as missing', async () => {
  const [tlc, line] = [await server.createCompany(), newLine()]
  const document = newDocument(line.id)
  await tlc.sync([line, document])
  await expect(upload(tlc, 'documents', document.id, 'Only text')).rejects.toMatchObject({ code: 'unsupported_type' })
  expect((await takeCopy(tlc)).documents).toMatchObject([{ fileFailure: 'refused', isUploaded: false }])

  await upload(tlc, 'documents', document.id, pdfOf())
  await tlc.call('PATCH', `/documents/${document.id}`, { fileFailure: 'given_up' })
  expect((await takeCopy(tlc)).documents).toMatchObject([{ fileFailure: null, isUploaded: true }])
})

test('a photo that its phone has lost is not lost if the media store outlived the restore', async () => {
  const inspector = await server.join(await server.createCompany())
  const [kept, lost] = [newId(), newId()]
  await inspector.sync([newInspection({ photoIds: [kept, lost] })])
  await storeBytes(server.services, mediaKey(inspector.companyId, 'photos', kept), await pictureOf().jpeg().toBuffer())
  for (const id of [kept, lost]) await inspector.call('PATCH', `/photos/${id}`, { fileFailure: 'lost' })
  const { photos } = await takeCopy(inspector)

  expect([kept, lost].map(id => photos.find(photo => photo.id === id))).toMatchObject([
    { fileFailure: null, isUploaded: true },
    { fileFailure: 'lost', isUploaded: false }
  ])
})

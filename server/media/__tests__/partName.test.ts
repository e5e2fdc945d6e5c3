import { afterAll, beforeAll, expect, test } from 'vitest'

import { newId } from '../../database/newId'
import { download, newInspection, pictureOf } from '../../sync/__tests__/field'
import { startTestServer } from '../../testing/startTestServer'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

test('the one file of a form is taken under any name, such as the id that a phone gives it by default', async () => {
  const [tlc, id, photo] = [await server.createCompany(), newId(), await pictureOf().jpeg().toBuffer()]
  const inspector = await server.join(tlc)
  await inspector.sync([newInspection({ photoIds: [id] })])
  const form = new FormData()
  form.append(id, new Blob([photo]), id)
  await inspector.call('POST', `/photos?id=${id}`, form)

  expect((await download(tlc, `/photos/${id}`)).bytes.equals(photo)).toBe(true)
})

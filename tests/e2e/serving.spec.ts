import { expect, test } from './support/fixtures'

test("the server gives the app's page for any of its addresses, and lets only hashed files be kept", async ({
  server
}) => {
  const page = await server.send('GET', '/team/someone', undefined, { accept: 'text/html' })
  expect([page.status, page.headers.get('cache-control')]).toEqual([200, 'no-cache'])
  const [, script] = /src="(\/_expo\/[^"]+\.js)"/.exec(await page.text())
  const cachingOf = async path => (await server.send('HEAD', path)).headers.get('cache-control')

  expect(await cachingOf(script)).toBe('public, max-age=31536000, immutable')
  expect(await cachingOf('/service-worker.js')).toBe('no-cache')
  expect((await server.send('GET', '/_expo/gone.js')).status).toBe(404)
})

import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import fastifyStatic from '@fastify/static'
import Fastify from 'fastify'

import { writeServiceWorker } from '../../scripts/serviceWorker.js'
import { expect, test } from './support/fixtures'
import { expectPinsJoined } from './support/map'
import { addLine } from './support/records'
import { shown } from './support/screen'

const waitForWorker = page => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')

test('the browser build reloads with no connection, and keeps no API reply', async ({ openApp, startServer }) => {
  const server = await startServer()
  const tlc = await server.createCompany()
  const poles = [40.9, 40.902].map((lat, index) => ({ number: String(index + 1), place: { lat, lon: -77.6 } }))
  const { lineId } = await addLine(tlc, 'Ridge–Valley', poles)
  const page = await openApp(tlc, { path: '/lines', server })
  await waitForWorker(page)
  await page.reload()
  await expect(shown(page, '138 kV · 2 poles')).toBeVisible()

  await page.context().setOffline(true)
  await server.close()
  await page.goto(`/line/${lineId}`)
  await expect(shown(page, 'Pole 2')).toBeVisible()
  await expect(shown(page, /^Offline/)).toBeVisible()
  await expectPinsJoined(page, 2)

  const cached = await page.evaluate(async () => {
    const names = (await caches.keys()).filter(name => name.startsWith('workbox'))
    const requests = await Promise.all(names.map(async name => (await caches.open(name)).keys()))

    return requests.flat().map(request => new URL(request.url).pathname)
  })
  expect(cached).toContain('/index.html')
  expect(cached.filter(path => !/\.(css|html|ico|m?js|png|ttf)$/.test(path))).toEqual([])
})

test('a new release replaces the one that a browser keeps', async ({ page }, testInfo) => {
  const root = testInfo.outputPath('web')
  async function release(name) {
    mkdirSync(root, { recursive: true })
    writeFileSync(
      join(root, 'index.html'),
      `<h1>${name}</h1><script>navigator.serviceWorker.register('/service-worker.js')</script>`
    )
    await writeServiceWorker(root)
  }
  await release('First')
  const host = Fastify({ forceCloseConnections: true }).register(fastifyStatic, { root })
  await page.goto(await host.listen({ host: '127.0.0.1', port: 0 }))
  await waitForWorker(page)

  await release('Second')
  await expect(async () => {
    await page.reload()
    await expect(page.getByRole('heading')).toHaveText('Second', { timeout: 3000 })
  }).toPass()
  await host.close()
  await page.reload()
  await expect(page.getByRole('heading')).toHaveText('Second')
})

import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import fastifyStatic from '@fastify/static'
import Fastify from 'fastify'
import { generateSW } from 'workbox-build'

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
    const names = (await caches.keys()).filter(name => name.includes('-precache-'))
    const requests = await Promise.all(names.map(async name => (await caches.open(name)).keys()))

    return requests.flat().map(request => new URL(request.url).pathname)
  })
  expect(cached).toContain('/index.html')
  expect(cached.filter(path => !/\.(css|html|ico|m?js|png|ttf)$/.test(path))).toEqual([])
})

/** As release 0.1.0 wrote it, with one cache for all releases. */
const writeFirstWorker = root =>
  generateSW({
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    globDirectory: root,
    inlineWorkboxRuntime: true,
    navigateFallback: '/index.html',
    skipWaiting: true,
    sourcemap: false,
    swDest: join(root, 'service-worker.js')
  })

for (const [from, writeOldWorker] of Object.entries({
  '0.1.0': writeFirstWorker,
  'this release': writeServiceWorker
})) {
  test(`after an upgrade from ${from} the old app runs whole, and the next load is the new one`, async ({
    context,
    page
  }, testInfo) => {
    const root = testInfo.outputPath('web')
    async function release(name, writeWorker) {
      rmSync(root, { force: true, recursive: true })
      mkdirSync(join(root, '_expo'), { recursive: true })
      writeFileSync(join(root, `_expo/map-${name}.js`), `export default '${name} map'`)
      writeFileSync(
        join(root, 'index.html'),
        `<h1>${name}</h1><script>
          navigator.serviceWorker.register('/service-worker.js')
          navigator.serviceWorker.oncontrollerchange = () => (window.hasNewWorker = true)
          window.loadMap = async () => (await import('/_expo/map-${name}.js')).default
        </script>`
      )
      await writeWorker(root)
    }
    const loadMap = tab => tab.evaluate(() => window.loadMap())
    await release('Old', writeOldWorker)
    const host = Fastify({ forceCloseConnections: true }).register(fastifyStatic, { root })
    const url = await host.listen({ host: '127.0.0.1', port: 0 })
    await page.goto(url)
    await waitForWorker(page)

    await release('New', writeServiceWorker)
    await page.reload()
    await page.evaluate(() => navigator.serviceWorker.ready.then(worker => worker.update()).then(() => true))
    await page.waitForFunction(() => window.hasNewWorker)
    await waitForWorker(page)
    await host.close()
    const second = await context.newPage()
    await second.goto(url)
    expect(await loadMap(second)).toBe('New map')
    expect(await loadMap(page)).toBe('Old map')
    await page.reload()
    await expect(page.getByRole('heading')).toHaveText('New')

    await Promise.all([page.close(), second.close()])
    await expect(async () => {
      const alone = await context.newPage()
      await alone.goto(url)
      const kept = await alone.evaluate(() => caches.keys())
      await alone.close()
      expect(kept).toHaveLength(1)
    }).toPass()
  })
}

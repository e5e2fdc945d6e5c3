import { once } from 'node:events'
import { createServer } from 'node:http'
import { join } from 'node:path'

import { expect, test } from '@playwright/test'
import { build } from 'esbuild'

// The storage modules alone, in a real browser, where a test can take their connections and clocks away.
const MODULES = [
  'device/storage/keyValue.web',
  'modules/attachments/downloads/downloadFolder.web',
  'modules/attachments/ownFiles.web',
  'modules/workspace/eviction',
  'modules/workspace/soleWindow.web'
]
let host, url

test.beforeAll(async () => {
  const { outputFiles } = await build({
    bundle: true,
    globalName: 'app',
    stdin: {
      contents: MODULES.map(name => `export * from './${name}'`).join('\n'),
      resolveDir: join(import.meta.dirname, '../../mobile/src')
    },
    tsconfig: join(import.meta.dirname, '../../mobile/tsconfig.json'),
    write: false
  })
  const files = {
    '/': ['text/html', '<script src="/app.js"></script>'],
    '/app.js': ['text/javascript', outputFiles[0].text]
  }
  host = createServer((request, reply) => {
    const [type, body] = files[request.url] ?? ['application/pdf', 'manual']
    reply.setHeader('content-type', `${type}; charset=utf-8`).end(body)
  })
  await once(host.listen(0, '127.0.0.1'), 'listening')
  url = `http://127.0.0.1:${host.address().port}`
})
test.afterAll(() => void host.close())

test('saving goes on, in order, after the browser closes the connection', async ({ page }) => {
  await page.addInitScript(() => {
    const open = indexedDB.open.bind(indexedDB)
    indexedDB.open = (...args) => {
      const request = open(...args)
      request.addEventListener('success', () => (window.connection = request.result))

      return request
    }
  })
  await page.goto(url)
  await page.evaluate(async () => {
    const store = await app.openKeyValue('outbox')
    await store.set({ before: 'kept' })
    window.connection.close()
    await Promise.all([store.set({ after: 'first' }), store.set({ after: 'second' })])
  })
  await page.reload()

  expect(
    await page.evaluate(async () => {
      const store = await app.openKeyValue('outbox')

      return [store.get('before'), store.get('after')]
    })
  ).toEqual(['kept', 'second'])
})

test('a save says so when the browser has erased the data, and leaves no part of a store', async ({
  context,
  page
}) => {
  await page.goto(url)
  await page.evaluate(async () => void (window.store = await app.openKeyValue('records')))
  const tools = await context.newCDPSession(page)
  await tools.send('Storage.clearDataForOrigin', { origin: url, storageTypes: 'indexeddb' })

  await expect(async () => {
    await expect(page.evaluate(() => window.store.set({ cursor: '9' }))).rejects.toThrow('has erased the app’s data')
  }).toPass({ timeout: 20_000 })
  await page.reload()
  expect(await page.evaluate(async () => (await app.openKeyValue('records')).keys())).toEqual([])
})

test('a save says so when the browser has no room', async ({ context, page }) => {
  await page.goto(url)
  const tools = await context.newCDPSession(page)
  await tools.send('Storage.overrideQuotaForOrigin', { origin: url, quotaSize: 100_000 })
  const saving = page.evaluate(async () => {
    const store = await app.openKeyValue('outbox')
    await store.set({ large: Array.from({ length: 100_000 }, Math.random).join() })
  })

  await expect(saving).rejects.toThrow('no room left')
})

for (const refusesBlobs of [false, true]) {
  test(`photos and downloads are kept by a browser that ${refusesBlobs ? 'refuses' : 'stores'} Blobs`, async ({
    page
  }) => {
    // A private window in Safari fails the transaction, after the call has returned.
    if (refusesBlobs) {
      await page.addInitScript(() => {
        const put = Reflect.get(IDBObjectStore.prototype, 'put')
        IDBObjectStore.prototype.put = function (value, key) {
          const request = put.call(this, value, key)
          if ((value.blob ?? value) instanceof Blob) this.transaction.abort()

          return request
        }
      })
    }
    await page.goto(url)
    await page.evaluate(async () => {
      await app.keepAttachment('workspace', 'photo', 'data:image/jpeg,evidence')
      await app.openDownloadFolder('workspace', 'documents').save('manual', { onProgress() {}, url: '/manual' })
    })
    await page.reload()
    const kept = await page.evaluate(async () => {
      const folder = app.openDownloadFolder('workspace', 'documents')
      const uris = [await app.attachmentUri('workspace', 'photo'), await folder.uriOf('manual')]
      const replies = await Promise.all(uris.map(uri => fetch(uri)))
      const listed = await folder.list()
      await app.removeDownloads('workspace')

      return {
        left: await folder.list(),
        listed,
        texts: await Promise.all(replies.map(reply => reply.text())),
        type: replies[0].headers.get('content-type')
      }
    })

    expect(kept).toMatchObject({
      left: [],
      listed: [{ bytes: 6, name: 'manual' }],
      texts: ['evidence', 'manual'],
      type: 'image/jpeg'
    })
  })
}

test('the tab that opens last gets the stores, even if its clock is behind', async ({ context }) => {
  async function openTab(time) {
    const tab = await context.newPage()
    await tab.addInitScript(now => {
      Date.now = () => now
      Object.defineProperty(performance, 'timeOrigin', { value: now })
    }, time)
    await tab.goto(url)
    await tab.evaluate(() => void app.claimStores('workspace', () => (window.isTaken = true)))

    return tab
  }
  const first = await openTab(Date.now())
  const second = await openTab(Date.now() - 3_600_000)

  await expect.poll(() => first.evaluate(() => window.isTaken)).toBe(true)
  expect(await second.evaluate(() => window.isTaken)).toBeUndefined()
})

test('the app knows whether the browser agreed to keep its storage', async ({ page }) => {
  await page.goto(url)
  for (const isGranted of [false, true]) {
    await page.evaluate(answer => {
      navigator.storage.persist = async () => answer
      app.claimStores('workspace', () => undefined)()
    }, isGranted)
    await expect.poll(() => page.evaluate(() => app.useMayBeEvicted.getState())).toBe(!isGranted)
  }
})

import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { fromTable } from '@pli/domain/sync/tables'
import Sqlite from 'better-sqlite3'

import { createTestClient } from '../../server/testing/testUser'
import { expect, test } from './support/fixtures'
import { button, field, shown } from './support/screen'

const FIXTURE = join(import.meta.dirname, '../upgrade/fixture')
const read = name => readFileSync(join(FIXTURE, name), 'utf8')
const { companyId, madeAt, poleIds, tlcToken } = JSON.parse(read('facts.json'))

/** Runs in the page. */
async function fillStorage({ databases, localStorage: items }) {
  Object.assign(localStorage, items)
  for (const [name, values] of Object.entries(databases)) {
    const opening = indexedDB.open(name, 1)
    opening.onupgradeneeded = () => {
      const store = opening.result.createObjectStore('values')
      for (const [key, value] of Object.entries(values)) {
        const bytes = value.base64 && Uint8Array.from(atob(value.base64), character => character.charCodeAt(0))
        store.put(bytes ? new Blob([bytes], { type: value.type }) : value, key)
      }
    }
    await new Promise(resolve => (opening.onsuccess = () => resolve(opening.result.close())))
  }
}

let dataDir
test.afterEach(() => rmSync(dataDir, { force: true, recursive: true }))

test('a browser that the first release filled opens whole, and delivers its work', async ({ openApp, startServer }) => {
  dataDir = mkdtempSync(join(tmpdir(), 'pli-upgrade-'))
  cpSync(join(FIXTURE, 'server'), dataDir, { recursive: true })
  // The server runs on today's clock.
  new Sqlite(join(dataDir, 'database.sqlite')).exec(`update sessions set expiresAt = ${Date.now() + 3_600_000}`).close()
  const server = await startServer({ DATA_DIR: dataDir })
  // The stores are named after the server's address.
  const port = url => new RegExp(`(?<=localhost[:_])${new URL(url).port}`, 'g')
  const stored = JSON.parse(
    read('browser.json').replace(port(JSON.parse(read('browser.json')).serverUrl), new URL(server.url).port)
  )
  const geolocation = { accuracy: 5, latitude: 40, longitude: -77 }
  const page = await openApp(null, { geolocation, path: '/auth/info', permissions: ['geolocation'], server })
  await page.clock.setSystemTime(madeAt)
  await page.evaluate(fillStorage, stored)

  await page.goto('/sync-status')
  await expect(shown(page, /^1 change could not be sent\.$/)).toBeVisible()
  await expect(shown(page, /Your role does not allow this/)).toBeVisible()

  const tlc = createTestClient(server.url, tlcToken)
  const owner = { companyId, userId: (await tlc.call('GET', '/me')).id }
  const { changes } = await tlc.call('POST', '/sync', {
    ...owner,
    commands: [],
    cursor: 0,
    deviceId: companyId,
    epoch: null,
    sentAt: 0
  })
  const repair = fromTable('repairs', changes.repairs).find(each => each.note === 'Queued in the browser')
  expect(fromTable('photos', changes.photos).find(photo => photo.id === repair.photoIds[0]).isUploaded).toBe(true)

  await page.goto(`/inspect/pole/${poleIds[2]}`)
  await expect(field(page, 'Crossarm note')).toHaveValue('Draft in the browser')
  await expect(button(page, /^Crossarm photo 1/).locator('img')).toHaveAttribute('src', /^blob:/)

  await page.goto('/location')
  await expect(page.getByRole('switch', { name: /Background location/ })).toBeChecked()
  await expect(shown(page, /^1 ping$/)).toBeVisible()
})

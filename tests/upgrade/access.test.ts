import { cpSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import Sqlite from 'better-sqlite3'
import { expect, onTestFinished, test } from 'vitest'

import { road, roadsText, writeFile } from '../../server/roads/__tests__/roadFiles'
import { DEFAULT_STORAGE, startTestServer } from '../../server/testing/startTestServer'
import { createTestClient } from '../../server/testing/testUser'
import facts from './fixture/facts.json'

/** Deploys today's server on the first release's data, after `change`, and gives that company's coordinator. */
async function upgrade(change = '') {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'pli-upgrade-'))
  cpSync(join(import.meta.dirname, 'fixture/server'), DATA_DIR, { recursive: true })
  new Sqlite(join(DATA_DIR, 'database.sqlite')).exec(change).close()
  const ROADS_FILE = writeFile('roads.geojson', roadsText([road({ name: 'Mill Road' }, [0, 0], [1000, 0])]))
  const deployed = { PUBLIC_URL: 'https://lines.example.com', ROADS_FILE, SMTP_URL: 'smtp://127.0.0.1:1' }
  const server = await startTestServer({ env: { ...DEFAULT_STORAGE, ...deployed, DATA_DIR }, now: () => facts.madeAt })
  onTestFinished(async () => {
    await server.close()
    rmSync(DATA_DIR, { recursive: true })
  })

  return createTestClient(server.url, facts.tlcToken)
}

test('an existing company keeps its roads and is on no trial, and its sessions are listed but count as no proof', async () => {
  const tlc = await upgrade()

  expect(await tlc.call('GET', '/reverse?lat=48.0001&lon=11.002')).toEqual({ address: 'Mill Road' })
  expect(await tlc.call('GET', '/me')).not.toHaveProperty('trial')
  expect(await tlc.call('GET', '/me/devices')).toMatchObject({
    devices: expect.arrayContaining([expect.objectContaining({ createdAt: null, isCurrent: true, name: null })]),
    isProved: false
  })
})

test('the token of someone who was removed before the upgrade joins nothing', async () => {
  const removed = await upgrade('update users set companyId = null; update members set removedAt = 1')

  await expect(removed.call('POST', '/companies/join', { inviteCode: 'ABCD2345' })).rejects.toMatchObject({
    code: 'forbidden'
  })
})

import { readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { afterEach, beforeEach, expect, test } from 'vitest'

import { download, newDocument, newLine, outcomesOf, pdfOf, takeCopy, upload } from '../../sync/__tests__/field'
import { confirmAsProposed } from '../../testing/confirmAsProposed'
import { DEFAULT_STORAGE, startTestServer } from '../../testing/startTestServer'
import { backUp } from '../backUp'
import { restoreBackup } from '../restoreBackup'
import { nameCoordinator } from '../waiting'

const [line, pdf] = [newLine('Before'), pdfOf()]
const document = newDocument(line.id)
let server, settings, tlc, folder
beforeEach(async () => {
  server = await startTestServer({ env: DEFAULT_STORAGE })
  settings = server.services.settings
  folder = join(server.dataDir, 'backup')
  tlc = await server.createCompany()
  await tlc.sync([line, document])
  await upload(tlc, 'documents', document.id, pdf)
  await backUp(settings, folder)
})
afterEach(() => server.close())

const restore = () => server.restart({ whileStopped: () => restoreBackup(settings, folder) })

async function signInAgain() {
  const again = await server.signUp({ email: tlc.account.email })
  await nameCoordinator(server.services.database, tlc.account.email)
  await confirmAsProposed(again)

  return again
}

test('a restore ends sessions and invite codes, and takes back what a device resends', async () => {
  const [lostLine, lostDocument] = [newLine('After'), newDocument(line.id)]
  const invite = await tlc.call('GET', '/companies/invite')
  await tlc.sync([lostLine, lostDocument])
  await upload(tlc, 'documents', lostDocument.id, pdf)
  await restore()

  await expect(tlc.sync()).rejects.toMatchObject({ code: 'unauthenticated' })
  await expect((await server.signUp()).call('POST', '/companies/join', invite)).rejects.toMatchObject({
    code: 'bad_invite'
  })
  const again = await signInAgain()
  expect(await again.call('GET', '/companies/invite')).not.toEqual(invite)
  expect(await again.sync([newLine()], { epoch: tlc.epoch })).toMatchObject({ copy: expect.any(Array), results: [] })
  expect((await takeCopy(again)).lines).toMatchObject([{ name: 'Before' }])

  expect(new Set(outcomesOf(await again.sync([line, document, lostLine, lostDocument])))).toEqual(new Set(['applied']))
  await upload(again, 'documents', lostDocument.id, pdf)
  expect((await takeCopy(again)).lines).toHaveLength(2)
  for (const { id } of [document, lostDocument]) expect((await download(again, `/documents/${id}`)).bytes).toEqual(pdf)
})

test('a restore mends a ruined database, and keeps what it replaces', async () => {
  let keptIn
  await server.restart({
    async whileStopped() {
      await writeFile(join(server.dataDir, 'database.sqlite'), pdfOf(10_000))
      keptIn = (await restoreBackup(settings, folder)).keptIn
    }
  })

  expect((await takeCopy(await signInAgain())).lines).toHaveLength(1)
  expect(await readdir(keptIn)).toEqual(['database.sqlite', 'media'])
})

test.each([
  ['that was not finished', () => rm(join(folder, 'backup.json')), 'not a finished backup'],
  ['with a ruined database', () => writeFile(join(folder, 'database.sqlite'), pdfOf(10_000)), 'damaged'],
  ['with an empty database', () => writeFile(join(folder, 'database.sqlite'), ''), 'damaged'],
  ['that has lost files', () => rm(join(folder, 'media'), { recursive: true }), 'only 0 of its 1']
])('a backup %s is refused, and nothing changes', async (_, spoil, message) => {
  await spoil()
  await server.restart({ whileStopped: () => expect(restoreBackup(settings, folder)).rejects.toThrow(message) })

  expect((await download(tlc, `/documents/${document.id}`)).bytes).toEqual(pdf)
})

test('a restore is refused while the server runs', async () => {
  await expect(restoreBackup(settings, folder)).rejects.toThrow('Stop it')
  expect(outcomesOf(await tlc.sync([newLine()]))).toEqual(['applied'])
})

test('a backup overwrites nothing, and does not pretend to cover what it cannot', async () => {
  const other = join(server.dataDir, 'other')

  await expect(backUp(settings, folder)).rejects.toThrow('not empty')
  await expect(backUp(settings, join(server.dataDir, 'media', 'inner'))).rejects.toThrow('inside the media folder')
  await expect(backUp({ ...settings, DATA_DIR: other }, other)).rejects.toThrow('no database')
  await expect(backUp({ ...settings, DATABASE_URL: 'postgres://localhost/a' }, other)).rejects.toThrow('its own tools')
})

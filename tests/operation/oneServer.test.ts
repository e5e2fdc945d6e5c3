import { once } from 'node:events'
import { mkdir, rm, writeFile } from 'node:fs/promises'
import { request } from 'node:http'
import { connect } from 'node:net'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { expect, test } from 'vitest'

import {
  download,
  newDocument,
  newLine,
  newPoles,
  outcomesOf,
  pdfOf,
  takeCopy,
  upload
} from '../../server/sync/__tests__/field'
import { confirmAsProposed } from '../../server/testing/confirmAsProposed'
import { DEFAULT_STORAGE } from '../../server/testing/startTestServer'
import { createCrew, through } from './crew'
import { prepareCompany, runCli, spawnServer } from './processes'

test('20 rounds of kill -9 during writes and uploads lose nothing acknowledged', { timeout: 300_000 }, async () => {
  const { inspector, server } = await prepareCompany(DEFAULT_STORAGE)
  const crew = createCrew(inspector)
  await server.restart({
    async whileStopped() {
      for (let round = 0; round < 20; round++) {
        const victim = await spawnServer(server.storage)
        await crew.expectAcknowledgedKept(victim)
        await crew.workDuring([victim], async () => {
          await crew.untilFinished(3)
          await setTimeout(round * 3)
          await victim.stop('SIGKILL')
        })
      }
    }
  })

  expect(crew.cutOffCount()).toBeGreaterThan(0)
  await crew.expectAcknowledgedKept(server)
  await crew.resend(server)
  expect(await crew.expectWhole(server)).toBe(crew.jobs.length)
})

test('SIGTERM lets a running upload finish, and the process then exits cleanly', async () => {
  const { server, tlc } = await prepareCompany(DEFAULT_STORAGE)
  const [line, pdf] = [newLine(), pdfOf(300_000)]
  const document = newDocument(line.id)
  await tlc.sync([line, document])
  const draining = await spawnServer(server.storage)
  const sending = request(`${draining.url}/documents?id=${document.id}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${tlc.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      expect: '100-continue'
    }
  })
  await once(sending, 'continue')
  sending.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n')
  const exit = draining.stop('SIGTERM')
  const isListening = () => {
    const socket = connect(new URL(draining.url).port, '127.0.0.1')

    return once(socket, 'connect').then(
      () => !!socket.destroy(),
      () => false
    )
  }
  await expect.poll(isListening, { timeout: 20_000 }).toBe(false)
  sending.end(Buffer.concat([pdf, Buffer.from('\r\n--edge--\r\n')]))
  const [response] = await once(sending, 'response')

  expect(response.resume().statusCode).toBe(204)
  expect(response.headers.connection).toBe('close')
  expect(await exit).toBe(0)
  expect((await download(tlc, `/documents/${document.id}`)).bytes.equals(pdf)).toBe(true)
})

test('a full disk refuses writes by name, still serves reads, and recovers without a restart', async () => {
  const { server, tlc } = await prepareCompany(DEFAULT_STORAGE)
  const [line, pdf] = [newLine(), pdfOf(100_000)]
  const [stored, waiting, poles] = [newDocument(line.id), newDocument(line.id), newPoles(line.id, 1000)]
  await tlc.sync([line, stored, waiting])
  await upload(tlc, 'documents', stored.id, pdf)
  await server.restart()
  // An 8 MB file system that only the server's process sees, and that vanishes with it.
  const disk = join(server.dataDir, 'disk')
  await mkdir(disk)
  const script =
    'mount -t tmpfs -o size=8m tmpfs "$DATA_DIR" && cp -r "$DATA_DIR"/../{database*,media} "$DATA_DIR" && exec "$@"'
  const cramped = await spawnServer({ DATA_DIR: disk }, ['unshare', '-rm', 'bash', '-c', script, '-'])
  const user = through(cramped, tlc)
  const ballast = `/proc/${cramped.pid}/root${disk}/ballast`
  await expect(writeFile(ballast, Buffer.alloc(2 ** 23))).rejects.toMatchObject({ code: 'ENOSPC' })

  const refusal = { code: 'storage_full', message: expect.stringContaining('out of disk space'), status: 507 }
  await expect(user.sync([poles])).rejects.toMatchObject(refusal)
  await expect(upload(user, 'documents', waiting.id, pdf)).rejects.toMatchObject(refusal)
  expect(Object.keys(await takeCopy(user))).toEqual(['companies', 'members', 'lines', 'documents'])
  expect((await download(user, `/documents/${stored.id}`)).bytes.equals(pdf)).toBe(true)
  expect(cramped.output()).toContain('SQLITE_FULL')
  expect(cramped.output()).toContain('DATA_DIR is nearly full')

  await rm(ballast)
  expect(outcomesOf(await user.sync([poles]))).toEqual(['applied'])
  await upload(user, 'documents', waiting.id, pdf)
  expect((await takeCopy(user)).poles).toHaveLength(1000)
  expect((await download(user, `/documents/${waiting.id}`)).bytes.equals(pdf)).toBe(true)
})

test('a backup made under load restores whole into an empty folder', async () => {
  const { inspector, server } = await prepareCompany(DEFAULT_STORAGE)
  const [backup, DATA_DIR] = [join(server.dataDir, 'backup'), join(server.dataDir, 'new machine')]
  const crew = createCrew(inspector)
  await crew.workDuring([server], async () => {
    await crew.untilFinished(10)
    expect(await runCli(server.storage, 'backup', backup)).toMatch(/Backed up the database and \d+ media files/)
    await crew.untilFinished(10)
  })
  await expect(runCli(server.storage, 'restore', backup)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Stop it')
  })
  expect(await runCli({ DATA_DIR }, 'restore', backup)).toMatch(/Restored the backup[^]*name-coordinator ADDRESS/)

  await server.restart({ env: { DATA_DIR } })
  await runCli({ DATA_DIR }, 'name-coordinator', inspector.account.email)
  const again = await server.signUp({ email: inspector.account.email })
  await confirmAsProposed(again)
  const kept = await crew.expectWhole(server, again)
  expect(kept).toBeGreaterThanOrEqual(10)
  expect(kept).toBeLessThan(crew.jobs.length)
})

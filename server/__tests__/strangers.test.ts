import { execFile } from 'node:child_process'
import { statfs } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { GB, MB, TRIAL_LIMITS } from '@pli/domain/api/limits'
import { DAY, HOUR } from '@pli/domain/time'
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest'

import { newId } from '../database/newId'
import { HOURLY_LIMITS } from '../http/rateLimit'
import { mediaKey } from '../media/mediaKey'
import {
  command,
  newDocument,
  newInspection,
  newLine,
  outcomesOf,
  pdfOf,
  takeCopy,
  upload
} from '../sync/__tests__/field'
import { startMailServer } from '../testing/startMailServer'
import { startTestServer, TEST_PROFILE } from '../testing/startTestServer'
import { createTestAccounts } from '../testing/testAccounts'
import { purgeDeleted } from '../useCases/purgeDeleted'
import { countFile } from '../useCases/storage/room'

vi.mock('node:fs/promises', { spy: true })

const setDisk = (freeBytes, size = 100 * GB) =>
  vi.mocked(statfs).mockResolvedValue({ bavail: freeBytes, blocks: size, bsize: 1 })
const full = words => ({ code: 'storage_full', message: expect.stringContaining(words) })

describe('a deployed server', () => {
  let accounts, mail, server
  let clock = Date.now()

  beforeAll(async () => {
    setDisk(50 * GB)
    mail = await startMailServer()
    server = await startTestServer({
      env: { PUBLIC_URL: 'https://lines.example.com', SMTP_URL: mail.url },
      now: () => clock
    })
    accounts = createTestAccounts(
      server.url,
      async email => mail.codeFor(email),
      () => clock
    )
  })
  afterEach(async () => {
    setDisk(50 * GB)
    await server.services.database.deleteFrom('trials').execute()
  })
  afterAll(async () => {
    await server.close()
    await mail.close()
  })

  async function runCli(...args) {
    const main = join(import.meta.dirname, '../cli/main.ts')

    return (
      await promisify(execFile)(process.execPath, ['--import', 'tsx', main, ...args], {
        env: server.storage
      })
    ).stdout
  }

  /** Gives a function that uploads its file. */
  async function attach(tlc, bytes = 100_000) {
    const line = newLine()
    const document = newDocument(line.id)
    await tlc.sync([line, document])

    return Object.assign(() => upload(tlc, 'documents', document.id, pdfOf(bytes)), { id: document.id })
  }

  const fill = ({ companyId }, bytes) => countFile(server.services.database, { bytes, companyId, id: newId() })
  const trialOf = async user => (await user.call('GET', '/me')).trial
  const approve = ({ companyId }) =>
    server.services.database.deleteFrom('trials').where('companyId', '=', companyId).execute()
  const setRecordBytes = ({ companyId }, recordBytes) =>
    server.services.database.updateTable('trials').set({ recordBytes }).where('companyId', '=', companyId).execute()

  it('holds a new company to 1 GB of files, takes its findings all the same, and lets the operator approve it', async () => {
    const tlc = await accounts.createCompany('Valley Power')
    expect(await trialOf(tlc)).toEqual({ fileBytes: 0, recordBytes: 0 })
    expect(server.printed.join()).toContain(`power-line-inspection approve ${tlc.companyId}`)
    const [first, second] = [await attach(tlc), await attach(tlc)]
    await fill(tlc, GB - 150_000)
    await first()
    await first()
    await expect(second()).rejects.toMatchObject(full('1 GB of files'))
    expect((await trialOf(tlc)).fileBytes).toBe(GB - 50_000)
    expect(outcomesOf(await (await accounts.join(tlc)).sync([newInspection({ photoIds: [newId()] })]))).toEqual([
      'applied'
    ])

    expect(JSON.parse(await runCli('companies'))).toMatchObject({
      coordinators: [{ email: tlc.account.email }],
      id: tlc.companyId,
      trial: { fileBytes: GB - 50_000 }
    })
    expect(await runCli('approve', tlc.companyId)).toContain('"Valley Power" is approved')
    await second()
    expect(await trialOf(tlc)).toBeUndefined()
  }, 120_000)

  it('lets the operator delete a company on trial with its files, and no other', async () => {
    const [tlc, approved] = [await accounts.createCompany('Abandoned'), await accounts.createCompany()]
    const [file, kept] = [await attach(tlc), await attach(approved)]
    await file()
    await kept()
    await approve(approved)

    await expect(runCli('delete-trial', approved.companyId)).rejects.toThrow('No company on trial')
    expect(await runCli('delete-trial', tlc.companyId)).toContain('is deleted')
    const { database, media } = server.services
    expect(await media.read(mediaKey(tlc.companyId, 'documents', file.id))).toBeUndefined()
    for (const { columns, name } of await database.introspection.getTables()) {
      if (!columns.some(column => column.name === 'companyId')) continue
      expect(await database.selectFrom(name).selectAll().where('companyId', '=', tlc.companyId).execute()).toEqual([])
    }
    expect(await tlc.call('GET', '/me')).toMatchObject({ companyId: null, removedFrom: [] })
    expect((await takeCopy(approved)).documents).toMatchObject([{ isUploaded: true }])
  }, 120_000)

  it('lets no uploads side by side past the quota, and frees what is refused or purged', async () => {
    const tlc = await accounts.createCompany()
    const files = [await attach(tlc), await attach(tlc), await attach(tlc)]
    await expect(upload(tlc, 'documents', files[0].id, 'Not a PDF')).rejects.toMatchObject({ code: 'unsupported_type' })
    await files[0]()
    await tlc.sync([command('deleteDocument', { documentId: files[0].id })])
    clock += 31 * DAY
    await purgeDeleted(server.services)
    expect((await trialOf(tlc)).fileBytes).toBe(0)

    await fill(tlc, GB - 150_000)
    await Promise.allSettled([files[1](), files[2]()])
    expect((await trialOf(tlc)).fileBytes).toBeLessThanOrEqual(GB)
  })

  it('keeps records past the limit queued, and still serves reads and member changes', async () => {
    const tlc = await accounts.createCompany()
    const [saved, waiting] = [newLine('Saved'), newLine('Waiting')]
    await tlc.sync([saved])
    expect((await trialOf(tlc)).recordBytes).toBeGreaterThan(100)
    await setRecordBytes(tlc, TRIAL_LIMITS.recordBytes - 10)

    await expect(tlc.sync([waiting])).rejects.toMatchObject(full('100 MB of records'))
    await accounts.join(tlc, 'lineman')
    expect((await takeCopy(tlc)).lines).toHaveLength(1)
    await approve(tlc)
    expect(outcomesOf(await tlc.sync([waiting]))).toEqual(['applied'])
  })

  it('bounds all trials together, with files and records apart, and leaves approved companies alone', async () => {
    const [greedy, next, approved] = [
      await accounts.createCompany(),
      await accounts.createCompany(),
      await accounts.createCompany()
    ]
    await approve(approved)
    // A quarter of this disk is 1 GB: four fifths for files, and the rest for records.
    setDisk(3 * GB, 4 * GB)
    await fill(greedy, Math.floor(0.8 * GB))
    await expect((await attach(next))()).rejects.toMatchObject(full('no more room for companies on trial'))

    await setRecordBytes(greedy, 205 * MB)
    await expect(next.sync([newLine()])).rejects.toMatchObject(full('no more room for companies on trial'))
    await (
      await attach(approved)
    )()
  })

  it('stops uploads before the disk is full, while records and sign-in go on', async () => {
    const [tlc, onTrial] = [await accounts.createCompany(), await accounts.createCompany()]
    await approve(tlc)
    setDisk(GB + 50_000)
    const send = await attach(tlc)
    await expect(send()).rejects.toMatchObject(full('nearly out of disk space'))
    await attach(onTrial)

    setDisk(100 * MB)
    await expect(onTrial.sync([newLine()])).rejects.toMatchObject(full('companies on trial'))
    expect(outcomesOf(await (await accounts.join(tlc)).sync([newInspection()]))).toEqual(['applied'])
    setDisk(2 * GB)
    await send()
  })

  it('stops one user from creating and leaving companies without end', async () => {
    const user = await accounts.signUp()
    for (let count = 0; count < 10; count++) {
      await user.call('POST', '/companies', { name: 'Again' })
      await user.call('POST', '/companies/leave')
    }

    await expect(user.call('POST', '/companies', { name: 'Again' })).rejects.toThrow('10 new companies a day')
  })

  it("bounds strangers' error reports together", async () => {
    const [stranger, member] = [await accounts.signUp(), await accounts.createCompany()]
    await approve(member)
    const entry = () => ({ appVersion: '1', at: 1, id: newId(), message: 'Failed', platform: 'ios', stack: '' })
    for (let batch = 0; batch < 5; batch++) {
      const rows = Array.from({ length: 1000 }, () => ({ ...entry(), userId: stranger.id }))
      await server.services.database.insertInto('diagnostics').values(rows).execute()
    }
    const report = user => user.call('POST', '/diagnostics', { entries: [entry()] })

    await expect(report(await accounts.signUp())).rejects.toMatchObject(full('error reports'))
    await report(member)
  })

  it.each([
    ['syncs', async tlc => () => tlc.sync()],
    ['uploads', attach]
  ])('limits the %s of one user in an hour', async (what, prepare) => {
    const [tlc, other] = [await accounts.createCompany(), await accounts.createCompany()]
    const [send, sendAsOther] = [await prepare(tlc), await prepare(other)]
    const usual = { ...HOURLY_LIMITS }
    Object.assign(HOURLY_LIMITS, { [what]: 2 })
    onTestFinished(() => void Object.assign(HOURLY_LIMITS, usual))
    clock += HOUR
    await send()
    await send()

    await expect(send()).rejects.toMatchObject({
      code: 'too_many_attempts',
      message: expect.stringContaining(`2 ${what} an hour`)
    })
    await sendAsOther()
    clock += HOUR
    await send()
  })
})

describe('a local server', () => {
  let server
  beforeAll(async () => {
    setDisk(50 * GB)
    server = await startTestServer()
  })
  afterAll(() => server.close())

  async function fromAnotherMachine(url, payload, headers = {}) {
    const reply = await server.app.inject({ headers, method: 'POST', payload, remoteAddress: '192.0.2.7', url })

    return reply.json().code ?? 'ok'
  }

  it('has no trials', async () => {
    expect(await (await server.createCompany()).call('GET', '/me')).not.toHaveProperty('trial')
  })

  it('lets another machine into the sample only with the code from the terminal', async () => {
    const enter = (code, headers) => fromAnotherMachine('/sample/enter', { code, role: 'tlc' }, headers)
    expect(await enter()).toBe('forbidden')
    expect(await enter(undefined, { 'x-forwarded-for': '127.0.0.1' })).toBe('forbidden')
    expect(await enter(server.services.sampleCode.toLowerCase())).toBe('ok')

    for (let guess = 0; guess < 20; guess++) expect(await enter('WRONG000')).toBe('bad_code')
    expect(await enter('WRONG000')).toBe('too_many_attempts')
  }, 120_000)

  it('gives another machine no account by passkey, which would need no code', async () => {
    const signUp = { email: 'stranger@example.com', profile: TEST_PROFILE }

    expect(await fromAnotherMachine('/auth/passkey/options', { signUp })).toBe('forbidden')
  })
})

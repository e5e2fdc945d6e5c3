import type { Session } from '@pli/domain/api/accounts'
import { ROLES } from '@pli/domain/members/rights'
import { attentionOf } from '@pli/domain/repairs/attention'
import { REPAIR_STATUSES } from '@pli/domain/repairs/records'
import { dispatchOf, isOverdue, isUnassignedTooLong } from '@pli/domain/repairs/status'
import type { Kind, RecordOf } from '@pli/domain/sync/records'
import { fromTable } from '@pli/domain/sync/tables'
import { PDFDocument } from 'pdf-lib'
import sharp from 'sharp'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { startTestServer, type TestServer } from '../../testing/startTestServer'
import { createTestUser } from '../../testing/testUser'
import { benchmarkCompany } from '../benchmarkCompany'
import { seedCompany } from '../seedCompany'

let server: TestServer

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

async function enter(role: string) {
  return createTestUser(server.url, await server.call<Session>('POST', '/sample/enter', { role }), Date.now)
}

async function readSample() {
  const user = await enter('tlc')
  const { changes, hasMore } = await user.sync()
  expect(hasMore).toBe(false)

  return { all: <K extends Kind>(kind: K): RecordOf[K][] => fromTable(kind, changes[kind]!), user }
}

test('every role can enter at once, and the company is made once', async () => {
  expect(await server.call('GET', '/sample')).toEqual({ companyName: 'Sample Power', roles: ROLES })
  const users = await Promise.all(ROLES.map(enter))
  const { all } = await readSample()
  expect(users.map(user => all('members').find(member => member.id === user.id)?.role)).toEqual(ROLES)
  expect(all('lines')).toHaveLength(6)
})

test('it has a repair in every state', async () => {
  const { all } = await readSample()
  const [repairs, now] = [all('repairs'), Date.now()]
  expect(new Set(repairs.map(repair => repair.status))).toEqual(new Set(REPAIR_STATUSES))
  expect(repairs.some(repair => isOverdue(repair, now))).toBe(true)
  expect(repairs.some(repair => isUnassignedTooLong(repair, now))).toBe(true)
  expect(repairs.some(repair => repair.holdReason)).toBe(true)
  expect(repairs.some(repair => repair.status === 'assigned' && repair.sentBackReason)).toBe(true)
  expect(repairs.filter(repair => repair.bulkGroupId)).toHaveLength(3)
  expect(repairs.filter(repair => repair.assetName === '17' && repair.item === 'insulators')).toHaveLength(3)
  expect(all('events').map(event => event.type)).toContain('commented')
  expect(all('events').filter(event => event.isStale)).toMatchObject([{ type: 'done' }])
  expect(new Set(repairs.flatMap(repair => attentionOf(repair, now)).map(flag => flag.cause))).toEqual(
    new Set(['late_work', 'more_damage', 'unseen'])
  )
  expect(new Set(repairs.map(repair => repair.withdrawnReason))).toEqual(new Set([null, 'duplicate', 'no_defect']))
  expect(new Set(repairs.map(repair => dispatchOf(repair)?.stage))).toEqual(
    new Set([undefined, 'sent', 'on_phone', 'seen'])
  )
  expect(repairs.some(repair => repair.isCrewJob && repair.instructions)).toBe(true)
  expect(repairs.some(repair => repair.severity !== repair.firstSeverity)).toBe(true)
  expect(all('poles').some(pole => pole.accessNote)).toBe(true)
})

test('its pictures and its document can be opened', async () => {
  const { all, user } = await readSample()
  const download = async (path: string) => Buffer.from(await (await user.send('GET', path)).arrayBuffer())
  expect(all('photos').length).toBeGreaterThan(30)
  for (const { id, isUploaded } of all('photos')) {
    expect({ isUploaded, ...(await sharp(await download(`/photos/${id}`)).metadata()) }).toMatchObject({
      isUploaded: true,
      format: 'jpeg'
    })
  }
  expect((await PDFDocument.load(await download(`/documents/${all('documents')[0].id}`))).getPageCount()).toBe(1)
})

test('the usual company has its stated size, and the same ids for the same seed', async () => {
  const script = benchmarkCompany('usual', 7, Date.now())
  expect(benchmarkCompany('usual', 7, script.now).rounds).toEqual(script.rounds)
  await seedCompany(server.services.database, script)
  const tables = ['lines', 'poles', 'inspections', 'findings', 'repairs'] as const
  const rows = tables.map(table =>
    server.services.database.selectFrom(table).select('id').where('companyId', '=', script.companyId).execute()
  )
  expect((await Promise.all(rows)).map(found => found.length)).toEqual([20, 5000, 1000, 6000, 1000])
})

test('deploying the same data ends every way into the sample', async () => {
  const [visitor, outsider] = [await enter('tlc'), await server.signUp()]
  const invite = await visitor.call('GET', '/companies/invite')
  await server.restart({ env: { PUBLIC_URL: 'https://inspection.example.com', SMTP_URL: 'smtp://mail.example.com' } })

  expect((await server.send('GET', '/sample')).status).toBe(404)
  await expect(enter('tlc')).rejects.toMatchObject({ code: 'not_found' })
  await expect(visitor.sync()).rejects.toMatchObject({ code: 'unauthenticated' })
  await expect(outsider.call('POST', '/companies/join', invite)).rejects.toMatchObject({ code: 'bad_invite' })
})

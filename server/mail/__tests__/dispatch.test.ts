import { moveOn } from '@pli/domain/repairs/moves'
import { MINUTE } from '@pli/domain/time'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { newId } from '../../database/newId'
import { readRecord } from '../../database/readRecords'
import { command, newInspection, outcomesOf } from '../../sync/__tests__/field'
import { startMailServer } from '../../testing/startMailServer'
import { startTestServer } from '../../testing/startTestServer'
import { createTestAccounts } from '../../testing/testAccounts'
import { queueMail } from '../queueMail'
import { sendDueMail } from '../sendDueMail'

const PUBLIC_URL = 'https://inspection.example.com'
let clock, inspector, lineman, mail, server, tlc

beforeEach(async () => {
  clock = Date.now()
  mail = await startMailServer()
  server = await startTestServer({ env: { PUBLIC_URL, SMTP_URL: mail.url }, now: () => clock })
  const accounts = createTestAccounts(
    server.url,
    async email => mail.codeFor(email),
    () => clock
  )
  tlc = await accounts.createCompany()
  inspector = await accounts.join(tlc)
  lineman = await accounts.join(tlc, 'lineman')
  await pass(0)
})
afterEach(async () => {
  await server.close()
  await mail.close()
})

/** What a process that has just started does. */
async function look() {
  await queueMail(server.services, new Map())
  await sendDueMail(server.services, () => false)
}

/** Lets time pass, with two processes at work. */
async function pass(minutes) {
  await look()
  clock += minutes * MINUTE + 1
  await Promise.all([look(), look()])
}

function mailsTo(user) {
  return mail.messages
    .filter(({ text, to }) => to.includes(user.account.email) && !text.includes('Your code for'))
    .map(({ text }) => text.replaceAll('=\r\n', '').replaceAll('=3D', '='))
}

async function find(count = 1) {
  const inspections = Array.from({ length: count }, () => newInspection())
  await inspector.sync(inspections)

  return inspections.map(each => each.repairId)
}

const moveOf = async id => moveOn(await readRecord(server.services.database, tlc.companyId, 'repairs', id))

async function run(user, type, input, rest) {
  expect(outcomesOf(await user.sync([command(type, input, { seen: Number.MAX_SAFE_INTEGER, ...rest })]))).toEqual([
    'applied'
  ])
}

async function assign(ids) {
  await run(tlc, 'assignRepairs', { assigneeId: lineman.id, moves: await Promise.all(ids.map(moveOf)) })
}

test('coordinators get one mail for a batch of critical repairs, once, across processes and restarts', async () => {
  await find(25)
  await pass(1)
  await server.restart()
  await pass(60)

  expect(mailsTo(tlc)).toHaveLength(1)
  expect(mailsTo(tlc)[0]).toContain('Subject: 25 new critical repairs')
  expect(mailsTo(tlc)[0]).toContain(`${PUBLIC_URL}/repairs?queue=assign&severity=critical`)
  expect(mailsTo(tlc)[0]).toContain('And 5 more.')
  expect([...mailsTo(inspector), ...mailsTo(lineman)]).toEqual([])
})

test('a server sends by itself what came due while it was stopped', async () => {
  const [id] = await find()
  await look()
  await server.restart({ whileStopped: async () => (clock += MINUTE) })

  await vi.waitFor(() => expect(mailsTo(tlc)).toEqual([expect.stringContaining(`${PUBLIC_URL}/repair/${id}`)]), 20_000)
})

test('an assignee is mailed only the jobs that are unseen after five minutes, and a send-back likewise', async () => {
  const [unseen, started] = await find(2)
  await assign([unseen, started])
  await pass(4)
  expect(mailsTo(lineman)).toEqual([])
  await run(lineman, 'startRepair', await moveOf(started))
  await pass(1)
  expect(mailsTo(lineman)).toEqual([expect.stringContaining(`/repair/${unseen}`)])

  await run(lineman, 'completeRepair', { ...(await moveOf(started)), note: 'Done', photos: [] })
  await run(tlc, 'sendBackRepair', { ...(await moveOf(started)), reason: 'Bolt is loose' })
  await pass(5)
  expect(mailsTo(lineman).slice(1)).toEqual([expect.stringContaining('Sent back: Bolt is loose')])
  expect(mailsTo(tlc)).toEqual([])
})

test('a job that was opened in time is not mailed', async () => {
  const [id] = await find()
  await assign([id])
  await pass(1)
  await server.services.database.updateTable('repairs').set({ seenAt: clock }).execute()
  await pass(5)

  expect(mailsTo(lineman)).toEqual([])
})

test.each([
  ['turned it off', () => tlc.call('PATCH', '/me/mail', { isOn: false })],
  [
    'has not confirmed their address',
    () => server.services.database.updateTable('users').set({ isEmailConfirmed: 0 }).execute()
  ]
])('none goes to a user who %s, nor later for what they missed', async (_, silence) => {
  await silence()
  await find()
  await pass(1)
  await tlc.call('PATCH', '/me/mail', { isOn: true })
  await server.services.database.updateTable('users').set({ isEmailConfirmed: 1 }).execute()
  await pass(10)
  expect(mailsTo(tlc)).toEqual([])

  await find()
  await pass(1)
  expect(mailsTo(tlc)).toEqual([expect.stringContaining('Subject: New critical repair R-2')])
})

test.each([
  ['an upgrade', database => database.deleteFrom('mailEpochs').execute()],
  ['a restore', database => database.updateTable('epoch').set({ id: newId() }).execute()]
])('nothing from before %s is mailed', async (_, happen) => {
  const [id] = await find(2)
  await assign([id])
  await look()
  clock += 1
  await happen(server.services.database)
  await pass(10)

  expect([...mailsTo(tlc), ...mailsTo(lineman)]).toEqual([])
})

test('while the mail server refuses the password, syncs go on and the mail waits', async () => {
  await server.restart({ env: { SMTP_URL: mail.url.replace('mail-secret', 'wrong') } })
  await find()
  await pass(1)
  await find()
  expect(mailsTo(tlc)).toEqual([])

  await server.restart()
  await pass(5)
  expect(mailsTo(tlc)).toEqual([expect.stringContaining('Subject: 2 new critical repairs')])
})

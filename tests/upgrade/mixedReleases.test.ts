import { readReply, Unreachable } from '@api/http'
import { Refusal } from '@pli/domain/api/errors'
import { assetRefOf } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { can, ROLE_LABELS } from '@pli/domain/members/rights'
import { HOLD_LABELS, STATUS_LABELS } from '@pli/domain/repairs/records'
import { COMMANDS } from '@pli/domain/sync/commands'
import { since } from '@pli/domain/sync/inputVersions'
import { SHAPE } from '@pli/domain/sync/shape'
import { DAY } from '@pli/domain/time'
import { countBacklog } from '@sync/countBacklog'
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest'
import * as z from 'zod'

import { newId } from '../../server/database/newId'
import { startTestServer } from '../../server/testing/startTestServer'
import { createDevice } from '../sim/device'

// The app's own store and sync against the real server, with one side made to act like another release.

const line = name => ({ endSubstationId: null, inspectorIds: [], name, startSubstationId: null, voltageKv: 138 })
const place = { lat: 41, lon: -77 }
let now = Date.UTC(2027, 0, 4)
let server, founder, tlc, requests

const deviceOf = user => createDevice({ clock: () => now, newId, serverUrl: server.url, user })

/** Passes each sync request and its reply through these, which change them in place. */
function alter(device, { reply = _reply => {}, request = _request => {} }) {
  device.network = async (deliver, name, sent) => {
    if (name !== 'sync') return deliver()
    requests.push(structuredClone(sent))
    request(sent)
    const answer = await deliver()
    reply(answer)

    return answer
  }
}

beforeAll(async () => {
  server = await startTestServer({ now: () => now })
})
beforeEach(async () => {
  requests = []
  founder = await server.createCompany()
  tlc = await deviceOf(founder)
  await tlc.sync()
})
afterEach(() => vi.restoreAllMocks())
afterAll(() => server.close())

describe('a newer app on an older server', () => {
  const readsOnlyVersion1 = sent => {
    sent.commands = sent.commands.map(command => (command.version > 1 ? { ...command, version: 99 } : command))
  }
  const sentIds = () => requests.flatMap(request => request.commands.map(command => command.id))

  beforeEach(() => {
    const schema = COMMANDS.createLine.schema.extend({ colour: since(2, z.string().optional()) })
    vi.spyOn(COMMANDS.createLine, 'schema', 'get').mockReturnValue(schema)
    alter(tlc, { request: readsOnlyVersion1 })
  })

  test('sends a command that uses nothing new at version 1, and it is applied', async () => {
    const id = await tlc.workspace.issue('createLine', line('Plain'))
    await tlc.sync()

    expect(requests[0].commands).toMatchObject([{ version: 1 }])
    expect(tlc.workspace.confirmed.get('lines', id)).toBeDefined()
  })

  test('holds one with a new field, and all that depends on it, until the server is upgraded', async () => {
    const lineId = await tlc.workspace.issue('createLine', { ...line('Ridge'), colour: 'red' })
    const poles = await tlc.workspace.issue('addPoles', { lineId, poles: [{ number: '1', place }] })
    const edit = await tlc.workspace.issue('editPoles', { edits: [{ changes: { number: '2' }, poleId: `${poles}-0` }] })
    await tlc.workspace.issue('createLine', { ...line('Valley'), colour: 'blue' })
    const unrelated = await tlc.workspace.issue('createSubstation', { name: 'East', place })
    await tlc.syncRecords()
    await tlc.launch()

    expect(sentIds()).toEqual([lineId, unrelated])
    expect(countBacklog(tlc.workspace)).toMatchObject({ isServerTooOld: true, refusedChanges: 0, waitingChanges: 4 })
    expect(tlc.workspace.records.get('poles', `${poles}-0`).number).toBe('2')
    await tlc.syncRecords()
    expect(sentIds()).not.toContain(edit)

    alter(tlc, {})
    await tlc.syncRecords()
    expect(countBacklog(tlc.workspace)).toMatchObject({ isServerTooOld: false, refusedChanges: 0, waitingChanges: 0 })
    expect(tlc.workspace.confirmed.get('poles', `${poles}-0`).number).toBe('2')
  })

  test('needs one more request to learn that the server knows a version, and not one for each command', async () => {
    alter(tlc, {})
    for (const name of 'abcde') await tlc.workspace.issue('createLine', { ...line(name), colour: 'red' })
    await tlc.syncRecords()

    expect(requests.map(request => request.commands.length)).toEqual([1, 4])
  })
})

describe('records that an earlier release stored without some fields', () => {
  const copies = () => requests.filter(request => request.cursor === null).length
  let lineId

  /** As the first release leaves them: with no word of their shape, and here with no voltage. */
  beforeEach(async () => {
    lineId = newId()
    await founder.sync([{ id: lineId, input: line('Ridge'), type: 'createLine' }])
    tlc = await deviceOf(founder)
    await tlc.sync()
    const records = tlc.disk.store('records')
    for (const [key, text] of records) records.set(key, text.replace('voltageKv', 'other').replace(/,"shape":\d+/, ''))
    await tlc.launch()
  })

  test('are fetched again, once, after the work that waits', async () => {
    expect(tlc.workspace.records.get('lines', lineId).voltageKv).toBeNull()
    await tlc.workspace.issue('createSubstation', { name: 'East', place })
    alter(tlc, {})
    await tlc.sync()
    await tlc.launch()
    await tlc.sync()

    expect(tlc.workspace.records.get('lines', lineId).voltageKv).toBe(138)
    expect(requests[0].commands).toHaveLength(1)
    expect(copies()).toBe(1)
  })

  test('are not fetched from a server that has no more, but are when it is upgraded', async () => {
    alter(tlc, { reply: reply => delete reply.shape })
    await tlc.sync()
    expect(copies()).toBe(0)

    alter(tlc, {})
    await tlc.sync()
    expect(copies()).toBe(1)
  })
})

test('a kind or field from a newer server is passed over, and the rest arrives', async () => {
  const id = newId()
  await founder.sync([{ id, input: line('Ridge'), type: 'createLine' }])
  alter(tlc, {
    reply(reply) {
      reply.shape = SHAPE + 3
      reply.changes.drones = { fields: ['id', 'version'], rows: [['a', 1]] }
      reply.changes.lines?.fields.push('colour')
    }
  })
  await tlc.sync()

  expect(tlc.workspace.records.get('lines', id).name).toBe('Ridge')
  expect(requests.map(request => request.cursor)).not.toContain(null)
})

test.each([
  ['an input', command => delete command.input.assets],
  ['a type', command => (command.type = 'reportStorm')]
])('a queued command with %s that no longer parses is parked with its photo, and the rest goes', async (_, spoil) => {
  const lineId = await tlc.workspace.issue('createLine', line('Ridge'))
  await tlc.sync()
  const inspector = await deviceOf(await server.join(founder, 'inspector', 'Inspector'))
  await inspector.sync()
  const assets = [assetRefOf(inspector.workspace.records, 'line', lineId)]
  const hazard = { assets, description: 'Tree on the line', photos: [], severity: 'major', type: 'vegetation' }
  const photo = inspector.newPhoto()
  const spoiled = await inspector.workspace.issue('reportHazard', { ...hazard, photos: [photo] })
  const sound = await inspector.workspace.issue('reportHazard', hazard)
  const entry = JSON.parse(inspector.disk.store('outbox').get(`command/${spoiled}`))
  spoil(entry.command)
  inspector.disk.store('outbox').set(`command/${spoiled}`, JSON.stringify(entry))
  await inspector.launch()
  await inspector.sync()

  expect(inspector.workspace.outbox.parked()).toMatchObject([{ ...entry, refusal: { code: 'unreadable' } }])
  expect(inspector.disk.files).toContain(photo.id)
  expect(inspector.workspace.confirmed.get('hazards', `${sound}-h0`)).toBeDefined()
})

test('an error code from a newer server shows its message, and a proxy’s error still reads as no connection', () => {
  const reading = body => () => readReply({ body: JSON.stringify(body), status: 403 })

  expect(reading({ code: 'on_leave', message: 'You are on leave.' })).toThrow(Refusal)
  expect(reading({ code: 'on_leave', message: 'You are on leave.' })).toThrow('You are on leave.')
  expect(reading({ code: 'AccessDenied', message: 'Forbidden' })).toThrow(Unreachable)
  expect(reading({ message: 'Forbidden' })).toThrow(Unreachable)
})

test('a value from a newer server reads as its own name, and an unknown role has no rights', () => {
  for (const labels of [HOLD_LABELS, ITEM_LABELS, ROLE_LABELS, STATUS_LABELS]) {
    expect(labels.high_wind).toBe('High wind')
  }
  expect(can('auditor', 'editAssets')).toBe(false)
})

describe('a member whose app knows less than the server', () => {
  let phone, member
  const outdated = () => tlc.sync().then(() => tlc.workspace.records.get('members', member.id).outdatedDevices)

  beforeEach(async () => {
    member = await server.join(founder, 'lineman', 'Lineman')
    phone = await deviceOf(member)
    await phone.sync()
    alter(phone, { request: sent => (sent.shape = SHAPE - 1) })
    await phone.sync()
  })

  test('is marked at once, whatever their other device runs, until that app is updated', async () => {
    await (await deviceOf(member)).sync()
    expect(await outdated()).toMatchObject([{ id: phone.workspace.deviceId }])

    alter(phone, {})
    await phone.sync()
    expect(await outdated()).toEqual([])
  })

  test('is no longer marked once that device has been silent for 30 days', async () => {
    now += 30 * DAY
    await (await deviceOf(member)).sync()

    expect(await outdated()).toEqual([])
  })
})

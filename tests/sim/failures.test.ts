import { Unreachable } from '@api/http'
import { RETRY_DELAYS } from '@database/uploads'
import { Refusal } from '@pli/domain/api/errors'
import { TRIAL_LIMITS } from '@pli/domain/api/limits'
import { assetRefOf } from '@pli/domain/assets/assetRef'
import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import { moveOn } from '@pli/domain/repairs/moves'
import { DAY, SECOND } from '@pli/domain/time'
import { countBacklog } from '@sync/countBacklog'
import { startSyncLoop } from '@sync/syncLoop'
import { parseDecimal } from '@utils/parseDecimal'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'

import { checkAgreement, readServer } from './checks'
import { createWorld } from './world'

// The ways in which field apps are known to lose work, each tried in all its forms.

let world, tlc, otherTlc, inspector, lineman

beforeEach(async () => {
  world = await createWorld(1)
  ;[tlc, otherTlc, inspector, , lineman] = world.devices
  await syncAll()
})
afterEach(() => world.server.close())

const truth = () => readServer(world.server.services, world.companyId)
const firstPole = device => device.workspace.records.all('poles').find(pole => pole.number === '1')
const place = { lat: 41, lon: -77 }
const online = deliver => deliver()

async function syncAll() {
  for (const device of [...world.devices, ...world.devices]) await device.sync()
}

function inspect({ note = '', photos = [], position = null } = {}) {
  const asset = assetRefOf(inspector.workspace.records, 'pole', firstPole(inspector).id)
  const findings = CHECKLISTS.pole.map(item =>
    item === 'crossarm' ? { item, note, photos, rating: 'critical' } : { item, note: '', photos: [], rating: 'ok' }
  )

  return inspector.workspace.issue('submitInspection', { asset, findings, hazards: [], position, startedAt: 0 })
}

const FAILED_PUSHES = {
  'no signal': () => Promise.reject(new Unreachable()),
  'a lost reply': deliver => deliver().then(() => Promise.reject(new Unreachable())),
  'a server fault': () => Promise.reject(new Refusal('internal')),
  'an expired token': () => Promise.reject(new Refusal('unauthenticated'))
}

describe.each(Object.entries(FAILED_PUSHES))('after a push that meets %s', (_name, network) => {
  test('the work is still shown and counted as waiting, also after a restart, and then arrives once', async () => {
    const id = await inspect({ photos: [inspector.newPhoto()] })
    inspector.network = network
    await expect(inspector.sync()).rejects.toThrow()
    await inspector.launch()

    expect(inspector.workspace.records.get('inspections', id)).toBeDefined()
    expect(countBacklog(inspector.workspace)).toMatchObject({ waitingChanges: 1, waitingFiles: 1 })
    inspector.network = online
    await inspector.sync()
    expect(countBacklog(inspector.workspace)).toMatchObject({ waitingChanges: 0, waitingFiles: 0 })
    expect((await truth()).inspections).toHaveLength(1)
  })
})

test.each([
  ['a captive portal', new Response('<html>Sign in to Wi-Fi</html>')],
  ['a proxy’s 403', new Response('{"error":"forbidden"}', { status: 403 })],
  ['an empty success', new Response('{}')]
])('an answer from %s is no answer', async (_name, response) => {
  await inspect()
  vi.spyOn(globalThis, 'fetch').mockResolvedValueOnce(response)

  await expect(inspector.sync()).rejects.toBeInstanceOf(Unreachable)
  expect(inspector.workspace.outbox.waiting()).toHaveLength(1)
})

test.each(['changes', 'a fresh copy'])('a pull of %s erases nothing that the server has not taken', async kind => {
  const id = await inspect()
  await tlc.workspace.issue('deletePole', { poleId: firstPole(tlc).id })
  await tlc.sync()
  inspector.network = (deliver, name, request) => {
    // To this server the command is of an unknown version, so it stays queued while the pull goes ahead.
    if (name === 'sync') request.commands = request.commands.map(command => ({ ...command, version: 99 }))

    return deliver()
  }
  if (kind === 'a fresh copy') await world.purge()
  await inspector.sync()

  expect(inspector.workspace.records.where('findings', 'inspectionId', id)).toHaveLength(6)
  inspector.network = online
  await inspector.sync()
  expect((await truth()).inspections).toMatchObject([{ assetName: '1', id }])
})

test('a change sent twice, in one request or in several, applies once and blocks nothing', async () => {
  await inspect()
  inspector.network = (deliver, name, request) => {
    if (name === 'sync') request.commands.push(...request.commands)

    return deliver().then(deliver)
  }
  await inspector.sync()
  await inspect()
  await inspector.sync()

  expect((await truth()).repairs.map(repair => repair.number).sort((a, b) => a - b)).toEqual([1, 2])
  expect(inspector.workspace.outbox.waiting()).toEqual([])
})

test.each([
  ['a\0b', 'ab'],
  ['a\ud83d', 'a\ufffd'],
  ['\ude00b', '\ufffdb'],
  ['😀\u2028\\u0000', '😀\u2028\\u0000']
])('the note %j blocks nothing, whether or not the phone cleaned it', async (note, stored) => {
  await inspect({ note })
  const raw = await inspect()
  inspector.workspace.outbox.get(raw).command.input.findings[1].note = note
  await inspector.sync()

  expect((await truth()).repairs.map(repair => repair.note)).toEqual([stored, stored])
})

test('work that is acknowledged as a first copy begins stays on screen until its page arrives', async () => {
  const id = await inspect()
  inspector.disk.store('records').clear()
  await inspector.launch()
  inspector.network = (deliver, name) => (name === 'fetchPage' ? Promise.reject(new Unreachable()) : deliver())
  await expect(inspector.sync()).rejects.toThrow(Unreachable)

  expect(inspector.workspace.outbox.waiting()).toEqual([])
  expect(inspector.workspace.records.where('findings', 'inspectionId', id)).toHaveLength(6)
  inspector.network = online
  await inspector.sync()
  checkAgreement(inspector, await truth())
})

describe('a photo that does not arrive', () => {
  const failUploads = error => (deliver, name) => (name === 'upload' ? Promise.reject(error) : deliver())

  async function waitOutRetries() {
    await inspector.sync()
    for (const delay of RETRY_DELAYS) {
      expect(countBacklog(inspector.workspace).failedFiles).toBe(0)
      world.pass(delay)
      await inspector.sync()
    }
  }

  test.each([new Unreachable(), new Refusal('internal'), new Error('The file is no longer on this device.')])(
    'shows as failed after five retries, as pending to others, and arrives when retried: %s',
    async error => {
      const photo = inspector.newPhoto()
      await inspect({ photos: [photo] })
      inspector.network = failUploads(error)
      await waitOutRetries()
      world.pass(20 * DAY)
      await syncAll()

      expect(countBacklog(inspector.workspace).failedFiles).toBe(1)
      expect(inspector.disk.files.has(photo.id)).toBe(true)
      expect(tlc.workspace.records.get('photos', photo.id).isUploaded).toBe(false)
      inspector.network = online
      await inspector.workspace.retryUpload(photo.id)
      await syncAll()
      expect(tlc.workspace.records.get('photos', photo.id).isUploaded).toBe(true)
    }
  )

  test('uses up no retries while the server cannot be reached', async () => {
    await inspect({ photos: [inspector.newPhoto()] })
    await inspector.syncRecords()
    inspector.network = async (_deliver, name) => (name === 'isReachable' ? false : Promise.reject(new Unreachable()))
    for (let attempt = 0; attempt < 10; attempt++) await inspector.syncFiles().then(() => world.pass(DAY))

    expect(inspector.workspace.uploads.unsent()).toMatchObject([{ failures: 0 }])
  })
})

test.each(['changes', 'a fresh copy'])('a download of %s that cannot be written harms neither side', async kind => {
  await tlc.workspace.issue('deletePole', { poleId: firstPole(tlc).id })
  await tlc.sync()
  if (kind === 'a fresh copy') await world.purge()

  // The disk fills, or the app dies, at each write in turn until the download gets through.
  for (let writes = 0, isDone = false; !isDone; writes++) {
    inspector.disk.isFull = true
    await inspector.sync().catch(() => undefined)
    inspector.disk.isFull = false
    await inspector.launch()
    inspector.run.writesLeft = writes
    isDone = await inspector.sync().then(
      () => true,
      () => false
    )
    await inspector.launch()
    expect(inspector.workspace.records.all('poles').length).toBeGreaterThanOrEqual(5)
  }
  expect((await truth()).poles.filter(pole => !pole.deletedAt)).toHaveLength(5)
  checkAgreement(inspector, await truth())
})

test.each(['deleted', 'missing_record'])(
  'edits to what is gone are parked as %s, and the queue goes on',
  async code => {
    const { id: poleId, lineId } = firstPole(tlc)
    const substationId = tlc.workspace.records.all('substations')[0].id
    await otherTlc.workspace.issue('deleteLine', { lineId })
    await otherTlc.workspace.issue('deleteSubstation', { substationId })
    await otherTlc.sync()
    if (code === 'missing_record') await world.purge()

    await tlc.workspace.issue('editPoles', { edits: [{ changes: { place }, poleId }] })
    await tlc.workspace.issue('movePole', { afterPoleId: null, poleId })
    await tlc.workspace.issue('addPoles', { lineId, poles: [{ number: '9', place }] })
    await tlc.workspace.issue('editLine', { changes: { name: 'Renamed' }, lineId })
    await tlc.workspace.issue('editSubstation', { changes: { place }, substationId })
    await tlc.workspace.issue('deletePole', { poleId })
    const later = await tlc.workspace.issue('createSubstation', { name: 'South', place })
    await tlc.sync()

    expect(tlc.workspace.outbox.parked().map(entry => entry.refusal.code)).toEqual(Array(5).fill(code))
    expect(tlc.workspace.outbox.waiting()).toEqual([])
    expect((await truth()).applied.has(later)).toBe(true)
  }
)

test.each(['sync', 'upload'])('work saved during a running %s is sent with no further prompt', async during => {
  await inspect({ photos: [inspector.newPhoto()] })
  let isSaved = false
  inspector.network = async (deliver, name) => {
    const reply = await deliver()
    if (name === during && !isSaved) isSaved = !!(await inspect({ photos: [inspector.newPhoto()] }))

    return reply
  }
  const loop = startSyncLoop(inspector.workspace, inspector.transport, { onActivity() {}, onRefused() {} })

  await vi.waitFor(async () => expect((await truth()).photos.filter(photo => photo.isUploaded)).toHaveLength(2), 20_000)
  await loop.stop()
})

test('0,0 is never recorded as a position, and a decimal comma is read as a point', async () => {
  const zero = { lat: 0, lon: 0 }
  await inspect({ photos: [{ ...inspector.newPhoto(), place: zero }], position: { ...zero, accuracyM: 5, at: 0 } })
  await inspector.sync()

  expect(await truth()).toMatchObject({ inspections: [{ lat: null, lon: null }], photos: [{ lat: null, lon: null }] })
  await expect(tlc.workspace.issue('createSubstation', { name: 'Nowhere', place: zero })).rejects.toThrow('0, 0')
  expect(['49,9566', '-77,5', '49.9566'].map(parseDecimal)).toEqual([49.9566, -77.5, 49.9566])
})

test('a refused pole shows its reason, and its correction brings along what depended on it', async () => {
  const { lineId } = firstPole(tlc)
  await otherTlc.workspace.issue('addPoles', { lineId, poles: [{ number: '4a', place }] })
  await otherTlc.sync()
  const id = await tlc.workspace.issue('addPoles', { lineId, poles: [{ number: ' 4A', place }] })
  await tlc.workspace.issue('movePole', { afterPoleId: null, poleId: `${id}-0` })
  await tlc.sync()

  expect(tlc.workspace.entryOf(`${id}-0`).refusal.code).toBe('duplicate_pole_number')
  expect(tlc.workspace.outbox.parked()).toHaveLength(2)
  await tlc.workspace.retry(id, { lineId, poles: [{ number: '4B', place }] })
  await tlc.sync()
  expect(tlc.workspace.outbox.parked()).toEqual([])
  expect((await truth()).poles.find(pole => pole.number === '4B').position < 'a0').toBe(true)
})

test('after a restore, phones send again what was lost, in whatever order they come back', async () => {
  await world.backUp()
  const move = device => moveOn(device.workspace.records.all('repairs')[0])
  const steps = [
    () => inspect({ photos: [inspector.newPhoto()] }),
    () => tlc.workspace.issue('assignRepairs', { assigneeId: lineman.user.id, moves: [move(tlc)] }),
    () => lineman.workspace.issue('startRepair', move(lineman)),
    () =>
      lineman.workspace.issue('completeRepair', { ...move(lineman), note: 'Replaced', photos: [lineman.newPhoto()] }),
    () => otherTlc.workspace.issue('verifyRepair', move(otherTlc))
  ]
  for (const step of steps) await step().then(syncAll)
  await world.restore()
  await expect(tlc.sync()).rejects.toMatchObject({ code: 'unauthenticated' })
  for (const device of world.devices) device.token = await world.signIn(device.user)
  for (let round = 0; round < 4; round++) for (const device of [otherTlc, lineman, tlc, inspector]) await device.sync()

  const restored = await truth()
  expect(restored.repairs).toMatchObject([{ doneNote: 'Replaced', status: 'verified' }])
  expect(restored.photos.map(photo => photo.isUploaded)).toEqual([true, true])
})

test('after a restore, an edit that is sent again does not pass for one made after seeing a later edit', async () => {
  const { lineId } = firstPole(tlc)
  await world.backUp()
  // Takes the counter, and so what the first edit says that it saw, past the values that follow the restore.
  for (let count = 0; count < 10; count++) await inspect()
  await syncAll()
  await tlc.workspace.issue('editLine', { changes: { name: 'Earlier' }, lineId })
  await tlc.sync()
  world.pass(SECOND)
  await otherTlc.workspace.issue('editLine', { changes: { name: 'Later' }, lineId })
  await otherTlc.sync()
  await world.restore()
  for (const device of [otherTlc, tlc]) {
    device.token = await world.signIn(device.user)
    await device.sync()
  }

  expect(tlc.workspace.outbox.waiting()).toEqual([])
  expect((await truth()).lines.find(line => line.id === lineId).name).toBe('Later')
})

test('a pull that is older than the copy before it takes back nothing that is on screen', async () => {
  const { lineId } = firstPole(tlc)
  const rename = name => tlc.workspace.issue('editLine', { changes: { name }, lineId }).then(() => tlc.sync())
  const shownName = () => inspector.workspace.records.get('lines', lineId).name
  let outdated
  inspector.disk.store('records').clear()
  await inspector.launch()
  inspector.network = async (deliver, name, request) => {
    if (name !== 'sync') return deliver()
    if (outdated) {
      expect(shownName()).toBe('Newer')

      return outdated
    }
    const reply = await deliver()
    await rename('Older')
    outdated = await inspector.direct.sync({ ...request, cursor: reply.cursor })
    await rename('Newer')

    return reply
  }
  await inspector.syncRecords()

  expect(inspector.workspace.confirmed.cursor()).toBe(outdated.cursor)
  expect(shownName()).toBe('Newer')
})

test('a photo that follows its command by weeks is still kept for a restore', async () => {
  await inspect({ photos: [inspector.newPhoto()] })
  await inspector.syncRecords()
  world.pass(20 * DAY)
  await world.backUp()
  await inspector.sync()
  await world.restore()
  inspector.token = await world.signIn(inspector.user)
  await inspector.sync()

  expect((await truth()).photos).toMatchObject([{ isUploaded: true }])
})

test('a photo that made room just before a kill shows as lost when a restore calls for it', async () => {
  const photo = inspector.newPhoto()
  await world.backUp()
  await inspect({ photos: [photo] })
  await inspector.sync()
  // The file went, and the note of that was never written.
  inspector.disk.files.delete(photo.id)
  await world.restore()
  inspector.token = await world.signIn(inspector.user)
  await inspector.sync()

  expect((await truth()).photos).toMatchObject([{ fileFailure: 'lost', isUploaded: false }])
})

test('a week of 3,000 inspections comes back after a restore, and none of its photos was let go', async () => {
  await world.backUp()
  for (let count = 0; count < 3000; count++) await inspect({ photos: [inspector.newPhoto(), inspector.newPhoto()] })
  await inspector.syncRecords()
  // In place of 6,000 uploads.
  const { confirmed, uploads } = inspector.workspace
  for (const { id } of uploads.unsent()) await uploads.settle(id, confirmed.epoch(), world.now())
  world.pass(7 * DAY - SECOND)
  await inspector.syncRecords()
  await world.restore()
  inspector.token = await world.signIn(inspector.user)
  await inspector.syncRecords()

  expect((await truth()).inspections).toHaveLength(3000)
  expect(uploads.unsent().filter(file => inspector.disk.files.has(file.id))).toHaveLength(6000)
}, 120_000)

test('a long log is folded into the buckets without loss, wherever the app dies', async () => {
  const { lineId } = firstPole(tlc)
  for (const batch of ['a', 'b', 'c', 'd', 'e', 'f']) {
    const poles = Array.from({ length: 1000 }, (_, index) => ({ number: batch + index, place }))
    await tlc.workspace.issue('addPoles', { lineId, poles })
  }
  await tlc.sync()
  for (let writes = 0; inspector.run.writesLeft < 0 || writes === 0; writes++) {
    await inspector.launch()
    inspector.run.writesLeft = writes
    await inspector.sync().catch(() => undefined)
  }
  await inspector.launch()

  checkAgreement(inspector, await truth())
  expect([...tlc.disk.store('records').keys()].filter(key => key.includes('/log/'))).toEqual([])
})

test('data saved by a newer release is left untouched', async () => {
  await inspect()
  inspector.disk.store('outbox').set('format', '99')

  await expect(inspector.launch()).rejects.toThrow('newer version')
  expect([...inspector.disk.store('outbox').keys()].filter(key => key.startsWith('command/'))).toHaveLength(1)
})

test('a phone whose work the server has no room for still receives, and keeps that work', async () => {
  const { database } = world.server.services
  const id = await inspect()
  await tlc.workspace.issue('renameCompany', { name: 'Renamed' })
  await tlc.sync()
  await database
    .insertInto('trials')
    .values({ companyId: world.companyId, recordBytes: TRIAL_LIMITS.recordBytes })
    .execute()

  await expect(inspector.sync()).rejects.toMatchObject({ code: 'storage_full' })
  expect(inspector.workspace.records.get('companies', world.companyId).name).toBe('Renamed')
  await database.deleteFrom('trials').execute()
  await inspector.sync()
  expect((await truth()).inspections.map(each => each.id)).toContain(id)
})

import assert from 'node:assert/strict'
import { join } from 'node:path'

import { fromTable } from '@pli/domain/sync/tables'

import { backUp } from '../../server/backup/backUp'
import { restoreBackup } from '../../server/backup/restoreBackup'
import { createRandom } from '../../server/sample/random'
import { startTestServer } from '../../server/testing/startTestServer'
import { purgeDeleted } from '../../server/useCases/purgeDeleted'
import { checkOrder, checkRecords } from './checks'
import { createDevice } from './device'
import { createModel, DAY, lostSpan, noteFileFailure, noteResult, noteUpload, purge, put } from './model'
import { checkNothingUnseenIsUndone } from './promises'
import { createStaff } from './staff'
import { SIMULATED } from './subjects'
import { CREW } from './subjects/repairMoves'

const CAST = ['tlc', 'tlc', 'inspector', 'inspector', 'lineman', 'contractor']

function firstAssets(random) {
  const place = { lat: 40.5, lon: -77.5 }
  const line = name => ({ endSubstationId: null, inspectorIds: [], name, startSubstationId: null, voltageKv: 138 })

  return [
    { id: random.id(), input: { name: 'North', place }, type: 'createSubstation' },
    ...['Ridge', 'Valley'].flatMap(name => {
      const lineId = random.id()
      const poles = ['1', '2', '3'].map(number => ({ number, place }))

      return [
        { id: lineId, input: line(name), type: 'createLine' },
        { id: random.id(), input: { lineId, poles }, type: 'addPoles' }
      ]
    })
  ]
}

/** A real server with one company, and its model: two lines, six people, and a phone each. The lineman has two. */
export async function createWorld(seed) {
  const random = createRandom(seed)
  let time = Date.UTC(2027, 0, 4)
  let backups = 0
  const clock = () => time
  const server = await startTestServer({ now: clock })
  const founder = await server.createCompany()
  const { companyId } = founder
  const users = [founder]
  for (const [index, role] of CAST.slice(1).entries()) users.push(await server.join(founder, role, `${role} ${index}`))

  const model = createModel()
  put(model, 'companies', { criticalDays: 1, id: companyId, majorDays: 30 })
  for (const [index, { id }] of users.entries()) {
    const crew = CREW.includes(CAST[index]) ? 'Crew 1' : null
    if (crew) await founder.call('PATCH', `/members/${id}`, { crew })
    put(model, 'members', { crew, id, joinedAt: time, removedAt: null, role: CAST[index] })
    if (index > 0 && CAST[index] !== 'inspector') model.roleChanges.set(id, [{ role: 'inspector', until: time }])
  }
  const assets = firstAssets(random)
  await founder.sync(assets)
  for (const { id, input, type } of assets) SIMULATED[type].apply(model, input, { at: time, id, userId: founder.id })

  const devices = []
  for (const user of [...users, users[4]]) await addDevice(user)

  async function addDevice(user) {
    const device = await createDevice({ clock, newId: random.id, serverUrl: server.url, user })
    devices.push(Object.assign(device, { name: `${user.account.name} (phone ${devices.length})`, saved: [] }))

    return device
  }

  async function purgeBoth() {
    await purgeDeleted(server.services)
    purge(world.model, time)
  }

  const world = {
    /** What users did, by command id. */
    actions: new Map(),
    /** The latest backup that phones could still make good, and the model of that moment. */
    backup: undefined,
    async backUp() {
      world.backup = { folder: join(server.dataDir, `backup-${backups++}`), model: structuredClone(world.model) }
      await backUp(server.services.settings, world.backup.folder)
    },
    companyId,
    devices,
    /** The files that the server has held, even if a restore lost them. */
    everUploaded: new Set(),
    /** Requests that the network is still holding. */
    held: [],
    /** A new inspector, with a phone. */
    async hire() {
      return addDevice(await staff.hire(`newcomer ${devices.length}`))
    },
    /** Between a restore and the confirmation of the members. */
    isWaiting: false,
    /** The time of the last write that the latest restore kept. */
    lostSince: 0,
    manage: (user, role?) => staff.manage(user, role),
    model,
    /** Brings the model up to an answer that the server just gave, and holds the answer against it. */
    noteAnswer({ args, name, phoneTime }, answer) {
      assert.ok(!world.isWaiting || name === 'isReachable', 'A phone got through before the members were confirmed')
      if (name === 'upload') world.everUploaded.add(args[1])
      if (name === 'upload') noteUpload(world.model, args[0], args[1], time)
      if (name === 'reportFailure') noteFileFailure(world.model, ...args)
      if (name === 'fetchPage') checkRecords(world.model, args[0].kind, fromTable(args[0].kind, answer))
      if (name !== 'sync') return
      for (const result of answer.results) {
        const action = world.actions.get(result.id)
        const { deviceId, id, made, type, userId } = action
        // Discarding a refused pole gives those that followed it another place.
        const { afterPoleId } = args[0].commands.find(command => command.id === id).input
        const input = action.input.afterPoleId ? { ...action.input, afterPoleId } : action.input
        checkOrder(world.model, world.actions, action)
        action.outcomes.add(result.outcome)
        // The server can know only how long before sending it was made, by the phone's clock.
        const at = time - Math.max(0, phoneTime - made.phoneTime)
        // What a phone had seen before a restore says nothing about the records of today, and a phone that
        // has lost its copy cannot tell whether there was one.
        const seen = made.epoch === answer.epoch && args[0].epoch !== null ? made.cursor : 0
        action.isBlind = seen === 0
        const act = { at, clockOffset: time - phoneTime, counter: result.counter, deviceId, id, seen, userId }
        const lost = seen === 0 ? lostSpan(world.model, time) : undefined
        noteResult(world.model, { command: SIMULATED[type], input, type }, { ...act, lost }, result)
      }
      for (const repair of answer.changes.repairs ? fromTable('repairs', answer.changes.repairs) : []) {
        checkNothingUnseenIsUndone(world, repair)
      }
      for (const [kind, table] of Object.entries(answer.changes))
        checkRecords(world.model, kind, fromTable(kind, table))
    },
    /** Call it after each request, before time passes. */
    async noteWrites() {
      const { counter } = await server.services.database
        .selectFrom('counters')
        .select('counter')
        .executeTakeFirstOrThrow()
      if (counter !== world.model.writes.at(-1)?.counter) world.model.writes.push({ at: time, counter })
    },
    now: clock,
    pass(ms) {
      time += Math.round(ms)
    },
    /** Longer than phones keep what they delivered, so no earlier backup can be made good. */
    async passDays(days) {
      world.pass(days * DAY)
      world.backup = undefined
      await purgeBoth()
    },
    purge: () => world.passDays(31),
    random,
    // A server purges when it starts.
    restart: () => server.restart().then(purgeBoth),
    async restore(whileWaiting?) {
      const before = world.model.records.members
      await server.restart({ whileStopped: () => restoreBackup(server.services.settings, world.backup.folder) })
      world.model = structuredClone(world.backup.model)
      world.lostSince = world.model.writes.at(-1).at
      world.model.lostSince = world.lostSince
      await purgeBoth()
      world.isWaiting = true
      await whileWaiting?.()
      await staff.confirm(before)
      world.isWaiting = false
    },
    server,
    signIn: user => staff.signIn(user),
    users
  }
  const staff = createStaff(world, founder)
  await world.noteWrites()

  return world
}

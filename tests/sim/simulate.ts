import assert from 'node:assert/strict'

import { KINDS } from '@pli/domain/sync/tables'
import { MINUTE } from '@pli/domain/time'

import {
  checkAgreement,
  checkAppliedOnce,
  checkDelivery,
  checkLifeCycles,
  checkModel,
  checkStoredFiles,
  readServer
} from './checks'
import { createDriver } from './driver'
import { mishaps, networkFaults, setClockWrong } from './faults'
import { checkAuthorsAreTold } from './promises'
import { SIMULATED } from './subjects'
import { createWorld } from './world'

const STEPS = 70
const CONTESTED = Object.keys(SIMULATED).filter(type => SIMULATED[type].isContested)

/** Days of work, on bad networks and with bad luck. */
async function play(world, driver) {
  const { devices, random } = world
  const [faults, troubles] = [networkFaults(world, driver), mishaps(world, driver)]
  const oneIn = count => random.between(0, count) < 1
  // Each history has a few kinds of mishap often, since all kinds at once mostly undo each other's effects.
  const frequent = Array.from({ length: 3 }, () => random.pick(Object.keys(troubles)))
  if (oneIn(3)) frequent.push('restores')

  function sync(device) {
    if (oneIn(2)) return driver.sync(device)
    const fault = random.pick(Object.keys(faults))
    driver.count(fault)

    return driver.sync(device, faults[fault](device))
  }

  async function work(device) {
    if (oneIn(2)) await sync(device)
    for (let burst = random.pick([1, 2, 3, 4]); burst > 0; burst--) await driver.act(device)
    if (oneIn(2)) await sync(device)
  }

  /** Both coordinators change the same thing, knowing of each other or not. */
  async function race() {
    const type = random.pick(CONTESTED)
    const [first, second] = random.pick([devices.slice(0, 2), devices.slice(0, 2).reverse()])
    for (const device of [first, second]) {
      if (oneIn(2)) await sync(device)
      await driver.act(device, type)
      // A clock that jumps before the edit is sent gives it a wrong time, which no server can correct.
      if (oneIn(4)) setClockWrong(device, random)
      if (oneIn(2)) await sync(device)
    }
  }

  /** Enough records that a pull takes two pages and phones fold their logs. Deleted again, they are in nobody's way. */
  async function importByMistake([device]) {
    const issue = (type, input, id = random.id()) =>
      driver.attempt(device, () => driver.issue(device, { files: [], id, input, type }))
    const line = { endSubstationId: null, inspectorIds: [], name: 'Imported', startSubstationId: null, voltageKv: 69 }
    const poles = Array.from({ length: 900 }, (_, index) => ({ number: String(index), place: { lat: 41, lon: -77 } }))
    driver.count('largeImports')
    for (const lineId of Array.from({ length: 6 }, random.id)) {
      await issue('createLine', line, lineId)
      await issue('addPoles', { lineId, poles })
      await issue('deleteLine', { lineId })
    }
  }

  async function tendParked(device) {
    const id = device.workspace.outbox.parked()[0]?.command.id
    if (id) await (oneIn(3) ? driver.discard(device, id) : driver.attempt(device, () => device.workspace.retry(id)))
  }

  async function meetMishap() {
    const mishap = random.pick(oneIn(3) ? Object.keys(troubles) : frequent)
    driver.count(mishap)
    await troubles[mishap]()
  }

  for (const device of devices) if (oneIn(2)) setClockWrong(device, random)
  for (const device of devices) if (!oneIn(4)) await sync(device)
  if (frequent.includes('restores')) await world.backUp()
  // It makes a history several times as slow, so few have one, and late.
  const importStep = oneIn(16) ? STEPS - 20 : undefined
  for (let step = 0; step < STEPS; step++) {
    if (step === importStep) await importByMistake(devices)
    const device = random.pick(devices)
    const roll = random.between(0, 100)
    world.pass(random.between(0, 3 * MINUTE))
    if (oneIn(8)) device.run.writesLeft = Math.floor(random.between(0, 9))
    if (oneIn(4)) device.disk.isFull = false

    if (roll < 73) await work(device)
    else if (roll < 83) await race()
    else if (roll < 87) await deliverHeld(world.held.splice(0, 1))
    else if (roll < 90) await tendParked(device)
    else await meetMishap()
  }
}

async function deliverHeld(requests) {
  for (const deliver of requests) await deliver().catch(() => undefined)
}

/** Good signal for all, until nobody has anything more to send or to learn. */
async function syncUntilQuiet({ devices }, driver) {
  for (let before, round = 0; round < 12; round++) {
    for (const device of devices) {
      // Reading is what finds a damaged bucket.
      if (device.isDamaged) for (const kind of KINDS) device.workspace.records.all(kind)
      await driver.sync(device)
    }
    const state = JSON.stringify(
      devices.map(({ token, workspace }) => [token, workspace.confirmed.cursor(), workspace.outbox.waiting().length])
    )
    if (state === before) return
    before = state
  }
  throw new Error('Syncing does not come to rest')
}

/** All troubles end, and users retry the files that failed. */
async function settle(world, driver) {
  for (const device of world.devices) {
    const { disk, run, workspace } = device
    ;[device.cannotUpload, disk.isFull, run.writesLeft] = [false, false, Infinity]
    for (const file of workspace.uploads.unsent()) if (file.hasFailed) await workspace.retryUpload(file.id)
  }
  await deliverHeld(world.held)
  // Long enough for each file's next retry.
  world.pass(4 * MINUTE)
  await syncUntilQuiet(world, driver)
  if (world.devices.some(device => device.workspace.outbox.waiting().length > 0)) {
    // After a restore, a command can wait for something that nobody holds any more. In the end it is parked.
    await world.passDays(37)
    await syncUntilQuiet(world, driver)
  }
}

async function checkEnd(world, driver) {
  const { companyId, devices, model, server } = world
  const truth = await readServer(server.services, companyId)
  checkModel(model, truth)
  checkAppliedOnce(truth)
  checkLifeCycles(truth)
  await checkStoredFiles(server.services, companyId, truth)
  for (const device of devices) {
    if (model.records.members.get(device.user.id).removedAt !== null) {
      assert.equal(device.workspace.records.all('lines').length + device.workspace.outbox.all().length, 0)
      continue
    }
    checkDelivery(device, truth)
    for (const { command } of device.workspace.outbox.parked()) {
      driver.count('parked')
      await driver.discard(device, command.id)
    }
    checkAgreement(device, truth)
    await device.launch()
    checkAuthorsAreTold(device, world)
    checkAgreement(device, truth)
  }
  for (const id of model.applied.keys()) driver.count(world.actions.get(id).type)
  driver.count('lostFiles', [...truth.photos, ...truth.documents].filter(record => record.fileFailure).length)
  driver.count('staleMoves', truth.events.filter(event => event.isStale).length)
}

/** Runs one seeded history, and checks it. Returns how often each thing happened, and each command was applied. */
export async function simulate(seed) {
  const world = await createWorld(seed)
  const driver = createDriver(world)
  try {
    await play(world, driver)
    await settle(world, driver)
    await checkEnd(world, driver)

    return driver.tally
  } catch (error) {
    throw new Error(`Seed ${seed} failed. Run it again with: npm run test:sim -- --from ${seed} --seeds 1`, {
      cause: error
    })
  } finally {
    await world.server.close()
  }
}

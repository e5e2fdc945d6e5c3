import assert from 'node:assert/strict'

import { Unreachable } from '@api/http'
import { isRefusal, Refusal } from '@pli/domain/api/errors'
import { ROLES } from '@pli/domain/members/rights'
import { KINDS } from '@pli/domain/sync/tables'
import { DAY, MINUTE } from '@pli/domain/time'

import { chooseAction } from './actions'
import {
  checkAgreement,
  checkAppliedOnce,
  checkBulkHazards,
  checkDelivery,
  checkLifeCycles,
  checkOwnEvidence,
  readServer
} from './checks'
import { Killed } from './disk'
import { createWorld } from './world'

const STEPS = 70
const lost = () => Promise.reject(new Unreachable())

/** Runs one seeded history of work and mishaps, and checks how it ends. Returns how often each thing happened. */
export async function simulate(seed) {
  const world = await createWorld(seed)
  const { devices, random, server } = world
  const tally = {}
  const count = name => (tally[name] = (tally[name] ?? 0) + 1)
  const upTo = most => Math.floor(random.between(0, most + 1))
  const anyDevice = () => random.pick(devices)

  /** Meets a failure as the app does. Anything unforeseen fails the run. */
  async function attempt(device, work) {
    try {
      await work()
    } catch (error) {
      if (isRefusal(error, 'unauthenticated')) device.token = await world.signIn(device.user)
      else if (isRefusal(error, 'member_removed')) await wipe(device)
      else if (!(error instanceof Unreachable || error instanceof Killed || /No space/.test(error.message))) throw error
    }
    if (device.run.isKilled) {
      count('kills')
      device.disk.isFull = false
      await device.launch()
    }
    checkOwnEvidence(device)
  }

  async function wipe(device) {
    await device.erase()
    Object.assign(device, { fileIds: new Set(), saved: [] }).disk.isFull = false
    await device.launch()
  }

  async function issue(device) {
    const [type, input, options] = chooseAction(device, random) ?? []
    if (!type) return
    // The device's own refusal is shown at once, so nothing was saved.
    const id = await device.workspace
      .issue(type, input, options)
      .catch(error => (error instanceof Refusal ? null : Promise.reject(error)))
    if (!id) return
    count('actions')
    device.saved.push({ id, input, type })
    for (const file of device.workspace.outbox.get(id).attachments) device.fileIds.add(file.id)
  }

  const FAULTS = {
    delayedReplies: device => async deliver => {
      const reply = await deliver()
      // The user goes on working, and others sync, before the reply arrives.
      await issue(device)
      await sync(random.pick(devices.filter(other => other !== device)))

      return reply
    },
    delayedRequests: () => deliver => {
      world.held.push(deliver)

      return lost()
    },
    droppedReplies: () => deliver => deliver().then(lost),
    droppedRequests: () => lost,
    repeatedRequests: () => deliver => deliver().then(deliver)
  }

  function sync(device, fault?) {
    let callsLeft = fault ? upTo(2) : -1
    // Pages are fetched several at once, so only the faults that draw no random numbers may strike them.
    const strikes = name => (name === 'sync' || fault !== 'delayedReplies') && callsLeft-- === 0
    device.network = (deliver, name) => (strikes(name) && count(fault) ? FAULTS[fault](device)(deliver) : deliver())

    return attempt(device, () => device.syncRecords().then(device.syncFiles))
  }

  function damage(device) {
    const records = device.disk.store('records')
    const key = random.pick(
      [...records.keys()].filter(each => !each.includes('/members/')).sort((a, b) => a.localeCompare(b))
    )
    if (upTo(1)) records.delete(key)
    else if (key) records.set(key, records.get(key).slice(0, 20))
    Object.assign(device, { isDamaged: true }).disk.isFull = false

    return device.launch()
  }

  const MISHAPS = {
    backups: () => world.backUp(),
    clockChanges: () => (anyDevice().skew = Math.round(random.between(-3, 3) * DAY)),
    damagedStores: () => damage(anyDevice()),
    expiredTokens: () => (anyDevice().token = 'expired'),
    fullDisks: () => (anyDevice().disk.isFull = true),
    purges: () => world.purge(),
    removals: () => world.manage('DELETE', random.pick(world.users.slice(1))),
    restarts: () => server.restart(),
    restores: () => world.restore(),
    roleChanges: () => world.manage('PATCH', random.pick(world.users.slice(1)), { role: random.pick(ROLES) })
  }

  async function step() {
    const device = anyDevice()
    const roll = random.between(0, 100)
    world.pass(random.between(0, 3 * MINUTE))
    if (upTo(7) === 0) device.run.writesLeft = upTo(8)
    if (upTo(3) === 0) device.disk.isFull = false

    if (roll < 83) {
      const anyFault = () => (upTo(1) ? random.pick(Object.keys(FAULTS)) : undefined)
      if (upTo(1)) await sync(device, anyFault())
      for (let burst = upTo(3); burst >= 0; burst--) await attempt(device, () => issue(device))
      if (upTo(1)) await sync(device, anyFault())
    } else if (roll < 87) {
      await world.held
        .shift()?.()
        .catch(() => undefined)
    } else if (roll < 90) {
      const parked = device.workspace.outbox.parked()[0]
      if (parked) await attempt(device, () => device.workspace.retry(parked.command.id))
    } else {
      const drawn = random.pick(Object.keys(MISHAPS))
      const mishap = drawn === 'restores' && !world.backup ? 'backups' : drawn
      count(mishap)
      await MISHAPS[mishap]()
    }
  }

  /** Good signal for all, until nobody has anything more to send or to learn. */
  async function settle() {
    for (let before, round = 0; round < 12; round++) {
      for (const device of devices) {
        // Reading is what finds a damaged bucket.
        if (device.isDamaged) for (const kind of KINDS) device.workspace.records.all(kind)
        await sync(device)
      }
      const state = JSON.stringify(
        devices.map(({ token, workspace }) => [token, workspace.confirmed.cursor(), workspace.outbox.waiting().length])
      )
      if (state === before) return
      before = state
    }
    throw new Error('Syncing does not come to rest')
  }

  try {
    for (const device of devices) if (upTo(3)) await sync(device)
    if (upTo(2) === 0) await world.backUp()
    for (let index = 0; index < STEPS; index++) await step()

    for (const { disk, run } of devices) [disk.isFull, run.writesLeft] = [false, Infinity]
    for (const deliver of world.held) await deliver().catch(() => undefined)
    // Long enough for each file's next retry.
    world.pass(4 * MINUTE)
    await settle()
    if (devices.some(device => device.workspace.outbox.waiting().length > 0)) {
      // After a restore, a command can wait for something that nobody holds any more. In the end it is parked.
      world.pass(37 * DAY)
      await settle()
    }

    const truth = await readServer(server.services, world.companyId)
    checkAppliedOnce(truth)
    checkLifeCycles(truth)
    checkBulkHazards(truth.hazards, devices)
    for (const device of devices) {
      if (truth.members.find(member => member.id === device.user.id).removedAt !== null) {
        assert.equal(device.workspace.records.all('lines').length + device.workspace.outbox.all().length, 0)
        continue
      }
      checkDelivery(device, truth)
      for (const { command } of device.workspace.outbox.parked()) {
        count('parked')
        await device.workspace.discard(command.id)
      }
      checkAgreement(device, truth)
      await device.launch()
      checkAgreement(device, truth)
    }
    tally.verified = truth.repairs.filter(repair => repair.status === 'verified').length
    tally.staleMoves = truth.events.filter(event => event.isStale).length

    return tally
  } catch (error) {
    throw new Error(`Seed ${seed} failed. Run it again with: npm run test:sim -- --from ${seed} --seeds 1`, {
      cause: error
    })
  } finally {
    await server.close()
  }
}

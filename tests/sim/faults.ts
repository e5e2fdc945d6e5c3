import { Unreachable } from '@api/http'
import { ROLES } from '@pli/domain/members/rights'
import { DAY, MINUTE } from '@pli/domain/time'

import { chooseAction } from './user'

/** The ids of members and of the company, and so their buckets, are not the same from run to run. */
const BUCKET = /\/(?!log|members|companies)\w+\//

const lost = () => Promise.reject(new Unreachable())

export function setClockWrong(device, random) {
  device.skew = Math.round(random.between(-3, 3) * DAY)
}

/** For each way in which a network fails, a function that gives such a network for one sync of one phone. */
export function networkFaults(world, driver) {
  const { devices, random } = world
  const otherThan = (device, among = devices) => random.pick(among.filter(other => other !== device))

  /** Strikes one of the first three requests that it can. */
  function once(strike, canStrike = _name => true) {
    let callsLeft = random.pick([0, 0, 1, 2])

    return (deliver, name) => (canStrike(name) && callsLeft-- === 0 ? strike(deliver) : deliver())
  }

  /** The user goes on working, and another phone syncs, before the reply arrives. */
  async function delayReply(device, deliver) {
    const reply = await deliver()
    await driver.issue(device, chooseAction(device, random))
    await driver.sync(otherThan(device))

    return reply
  }

  function holdRequest(deliver) {
    world.held.push(deliver)

    return lost()
  }

  /** The pull that follows a fresh copy is answered as of a moment before the pages were read, as a cache might. */
  function outdatedPulls(device) {
    const coordinator = otherThan(device, devices.slice(0, 2))
    const edit = () => driver.act(coordinator, 'setDueDays').then(() => driver.sync(coordinator))
    let outdated

    return async (deliver, name, request) => {
      if (name !== 'sync') return deliver()
      const reply = outdated ?? (await deliver())
      outdated = undefined
      if (!reply.copy) return reply
      await edit()
      outdated = await device.direct.sync({ ...request, commands: [], cursor: reply.cursor, epoch: reply.epoch })
      await world.noteWrites()
      await edit()

      return reply
    }
  }

  return {
    // Pages are fetched several at once, so a fault that draws random numbers must leave them alone.
    delayedReplies: device =>
      once(
        deliver => delayReply(device, deliver),
        name => name === 'sync'
      ),
    delayedRequests: () => once(holdRequest),
    droppedReplies: () => once(deliver => deliver().then(lost)),
    droppedRequests: () => once(lost),
    outdatedPulls,
    repeatedRequests: () => once(deliver => deliver().then(deliver))
  }
}

/** What else goes wrong, with phones, the server and the staff. */
export function mishaps(world, driver) {
  const { devices, random } = world
  const anyDevice = () => random.pick(devices)

  function damage(device) {
    const records = device.disk.store('records')
    const part = random.pick([/^current|^incoming/, /\/log\//, BUCKET, BUCKET, BUCKET])
    const keys = [...records.keys()].filter(key => part.test(key))
    const key = random.pick(keys.sort((a, b) => (a < b ? -1 : 1)))
    if (random.pick([true, false])) records.delete(key)
    else if (key) records.set(key, records.get(key).slice(0, 20))
    device.isDamaged = true

    return driver.relaunch(device).then(() => random.pick([true, false]) && driver.sync(device))
  }

  /** Two at most, who set to work at once. */
  async function hire() {
    if (devices.filter(device => !world.users.includes(device.user)).length === 2) return
    const device = await world.hire()
    driver.watch(device)
    await world.manage(device.user, random.pick(ROLES))
    await driver.sync(device)
    await driver.act(device)
    await driver.sync(device)
  }

  async function runShortOfSpace() {
    const device = random.pick(devices.filter(each => each.disk.files.size > 0)) ?? anyDevice()
    device.wasShortOfSpace = true
    await driver.sync(device)
    device.disk.roomForFiles = random.pick([0, 2])
    await driver.sync(device)
  }

  /** Something that the backup lacks happens first. The founder's phone may or may not hear of it. */
  async function restore() {
    const member = random.pick(world.users.slice(1))
    const changes = [runShortOfSpace, () => world.manage(member), () => world.manage(member, random.pick(ROLES))]
    await hire()
    await random.pick(changes)()
    if (random.pick([true, true, false])) await driver.sync(devices[0])
    await world.restore(async () => {
      // The first sync only signs in.
      for (const device of [devices.find(each => each.user === member), anyDevice()]) {
        await driver.sync(device)
        await driver.act(device)
        await driver.sync(device)
      }
    })
  }

  return {
    backups: () => world.backUp(),
    // Enough signal for records, and never for a file.
    brokenUploads: () => devices.forEach(device => (device.cannotUpload = random.pick([true, false]))),
    clockChanges: () => setClockWrong(anyDevice(), random),
    async damagedStores() {
      for (const device of [anyDevice(), anyDevice()]) await damage(device)
    },
    expiredTokens: () => (anyDevice().token = 'expired'),
    fullDisks: () => (anyDevice().disk.isFull = true),
    newcomers: hire,
    purges: () => world.purge(),
    quietWeeks: () => world.passDays(14),
    removals: () => world.manage(random.pick(world.users.slice(1))),
    restarts: () => world.restart(),
    restores: () => (world.backup ? restore() : world.backUp()),
    async roleChanges() {
      const device = random.pick(devices.slice(1))
      // So that work of the old role is still queued.
      await driver.act(device)
      world.pass(MINUTE)
      await world.manage(device.user, random.pick(ROLES))
    },
    shortSpace: runShortOfSpace
  }
}

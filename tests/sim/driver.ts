import { Unreachable } from '@api/http'
import { isRefusal, Refusal } from '@pli/domain/api/errors'
import { SECOND } from '@pli/domain/time'

import { checkKeptFiles, checkNothingGoesBack, checkOwnEvidence, checkUpToDate } from './checks'
import { Killed } from './disk'
import { shownBy } from './promises'
import { chooseAction } from './user'

const perfectNetwork = (deliver, _name, _request) => deliver()

/** Works the phones as the app and its users would, and checks after each step what must hold at every moment. */
export function createDriver(world) {
  const { devices, random } = world
  const tally = {}
  const count = (name, by = 1) => (tally[name] = (tally[name] ?? 0) + by)
  // A check that fails within a request would pass for a failed request, so it is thrown once the step is over.
  let failure

  function checkLater(check) {
    try {
      check()
    } catch (error) {
      failure ??= error
    }
  }

  function watch(device) {
    // Looking at every record reads every bucket, so the other phones are left to read theirs when they need them.
    device.isWatched = random.pick([true, false])
    device.onRequest = (name, ...args) => {
      const request = { args, name, phoneTime: world.now() + device.skew }
      if (device.isWatched && name === 'sync') checkLater(() => checkNothingGoesBack(device))

      return async answer => {
        checkLater(() => world.noteAnswer(request, answer))
        await world.noteWrites()

        return answer
      }
    }
  }
  devices.forEach(watch)

  async function relaunch(device) {
    device.disk.isFull = false
    await device.launch()
  }

  async function wipe(device) {
    await device.erase()
    device.saved = []
    await relaunch(device)
  }

  /** Meets a failure as the app does. Anything unforeseen fails the run. */
  async function attempt(device, work) {
    try {
      await work()
    } catch (error) {
      if (isRefusal(error, 'unauthenticated')) device.token = await world.signIn(device.user)
      else if (isRefusal(error, 'member_removed')) await wipe(device)
      else if (world.isWaiting && ['members_unconfirmed', 'unavailable'].includes(error.code)) count('waits')
      else if (!(error instanceof Unreachable || error instanceof Killed || /No space/.test(error.message)))
        failure ??= error
    }
    if (failure) throw failure
    if (device.run.isKilled) {
      count('kills')
      await relaunch(device)
    }
    checkOwnEvidence(device)
    checkKeptFiles(device, world)
    if (device.isWatched) checkNothingGoesBack(device)
  }

  async function issue(device, action) {
    world.pass(random.between(1, 20) * SECOND)
    if (!action) return
    const { confirmed, deviceId } = device.workspace
    const made = { cursor: confirmed.cursor(), epoch: confirmed.epoch(), phoneTime: world.now() + device.skew }
    const userId = device.user.id
    const shown = shownBy(device.workspace, action.input)
    world.actions.set(action.id, { ...structuredClone(action), deviceId, made, outcomes: new Set(), shown, userId })
    try {
      await device.workspace.issue(action.type, action.input, { id: action.id })
    } catch (error) {
      // The phone's own refusal is shown at once, so nothing was saved. A bad input is a mistake in `choose`.
      if (error instanceof Refusal && !isRefusal(error, 'invalid')) return
      throw error
    }
    count('actions')
    world.actions.get(action.id).isSaved = true
    device.saved.push(action)
  }

  return {
    /** The user does something. With `raced`, it is that type of command or nothing. */
    act: (device, raced?) => attempt(device, () => issue(device, chooseAction(device, random, raced))),
    attempt,
    count,
    async discard(device, id) {
      // The files go with it, even if the app dies midway.
      const action = device.saved.find(each => each.id === id)
      device.saved = device.saved.filter(each => each !== action)
      await attempt(device, () => device.workspace.discard(id))
      if (device.workspace.outbox.get(id)) device.saved.push(action)
    },
    issue,
    relaunch,
    sync(device, network = perfectNetwork) {
      let lastPage = Promise.resolve()
      device.network = (deliver, name, request) => {
        if (name === 'upload' && device.cannotUpload) return Promise.reject(new Unreachable())
        if (name !== 'fetchPage') return network(deliver, name, request)
        // Pages are asked for several at once. They are answered in turn, so that a seed always runs the same way.
        const page = lastPage.then(() => network(deliver, name, request))
        lastPage = page.catch(() => undefined)

        return page
      }

      return attempt(device, async () => {
        await device.syncRecords()
        if (network === perfectNetwork && (device.isWatched || device.isDamaged)) checkUpToDate(device, world.model)
        await device.syncFiles()
      })
    },
    tally,
    watch
  }
}

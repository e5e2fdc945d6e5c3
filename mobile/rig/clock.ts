import { setImmediate as nextTurn } from 'node:timers/promises'

import { act } from '@testing-library/react-native'

import { failOnFaults } from './faults'
import { phone } from './phone'
import { areTimersRunning } from './process'

// The phone's time passes only when a test says so, and stands still during real work such as a request. So no test
// depends on the speed of the machine.

const realWork = new Set()
let system

/** Time stands still until this is done. */
export function track(promise) {
  const done = promise.then(
    () => realWork.delete(done),
    () => realWork.delete(done)
  )
  realWork.add(done)

  return promise
}

/** The system's own timer, which runs whatever becomes of the app. */
export function sleep(ms) {
  return new Promise(resolve => system.setTimeout(resolve, ms))
}

function appTimer(kind) {
  return (callback, ms, ...args) => {
    const owner = phone.process
    const id = system[kind](() => {
      if (kind === 'setTimeout') owner?.timers.delete(id)
      if (!owner || areTimersRunning()) callback(...args)
      else owner.overdue.set(id, () => callback(...args))
    }, ms)
    owner?.timers.add(id)

    return id
  }
}

function clearAppTimer(id) {
  system.clearTimeout(id)
  phone.process?.timers.delete(id)
  phone.process?.overdue.delete(id)
}

export function dropTimers({ timers }) {
  for (const id of timers) system.clearTimeout(id)
}

export function startClock() {
  jest.useFakeTimers({ doNotFake: ['clearImmediate', 'nextTick', 'queueMicrotask', 'setImmediate'] })
  system = { clearTimeout, setInterval, setTimeout }
  // Testing Library and Jest know fake timers by the fields of these functions.
  Object.assign(globalThis, {
    cancelAnimationFrame: clearAppTimer,
    clearInterval: Object.assign(id => clearAppTimer(id), clearInterval),
    clearTimeout: Object.assign(id => clearAppTimer(id), clearTimeout),
    requestAnimationFrame: callback => setTimeout(() => callback(performance.now()), 16),
    setInterval: Object.assign(appTimer('setInterval'), setInterval),
    setTimeout: Object.assign(appTimer('setTimeout'), setTimeout)
  })
}

export function stopClock() {
  jest.useRealTimers()
}

/** Runs an event, then draws after each piece of real work until none is left. No time passes. */
export async function settle(event = () => undefined) {
  for (let step = event; step; step = realWork.size > 0 && (() => Promise.race(realWork))) {
    await act(async () => {
      await Promise.resolve(step())
      await nextTurn()
    })
  }
}

/** Lets time pass, and the app catch up. */
export async function wait(ms = 50) {
  let isOver = false
  system.setTimeout(() => (isOver = true), ms)
  await settle()
  while (!isOver) await settle(() => jest.advanceTimersToNextTimer())
  failOnFaults()
}

/** Lets something happen, and the app catch up with it. Gives its result, and lets time pass if that needs any. */
export async function happen(event) {
  let outcome
  await settle(() => {
    new Promise(resolve => resolve(event())).then(
      value => (outcome = { value }),
      error => (outcome = { error })
    )
  })
  for (let steps = 0; !outcome; steps += 1) {
    if (steps === 1000) throw new Error('This never finished. It may wait for a timer that is stopped.')
    await wait(100)
  }
  failOnFaults()
  if ('error' in outcome) throw outcome.error

  return outcome.value
}

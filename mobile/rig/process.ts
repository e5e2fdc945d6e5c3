import { isAndroid, isIos, phone } from './phone'

// The line between the app's JavaScript and the system. Nothing crosses it to a dead process, and what is meant for a
// suspended one waits.

export function newProcess() {
  return {
    /** When iOS last had a reason to let the app run. It finishes that instant's work, short of a request. */
    awakeAt: Date.now(),
    /** Answers and events that wait for the end of a suspension. */
    held: [],
    listeners: new Map(),
    /** Those on screen or being dismissed. */
    modals: 0,
    /** By id, the timers that came due while timers were stopped. */
    overdue: new Map(),
    /** The ids of task events that the app has not finished. */
    runningTasks: new Set(),
    stores: new Map(),
    timers: new Set(),
    /** When Android stops the timers though a task is unfinished. */
    timersKeptUntil: 0,
    /** The options of each location watch, by id. */
    watches: new Map()
  }
}

function isAwake() {
  const { process, task } = phone
  if (isAndroid || phone.isOnScreen || process.runningTasks.size > 0 || task?.isRunning) process.awakeAt = Date.now()

  return process.awakeAt === Date.now()
}

/** Off screen, Android runs timers only while a task's event is unfinished (expo-task-manager's TaskService.java). */
export function areTimersRunning() {
  const { runningTasks, timersKeptUntil } = phone.process

  return isIos ? isAwake() : phone.isOnScreen || (runningTasks.size > 0 && Date.now() < timersKeptUntil)
}

/** Overdue timers go first, which is the worse order for a timer that guards a transfer. */
export function catchUp() {
  const { held, overdue } = phone.process
  for (const [id, fire] of areTimersRunning() ? overdue : []) {
    overdue.delete(id)
    fire()
  }
  if (isAwake()) for (const call of held.splice(0)) call()
}

export function deliver(owner, call) {
  if (!owner || owner !== phone.process) return
  if (isAwake()) call()
  else owner.held.push(call)
}

export const never = () => new Promise(() => undefined)

/** Makes an asynchronous native function. */
export function native(work) {
  return (...args) => {
    const owner = phone.process
    if (!owner) return never()
    // The call may end the app's reason to be awake.
    isAwake()

    return new Promise((resolve, reject) => {
      new Promise(start => start(work(...args))).then(
        value => deliver(owner, () => resolve(value)),
        error => deliver(owner, () => reject(error))
      )
    })
  }
}

export function listen(event, listener) {
  const listeners = phone.process?.listeners ?? new Map()
  const entry = { listener }
  listeners.set(event, (listeners.get(event) ?? new Set()).add(entry))

  return { remove: () => void listeners.get(event).delete(entry) }
}

export function emit(event, payload) {
  const owner = phone.process
  deliver(owner, () => {
    for (const { listener } of new Set(owner.listeners.get(event))) listener(payload)
  })
}

export function setOnScreen(isOnScreen) {
  if (phone.isOnScreen === isOnScreen) return
  if (!isOnScreen) emit(isIos ? 'AppState.change' : 'AppState.blur', 'inactive')
  phone.isOnScreen = isOnScreen
  if (phone.process) catchUp()
  emit('AppState.change', isOnScreen ? 'active' : 'background')
  if (isOnScreen && isAndroid) emit('AppState.focus')
}

// expo-task-manager: EXTaskService.m and TaskService.java. expo-background-task: BackgroundTaskScheduler in Swift and
// Kotlin.

import { randomUUID } from 'node:crypto'

import { fault } from '../faults'
import { phone } from '../phone'
import { catchUp, emit, listen, native } from '../process'

const EVENT_NAME = 'TaskManager.executeTask'
const AVAILABLE = 2
const HEADLESS_TASK_TIMEOUT_MS = 600_000

const registered = () => [phone.task, phone.backgroundTask, phone.wakeTask].filter(Boolean)

/** Resolves to the task's result. Until then iOS lets the app run, and Android runs its timers, for ten minutes. */
export function sendTaskEvent(taskName, body) {
  const eventId = randomUUID()
  const finished = new Promise(resolve => listen(`finished ${eventId}`, resolve))
  if (phone.process.runningTasks.size === 0 || Date.now() >= phone.process.timersKeptUntil) {
    phone.process.timersKeptUntil = Date.now() + HEADLESS_TASK_TIMEOUT_MS
  }
  phone.process.runningTasks.add(eventId)
  if (taskName !== phone.task?.name) phone.process.workerEventId = eventId
  catchUp()
  const appState = phone.isOnScreen ? 'active' : 'background'
  emit(`ExpoTaskManager.${EVENT_NAME}`, { ...body, executionInfo: { appState, eventId, taskName } })

  return finished
}

function unregister(name) {
  // The worker stops when its last task goes.
  const isLast = phone.task?.name !== name && !(phone.backgroundTask && phone.wakeTask)
  if (isLast && phone.process.runningTasks.has(phone.process.workerEventId)) {
    fault('The background task was unregistered while it ran: Android cancels it, and iOS never hears of its end.')
  }
  if (phone.task?.name === name) phone.task = null
  else if (phone.backgroundTask?.name === name) phone.backgroundTask = null
  else if (phone.wakeTask?.name === name) phone.wakeTask = null
  else throw new Error(`Task '${name}' not found`)
}

export const ExpoTaskManager = {
  EVENT_NAME,
  getRegisteredTasksAsync: native(() => registered().map(({ name, options }) => ({ options, taskName: name }))),
  isAvailableAsync: native(() => true),
  isTaskRegisteredAsync: native(name => registered().some(task => task.name === name)),
  notifyTaskFinishedAsync: native((_, { eventId, result }) => {
    emit(`finished ${eventId}`, result)
    phone.process.runningTasks.delete(eventId)
  }),
  unregisterTaskAsync: native(unregister)
}

export const ExpoBackgroundTask = {
  getStatusAsync: native(() => AVAILABLE),
  registerTaskAsync: native((name, options) => {
    phone[name === 'sync' ? 'backgroundTask' : 'wakeTask'] = { name, options }
  }),
  unregisterTaskAsync: native(unregister)
}

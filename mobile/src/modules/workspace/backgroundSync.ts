import * as BackgroundTask from 'expo-background-task'
import * as TaskManager from 'expo-task-manager'
import pLimit from 'p-limit'

import { syncWithoutScreen } from './followSession'
import { useSyncStatus, type SyncStatus } from './syncStatus'

/** The system keeps this name across updates of the app. */
const TASK = 'sync'
/** The least that Android's scheduler is made for. iOS takes it as a hint, and often waits for the night. */
const INTERVAL_MINUTES = 15

const inTurn = pLimit(1)
let runningTasks = 0

function hasWaitingWork({ waitingChanges, waitingFiles }: SyncStatus): boolean {
  return waitingChanges + waitingFiles > 0
}

/** A system that refuses the task leaves the work to the next time that the app is open. */
function matchWaitingWork(): Promise<void> {
  return inTurn(() =>
    hasWaitingWork(useSyncStatus.getState())
      ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK)
  ).catch(() => undefined)
}

export function defineSyncTask(): void {
  TaskManager.defineTask(TASK, async () => {
    runningTasks += 1
    await syncWithoutScreen().finally(() => (runningTasks -= 1))
    // Not awaited, so that the task ends first. Unregistering one that runs has Android cancel its worker, and
    // leaves iOS waiting for its end until it expires.
    void matchWaitingWork()

    return BackgroundTask.BackgroundTaskResult.Success
  })
}

/** Has the system wake the app, once it has a network, for as long as work waits and no longer. */
export function scheduleSyncWhileWorkWaits(): void {
  useSyncStatus.subscribe((status, before) => {
    if (runningTasks === 0 && hasWaitingWork(status) !== hasWaitingWork(before)) void matchWaitingWork()
  })
}

import { announceJobs } from '@modules/jobs/announceJobs'
import { takesRepairs } from '@pli/domain/repairs/status'
import * as BackgroundTask from 'expo-background-task'
import * as TaskManager from 'expo-task-manager'
import pLimit from 'p-limit'

import { syncWithoutScreen } from './followSession'
import { useSyncStatus } from './syncStatus'
import { useWorkspaceState } from './workspaceState'

/** The system keeps this name across updates of the app. */
const TASK = 'sync'
/** The least that Android's scheduler is made for. iOS takes it as a hint, and often waits for the night. */
const INTERVAL_MINUTES = 15

const inTurn = pLimit(1)
let runningTasks = 0

/** While work waits to be sent, and always on a crew's phone, for which a job may be waiting. */
function isTaskWanted(): boolean {
  const { waitingChanges, waitingFiles } = useSyncStatus.getState()
  const { workspace } = useWorkspaceState.getState()

  return waitingChanges + waitingFiles > 0 || takesRepairs(workspace?.records.get('members', workspace.owner.userId))
}

/** A system that refuses the task leaves the work to the next time that the app is open. */
function matchRegistration(): Promise<void> {
  return inTurn(() =>
    isTaskWanted()
      ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK)
  ).catch(() => undefined)
}

export function defineSyncTask(): void {
  TaskManager.defineTask(TASK, async () => {
    runningTasks += 1
    // iOS suspends the app once the task ends, so the notification goes first.
    await syncWithoutScreen()
      .then(announceJobs)
      .finally(() => (runningTasks -= 1))
    // Not awaited, so that the task ends first. Unregistering one that runs has Android cancel its worker, and
    // leaves iOS waiting for its end until it expires.
    void matchRegistration()

    return BackgroundTask.BackgroundTaskResult.Success
  })
}

/** Has the system wake the app, once it has a network, for as long as that is of use and no longer. */
export function scheduleBackgroundSync(): void {
  let wasWanted = false
  useSyncStatus.subscribe(() => {
    if (isTaskWanted() === wasWanted) return
    wasWanted = !wasWanted
    if (runningTasks === 0) void matchRegistration()
  })
}

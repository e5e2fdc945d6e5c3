import type { Fix } from '@pli/domain/location/geo'

import type { TaskAccess } from '../locationAccess'
import { watchFixes } from '../systemLocation'

// A browser has no background task. The same handler is fed by a watch that lasts while the page is open.

let handle: ((fixes: Fix[]) => Promise<void>) | undefined
let stopWatch: (() => void) | undefined

export const TRACKS_IN_BACKGROUND = false

export function defineLocationTask(onFixes: (fixes: Fix[]) => Promise<void>): void {
  handle = onFixes
}

export async function wakeRegularly(): Promise<void> {}

export function defineWakeTask(_work: () => Promise<void>, _isWanted: () => boolean): void {}

export function isLocationTaskRegistered(): Promise<boolean> {
  return Promise.resolve(!!stopWatch)
}

export async function startLocationTask(): Promise<void> {
  await stopLocationTask()
  stopWatch = await watchFixes(
    fix => void handle?.([fix]),
    () => void stopLocationTask().then(() => handle?.([]))
  )
}

export function stopLocationTask(): Promise<void> {
  stopWatch?.()
  stopWatch = undefined

  return Promise.resolve()
}

export function readTaskAccess(): Promise<TaskAccess> {
  return Promise.resolve({ canOfferAlways: false, isNoticeBlocked: false })
}

export function requestNotice(): Promise<boolean> {
  return Promise.resolve(true)
}

export async function requestAlways(): Promise<void> {}

export async function openBatterySettings(): Promise<void> {}

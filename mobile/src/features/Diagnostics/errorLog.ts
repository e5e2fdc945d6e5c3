import { newId } from '@device/randomId'
import { storageIn } from '@device/storage/persistedState'
import { request } from '@modules/session/request'
import { useSession } from '@modules/session/session'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { ERROR_LOG_LENGTH, errorEntrySchema, type ErrorEntry } from '@pli/domain/api/diagnostics'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { watchUncaughtErrors } from './uncaughtErrors'

/** `owner` is null for an error from before sign-in, which goes with whoever signs in next. */
export type LoggedError = ErrorEntry & { isSent: boolean; owner: string | null }

/** Newest first, for every user of this device. */
export const useErrorLog = create(
  persist(() => ({ errors: [] as LoggedError[] }), {
    merge: stored => ({ errors: (stored as LoggedError[] | undefined) ?? [] }),
    name: 'errors.v1',
    partialize: log => log.errors,
    skipHydration: true,
    storage: storageIn('diagnostics')
  })
)

async function storedErrors(): Promise<LoggedError[]> {
  if (!useErrorLog.persist.hasHydrated()) await useErrorLog.persist.rehydrate()

  return useErrorLog.getState().errors
}

function currentOwner(): string | null {
  return useSession.getState().account?.id ?? null
}

export function isOwn({ owner }: LoggedError): boolean {
  return owner === null || owner === currentOwner()
}

async function changeLog(change: (errors: LoggedError[]) => LoggedError[]): Promise<void> {
  await storedErrors()
  await useErrorLog.setState(({ errors }) => ({ errors: change(errors) }))
}

/** Never fails, or it would be called again for its own failure. What is not sent now is sent later. */
export async function sendErrors(): Promise<void> {
  try {
    const owner = currentOwner()
    const entries = (await storedErrors()).filter(error => isOwn(error) && !error.isSent)
    if (!owner || entries.length === 0) return
    await request('/diagnostics', { body: { entries } })
    const sent = new Set(entries.map(entry => entry.id))
    await changeLog(errors => errors.map(error => (sent.has(error.id) ? { ...error, isSent: true, owner } : error)))
  } catch {
    // The entries stay marked as unsent.
  }
}

/** Never fails either. An error that repeats while its last report is unsent is kept once. */
export async function recordError(thrown: unknown): Promise<void> {
  try {
    const entry = errorEntrySchema.parse({
      appVersion: Constants.expoConfig?.version ?? '',
      at: Date.now(),
      id: newId(),
      message: String(thrown),
      platform: Platform.OS,
      stack: (thrown instanceof Error && thrown.stack) || ''
    })
    const logged = { ...entry, isSent: false, owner: currentOwner() }
    const isRepeat = (error: LoggedError) => isOwn(error) && !error.isSent && error.message === entry.message
    await changeLog(errors => (errors.some(isRepeat) ? errors : [logged, ...errors].slice(0, ERROR_LOG_LENGTH)))
  } catch {
    // With no storage there is nowhere to report to.
  }
}

export function clearErrors(): Promise<void> {
  return changeLog(errors => errors.filter(error => !isOwn(error)))
}

/** Logs uncaught errors and failed syncs, and sends the log whenever a sync has shown that the server answers. */
export function reportErrors(): void {
  watchUncaughtErrors(recordError)
  useSyncStatus.subscribe(({ failure, lastSyncAt }, before) => {
    if (failure && failure !== before.failure) void recordError(`Sync failed: ${failure}`).then(sendErrors)
    else if (lastSyncAt !== before.lastSyncAt) void sendErrors()
  })
}

import { request } from '@api/client'
import { readJson } from '@database/readJson'
import { openKeyValue } from '@device/keyValue'
import { newId } from '@device/randomId'
import { useSession } from '@modules/session/session'
import { ERROR_LOG_LENGTH, errorEntrySchema, type ErrorEntry } from '@pli/domain/api/diagnostics'
import { createQueue } from '@utils/createQueue'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { create } from 'zustand'

/** `owner` is null for an error from before sign-in, which goes with whoever signs in next. */
export type LoggedError = ErrorEntry & { isSent: boolean; owner: string | null }

const KEY = 'errors.v1'
const inTurn = createQueue()

/** Newest first, for every user of this device. */
export const useErrorLog = create<{ errors: LoggedError[]; isLoaded: boolean }>(() => ({ errors: [], isLoaded: false }))

function currentOwner(): string | null {
  return useSession.getState().account?.id ?? null
}

export function isOwn({ owner }: LoggedError): boolean {
  return owner === null || owner === currentOwner()
}

function changeLog(change: (errors: LoggedError[]) => LoggedError[]): Promise<void> {
  return inTurn(async () => {
    const storage = await openKeyValue('diagnostics')
    const before = readJson<LoggedError[]>(storage, KEY) ?? []
    const errors = change(before)
    useErrorLog.setState({ errors, isLoaded: true })
    if (errors !== before) await storage.set({ [KEY]: JSON.stringify(errors) })
  })
}

/** Never fails, or it would be called again for its own failure. What is not sent now is sent later. */
export async function sendErrors(): Promise<void> {
  try {
    if (!useErrorLog.getState().isLoaded) await changeLog(errors => errors)
    const owner = currentOwner()
    const entries = useErrorLog.getState().errors.filter(error => isOwn(error) && !error.isSent)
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

import { LIVE } from '@pli/domain/sync/live'
import { SECOND } from '@pli/domain/time'

import type { Services } from '../services'
import { readCounters, readOpenSessions } from './liveState'

/** Asking works on both databases and through PgBouncer, where PostgreSQL's LISTEN does not. */
const LOOK_EVERY = 100
/** Each message costs its app a sync, so a run of changes is told at this pace. */
const LEAST_GAP = 500
const CHECK_SESSIONS_EVERY = 5 * SECOND

export type Listener = {
  companyId: string
  end(): void
  tell(counter: number): void
  tokenHash: string
  userId: string
}

/** `news` moves with every write but a note of a sync, and `counter` is the company's when it last did. */
type Told = { at: number; counter: number; news: number }

/** Tells open apps of their company's changes, whichever process made them, with one query for all of them. */
export function watchCompanies(services: Services) {
  const listeners = new Map<Listener, Told | null>()
  let sessionsCheckedAt = 0
  let looking: Promise<void> | undefined
  let isClosed = false

  function drop(listener: Listener): void {
    if (listeners.delete(listener)) listener.end()
  }

  function dropAll(): void {
    for (const listener of listeners.keys()) drop(listener)
  }

  async function look(): Promise<void> {
    const current = [...listeners]
    const counters = await readCounters(services, [...new Set(current.map(([listener]) => listener.companyId))])
    const at = performance.now()
    const due = current.filter(([{ companyId }, told]) => {
      if (!told || at - told.at >= LIVE.heartbeatMs) return true

      return told.news !== counters.get(companyId)?.news && at - told.at >= LEAST_GAP
    })
    const checksAll = at - sessionsCheckedAt >= CHECK_SESSIONS_EVERY
    if (checksAll) sessionsCheckedAt = at
    const toCheck = (checksAll ? current : due).map(([listener]) => listener)
    if (toCheck.length === 0) return

    const companyOfSession = await readOpenSessions(services, [...new Set(toCheck.map(each => each.tokenHash))])
    for (const listener of toCheck) if (companyOfSession.get(listener.tokenHash) !== listener.companyId) drop(listener)
    for (const [listener, told] of due) {
      const state = counters.get(listener.companyId)
      if (!state || !listeners.has(listener)) continue
      const counter = told?.news === state.news ? told.counter : state.counter
      listeners.set(listener, { at, counter, news: state.news })
      listener.tell(counter)
    }
  }

  async function keepLooking(): Promise<void> {
    while (listeners.size > 0) {
      await look().catch((error: unknown) => {
        // An app that hears nothing would take it that nothing has changed.
        dropAll()
        services.log.error({ err: error }, 'Changes could not be watched')
      })
      await new Promise(resolve => setTimeout(resolve, LOOK_EVERY))
    }
    looking = undefined
  }

  return {
    /** Past a limit the stream just ends, and its app goes back to asking. */
    add(listener: Listener): void {
      if (isClosed || listeners.size >= LIVE.streamsPerProcess) return listener.end()
      const own = [...listeners.keys()].filter(each => each.userId === listener.userId)
      // The oldest may be of a phone that lost its signal.
      if (own.length >= LIVE.streamsPerUser) drop(own[0]!)
      listeners.set(listener, null)
      looking ??= keepLooking()
    },
    async close(): Promise<void> {
      isClosed = true
      dropAll()
      await looking
    },
    drop
  }
}

import { HOUR, SECOND } from '@pli/domain/time'

/** Keeps a stream that ends at once from becoming a loop of requests. */
const LEAST_BETWEEN_OPENINGS = 10 * SECOND
/** A sync this often keeps the session alive, and lets coordinators see that the device is in use. */
const LONGEST_WITHOUT_SYNC = HOUR

export type HearChanges = (onCursor: (cursor: number) => void, signal: AbortSignal) => Promise<'ended' | 'unsupported'>

type Setup = {
  cursor: () => number
  hear: HearChanges | undefined
  isOnScreen: () => boolean
  now: () => number
  requestSync: () => void
}

/**
 * Listens to the server while the app is on screen. A stream is only opened after a sync that worked, so the loop's
 * polling is both the fallback and the retry, and a refusal is always met by a sync, which knows what it means.
 */
export function createLiveUpdates({ cursor, hear, isOnScreen, now, requestSync }: Setup) {
  let stream: { controller: AbortController; isHeard: boolean } | undefined
  let syncedAt: number | null = null
  let opensFrom = 0

  async function listen(hearChanges: HearChanges): Promise<void> {
    const own = { controller: new AbortController(), isHeard: false }
    stream = own
    opensFrom = now() + LEAST_BETWEEN_OPENINGS

    function onCursor(announced: number): void {
      if (stream !== own) return
      own.isHeard = true
      if (announced > cursor()) requestSync()
    }

    const ending = await hearChanges(onCursor, own.controller.signal).catch(() => 'ended')
    if (stream !== own) return
    stream = undefined
    if (ending === 'unsupported') opensFrom = now() + HOUR
    // The session may have ended, or the signal gone.
    if (own.isHeard) requestSync()
  }

  function close(): void {
    if (!stream) return
    const { controller } = stream
    stream = undefined
    opensFrom = 0
    controller.abort()
  }

  return {
    close,
    /** Whether polling can rest. */
    isLive: (): boolean => !!stream?.isHeard && syncedAt !== null && Math.abs(now() - syncedAt) < LONGEST_WITHOUT_SYNC,
    onSyncFailed(): void {
      syncedAt = null
      // It may lie on a network that the phone has left.
      close()
    },
    onSynced(): void {
      syncedAt = now()
      if (hear && !stream && isOnScreen() && now() >= opensFrom) void listen(hear)
    }
  }
}

import type { FileFailure } from '@pli/domain/attachments/records'
import { SECOND } from '@pli/domain/time'
import { readJson, type KeyValue } from '@utils/keyValue'

import type { AttachmentRef, Outbox, OutboxEntry } from './outbox'

/** The waits before each of a file's five retries. */
export const RETRY_DELAYS = [2, 6, 18, 54, 162].map(seconds => seconds * SECOND)

type Attempts = {
  failures: number
  /** Why this device no longer has the file. The server is then told that in its place. */
  goneAs?: FileFailure
  /** The server refused what the file holds, so no retry can pass. */
  isRefused?: boolean
  message?: string
  settledAt?: number
  /** The epoch in which the server took the file, or heard that it is not coming. */
  settledIn?: string | null
}

export type UnsentFile = AttachmentRef & Attempts & { entry: OutboxEntry; hasFailed: boolean }

const PREFIX = 'upload/'

/**
 * The state of each file that a command names. There is no separate queue to fall out of step with the outbox: a file
 * is unsent from the moment that its command is stored until it is marked as settled.
 */
export function openUploads(store: KeyValue, outbox: Outbox, currentEpoch: () => string | null) {
  const known = new Map<string, Attempts>()

  function attemptsOf(id: string): Attempts {
    if (!known.has(id)) known.set(id, readJson<Attempts>(store, PREFIX + id) ?? { failures: 0 })

    return known.get(id)!
  }

  async function save(id: string, attempts: Attempts): Promise<void> {
    await store.set({ [PREFIX + id]: JSON.stringify(attempts) })
    known.set(id, attempts)
  }

  function unsentOf(entry: OutboxEntry): UnsentFile[] {
    return entry.attachments.flatMap(file => {
      const attempts = attemptsOf(file.id)
      const hasFailed = attempts.failures > RETRY_DELAYS.length

      return attempts.settledIn === currentEpoch() ? [] : { ...file, ...attempts, entry, hasFailed }
    })
  }

  /** A refusal of the content uses up the retries, since they would send the same bytes. */
  function fail(id: string, message: string, isRefused: boolean): Promise<void> {
    const { failures, goneAs, settledAt } = attemptsOf(id)

    return save(id, {
      failures: (isRefused ? RETRY_DELAYS.length : failures) + 1,
      goneAs,
      isRefused,
      message,
      settledAt
    })
  }

  /** Undefined for a file that this device does not hold. */
  function stateOf(id: string): FileFailure | 'failed' | 'pending' | 'uploaded' | undefined {
    const entry = outbox.all().find(each => each.attachments.some(file => file.id === id))
    const unsent = entry && unsentOf(entry).find(file => file.id === id)
    if (!entry) return undefined
    const { goneAs, isRefused } = attemptsOf(id)
    // A file that made room after its upload is lost only once a restore calls for it again.
    if (goneAs && (unsent || goneAs !== 'lost')) return goneAs

    return !unsent ? 'uploaded' : isRefused ? 'refused' : unsent.hasFailed ? 'failed' : 'pending'
  }

  /** When the last of an acknowledged command reached the server: its files can follow it by weeks. */
  function deliveredAt({ ack, attachments }: OutboxEntry): number {
    return Math.max(ack!.at, ...attachments.map(file => attemptsOf(file.id).settledAt ?? 0))
  }

  return {
    deliveredAt,
    fail,
    failureOf: (id: string): string | undefined => attemptsOf(id).message,
    forget: (ids: readonly string[]): Promise<void> => store.remove(ids.map(id => PREFIX + id)),
    giveUp: (id: string): Promise<void> =>
      save(id, { failures: 0, goneAs: attemptsOf(id).isRefused ? 'refused' : 'given_up' }),
    /** Those that the server has, and that are kept here only in case it is restored. Oldest first. */
    kept: (): string[] =>
      outbox
        .all()
        .flatMap(entry => entry.attachments.map(file => file.id))
        .filter(id => attemptsOf(id).settledIn === currentEpoch() && !attemptsOf(id).goneAs),
    release: (id: string): Promise<void> => save(id, { ...attemptsOf(id), goneAs: 'lost' }),
    reset: (id: string): Promise<void> =>
      save(id, { failures: 0, goneAs: attemptsOf(id).goneAs, settledAt: attemptsOf(id).settledAt }),
    settle: (id: string, epoch: string | null, at: number): Promise<void> =>
      save(id, { failures: 0, goneAs: attemptsOf(id).goneAs, settledAt: at, settledIn: epoch }),
    stateOf,
    unsent: (): UnsentFile[] => outbox.all().flatMap(unsentOf),
    unsentOf
  }
}

import type { Reason } from '@pli/domain/api/errors'
import type { AttachmentKind } from '@pli/domain/attachments/records'
import type { CommandType } from '@pli/domain/sync/commands'
import type { Envelope } from '@pli/domain/sync/protocol'
import { readJson, type KeyValue } from '@utils/keyValue'

export type AttachmentRef = { id: string; kind: AttachmentKind }

/** One user action and all that is known of it, under one key, so that it is stored whole or not at all. */
export type OutboxEntry = {
  /** The server's acknowledgement. It counts only in its epoch: after a restore the command is sent again. */
  ack?: { at: number; counter: number; epoch: string }
  attachments: AttachmentRef[]
  command: Envelope & { type: CommandType }
  /** The epoch in which it was made. */
  epoch: string | null
  /** The server is too old for it. It stays queued, and so does what depends on it. */
  isUnsupported?: boolean
  order: number
  /** Set while it is parked for the user to correct, retry or discard. */
  refusal?: Reason
}

export type Outbox = ReturnType<typeof openOutbox>

const PREFIX = 'command/'

/** A server knows all the commands that share this, or none of them. */
export function typeAndVersion({ type, version }: Envelope): string {
  return `${type} ${version}`
}

export function openOutbox(store: KeyValue, currentEpoch: () => string | null) {
  const stored = store
    .keys()
    .flatMap(key => (key.startsWith(PREFIX) && readJson<OutboxEntry>(store, key)) || [])
    .sort((a, b) => a.order - b.order)
  const entries = new Map(stored.map(entry => [entry.command.id, entry]))
  let lastOrder = stored.at(-1)?.order ?? 0

  const all = () => [...entries.values()]
  const isAcknowledged = (entry: OutboxEntry) => entry.ack !== undefined && entry.ack.epoch === currentEpoch()

  async function save(changed: readonly OutboxEntry[]): Promise<void> {
    if (changed.length === 0) return
    await store.set(Object.fromEntries(changed.map(entry => [PREFIX + entry.command.id, JSON.stringify(entry)])))
    for (const entry of changed) entries.set(entry.command.id, entry)
  }

  async function remove(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return
    await store.remove(ids.map(id => PREFIX + id))
    for (const id of ids) entries.delete(id)
  }

  return {
    /** Oldest first, acknowledged ones included. */
    all,
    get: (id: string): OutboxEntry | undefined => entries.get(id),
    isAcknowledged,
    nextOrder: (): number => ++lastOrder,
    parked: (): OutboxEntry[] => all().filter(entry => entry.refusal),
    remove,
    save,
    waiting: (): OutboxEntry[] => all().filter(entry => !entry.refusal && !isAcknowledged(entry))
  }
}

import type { AnyRecord, Kind, RecordOf, Records } from '@pli/domain/sync/records'
import { KINDS } from '@pli/domain/sync/tables'
import { createNanoEvents } from 'nanoevents'
import { shallow } from 'zustand/vanilla/shallow'

import type { Changes, ConfirmedRecords } from './confirmedRecords'
import type { OutboxEntry } from './outbox'
import type { Replayer } from './replay'

export type { Changes }

/** What screens show: the confirmed records with the outbox replayed over them. Soft-deleted ones are included. */
export type LiveRecords = Records & {
  all<K extends Kind>(kind: K): readonly RecordOf[K][]
  /** Gives a reader of the query's result, which runs it again only once a kind that it read has changed. */
  derive<T>(query: (records: LiveRecords) => T): () => T
  /** False while the first sync has yet to bring all of this kind. */
  isLoaded(kind: Kind): boolean
  /** Grows whenever a record of one of these kinds changes. */
  revision(kinds: readonly Kind[]): number
  subscribe: (listener: (changes: Changes) => void) => () => void
}

function isSame(a: AnyRecord, b: AnyRecord | undefined): boolean {
  return JSON.stringify(a) === JSON.stringify(b)
}

export function createLiveRecords(confirmed: ConfirmedRecords, replayer: Replayer) {
  const events = createNanoEvents<{ change(changes: Changes): void }>()
  const revisions = new Map<Kind, number>()
  const lists = new Map<Kind, readonly AnyRecord[]>()
  let replay = replayer.replayAll()
  let loadedKinds = new Set(KINDS.filter(confirmed.isLoaded))
  /** The kinds that the running query has read. */
  let kindsRead: Set<Kind> | undefined

  function announce(changes: Changes): void {
    for (const kind of changes.keys()) {
      revisions.set(kind, (revisions.get(kind) ?? 0) + 1)
      lists.delete(kind)
    }
    if (changes.size > 0) events.emit('change', changes)
  }

  function listOf(kind: Kind): AnyRecord[] {
    const above = replay.overlay.written.get(kind)?.byId
    const below = confirmed.all(kind)

    return above ? [...below.filter(record => !above.has(record.id)), ...above.values()] : below
  }

  /** Shows a command that was just stored, without replaying the ones before it. */
  function show(entry: OutboxEntry): void {
    const changes = new Map<Kind, Set<string>>()
    for (const { kind, record } of replayer.add(replay, entry)) {
      changes.set(kind, (changes.get(kind) ?? new Set<string>()).add(record.id))
    }
    announce(changes)
  }

  /** Replays the outbox after the confirmed records or its entries changed, and announces only what differs. */
  function refresh(pulled: Changes = new Map()): void {
    const before = replay.overlay.written
    replay = replayer.replayAll()
    const changes = new Map(pulled)
    // A first sync shows each kind once, when the last of its pages is in.
    for (const kind of KINDS) if (confirmed.isLoaded(kind) !== loadedKinds.has(kind)) changes.set(kind, 'all')
    loadedKinds = new Set(KINDS.filter(confirmed.isLoaded))
    for (const kind of KINDS) {
      const [was, is, confirmedIds] = [
        before.get(kind)?.byId,
        replay.overlay.written.get(kind)?.byId,
        changes.get(kind)
      ]
      if ((!was && !is) || confirmedIds === 'all') continue
      const ids = new Set(confirmedIds)
      for (const id of was?.keys() ?? []) if (!is?.has(id)) ids.add(id)
      for (const [id, record] of is ?? []) if (!was?.has(id) || !isSame(record, was.get(id))) ids.add(id)
      if (ids.size > 0) changes.set(kind, ids)
    }
    announce(changes)
  }

  function noteRead<K extends Kind>(kind: K): K {
    kindsRead?.add(kind)

    return kind
  }

  function derive<T>(query: (records: LiveRecords) => T): () => T {
    let last: { kinds: Kind[]; revision: number; value: T } | undefined

    function run() {
      const outer = kindsRead
      kindsRead = new Set()
      try {
        const value = query(records)
        const kinds = [...kindsRead]

        // An equal result keeps its identity, so that its screen does not draw again.
        return {
          kinds,
          revision: records.revision(kinds),
          value: last && shallow(last.value, value) ? last.value : value
        }
      } finally {
        kindsRead = outer
      }
    }

    return () => {
      if (!last || last.revision !== records.revision(last.kinds)) last = run()
      // A query that reads this one depends on the same kinds.
      last.kinds.forEach(noteRead)

      return last.value
    }
  }

  const records: LiveRecords = {
    all<K extends Kind>(kind: K) {
      if (!lists.has(kind)) lists.set(kind, listOf(kind))

      return lists.get(noteRead(kind)) as RecordOf[K][]
    },
    derive,
    get: (kind, id) => replay.overlay.get(noteRead(kind), id),
    isLoaded: kind => loadedKinds.has(noteRead(kind)),
    revision: kinds => kinds.reduce((sum, kind) => sum + (revisions.get(kind) ?? 0), 0),
    subscribe: listener => events.on('change', listener),
    where: (kind, field, value) => replay.overlay.where(noteRead(kind), field, value)
  }

  return {
    commandIdOf: (recordId: string): string | undefined => replay.commandIds.get(recordId),
    records,
    refresh,
    show
  }
}

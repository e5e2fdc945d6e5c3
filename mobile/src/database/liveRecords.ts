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
  /**
   * Gives a function that returns the query's result. The query runs again only once a kind that it read has changed.
   * If there has been just one change since, `patch` may first try to mend the result; undefined says that it cannot.
   */
  derive<T>(query: (records: LiveRecords) => T, patch?: (changes: Changes) => T | undefined): () => T
  /** False while the first sync has yet to bring all of this kind. */
  isLoaded(kind: Kind): boolean
  subscribe: (listener: (changes: Changes) => void) => () => void
}

function isSame(a: AnyRecord, b: AnyRecord | undefined): boolean {
  return JSON.stringify(a) === JSON.stringify(b)
}

/** zustand's `shallow` copies arrays into maps to compare them, which takes 10 ms for the map's 50,000 pins. */
function isSameResult<T>(a: T, b: T): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return shallow(a, b)

  return a.length === b.length && a.every((item, index) => item === b[index])
}

export function createLiveRecords(confirmed: ConfirmedRecords, replayer: Replayer) {
  const events = createNanoEvents<{ change(changes: Changes): void }>()
  /** Changes are numbered as they are announced. This holds the last number at which each kind changed. */
  const changedAt = new Map<Kind, number>()
  let latest: { changes: Changes; number: number } = { changes: new Map(), number: 0 }
  const lists = new Map<Kind, readonly AnyRecord[]>()
  let replay = replayer.replayAll()
  let loadedKinds = new Set(KINDS.filter(confirmed.isLoaded))
  /** The kinds that the running query has read. */
  let kindsRead: Set<Kind> | undefined

  function announce(changes: Changes): void {
    if (changes.size === 0) return
    latest = { changes, number: latest.number + 1 }
    for (const kind of changes.keys()) {
      changedAt.set(kind, latest.number)
      lists.delete(kind)
    }
    events.emit('change', changes)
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

  /** Runs `work`, and adds the kinds that it reads to `kinds`. */
  function notingReads<T>(kinds: Set<Kind>, work: () => T): T {
    const outer = kindsRead
    kindsRead = kinds
    try {
      return work()
    } finally {
      kindsRead = outer
    }
  }

  function derive<T>(query: (records: LiveRecords) => T, patch?: (changes: Changes) => T | undefined): () => T {
    let last: { kinds: Set<Kind>; value: T } | undefined
    /** The number of the latest change when the result was last asked for. */
    let readAt = 0
    const hasChanged = (kind: Kind) => (changedAt.get(kind) ?? 0) > readAt

    function workOut(): NonNullable<typeof last> {
      if (last && patch && latest.number === readAt + 1) {
        const { kinds } = last
        const value = notingReads(kinds, () => patch(new Map([...latest.changes].filter(([kind]) => kinds.has(kind)))))
        if (value !== undefined) return { kinds, value }
      }
      const kinds = new Set<Kind>()
      const value = notingReads(kinds, () => query(records))

      // An equal result keeps its identity, so that its screen does not draw again.
      return { kinds, value: last && isSameResult(last.value, value) ? last.value : value }
    }

    return () => {
      if (!last || [...last.kinds].some(hasChanged)) last = workOut()
      readAt = latest.number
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

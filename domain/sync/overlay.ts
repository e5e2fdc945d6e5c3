import type { AnyRecord, Kind, RecordOf, Records, TextField, Write } from './records'
import { createRecordSet, type RecordSet } from './recordSet'

export type Overlay = Records & {
  /** Takes the writes of one command. */
  apply(writes: readonly Write[]): void
  /** The latest form of each record written, by kind. */
  written: ReadonlyMap<Kind, RecordSet<AnyRecord>>
}

/** Writes laid over records without touching them: a phone's outbox, or the server's batch before it commits. */
export function createOverlay(base: Records): Overlay {
  const written = new Map<Kind, RecordSet<AnyRecord>>()
  const writtenOf = <K extends Kind>(kind: K) => written.get(kind) as RecordSet<RecordOf[K]> | undefined

  function apply(writes: readonly Write[]): void {
    for (const kind of new Set(writes.map(write => write.kind))) {
      if (!written.has(kind)) written.set(kind, createRecordSet())
      written.get(kind)!.put(writes.filter(write => write.kind === kind).map(write => write.record))
    }
  }

  function where<K extends Kind>(kind: K, field: TextField<K>, value: string): readonly RecordOf[K][] {
    const below = base.where(kind, field, value)
    const above = writtenOf(kind)
    if (!above) return below
    const uncovered = below.filter(record => !above.byId.has(record.id))
    const added = above.where(field, value)

    return added.length === 0 && uncovered.length === below.length ? below : uncovered.concat(added)
  }

  return { apply, get: (kind, id) => writtenOf(kind)?.byId.get(id) ?? base.get(kind, id), where, written }
}

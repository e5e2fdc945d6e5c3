import { ID_ALPHABET } from '@pli/domain/ids'
import type { CopyPage } from '@pli/domain/sync/protocol'
import type { AnyRecord, Kind, RecordOf } from '@pli/domain/sync/records'
import { createRecordSet, type RecordSet } from '@pli/domain/sync/recordSet'
import { SHAPE } from '@pli/domain/sync/shape'
import { fromTable, KINDS, toTable, type Table, type Tables } from '@pli/domain/sync/tables'
import { readJson, type KeyValue } from '@utils/keyValue'

/** What a copy holds. It is written after what it lists, so it never lists what is not there. */
export type Manifest = {
  /** As `kind/bucket`. */
  buckets: string[]
  /** The buckets hold every change up to here; the log goes on from here. */
  cursor: number
  epoch: string
  /** Sets this copy's keys apart from those of the copy that it replaces. */
  generation: string
  missingPages: CopyPage[]
  pageCount: number
  /** The lower of the app's and the server's `SHAPE` while it was filled. What a higher one adds may be missing. */
  shape?: number
}

type LogEntry = { changes: Tables; cursor: number; hasMore: boolean }
type Loaded = { buckets: Set<string>; records: RecordSet<AnyRecord> }

/** Past either, the log is folded into the buckets, since all of it is read at start. */
const LOG_LIMITS = { entries: 200, records: 2000 }

export type RecordBuckets = ReturnType<typeof openRecordBuckets>

/**
 * One copy of the company's confirmed records. They lie in buckets by kind and first character of id, each read when
 * first needed. A pull is appended to a log under one key, with its cursor, so it rewrites nothing and cannot tear.
 */
export function openRecordBuckets(store: KeyValue, initial: Manifest) {
  const keyOf = (name: string) => `${initial.generation}/${name}`
  const manifest = { ...initial, shape: Math.min(initial.shape ?? 0, SHAPE) }
  const loaded = new Map<Kind, Loaded>()
  let logged = new Map<Kind, Map<string, AnyRecord>>()
  let logKeys: string[] = []
  let cursor = manifest.cursor
  // Midway through a pull, a record may be missing because a later command, on a later page, wrote it again.
  let settledCursor = cursor
  const present = new Set(store.keys())
  let isDamaged = manifest.buckets.some(name => !present.has(keyOf(name)))

  function readBucket(kind: Kind, bucket: string): AnyRecord[] {
    const name = `${kind}/${bucket}`
    if (!manifest.buckets.includes(name)) return []
    const table = readJson<Table>(store, keyOf(name))
    if (Array.isArray(table?.rows)) return fromTable(kind, table)
    isDamaged = true

    return []
  }

  /** The records of a kind, with at least these buckets read. */
  function load<K extends Kind>(kind: K, buckets: string = ID_ALPHABET): RecordSet<RecordOf[K]> {
    let table = loaded.get(kind)
    if (!table) loaded.set(kind, (table = { buckets: new Set(), records: createRecordSet() }))
    const { records } = table
    for (let index = 0; table.buckets.size < ID_ALPHABET.length && index < buckets.length; index++) {
      const bucket = buckets[index]!
      if (table.buckets.has(bucket)) continue
      table.buckets.add(bucket)
      const stored = readBucket(kind, bucket)
      // What is in memory already came from the log, and is at least as new.
      records.put(logged.has(kind) ? stored.filter(record => !records.byId.has(record.id)) : stored)
    }

    return records as unknown as RecordSet<RecordOf[K]>
  }

  function applyEntry(entry: LogEntry): Map<Kind, Set<string>> {
    const changed = new Map<Kind, Set<string>>()
    for (const kind of KINDS) {
      const table = entry.changes[kind]
      if (!table) continue
      const known = load(kind, '')
      const newer = fromTable(kind, table).filter(each => each.version > (known.byId.get(each.id)?.version ?? 0))
      known.put(newer)
      if (!logged.has(kind)) logged.set(kind, new Map())
      for (const record of newer) logged.get(kind)!.set(record.id, record)
      changed.set(kind, new Set(newer.map(record => record.id)))
    }
    logKeys.push(keyOf(`log/${cursor}`))
    cursor = entry.cursor
    if (!entry.hasMore) settledCursor = cursor

    return changed
  }

  async function append(entry: LogEntry): Promise<Map<Kind, Set<string>>> {
    if (entry.cursor <= cursor) return new Map()
    await store.set({ [keyOf(`log/${cursor}`)]: JSON.stringify(entry) })

    return applyEntry(entry)
  }

  async function writeBuckets(kind: Kind, { fields, rows }: Table): Promise<void> {
    const idColumn = fields.indexOf('id')
    const buckets: Record<string, unknown[][]> = {}
    for (const row of rows) (buckets[`${kind}/${(row[idColumn] as string)[0]}`] ??= []).push(row)
    const names = Object.keys(buckets)
    await store.set(
      Object.fromEntries(names.map(name => [keyOf(name), JSON.stringify({ fields, rows: buckets[name] })]))
    )
    manifest.buckets = [...new Set([...manifest.buckets, ...names])]
  }

  async function addPage(page: CopyPage, table: Table): Promise<void> {
    await writeBuckets(page.kind, table)
    manifest.missingPages = manifest.missingPages.filter(missing => missing !== page)
    loaded.delete(page.kind)
  }

  function hasLongLog(): boolean {
    const records = [...logged.values()].reduce((sum, each) => sum + each.size, 0)

    return logKeys.length > LOG_LIMITS.entries || records > LOG_LIMITS.records
  }

  /** Folds the log into the buckets. Dying midway is harmless: until the manifest is saved, the log is read again. */
  async function foldLog(saveManifest: () => Promise<void>, pause?: () => Promise<void>): Promise<void> {
    for (const [kind, changed] of logged) {
      const records = [...changed.values()]
      for (const bucket of new Set(records.map(record => record.id[0]!))) {
        const kept = readBucket(kind, bucket).filter(record => !changed.has(record.id))
        if (isDamaged) return
        await writeBuckets(kind, toTable(kind, [...kept, ...records.filter(record => record.id[0] === bucket)]))
        // Lets the screen answer between buckets.
        await pause?.()
      }
    }
    manifest.cursor = cursor
    await saveManifest()
    const spent = logKeys
    logKeys = []
    logged = new Map([...logged.keys()].map(kind => [kind, new Map()]))
    await store.remove(spent)
  }

  for (let entry; (entry = readJson<LogEntry>(store, keyOf(`log/${cursor}`)));) applyEntry(entry)

  return {
    addPage,
    append,
    cursor: () => cursor,
    foldLog,
    hasLongLog,
    isDamaged: () => isDamaged,
    load,
    manifest,
    settledCursor: () => settledCursor
  }
}

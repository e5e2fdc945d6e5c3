import type { CopyPage, SyncReply } from '@pli/domain/sync/protocol'
import type { Kind, RecordOf, Records } from '@pli/domain/sync/records'
import { SHAPE } from '@pli/domain/sync/shape'
import { KINDS, type Table } from '@pli/domain/sync/tables'
import { readJson, type KeyValue } from '@utils/keyValue'

import { openRecordBuckets, type RecordBuckets, type Manifest } from './recordBuckets'

/** The ids that changed, by kind; 'all' when any may have. */
export type Changes = ReadonlyMap<Kind, ReadonlySet<string> | 'all'>
export type ConfirmedRecords = ReturnType<typeof openConfirmedRecords>

const EVERYTHING: Changes = new Map(KINDS.map(kind => [kind, 'all']))

/** These ids start with their parent's, so one parent's history is in one bucket. */
const PARENT_FIELDS: Partial<Record<Kind, string>> = { events: 'repairId', findings: 'inspectionId' }

/**
 * What the server has confirmed. A fresh copy is built beside the current one and replaces it only when complete;
 * the very first is shown as it arrives.
 */
export function openConfirmedRecords(store: KeyValue, newId: () => string) {
  function open(key: string): RecordBuckets | undefined {
    const manifest = readJson<Manifest>(store, key)

    return manifest && openRecordBuckets(store, manifest)
  }

  let current = open('current')
  let incoming = open('incoming')
  if (incoming?.manifest.generation === current?.manifest.generation || incoming?.isDamaged()) incoming = undefined
  const shown = () => current ?? incoming
  const save = (key: string, manifest: Manifest) => store.set({ [key]: JSON.stringify(manifest) })

  function removeCopiesBut(kept: RecordBuckets | undefined): Promise<void> {
    return store.remove(
      store.keys().filter(key => key !== 'current' && key.split('/')[0] !== kept?.manifest.generation)
    )
  }

  async function abandonCopy(): Promise<void> {
    incoming = undefined
    await store.remove(['incoming'])
    await removeCopiesBut(current)
  }

  async function beginCopy({ copy = [], cursor, epoch, shape = 0 }: SyncReply): Promise<void> {
    await abandonCopy()
    const missingPages = copy.filter(page => KINDS.includes(page.kind))
    const manifest = {
      buckets: [],
      cursor,
      epoch,
      generation: newId(),
      missingPages,
      pageCount: missingPages.length,
      shape: Math.min(shape, SHAPE)
    }
    await save('incoming', manifest)
    incoming = openRecordBuckets(store, manifest)
  }

  async function addPage(page: CopyPage, table: Table): Promise<void> {
    const copy = incoming!
    await copy.addPage(page, table)
    await save('incoming', copy.manifest)
  }

  async function finishCopy(): Promise<Changes> {
    const changes = current ? EVERYTHING : new Map()
    await save('current', incoming!.manifest)
    ;[current, incoming] = [incoming, undefined]
    // The old copy's keys go now, or else with the next copy's.
    await removeCopiesBut(current).catch(() => undefined)

    return changes
  }

  const records: Records = {
    get: (kind, id) => shown()?.load(kind, id.charAt(0)).byId.get(id),
    where: (kind, field, value) =>
      shown()
        ?.load(kind, PARENT_FIELDS[kind] === field ? value.charAt(0) : undefined)
        .where(field, value) ?? []
  }

  return {
    ...records,
    abandonCopy,
    addPage,
    all: <K extends Kind>(kind: K): RecordOf[K][] => [...(shown()?.load(kind).byId.values() ?? [])],
    append: ({ changes, cursor, hasMore }: SyncReply): Promise<Changes> =>
      current!.append({ changes, cursor, hasMore }),
    beginCopy,
    cursor: (): number => shown()?.cursor() ?? 0,
    epoch: (): string | null => shown()?.manifest.epoch ?? null,
    finishCopy,
    /** The copy that is being fetched. */
    incoming: (): Readonly<Manifest> | undefined => incoming?.manifest,
    /** False until every record of this kind has arrived once. */
    isLoaded: (kind: Kind): boolean => !!shown()?.manifest.missingPages.every(page => page.kind !== kind),
    /** Whether app and server both know a kind or field that one of them did not when the copy was taken. */
    lacksFields: ({ shape = 0 }: SyncReply): boolean => !!current && current.manifest.shape < Math.min(shape, SHAPE),
    needsCopy: (): boolean => !current || current.isDamaged(),
    /** Every record that a command up to this counter value wrote is here. */
    settledCursor: (): number => current?.settledCursor() ?? 0,
    async tidy(pause?: () => Promise<void>): Promise<void> {
      const copy = current
      if (copy?.hasLongLog()) await copy.foldLog(() => save('current', copy.manifest), pause)
    }
  }
}

import type { AnyRecord, Kind, RecordOf, Records, TextField } from '@pli/domain/sync/records'
import { fromTable } from '@pli/domain/sync/tables'

import { readRecords } from '../database/readRecords'
import type { Database } from '../database/schema'

const NONE: readonly never[] = []

/** What is known, and what is wanted, of one kind of record by one of its fields. */
type Lookup = { found: Map<string, AnyRecord[]>; missed: Set<string> }

/**
 * Lets rules, which read synchronously, run against the database. A read of something that is not loaded is noted and
 * answered with a stand-in. The caller loads what was missed and runs the rules again, until nothing is.
 */
export function createLoader(database: Database, companyId: string) {
  const lookups = new Map<Kind, Map<string, Lookup>>()
  const blanks = new Map<Kind, AnyRecord>()

  function find<K extends Kind>(kind: K, field: string, value: string): readonly RecordOf[K][] | undefined {
    if (!lookups.has(kind)) lookups.set(kind, new Map())
    const byField = lookups.get(kind)!
    if (!byField.has(field)) byField.set(field, { found: new Map(), missed: new Set() })
    const { found, missed } = byField.get(field)!
    const matches = found.get(value)
    if (!matches) missed.add(value)

    return matches as RecordOf[K][] | undefined
  }

  /** A rule stops at a record that is absent, so one over 1,000 repairs would otherwise take 1,000 rounds. */
  function standIn<K extends Kind>(kind: K, id: string): RecordOf[K] {
    if (!blanks.has(kind)) blanks.set(kind, fromTable(kind, { fields: [], rows: [[]] })[0]!)

    return { ...blanks.get(kind), id } as RecordOf[K]
  }

  const records: Records = {
    get(kind, id) {
      const matches = find(kind, 'id', id)

      return matches ? matches[0] : standIn(kind, id)
    },
    where: (kind, field, value) => find(kind, field, value) ?? NONE
  }

  async function load(kind: Kind, field: string, { found, missed }: Lookup): Promise<void> {
    const values = [...missed]
    missed.clear()
    for (const value of values) found.set(value, [])
    for (const record of await readRecords(database, companyId, kind, field as TextField<Kind>, values)) {
      found.get(record[field as 'id'])!.push(record)
      // So that a rule which goes through a list and reads each record by id needs no further round.
      if (field !== 'id') lookups.get(kind)!.get('id')?.found.set(record.id, [record])
    }
  }

  /** One query for each kind and field. False if nothing was missed, so that the last run saw only real records. */
  async function loadMissed(): Promise<boolean> {
    let hadMisses = false
    for (const [kind, byField] of lookups) {
      for (const [field, lookup] of byField) {
        if (lookup.missed.size === 0) continue
        hadMisses = true
        await load(kind, field, lookup)
      }
    }

    return hadMisses
  }

  return { loadMissed, records }
}

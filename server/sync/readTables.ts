import { ID_ALPHABET } from '@pli/domain/ids'
import type { CopyPage } from '@pli/domain/sync/protocol'
import type { Kind } from '@pli/domain/sync/records'
import { FIELDS, KINDS } from '@pli/domain/sync/tables'
import { sql, type RawBuilder } from 'kysely'

import { syncedColumns } from '../database/columns'
import { jsonRowsOf } from '../database/readRecords'
import type { Database } from '../database/schema'

// Records go from the database to the reply as JSON text, and are never parsed on the way.

function rowsOf(database: Database, companyId: string, kind: Kind, condition: RawBuilder<unknown>) {
  return jsonRowsOf(database, { columns: syncedColumns(kind), companyId, condition, kind }).as(kind)
}

function tableText(kind: Kind, rows: string): string {
  return `{"fields":${JSON.stringify(Object.keys(FIELDS[kind]))},"rows":${rows}}`
}

/** The text of a `Tables`: the records whose version is above `after` and at most `upTo`. */
export async function readChanges(database: Database, companyId: string, after: number, upTo: number): Promise<string> {
  const condition = sql`version > ${after} and version <= ${upTo}`
  const found = await database
    .selectNoFrom(KINDS.map(kind => rowsOf(database, companyId, kind, condition)))
    .executeTakeFirstOrThrow()

  return `{${KINDS.flatMap(kind => (found[kind] ? `"${kind}":${tableText(kind, found[kind])}` : [])).join()}}`
}

/** The text of a `Table`: the page's records as they are now. */
export async function readCopyPage(
  database: Database,
  companyId: string,
  { buckets, kind }: CopyPage
): Promise<string> {
  const next = ID_ALPHABET[ID_ALPHABET.indexOf(buckets) + buckets.length] ?? '~'
  const found = await database
    .selectNoFrom(rowsOf(database, companyId, kind, sql`id >= ${buckets[0]} and id < ${next}`))
    .executeTakeFirstOrThrow()

  return tableText(kind, found[kind] ?? '[]')
}

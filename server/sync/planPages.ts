import { ID_ALPHABET } from '@pli/domain/ids'
import type { CopyPage } from '@pli/domain/sync/protocol'
import type { Kind } from '@pli/domain/sync/records'
import { KINDS } from '@pli/domain/sync/tables'
import { sql } from 'kysely'

import type { Database } from '../database/schema'

/** About this many. SQLite reads a page in one go, and other requests wait meanwhile. */
export const ROWS_PER_PAGE = 5000

/** Ids start with a random character, so equal runs of the alphabet hold about equal shares of the rows. */
function splitEvenly(kind: Kind, rowCount: number): CopyPage[] {
  const pageCount = Math.min(Math.ceil(rowCount / ROWS_PER_PAGE), ID_ALPHABET.length)
  const edge = (page: number) => Math.floor((page * ID_ALPHABET.length) / pageCount)

  return Array.from({ length: pageCount }, (_, page) => ({
    buckets: ID_ALPHABET.slice(edge(page), edge(page + 1)),
    kind
  }))
}

export async function planCopy(database: Database, companyId: string): Promise<CopyPage[]> {
  const counts = await database
    .selectNoFrom(
      KINDS.map(kind => sql<number>`(select count(*) from ${sql.id(kind)} where "companyId" = ${companyId})`.as(kind))
    )
    .executeTakeFirstOrThrow()

  return KINDS.flatMap(kind => splitEvenly(kind, counts[kind]))
}

/** The version at which a page of changes is full, if there are that many. A command's records all share one version. */
export async function findPageEnd(database: Database, companyId: string, after: number): Promise<number | undefined> {
  const earliest = KINDS.map(
    kind => sql`select version from (
      select version from ${sql.id(kind)} where "companyId" = ${companyId} and version > ${after}
      order by version limit ${sql.lit(ROWS_PER_PAGE)}
    ) as earliest`
  )
  const { rows } = await sql<{ version: number }>`
    select version from (${sql.join(earliest, sql` union all `)}) as changed
    order by version limit 1 offset ${sql.lit(ROWS_PER_PAGE - 1)}`.execute(database)

  return rows[0]?.version
}

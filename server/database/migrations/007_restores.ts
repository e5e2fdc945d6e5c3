import type { Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'

export async function addRestores({ schema }: Kysely<unknown>, { id, integer }: ColumnTypes): Promise<void> {
  await schema
    .createTable('restores')
    .addColumn('companyId', id, column => column.notNull().primaryKey())
    .addColumn('coordinatorId', id)
    .addColumn('isWaiting', integer, column => column.notNull())
    .addColumn('lostSince', integer, column => column.notNull())
    .execute()
}

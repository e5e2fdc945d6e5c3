import type { Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'

export async function addUtilityIds({ schema }: Kysely<unknown>, types: ColumnTypes): Promise<void> {
  for (const table of ['poles', 'substations']) {
    await schema.alterTable(table).addColumn('utilityId', types.text).execute()
  }
}

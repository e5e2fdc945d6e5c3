import type { Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'

export async function addResolvedHazards({ schema }: Kysely<unknown>, types: ColumnTypes): Promise<void> {
  await schema.alterTable('hazards').addColumn('resolvedAt', types.integer).execute()
  await schema.alterTable('hazards').addColumn('resolvedBy', types.id).execute()
  await schema.alterTable('inspections').addColumn('hasMinorFinding', types.boolean).execute()
}

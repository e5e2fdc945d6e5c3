import type { Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'

export async function addOutdatedDevices({ schema }: Kysely<unknown>, types: ColumnTypes): Promise<void> {
  await schema.alterTable('members').addColumn('outdatedDevices', types.json).execute()
}

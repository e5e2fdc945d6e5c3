import type { ColumnDefinitionBuilder, Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'

const required = (column: ColumnDefinitionBuilder) => column.notNull()
const user = (column: ColumnDefinitionBuilder) => column.notNull().references('users.id').onDelete('cascade')

export async function addDispatch({ schema }: Kysely<unknown>, { id, integer }: ColumnTypes): Promise<void> {
  await schema
    .alterTable('counters')
    .addColumn('quietWrites', integer, column => column.notNull().defaultTo(0))
    .execute()
  await schema
    .createTable('mailEpochs')
    .addColumn('epoch', id, column => column.notNull().primaryKey())
    .addColumn('startedAt', integer, required)
    .execute()
  await schema
    .createTable('mailItems')
    .addColumn('userId', id, user)
    .addColumn('companyId', id, required)
    .addColumn('repairId', id, required)
    .addColumn('turnId', id, required)
    .addColumn('dueAt', integer, required)
    .addColumn('takenAt', integer)
    .addPrimaryKeyConstraint('mailItems_key', ['userId', 'companyId', 'repairId', 'turnId'])
    .execute()
  await schema.createIndex('mailItems_waiting').on('mailItems').columns(['takenAt', 'dueAt']).execute()
  await schema
    .createTable('mailOptOuts')
    .addColumn('userId', id, column => user(column).primaryKey())
    .execute()
}

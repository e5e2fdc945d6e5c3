import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely'

import type { ColumnTypes } from '../columnTypes'

const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey()
const required = (column: ColumnDefinitionBuilder) => column.notNull()
const owner = (column: ColumnDefinitionBuilder) => column.notNull().references('users.id').onDelete('cascade')

export async function createAccounts({ schema }: Kysely<unknown>, { id, integer, text }: ColumnTypes): Promise<void> {
  const steps = [
    schema
      .createTable('users')
      .addColumn('id', id, key)
      .addColumn('companyId', id)
      .addColumn('name', text, required)
      .addColumn('email', text)
      .addColumn('isEmailConfirmed', integer, required)
      .addColumn('phoneE164', text, required)
      .addColumn('countryCode', text, required)
      .addColumn('bgLocationEnabled', integer, required)
      .addColumn('createdAt', integer, required),
    schema.createIndex('users_email').on('users').column('email'),
    // Anyone may claim an address, and only one may have proved it.
    schema
      .createIndex('users_confirmedEmail')
      .on('users')
      .column('email')
      .unique()
      .where(sql.ref('isEmailConfirmed'), '=', 1),
    schema
      .createTable('sessions')
      .addColumn('tokenHash', id, key)
      .addColumn('userId', id, owner)
      .addColumn('expiresAt', integer, required),
    schema
      .createTable('codes')
      .addColumn('email', text, key)
      .addColumn('codeHash', text, required)
      .addColumn('tries', integer, required)
      .addColumn('expiresAt', integer, required),
    schema
      .createTable('attempts')
      .addColumn('keyHash', id, key)
      .addColumn('count', integer, required)
      .addColumn('expiresAt', integer, required),
    schema
      .createTable('invites')
      .addColumn('companyId', id, key)
      .addColumn('code', text, column => column.notNull().unique()),
    schema
      .createTable('passkeys')
      .addColumn('id', id, key)
      .addColumn('userId', id, owner)
      .addColumn('publicKey', text, required)
      .addColumn('counter', integer, required),
    schema
      .createTable('challenges')
      .addColumn('challenge', id, key)
      .addColumn('userId', id)
      .addColumn('signUp', text)
      .addColumn('expiresAt', integer, required),
    schema
      .createTable('diagnostics')
      .addColumn('userId', id, owner)
      .addColumn('id', id, required)
      .addColumn('at', integer, required)
      .addColumn('platform', text, required)
      .addColumn('appVersion', text, required)
      .addColumn('message', text, required)
      .addColumn('stack', text, required)
      .addPrimaryKeyConstraint('diagnostics_key', ['userId', 'id']),
    schema.createIndex('sessions_userId').on('sessions').column('userId'),
    schema.createIndex('passkeys_userId').on('passkeys').column('userId'),
    schema.createIndex('members_user').on('members').column('id')
  ]
  for (const step of steps) await step.execute()
}

import { newId } from '../database/newId'
import type { Database } from '../database/schema'

/**
 * For a database that has gone back in time. Devices see the new epoch, take a fresh copy and resend their recent work.
 * Sessions and codes that had been withdrawn are back too, so all of them end. Invite codes are made anew when read.
 */
export async function startEpoch(database: Database): Promise<void> {
  await database.transaction().execute(async transaction => {
    await transaction.updateTable('epoch').set({ id: newId() }).execute()
    for (const table of ['challenges', 'codes', 'invites', 'sessions'] as const) {
      await transaction.deleteFrom(table).execute()
    }
  })
}

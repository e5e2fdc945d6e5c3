import type { Store } from '../services'
import { sampleCompany } from './sampleCompany'

/** Anyone could enter the sample while its data was served locally, so a deployed server shuts every way back in. */
export async function closeSample({ database, now }: Store): Promise<void> {
  const { companyId, people } = sampleCompany(now())
  const ids = people.map(person => person.id)
  for (const table of ['sessions', 'passkeys', 'challenges'] as const) {
    await database.deleteFrom(table).where('userId', 'in', ids).execute()
  }
  await database.updateTable('users').set({ email: null, isEmailConfirmed: 0 }).where('id', 'in', ids).execute()
  await database.deleteFrom('invites').where('companyId', '=', companyId).execute()
}

import type { Store } from '../../services'

/** Only frees space: every read checks the expiry itself. */
export async function dropExpired({ database, now }: Store): Promise<void> {
  for (const table of ['attempts', 'challenges', 'codes', 'sessions'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now()).execute()
  }
}

import { errorReportSchema, type ErrorEntry } from '@pli/domain/api/diagnostics'

import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services, Store } from '../services'
import { countAttempt } from '../useCases/countAttempt'
import { requireRoomForErrors } from '../useCases/storage/room'

const ERRORS_PER_USER = 200

/** Keeps a user's latest errors. Sending one twice stores it once. */
async function keepDiagnostics(store: Store, userId: string, entries: ErrorEntry[]): Promise<void> {
  const { database, now } = store
  await countAttempt(store, 'diagnosticsPerUser', userId)
  await database
    .insertInto('diagnostics')
    .values(entries.map(entry => ({ ...entry, at: Math.min(entry.at, now()), userId })))
    .onConflict(conflict => conflict.doNothing())
    .execute()
  const latest = database
    .selectFrom('diagnostics')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('at', 'desc')
    .limit(ERRORS_PER_USER)
  await database.deleteFrom('diagnostics').where('userId', '=', userId).where('id', 'not in', latest).execute()
}

export function diagnosticsRoutes(app: App, services: Services): void {
  app.post(
    '/diagnostics',
    { schema: { body: errorReportSchema, response: NO_CONTENT, summary: "Report the app's errors" } },
    async ({ body, caller }, reply) => {
      await requireRoomForErrors(services, caller.companyId)
      await keepDiagnostics(services, caller.userId, body.entries)

      return reply.code(204).send()
    }
  )
}

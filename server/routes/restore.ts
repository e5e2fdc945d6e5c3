import { LIMITS } from '@pli/domain/api/limits'
import { backupMembersSchema, confirmationSchema } from '@pli/domain/api/restores'

import { confirmMembers, readBackupMembers } from '../backup/confirmMembers'
import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services } from '../services'

export function restoreRoutes(app: App, services: Services): void {
  app.get(
    '/restore/members',
    { schema: { response: { 200: backupMembersSchema }, summary: 'List the members as the restored backup has them' } },
    async ({ caller }) => ({ members: await readBackupMembers(services.database, caller) })
  )

  app.post(
    '/restore/members',
    {
      bodyLimit: LIMITS.syncBytes,
      // Before the body is read, since only one person may send so much.
      async onRequest({ caller }) {
        await readBackupMembers(services.database, caller)
      },
      schema: { body: confirmationSchema, response: NO_CONTENT, summary: 'Confirm the members after a restore' }
    },
    async ({ body, caller }, reply) => {
      await confirmMembers(services, caller, body.members)

      return reply.code(204).send()
    }
  )
}

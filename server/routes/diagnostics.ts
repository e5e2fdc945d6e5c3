import { errorReportSchema } from '@pli/domain/api/diagnostics'

import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services } from '../services'
import { keepDiagnostics } from '../useCases/keepDiagnostics'

export function diagnosticsRoutes(app: App, services: Services): void {
  app.post(
    '/diagnostics',
    { schema: { body: errorReportSchema, response: NO_CONTENT, summary: "Report the app's errors" } },
    async ({ body, caller }, reply) => {
      await keepDiagnostics(services, caller.userId, body.entries)

      return reply.code(204).send()
    }
  )
}

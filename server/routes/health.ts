import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'

export function healthRoutes(app: App): void {
  app.get(
    '/health',
    // Every phone probes this, which would drown the log.
    {
      config: { isPublic: true },
      logLevel: 'warn',
      schema: { response: NO_CONTENT, summary: 'Check that the server answers' }
    },
    (_request, reply) => reply.code(204).header('cache-control', 'no-store').send()
  )
}

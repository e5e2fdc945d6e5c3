import { setTimeout as sleep } from 'node:timers/promises'

import { Refusal } from '@pli/domain/api/errors'
import { SECOND } from '@pli/domain/time'

import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services } from '../services'

const READY_TIMEOUT = 5 * SECOND

export function healthRoutes(app: App, { database, log, media }: Services): void {
  // Phones and load balancers probe these, which would drown the log.
  const probe = (summary: string) => ({
    config: { isPublic: true },
    logLevel: 'warn' as const,
    schema: { response: NO_CONTENT, summary }
  })

  /** Anyone may ask, so callers share the check that is under way. */
  function createCheck(name: string, ask: () => Promise<unknown>): () => Promise<void> {
    let running: Promise<boolean> | undefined

    return async () => {
      running ??= ask()
        .then(() => true)
        .catch((error: unknown) => {
          log.error({ err: error }, `The ${name} failed its check`)

          return false
        })
        .finally(() => (running = undefined))
      if (!(await Promise.race([running, sleep(READY_TIMEOUT, false, { ref: false })]))) {
        throw new Refusal('unavailable', { message: `The ${name} is unavailable.` })
      }
    }
  }

  const checks = [
    createCheck('database', () => database.selectFrom('migrations').select('number').limit(1).execute()),
    createCheck('media store', () => media.check())
  ]

  app.get('/health', probe('Check that the server answers'), (_request, reply) =>
    reply.code(204).header('cache-control', 'no-store').send()
  )

  app.get('/ready', probe('Check that the database and the media store answer'), async (_request, reply) => {
    await Promise.all(checks.map(check => check()))

    return reply.code(204).header('cache-control', 'no-store').send()
  })
}

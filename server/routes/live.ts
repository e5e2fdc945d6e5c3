import type { OutgoingHttpHeaders } from 'node:http'

import { LIVE } from '@pli/domain/sync/live'

import { rateLimit } from '../http/rateLimit'
import type { App } from '../http/types'
import { watchCompanies, type Listener } from '../live/watchCompanies'
import type { Services } from '../services'
import { requireMember } from '../useCases/requireMember'

export function liveRoutes(app: App, services: Services): void {
  const watcher = watchCompanies(services)
  app.addHook('preClose', () => watcher.close())

  app.get(
    LIVE.path,
    {
      exposeHeadRoute: false,
      onRequest: rateLimit(services, 'syncs'),
      schema: { summary: 'Hear of changes, as server-sent events that each hold a cursor' }
    },
    async ({ caller, headers, raw: { socket } }, reply) => {
      const { companyId } = await requireMember(services, caller)
      // Like any other request, one that does not ask for a stream gets an answer that ends.
      const isStream = !!headers.accept?.includes(LIVE.type)
      const { raw } = reply.hijack()
      const listener: Listener = {
        companyId,
        end: () => raw.end(),
        tell(counter) {
          raw.write(`data: ${counter}\n\n`)
          if (!isStream) watcher.drop(listener)
        },
        tokenHash: caller.tokenHash,
        userId: caller.userId
      }
      raw.writeHead(200, {
        ...(reply.getHeaders() as OutgoingHttpHeaders),
        // So that a stream which ends at closing leaves no idle connection to wait for.
        connection: 'close',
        'content-type': LIVE.type,
        // nginx would hold the events back until its buffer is full.
        'x-accel-buffering': 'no'
      })
      raw.on('close', () => watcher.drop(listener))
      if (!socket.destroyed) watcher.add(listener)
    }
  )
}

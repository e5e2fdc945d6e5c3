import type { Store } from '../services'
import { findCaller } from '../useCases/accounts/sessions'
import type { App } from './types'

/** Every route needs a session unless its config says `isPublic`. The check comes before the body is read. */
export function guardRoutes(app: App, store: Store): void {
  app.decorateRequest('caller')
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.isPublic) return
    void reply.header('cache-control', 'no-store')
    const [, token = ''] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? []
    request.caller = await findCaller(store, token)
  })
}

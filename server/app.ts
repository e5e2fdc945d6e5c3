import { constants } from 'node:zlib'

import fastifyCompress from '@fastify/compress'
import fastifyHelmet from '@fastify/helmet'
import { HOUR, MINUTE } from '@pli/domain/time'
import Fastify from 'fastify'
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod'

import { openDatabase } from './database/openDatabase'
import { describeApi } from './http/describeApi'
import { drainOnClose, repeatWhileOpen } from './http/lifecycle'
import { loggerOptions, type Output } from './http/logging'
import { replyWithError } from './http/replyWithError'
import { SECURITY_HEADERS } from './http/securityHeaders'
import { serveWebApp } from './http/serveWebApp'
import type { App } from './http/types'
import { createMailer } from './mail/createMailer'
import { openMedia } from './media/openMedia'
import { sweepPartialFiles } from './media/partialFiles'
import { ROUTES } from './routes'
import type { Services } from './services'
import type { Settings } from './settings'
import { findCaller } from './useCases/accounts/sessions'
import { newTypedCode } from './useCases/companies/manageMembers'
import { dropExpired, purgeDeleted } from './useCases/purgeDeleted'

type AppOptions = {
  now?: () => number
  /** Takes the log, and a local server's sign-in codes. */
  output?: Output
}

/** Routes that take more say so themselves. */
const BODY_BYTES = 256 * 1024

/** Every route needs a session unless its config says `isPublic`. The check comes before the body is read. */
function guardRoutes(app: App, services: Services): void {
  app.decorateRequest('caller')
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.isPublic) return
    void reply.header('cache-control', 'no-store')
    const [, token = ''] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? []
    request.caller = await findCaller(services, token, request.routeOptions.config)
  })
}

/** Closing the app lets running requests finish, then closes the database. */
export async function createApp(
  settings: Settings,
  { now = Date.now, output = process.stdout }: AppOptions = {}
): Promise<{ app: App; services: Services }> {
  const app = Fastify({
    bodyLimit: BODY_BYTES,
    frameworkErrors: replyWithError,
    logger: loggerOptions(settings, output),
    // Room for the largest document on a weak signal.
    requestTimeout: 20 * MINUTE,
    return503OnClosing: false,
    trustProxy: settings.TRUST_PROXY
  }).withTypeProvider<ZodTypeProvider>()
  const media = await openMedia(settings)
  const database = await openDatabase({ dataDir: settings.DATA_DIR, databaseUrl: settings.DATABASE_URL })
  app.addHook('onClose', () => database.destroy())
  const services: Services = {
    database,
    log: app.log,
    mailer: createMailer(settings, output),
    media,
    now,
    sampleCode: newTypedCode(),
    settings
  }

  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(replyWithError)
  await app.register(fastifyHelmet, SECURITY_HEADERS)
  await app.register(fastifyCompress, {
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    zlibOptions: { level: 3 }
  })
  drainOnClose(app)
  guardRoutes(app, services)
  await describeApi(app)
  for (const addRoutes of ROUTES) await addRoutes(app, services)
  await serveWebApp(app)
  repeatWhileOpen(app, HOUR, () => dropExpired(services))
  repeatWhileOpen(app, HOUR, () => purgeDeleted(services))
  repeatWhileOpen(app, HOUR, () => sweepPartialFiles(settings.DATA_DIR))

  return { app, services }
}

import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify'

import { isDeployed, type Settings } from '../settings'

export type Output = { write(line: string): unknown }

/** Only the route's pattern: a query string holds positions, and so does the path of a map tile. */
function describeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url }
}

/** Database and mail errors quote the values that they failed on, so those with a code are logged by code alone. */
function describeError(error: FastifyError) {
  const frames = error.stack?.split('\n').filter(line => line.startsWith('    at ')) ?? []

  return { message: error.code ?? error.message, stack: frames.join('\n'), type: error.name }
}

export function loggerOptions(settings: Settings, output: Output): FastifyServerOptions['logger'] {
  return {
    // A local terminal stays quiet, so that sign-in codes stand out.
    level: settings.LOG_LEVEL ?? (isDeployed(settings) ? 'info' : 'warn'),
    serializers: { err: describeError, req: describeRequest },
    stream: output
  }
}

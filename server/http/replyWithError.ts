import { Refusal } from '@pli/domain/api/errors'
import { megabytes } from '@pli/domain/api/limits'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

import { isDiskFull } from '../database/isDiskFull'

function describeSize(bytes: number): string {
  return bytes < 1024 ** 2 ? `${bytes / 1024} KB` : megabytes(bytes)
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error
  if (isDiskFull(error)) return new Refusal('storage_full')
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal('too_large', {
      message: `The limit for this request is ${describeSize(request.routeOptions.bodyLimit)}.`
    })
  }
  const [problem] = error.validation ?? []
  if (problem) {
    const field = problem.instancePath.slice(1) || error.validationContext

    return new Refusal('invalid', { message: `${problem.message} (${field})` })
  }
  const status = error.statusCode ?? 500
  if (status === 404) return new Refusal('not_found')
  if (status === 413) return new Refusal('too_large')
  if (status === 415) return new Refusal('unsupported_type')

  return new Refusal(status < 500 ? 'invalid' : 'internal')
}

/** Every failure leaves as a `Reason`, which is how the app tells this server's word from a proxy's. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request)
  if (refusal !== error && refusal.status >= 500) request.log.error({ err: error, req: request }, 'Request failed')
  // The app erases all else, but cannot reach the map tiles in a browser's cache.
  if (refusal.code === 'member_removed') void reply.header('clear-site-data', '"cache"')
  // A route may already have labelled the reply as a lasting image.
  void reply.code(refusal.status).type('application/json').header('cache-control', 'no-store').send(refusal.reason)
}

import { Refusal } from '@pli/domain/api/errors'
import { LIMITS } from '@pli/domain/api/limits'
import { pageRequestSchema, syncReplySchema, syncRequestSchema, tableSchema } from '@pli/domain/sync/protocol'
import type { FastifyReply } from 'fastify'
import * as z from 'zod'

import { rateLimit } from '../http/rateLimit'
import type { App } from '../http/types'
import type { Services } from '../services'
import { answerSync } from '../sync/answerSync'
import { readSyncState } from '../sync/readSyncState'
import { readCopyPage } from '../sync/readTables'
import { requireRoomForRecords } from '../useCases/storage/room'

/** Text bypasses the serializer, so the response schemas here only describe. Tests hold the replies to them. */
function sendJsonText(reply: FastifyReply, text: string): FastifyReply {
  return reply.type('application/json').send(text)
}

export function syncRoutes(app: App, services: Services): void {
  const shared = { config: { tellsRemoval: true }, onRequest: rateLimit(services, 'syncs') }

  app.post(
    '/sync',
    {
      ...shared,
      bodyLimit: LIMITS.syncBytes,
      schema: {
        body: z.compile(syncRequestSchema),
        response: { 200: syncReplySchema },
        summary: 'Apply queued commands and get the changes since a cursor'
      }
    },
    async ({ body, caller }, reply) => {
      if (body.commands.length > 0 && body.companyId === caller.companyId)
        await requireRoomForRecords(services, body.companyId)

      return sendJsonText(reply, await answerSync(services, caller, body))
    }
  )

  app.post(
    '/sync/copy',
    {
      ...shared,
      schema: { body: pageRequestSchema, response: { 200: tableSchema }, summary: 'Get one page of a fresh copy' }
    },
    async ({ body, caller }, reply) => {
      const { epoch } = await readSyncState(services.database, caller, body)
      if (epoch !== body.epoch) throw new Refusal('copy_outdated')

      return sendJsonText(reply, await readCopyPage(services.database, body.companyId, body))
    }
  )
}

import {
  accountChangesSchema,
  accountSchema,
  codeProofSchema,
  codeSchema,
  devicesSchema,
  proofReplySchema
} from '@pli/domain/api/accounts'
import * as z from 'zod'

import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services } from '../services'
import { changeAccount, confirmEmail } from '../useCases/accounts/changeAccount'
import { deleteAccount } from '../useCases/accounts/deleteAccount'
import { listDevices, removePasskey, signOutDevice } from '../useCases/accounts/devices'
import { proveWithCode, proveWithPasskey } from '../useCases/accounts/proveIdentity'
import { readAccount } from '../useCases/accounts/readAccount'
import { assertionSchema } from '../useCases/passkeys/credential'
import { relyingParty } from '../useCases/passkeys/relyingParty'

const proofSchema = z.union([z.object({ code: codeSchema }), z.object({ assertion: assertionSchema })])
const listedIdSchema = z.object({ id: z.string().regex(/^[\w-]+$/, 'This is not an id from GET /me/devices.') })

export function meRoutes(app: App, services: Services): void {
  const response = { 200: accountSchema }

  app.get('/me', { schema: { response, summary: 'Read your account' } }, request =>
    readAccount(services.database, request.caller.userId)
  )

  app.patch('/me', { schema: { body: accountChangesSchema, response, summary: 'Change your account' } }, request =>
    changeAccount(services, request.caller, request.body)
  )

  app.post(
    '/me/email',
    { schema: { body: codeProofSchema, response, summary: 'Confirm your address with a code sent to it' } },
    request => confirmEmail(services, request.caller, request.body)
  )

  app.post(
    '/me/proof',
    { schema: { body: proofSchema, response: { 200: proofReplySchema }, summary: 'Give a code or a passkey again' } },
    async ({ body, caller, port }) => ({
      session: await ('code' in body
        ? proveWithCode(services, caller, body.code)
        : proveWithPasskey(services, caller, relyingParty(services.settings, port), body.assertion))
    })
  )

  app.get(
    '/me/devices',
    { schema: { response: { 200: devicesSchema }, summary: 'List your devices and passkeys' } },
    request => listDevices(services, request.caller)
  )

  app.delete(
    '/me/devices/:id',
    { schema: { params: listedIdSchema, response: NO_CONTENT, summary: 'Sign out one of your devices' } },
    async ({ caller, params }, reply) => {
      await signOutDevice(services, caller, params.id)

      return reply.code(204).send()
    }
  )

  app.delete(
    '/me/passkeys/:id',
    { schema: { params: listedIdSchema, response: NO_CONTENT, summary: 'Remove one of your passkeys' } },
    async ({ caller, params }, reply) => {
      await removePasskey(services, caller, params.id)

      return reply.code(204).send()
    }
  )

  app.delete('/me', { schema: { response: NO_CONTENT, summary: 'Delete your account' } }, async (request, reply) => {
    await deleteAccount(services, request.caller)

    return reply.code(204).send()
  })
}

import { accountChangesSchema, accountSchema, codeProofSchema } from '@pli/domain/api/accounts'

import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services } from '../services'
import { changeAccount, confirmEmail } from '../useCases/accounts/changeAccount'
import { deleteAccount } from '../useCases/accounts/deleteAccount'
import { readAccount } from '../useCases/accounts/readAccount'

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

  app.delete('/me', { schema: { response: NO_CONTENT, summary: 'Delete your account' } }, async (request, reply) => {
    await deleteAccount(services, request.caller)

    return reply.code(204).send()
  })
}

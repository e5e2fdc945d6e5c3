import { codeRequestSchema, codeSignInSchema, serverInfoSchema, sessionSchema } from '@pli/domain/api/accounts'

import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services } from '../services'
import { isDeployed } from '../settings'
import { sendCode } from '../useCases/accounts/sendCode'
import { closeSession } from '../useCases/accounts/sessions'
import { signInWithCode } from '../useCases/accounts/signInWithCode'
import { describePasskeys } from '../useCases/passkeys/relyingParty'

export function authRoutes(app: App, services: Services): void {
  const config = { isPublic: true }

  app.get(
    '/auth/info',
    { config, schema: { response: { 200: serverInfoSchema }, summary: 'Learn how this server signs users in' } },
    () => ({
      codeDelivery: services.mailer.delivery,
      hasSample: !isDeployed(services.settings),
      hasTrials: isDeployed(services.settings),
      passkeys: describePasskeys(services.settings)
    })
  )

  app.post(
    '/auth/otp/request',
    { config, schema: { body: codeRequestSchema, response: NO_CONTENT, summary: 'Send a one-time code' } },
    async (request, reply) => {
      await sendCode(services, request.body.email, request.ip)

      return reply.code(204).send()
    }
  )

  app.post(
    '/auth/otp/verify',
    {
      config,
      schema: { body: codeSignInSchema, response: { 200: sessionSchema }, summary: 'Sign in or up with a code' }
    },
    request => signInWithCode(services, request.body)
  )

  app.post(
    '/auth/sign-out',
    { schema: { response: NO_CONTENT, summary: 'End this session' } },
    async (request, reply) => {
      await closeSession(services, request.caller)

      return reply.code(204).send()
    }
  )
}

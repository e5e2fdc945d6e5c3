import { sessionSchema, signUpSchema } from '@pli/domain/api/accounts'
import * as z from 'zod'

import { NO_CONTENT } from '../http/describeApi'
import type { App } from '../http/types'
import type { Services } from '../services'
import { countAttempt } from '../useCases/countAttempt'
import { offerAnotherPasskey, offerSignIn, offerSignUp } from '../useCases/passkeys/challenges'
import { assertionSchema, registrationSchema } from '../useCases/passkeys/credential'
import { addPasskey, signUpWithPasskey } from '../useCases/passkeys/registerPasskey'
import { relyingParty } from '../useCases/passkeys/relyingParty'
import { signInWithPasskey } from '../useCases/passkeys/signInWithPasskey'

const optionsRequestSchema = z.object({ signUp: signUpSchema.optional() })
const answerSchema = z.union([z.object({ registration: registrationSchema }), z.object({ assertion: assertionSchema })])

export function passkeyRoutes(app: App, services: Services): void {
  const config = { isPublic: true }

  app.post(
    '/auth/passkey/options',
    { config, schema: { body: optionsRequestSchema, summary: 'Get WebAuthn options to sign up, or else to sign in' } },
    async ({ body, ip }) => {
      await countAttempt(services, 'passkeysPerNetwork', ip)

      return body.signUp ? offerSignUp(services, body.signUp) : offerSignIn(services)
    }
  )

  app.post(
    '/auth/passkey',
    {
      config,
      schema: { body: answerSchema, response: { 200: sessionSchema }, summary: 'Sign up or in with a passkey' }
    },
    ({ body, port }) => {
      const party = relyingParty(services.settings, port)

      return 'registration' in body
        ? signUpWithPasskey(services, party, body.registration)
        : signInWithPasskey(services, party, body.assertion)
    }
  )

  app.post(
    '/me/passkeys/options',
    { schema: { summary: 'Get WebAuthn options to add a passkey' } },
    async ({ caller, ip }) => {
      await countAttempt(services, 'passkeysPerNetwork', ip)

      return offerAnotherPasskey(services, caller.userId)
    }
  )

  app.post(
    '/me/passkeys',
    {
      schema: {
        body: z.object({ registration: registrationSchema }),
        response: NO_CONTENT,
        summary: 'Add a passkey to your account'
      }
    },
    async ({ body, caller, port }, reply) => {
      await addPasskey(services, relyingParty(services.settings, port), body.registration, caller.userId)

      return reply.code(204).send()
    }
  )
}

import { deviceNameSchema, sessionSchema, signUpSchema } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import * as z from 'zod'

import { NO_CONTENT } from '../http/describeApi'
import { isLoopback } from '../http/isLoopback'
import type { App } from '../http/types'
import type { Services } from '../services'
import { isDeployed } from '../settings'
import { requireRecentProof } from '../useCases/accounts/proveIdentity'
import { openSession } from '../useCases/accounts/sessions'
import { countAttempt } from '../useCases/countAttempt'
import { offerAnotherPasskey, offerSignIn, offerSignUp } from '../useCases/passkeys/challenges'
import { assertionSchema, registrationSchema } from '../useCases/passkeys/credential'
import { findPasskeyOwner } from '../useCases/passkeys/findPasskeyOwner'
import { addPasskey, signUpWithPasskey } from '../useCases/passkeys/registerPasskey'
import { relyingParty } from '../useCases/passkeys/relyingParty'

const optionsRequestSchema = z.object({ signUp: signUpSchema.optional() })
const newPasskeySchema = z.object({ device: deviceNameSchema, registration: registrationSchema })
const answerSchema = z.union([newPasskeySchema, z.object({ assertion: assertionSchema, device: deviceNameSchema })])

export function passkeyRoutes(app: App, services: Services): void {
  const config = { isPublic: true }

  app.post(
    '/auth/passkey/options',
    { config, schema: { body: optionsRequestSchema, summary: 'Get WebAuthn options to sign up, or else to sign in' } },
    async ({ body, ip, socket }) => {
      // A local server has no trials, so nobody gets an account there without seeing its terminal.
      if (!isDeployed(services.settings) && !isLoopback(socket.remoteAddress)) {
        throw new Refusal('forbidden', { message: 'A local server takes passkeys only from its own machine.' })
      }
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
    async ({ body, port }) => {
      const party = relyingParty(services.settings, port)

      return 'registration' in body
        ? signUpWithPasskey(services, party, body)
        : openSession(services, await findPasskeyOwner(services, party, body.assertion), body.device)
    }
  )

  app.post(
    '/me/passkeys/options',
    { schema: { summary: 'Get WebAuthn options to add a passkey' } },
    async ({ caller, ip }) => {
      requireRecentProof(services, caller)
      await countAttempt(services, 'passkeysPerNetwork', ip)

      return offerAnotherPasskey(services, caller.userId)
    }
  )

  app.post(
    '/me/passkeys',
    {
      schema: {
        body: newPasskeySchema,
        response: NO_CONTENT,
        summary: 'Add a passkey to your account'
      }
    },
    async ({ body, caller, port }, reply) => {
      requireRecentProof(services, caller)
      await addPasskey(services, relyingParty(services.settings, port), body, caller.userId)

      return reply.code(204).send()
    }
  )
}

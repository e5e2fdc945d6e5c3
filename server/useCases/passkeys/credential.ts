import * as z from 'zod'

const encodedSchema = z.string().regex(/^[\w-]+$/, 'This is not base64url.')

function credentialSchema<Response extends z.ZodType>(response: Response) {
  return z.object({
    clientExtensionResults: z.object({}).default({}),
    id: encodedSchema.max(1400),
    rawId: encodedSchema,
    response,
    type: z.literal('public-key')
  })
}

/** WebAuthn's JSON for a passkey that was just made. */
export const registrationSchema = credentialSchema(
  z.object({ attestationObject: encodedSchema, clientDataJSON: encodedSchema })
)

/** WebAuthn's JSON for a passkey that was just used. */
export const assertionSchema = credentialSchema(
  z.object({ authenticatorData: encodedSchema, clientDataJSON: encodedSchema, signature: encodedSchema })
)

export type Registration = z.output<typeof registrationSchema>
export type Assertion = z.output<typeof assertionSchema>

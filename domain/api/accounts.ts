import * as z from 'zod'

import { toE164 } from '../members/phone'
import { ROLES } from '../members/rights'
import { nameSchema, rootIdSchema, textSchema } from '../schemas'
import { LIMITS } from './limits'

export const CODE_LENGTH = 6
export const CODE_MINUTES = 10
/** How long a code or a passkey counts as just given. */
export const PROOF_MINUTES = 10
export const INVITE_LENGTH = 8
/** Without 0, O, 1, I and L, which are misread when a code is passed on by hand. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'

/** What a company on trial has used of `TRIAL_LIMITS`. */
const trialSchema = z.object({ fileBytes: z.number(), recordBytes: z.number() })

/** The signed-in user, as the server tells it to their own device. */
export const accountSchema = z.object({
  bgLocationEnabled: z.boolean(),
  companyId: z.string().nullable(),
  countryCode: z.string(),
  /** Null once someone else has proved an address that this user never confirmed. */
  email: z.string().nullable(),
  id: z.string(),
  isEmailConfirmed: z.boolean(),
  name: z.string(),
  phoneE164: z.string(),
  /** The companies that removed this user. A device wipes what it holds of them. */
  removedFrom: z.array(z.string()),
  /** Present until the server's operator approves the company. */
  trial: trialSchema.optional()
})

export const sessionSchema = z.object({
  account: accountSchema,
  /** True if a profile was sent for an address that has an account. That account keeps its own. */
  hadAccount: z.boolean().optional(),
  token: z.string()
})

/** A session from before a removal is replaced by this one. Any other goes on as it is. */
export const proofReplySchema = z.object({ session: sessionSchema.nullable() })

/** The date and the name are null for what the first release made. */
const listedSchema = z.object({ createdAt: z.number().nullable(), id: z.string(), name: z.string().nullable() })

export const devicesSchema = z.object({
  /** `lastUsedAt` can be an hour behind. */
  devices: z.array(listedSchema.extend({ isCurrent: z.boolean(), lastUsedAt: z.number() })),
  /** Whether this device's last code or passkey is still recent. */
  isProved: z.boolean(),
  passkeys: z.array(listedSchema)
})

/** What a device calls itself in its user's list, such as "iPhone". */
export const deviceNameSchema = nameSchema.optional()

/** What the sign-in screens need to know of a server. */
export const serverInfoSchema = z.object({
  codeDelivery: z.enum(['email', 'terminal']),
  hasSample: z.boolean(),
  hasTrials: z.boolean().optional(),
  /** Passkeys work only through this host name, and on the platforms that the operator has set up. */
  passkeys: z.object({ host: z.string(), platforms: z.array(z.string()) })
})

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Keep this to 254 characters.')
  .pipe(z.email('Enter an email address, such as name@example.com.'))

export const codeSchema = z
  .string()
  .overwrite(typed => typed.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits of the code.`)

function typedCodeSchema(what: string) {
  return z
    .string()
    .overwrite(typed => typed.replace(/[\s-]/g, '').toUpperCase())
    .regex(new RegExp(`^[0-9A-Z]{${INVITE_LENGTH}}$`), `${what} has ${INVITE_LENGTH} letters and digits.`)
}

const inviteCodeSchema = typedCodeSchema('An invite code')
export const sampleCodeSchema = typedCodeSchema('The sample code')

/** The phone goes in as typed and comes out in E.164, which is valid input too. */
export const profileSchema = z
  .object({ countryCode: z.string().length(2), name: nameSchema, phone: textSchema(40) })
  .refine(({ countryCode, phone }) => toE164(phone, countryCode) !== null, {
    message: 'Enter a phone number that is valid in the chosen country.',
    path: ['phone']
  })
  .overwrite(profile => ({ ...profile, phone: toE164(profile.phone, profile.countryCode) ?? profile.phone }))

export const codeRequestSchema = z.object({ email: emailSchema })
export const codeProofSchema = z.object({ code: codeSchema, email: emailSchema })
/** The profile opens a new account, and is ignored if the address already has one. */
export const codeSignInSchema = codeProofSchema.extend({ device: deviceNameSchema, profile: profileSchema.optional() })
export const signUpSchema = z.object({ email: emailSchema, profile: profileSchema })
export const accountChangesSchema = z.object({ bgLocationEnabled: z.boolean(), profile: profileSchema }).partial()

export const newCompanySchema = z.object({ name: nameSchema })
export const inviteSchema = z.object({ inviteCode: inviteCodeSchema })
export const memberParamsSchema = z.object({ id: rootIdSchema })
export const memberChangesSchema = z
  .object({ crew: textSchema(LIMITS.nameLength).nullable(), role: z.enum(ROLES) })
  .partial()

export type Account = z.output<typeof accountSchema>
export type Devices = z.output<typeof devicesSchema>
export type Trial = z.output<typeof trialSchema>
export type Session = z.output<typeof sessionSchema>
export type ServerInfo = z.output<typeof serverInfoSchema>
export type Profile = z.output<typeof profileSchema>
export type SignUp = z.output<typeof signUpSchema>
export type AccountChanges = z.output<typeof accountChangesSchema>
export type MemberChanges = z.output<typeof memberChangesSchema>
export type CodeProof = z.output<typeof codeProofSchema>

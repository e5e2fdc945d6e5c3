import * as z from 'zod'

import type { ErrorCode } from '../api/errors'
import { LIMITS } from '../api/limits'
import { ID_ALPHABET } from '../ids'
import { listSchema, rootIdSchema, timeSchema } from '../schemas'
import { KINDS } from './tables'

const counterSchema = z.int().min(0)
const kindSchema = z.enum(KINDS)

/** The input is checked command by command, so that one bad command cannot fail the request that carries it. */
export const envelopeSchema = z.object({
  id: rootIdSchema,
  input: z.unknown(),
  /** By the device's clock. */
  madeAt: timeSchema,
  /** The device's cursor when the command was made. */
  seen: counterSchema,
  type: z.string().max(64),
  version: z.int()
})

/** Whose data the device holds. The server refuses any other session, so nothing crosses over. */
const ownerSchema = z.object({ companyId: rootIdSchema, userId: rootIdSchema })

export const syncRequestSchema = ownerSchema.extend({
  commands: listSchema(envelopeSchema, LIMITS.commandsPerSync, 'commands'),
  /** Null asks for a fresh copy. */
  cursor: counterSchema.nullable(),
  deviceId: rootIdSchema,
  /** Null on a device that has never synced. */
  epoch: rootIdSchema.nullable(),
  /** By the device's clock; the server corrects each `madeAt` by the difference from its own. */
  sentAt: timeSchema,
  /** The app's `SHAPE`. The first release sends none. */
  shape: counterSchema.optional()
})

export const reasonBodySchema = z.object({
  /** A newer server may send a code that this release lacks. Its message still shows. */
  code: z.string().regex(/^[a-z][a-z0-9_]*$/) as z.ZodType<ErrorCode>,
  message: z.string(),
  recordId: z.string().optional()
})

const resultSchema = z.discriminatedUnion('outcome', [
  z.object({ counter: counterSchema, id: z.string(), outcome: z.literal('applied') }),
  z.object({ id: z.string(), outcome: z.literal('refused'), reason: reasonBodySchema }),
  z.object({ id: z.string(), outcome: z.literal('unsupported') })
])

export const tableSchema = z.object({ fields: z.array(z.string()), rows: z.array(z.array(z.unknown())) })

/** The records of one kind whose ids start with one of `buckets`, a run of `ID_ALPHABET`. */
const pageSchema = z.object({
  buckets: z
    .string()
    .min(1)
    .refine(run => ID_ALPHABET.includes(run), 'This is not a run of buckets.'),
  kind: kindSchema
})

export const syncReplySchema = z.object({
  /** Every record whose version is above the request's cursor and at most the reply's. Empty beside a `copy`. */
  changes: z.partialRecord(kindSchema, tableSchema),
  /** Present when the device must take a fresh copy: these pages, then a pull from `cursor`. */
  copy: z.array(pageSchema).optional(),
  cursor: counterSchema,
  epoch: rootIdSchema,
  hasMore: z.boolean(),
  /** One per command. None if the device is from another epoch or ahead of the server: it has older ones to resend. */
  results: z.array(resultSchema),
  /** The server's `SHAPE`, for a device that sent its own. */
  shape: counterSchema.optional()
})

export const pageRequestSchema = ownerSchema.extend({ ...pageSchema.shape, epoch: rootIdSchema })

export type Envelope = z.output<typeof envelopeSchema>
export type Owner = z.output<typeof ownerSchema>
export type SyncRequest = z.output<typeof syncRequestSchema>
export type SyncReply = z.output<typeof syncReplySchema>
export type CommandResult = z.output<typeof resultSchema>
export type CopyPage = z.output<typeof pageSchema>
export type PageRequest = z.output<typeof pageRequestSchema>

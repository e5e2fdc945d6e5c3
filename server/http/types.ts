import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault
} from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>

/** Whose session a request carries. */
export type Caller = {
  /** Null before joining one and after removal. */
  companyId: string | null
  /** The session is from before a removal, and so can never open a company. */
  isRemoved: boolean
  /** When this device last gave a code or a passkey. */
  provedAt: number | null
  tokenHash: string
  userId: string
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Lets a route be called with no session. */
    isPublic?: boolean
    /** Answers a session from before a removal with `member_removed`, even if that session has ended. */
    tellsRemoval?: boolean
  }

  interface FastifyRequest {
    /** Absent on a public route. */
    caller: Caller
  }
}

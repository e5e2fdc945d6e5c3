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

/** Whose session a request carries. The company is null before joining one and after removal. */
export type Caller = { companyId: string | null; tokenHash: string; userId: string }

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Lets a route be called with no session. */
    isPublic?: boolean
  }

  interface FastifyRequest {
    /** Absent on a public route. */
    caller: Caller
  }
}

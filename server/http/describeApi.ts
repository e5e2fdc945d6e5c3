import fastifySwagger from '@fastify/swagger'
import { reasonBodySchema } from '@pli/domain/sync/protocol'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import * as z from 'zod'

import { version } from '../../package.json'
import type { App } from './types'

/** The response schema of a route that answers with no body. */
export const NO_CONTENT = { 204: z.undefined().describe('Done') }

/** Serves /openapi.json, made from the schemas of the routes that are added after this. */
export async function describeApi(app: App): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      components: { securitySchemes: { session: { scheme: 'bearer', type: 'http' } } },
      info: { title: 'Power Line Inspection', version },
      openapi: '3.1.0'
    },
    transform: ({ route, schema, ...rest }) => {
      const response = { ...(schema?.response as object | undefined), default: reasonBodySchema.describe('A refusal') }
      const security = route.config?.isPublic ? [] : [{ session: [] }]

      return jsonSchemaTransform({ ...rest, route, schema: { ...schema, response, security } })
    }
  })
  app.get('/openapi.json', { config: { isPublic: true }, schema: { summary: 'This document' } }, () => app.swagger())
}

import { directionsSchema, reverseSchema, tilesSchema } from '@pli/domain/api/roads'
import { latitudeSchema, longitudeSchema } from '@pli/domain/location/schemas'
import type { FastifyRequest } from 'fastify'
import * as z from 'zod'

import type { App } from '../http/types'
import { openRoads } from '../roads/openRoads'
import type { Services } from '../services'
import { requireMember } from '../useCases/requireMember'

const MAX_ZOOM = 24

const decimalSchema = z
  .string()
  .regex(/^ *[-+]?\d+(\.\d+)?(e-?\d+)? *$/, 'Give degrees as a decimal number.')
  .transform(Number)
const [latSchema, lonSchema] = [decimalSchema.pipe(latitudeSchema), decimalSchema.pipe(longitudeSchema)]
const pairSchema = z
  .string()
  .transform(pair => pair.split(','))
  .pipe(z.tuple([latSchema, lonSchema], 'Give a place as latitude,longitude.'))
  .transform(([lat, lon]) => ({ lat, lon }))
  .describe('latitude,longitude')
const indexSchema = z.coerce.number().int().min(0)
const tileAddressSchema = z
  .object({ x: indexSchema, y: indexSchema, z: indexSchema.max(MAX_ZOOM, `The limit is zoom ${MAX_ZOOM}.`) })
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, 'This tile lies outside the world.')

export async function roadRoutes(app: App, services: Services): Promise<void> {
  const roads = await openRoads(services)
  app.addHook('onClose', () => roads.close())

  // An operator's access tracks are private, so even tiles are only for members.
  async function roadsFor({ caller }: Pick<FastifyRequest, 'caller'>) {
    return roads.of((await requireMember(services, caller)).companyId)
  }

  app.get(
    '/route',
    {
      schema: {
        querystring: z.object({ from: pairSchema, to: pairSchema }),
        response: { 200: directionsSchema },
        summary: 'Get driving directions'
      }
    },
    async request => (await roadsFor(request)).router.route(request.query.from, request.query.to)
  )

  app.get(
    '/reverse',
    {
      schema: {
        querystring: z.object({ lat: latSchema, lon: lonSchema }),
        response: { 200: reverseSchema },
        summary: 'Name the road nearest to a place'
      }
    },
    async request => ({ address: await (await roadsFor(request)).router.reverse(request.query) })
  )

  app.get(
    '/tiles',
    { schema: { response: { 200: tilesSchema }, summary: 'Describe the map tiles' } },
    async request => ({
      tileSet: await (await roadsFor(request)).tiles.tileSet()
    })
  )

  app.get(
    '/tiles/style',
    {
      schema: {
        querystring: z.object({ url: z.string().max(1000).describe('The address of the tiles, as the app has it') }),
        summary: "Get a MapLibre style with only the tiles' source, for an offline pack"
      }
    },
    async request => {
      const tileSet = await (await roadsFor(request)).tiles.tileSet()
      const source = tileSet && {
        bounds: tileSet.bounds,
        maxzoom: tileSet.maxZoom,
        minzoom: tileSet.minZoom,
        tiles: [request.query.url],
        type: tileSet.type
      }

      return { layers: [], sources: source ? { tiles: source } : {}, version: 8 }
    }
  )

  app.get(
    '/tiles/:z/:x/:y',
    {
      // Images are compressed already.
      compress: { customTypes: /vector-tile$/ },
      schema: {
        params: tileAddressSchema,
        querystring: z.object({ v: z.string().optional().describe("The tile set's version") }),
        summary: 'Get a map tile, or 204 where there is nothing to draw'
      }
    },
    async (request, reply) => {
      const { tiles } = await roadsFor(request)
      const [tile, tileSet] = await Promise.all([tiles.tile(request.params), tiles.tileSet()])
      // A tile that never expires is one that a phone still draws after weeks with no signal.
      if (tileSet && request.query.v === tileSet.version)
        reply.header('cache-control', 'private, max-age=31536000, immutable')

      return tile ? reply.type(tile.type).send(tile.bytes) : reply.code(204).send()
    }
  )
}

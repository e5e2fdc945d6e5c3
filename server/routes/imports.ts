import { Refusal } from '@pli/domain/api/errors'
import { IMPORT_LIMITS, importChoicesSchema, previewSchema } from '@pli/domain/api/imports'

import type { App } from '../http/types'
import { readApart } from '../import/readApart'
import type { Services } from '../services'
import { requireMember } from '../useCases/requireMember'

const READERS = 2
const FILE_TYPE = 'application/octet-stream'

export async function importRoutes(app: App, services: Services): Promise<void> {
  let reading = 0

  await app.register(async (scope: App) => {
    scope.removeAllContentTypeParsers()
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body))
    scope.post(
      '/imports/preview',
      {
        bodyLimit: IMPORT_LIMITS.bytes,
        onRequest: async ({ caller }) => {
          await requireMember(services, caller, 'editAssets')
        },
        schema: {
          consumes: [FILE_TYPE],
          description: 'The body is the file itself. Each of line, kv, number, name, lat, lon and id names a column.',
          querystring: importChoicesSchema,
          response: { 200: previewSchema },
          summary: 'Read a file of poles or substations, and save nothing'
        }
      },
      async ({ body, query }) => {
        if (reading >= READERS) {
          throw new Refusal('unavailable', {
            message: `The server reads ${READERS} files at a time. Try again in a moment.`
          })
        }
        reading++

        return readApart(Buffer.isBuffer(body) ? body : Buffer.alloc(0), query).finally(() => reading--)
      }
    )
  })
}

import { Refusal } from '@pli/domain/api/errors'
import type { FastifyRequest } from 'fastify'

/** The reader limits the file's size, so that it can refuse at the first byte too many. */
const PARSER_LIMITS = { fieldSize: 1024, fields: 10, fileSize: Infinity, files: 1 }

/** The bytes of the form's one file, under any name. Nothing is read until they are asked for. */
export async function* uploadedFile(request: FastifyRequest): AsyncIterable<Uint8Array> {
  try {
    // The parser would wait for ever on a request that was cut off before it began.
    const part = request.raw.destroyed ? undefined : await request.file({ limits: PARSER_LIMITS })
    if (!part) throw new Error('No such part')
    yield* part.file
  } catch {
    throw new Refusal('invalid', { message: 'Send a whole multipart form with one file.' })
  } finally {
    // Browsers and phones read no reply until they have sent everything, so the rest is let in and dropped.
    request.raw.unpipe().resume()
  }
}

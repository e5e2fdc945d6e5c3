import { Refusal } from '@pli/domain/api/errors'
import { LIMITS } from '@pli/domain/api/limits'
import sharp from 'sharp'

const THUMBNAIL_SIDE = 400

// No picture is read twice, and the cache would keep its file open.
sharp.cache(false)

function refuseDamaged(): never {
  throw new Refusal('bad_file', { message: 'This photo is damaged or incomplete.' })
}

async function shrink(path: string): Promise<Buffer> {
  // Cameras write many files with harmless flaws, and a refusal here would lose evidence.
  const photo = sharp(path, { autoOrient: true, failOn: 'truncated', limitInputPixels: false })
  const { height, width } = await photo.metadata().catch(refuseDamaged)
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal('too_large', {
      message: `This photo is over the limit of ${LIMITS.photoPixels / 1e6} megapixels.`
    })
  }

  return photo
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(refuseDamaged)
}

let lastInLine: Promise<unknown> = Promise.resolve()

/**
 * An upright JPEG without the photo's position and other tags. Decoding the photo also proves that it is whole. They are
 * made one at a time, which bounds memory and leaves Node's other worker threads to compress the replies to syncs.
 */
export function makeThumbnail(path: string): Promise<Buffer> {
  const thumbnail = lastInLine.then(() => shrink(path))
  lastInLine = thumbnail.catch(() => undefined)

  return thumbnail
}

import { isRefusal } from '@pli/domain/api/errors'

import { isDiskFull } from '../database/isDiskFull'
import { newId } from '../database/newId'
import type { Settings } from '../settings'
import { folderMedia } from './folderMedia'
import { s3Media } from './s3Media'
import { storeBytes } from './partialFiles'
import type { Media } from './types'

/** A bucket is tried out first, so that a wrong address or key shows at start and not with the first photo. */
export async function openMedia(settings: Settings): Promise<Media> {
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_REGION: region, S3_SECRET_ACCESS_KEY: secretAccessKey, S3_URL } = settings
  if (!S3_URL || !accessKeyId || !secretAccessKey) return folderMedia(settings.DATA_DIR)
  const media = s3Media({ accessKeyId, region, secretAccessKey, url: S3_URL })
  const key = `checks/${newId()}`
  try {
    await media.check()
    await storeBytes({ media, settings }, key, Buffer.from('check'))
    await media.remove(key)
  } catch (error) {
    // Records and sign-in go on while there is no room for files.
    if (isRefusal(error, 'storage_full') || isDiskFull(error)) return media
    throw new Error(`S3_URL cannot be used: ${(error as Error).message}`, { cause: error })
  }

  return media
}

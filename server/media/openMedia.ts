import { folderMedia } from './folderMedia'
import { s3Media, type S3Settings } from './s3Media'
import type { Media } from './types'

export function openMedia({ dataDir, s3 }: { dataDir: string; s3?: S3Settings }): Media {
  return s3 ? s3Media(s3) : folderMedia(dataDir)
}

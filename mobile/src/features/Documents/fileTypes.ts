import { megabytes } from '@pli/domain/api/limits'
import type { LineDocument } from '@pli/domain/attachments/records'

const KB = 1024
/** A file's name may be 255 bytes long, and a character takes up to four. */
const NAME_LENGTH = 60

export function extensionOf({ mimeType }: LineDocument): string {
  return mimeType.split('/')[1]!
}

/** "PDF · 2.1 MB" */
export function describeFile(document: LineDocument): string {
  const { sizeBytes } = document
  const size = sizeBytes < 1000 * KB ? `${Math.ceil(sizeBytes / KB)} KB` : megabytes(sizeBytes)

  return `${extensionOf(document).toUpperCase()} · ${size}`
}

/** A title is free text, and must not name a folder. */
export function fileNameOf(document: LineDocument): string {
  const safe = Array.from(document.title.replace(/[^\p{L}\p{M}\p{N} ()_–-]/gu, '_'))

  return `${safe.slice(0, NAME_LENGTH).join('')}.${extensionOf(document)}`
}

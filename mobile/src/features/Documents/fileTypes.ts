import { megabytes } from '@pli/domain/api/limits'
import type { LineDocument } from '@pli/domain/attachments/records'
import type { DocumentPickerAsset } from 'expo-document-picker'

const KB = 1024
/** A file's name may be 255 bytes long, and a character takes up to four. */
const NAME_LENGTH = 60

const TYPES_BY_EXTENSION: Record<string, string> = { jpg: 'image/jpeg', pdf: 'application/pdf', tif: 'image/tiff' }

/** Where the system knows no type, as for HEIC on some, the name tells. The server goes by the content. */
export function typeOfPicked({ mimeType, name }: DocumentPickerAsset): string {
  if (mimeType && mimeType !== 'application/octet-stream') return mimeType
  const extension = name.split('.').pop()!.toLowerCase()

  return TYPES_BY_EXTENSION[extension] ?? `image/${extension}`
}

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

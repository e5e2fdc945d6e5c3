import { Refusal } from '@pli/domain/api/errors'
import { LIMITS, megabytes } from '@pli/domain/api/limits'
import { DOCUMENT_TYPES } from '@pli/domain/attachments/commands/documents'
import type { AttachmentKind } from '@pli/domain/attachments/records'
import { fileTypeFromFile } from 'file-type/node'

type Accepted = { bytes: number; types: readonly string[]; wording: string }

const ACCEPTED: Record<AttachmentKind, Accepted> = {
  documents: { bytes: LIMITS.documentBytes, types: DOCUMENT_TYPES, wording: 'a PDF or an image' },
  photos: {
    bytes: LIMITS.photoBytes,
    types: ['image/jpeg', 'image/png', 'image/webp'],
    wording: 'a JPEG, PNG or WebP photo'
  }
}

export function checkSize(kind: AttachmentKind, bytes: number): void {
  const limit = ACCEPTED[kind].bytes
  if (bytes > limit) throw new Refusal('too_large', { message: `This file is over the limit of ${megabytes(limit)}.` })
}

/** By the file's content, whatever its sender called it. */
export async function acceptedTypeOf(kind: AttachmentKind, path: string): Promise<string> {
  const { types, wording } = ACCEPTED[kind]
  const found = await fileTypeFromFile(path).catch(() => undefined)
  // HEIC files carry either of two brands, and users know them by one name.
  const type = found?.mime.replace('image/heif', 'image/heic') ?? ''
  if (!types.includes(type)) throw new Refusal('unsupported_type', { message: `This file is not ${wording}.` })

  return type
}
